import { useMemo, useState } from 'react';
import { Animated, PanResponder, StyleSheet } from 'react-native';
import { SWIPEABLE } from '../../context/theme/theme.js';

const START_DISTANCE = 16;
const TURN_DISTANCE = 64;

/**
 * Follows a sideways drag, and reports one that goes far enough. Upright drags are left to scroll.
 * @param {{ onSwipe: (direction: 1 | -1) => void, children: React.ReactNode }} props 1 is forwards.
 */
export function Swipeable({ onSwipe, children }) {
  const [offset] = useState(() => new Animated.Value(0));
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dx, dy }) =>
          Math.abs(dx) > START_DISTANCE && Math.abs(dx) > 2 * Math.abs(dy),
        onPanResponderTerminationRequest: () => false,
        onPanResponderMove: (_, { dx }) => offset.setValue(dx),
        onPanResponderTerminate: () => offset.setValue(0),
        onPanResponderRelease(_, { dx }) {
          offset.setValue(0);
          if (Math.abs(dx) > TURN_DISTANCE) onSwipe(dx < 0 ? 1 : -1);
        },
      }),
    [offset, onSwipe],
  );
  return (
    <Animated.View style={[styles.page, { transform: [{ translateX: offset }] }]} {...panHandlers}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, userSelect: 'none', ...SWIPEABLE } });
