import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Ink, Layer } from './Ink.js';

/** @import { Stroke } from '../../core/writing/geometry.js' */

/**
 * Covers the square, and shows the stroke being drawn. It alone is drawn again as the pointer moves.
 * @param {{ size: number, onStroke: (points: Stroke) => void }} props
 */
export function Pen({ size, onStroke }) {
  const points = useRef(/** @type {Stroke} */ ([]));
  const [shown, setShown] = useState(/** @type {Stroke | null} */ (null));

  /** @param {{ x: number, y: number }} event */
  function add({ x, y }) {
    points.current = [...points.current, [x / size, y / size]];
    setShown(points.current);
  }
  const gesture = usePanGesture({
    testID: 'pen',
    runOnJS: true,
    minDistance: 0,
    // A second finger calls the stroke off, where it would drag the ink to the point between them.
    maxPointers: 1,
    onBegin: add,
    onUpdate: add,
    onDeactivate(event) {
      if (event.canceled) return;
      add(event);
      onStroke(points.current);
    },
    onFinalize() {
      points.current = [];
      setShown(null);
    },
  });

  return (
    <GestureDetector gesture={gesture} touchAction="none">
      <View testID="canvas" collapsable={false} style={StyleSheet.absoluteFill}>
        <Layer>{shown && <Ink testID="ink" strokes={[shown]} color="primary" />}</Layer>
      </View>
    </GestureDetector>
  );
}
