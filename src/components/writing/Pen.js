import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { penOf, touchDown, touchMoved, touchUp } from '../../core/writing/touches.js';
import { Ink, Layer } from './Ink.js';

/**
 * @import { GestureTouchEvent } from 'react-native-gesture-handler'
 * @import { Stroke } from '../../core/writing/geometry.js'
 * @import { Touch } from '../../core/writing/touches.js'
 */

/**
 * Covers the square, and shows the stroke being drawn. It alone is drawn again as the pointer moves.
 * @param {{ size: number, onStroke: (points: Stroke) => void }} props
 */
export function Pen({ size, onStroke }) {
  const touches = useRef(/** @type {Touch[]} */ ([]));
  const [shown, setShown] = useState(/** @type {Stroke | null} */ (null));

  /** @param {Touch[]} next */
  function keep(next) {
    touches.current = next;
    setShown(penOf(next)?.points ?? null);
  }
  /** @param {GestureTouchEvent} event @param {typeof touchDown} step */
  function follow({ changedTouches }, step) {
    for (const { id, x, y } of changedTouches)
      keep(step(touches.current, id, [x / size, y / size]));
  }
  // Each touch is followed by itself, since the pan's own place is the point between pen and palm.
  const gesture = usePanGesture({
    testID: 'pen',
    runOnJS: true,
    minDistance: 0,
    onTouchesDown: (event) => follow(event, touchDown),
    onTouchesMove: (event) => follow(event, touchMoved),
    onTouchesUp(event) {
      follow(event, touchMoved);
      for (const { id } of event.changedTouches) {
        const lifted = touchUp(touches.current, id);
        keep(lifted.touches);
        if (lifted.stroke) onStroke(lifted.stroke);
      }
    },
    onTouchesCancel: ({ changedTouches }) =>
      keep(touches.current.filter(({ id }) => !changedTouches.some((touch) => touch.id === id))),
  });

  return (
    <GestureDetector gesture={gesture} touchAction="none">
      <View testID="canvas" collapsable={false} style={StyleSheet.absoluteFill}>
        <Layer>{shown && <Ink testID="ink" strokes={[shown]} color="primary" />}</Layer>
      </View>
    </GestureDetector>
  );
}
