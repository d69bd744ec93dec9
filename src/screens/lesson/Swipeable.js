import { useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

const START_DISTANCE = 16;
/** Counted from where the drag was taken for a swipe. */
const TURN_DISTANCE = 48;

/**
 * Follows a sideways drag, and reports one that goes far enough. Upright drags are left to scroll.
 * @param {{ onSwipe: (direction: 1 | -1) => void, children: React.ReactNode }} props 1 is forwards.
 */
export function Swipeable({ onSwipe, children }) {
  const [offset] = useState(() => new Animated.Value(0));
  const gesture = usePanGesture({
    testID: 'swipe',
    runOnJS: true,
    activeOffsetX: [-START_DISTANCE, START_DISTANCE],
    failOffsetY: [-START_DISTANCE, START_DISTANCE],
    onUpdate: ({ translationX }) => offset.setValue(translationX),
    onDeactivate({ translationX, canceled }) {
      offset.setValue(0);
      if (!canceled && Math.abs(translationX) > TURN_DISTANCE) onSwipe(translationX < 0 ? 1 : -1);
    },
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[styles.page, { transform: [{ translateX: offset }] }]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
