import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { needsHelp } from '../../core/writing/attempt.js';
import { AnimatedStroke } from './AnimatedStroke.js';
import { CharacterSheet, Square } from './Ink.js';
import { Pen } from './Pen.js';

/** @import { Stroke } from '../../core/writing/geometry.js' */

const SIZE = { least: 160, most: 420 };

/**
 * The largest square that fits in the room left to it, to write on.
 * @param {object} props
 * @param {Stroke[]} props.strokes
 * @param {import('../../core/writing/attempt.js').Attempt} props.attempt
 * @param {boolean} props.hasGuide
 * @param {(points: Stroke) => void} props.onStroke
 */
export function WritingPad({ strokes, attempt, hasGuide, onStroke }) {
  const [size, setSize] = useState(SIZE.least);
  const { index, failures } = attempt;
  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.floor(Math.max(SIZE.least, Math.min(layout.width, layout.height, SIZE.most))))
      }
    >
      <View style={styles.centre}>
        <Square size={size} accessible role="img" aria-label="Writing square">
          <CharacterSheet strokes={strokes} done={index} hasGuide={hasGuide} />
          {needsHelp(attempt) && <AnimatedStroke key={failures} stroke={strokes[index]} />}
          <Pen size={size} onStroke={onStroke} />
        </Square>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, minHeight: SIZE.least, marginVertical: SPACE.xs },
  centre: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
