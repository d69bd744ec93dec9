import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { needsHelp } from '../../core/writing/attempt.js';
import { AnimatedStroke } from './AnimatedStroke.js';
import { CharacterSheet, Square } from './Ink.js';
import { Pen } from './Pen.js';
import { StrokeNumbers } from './StrokeNumbers.js';

/** @import { Stroke } from '../../core/writing/geometry.js' */

const SIZE = { least: 160, most: 420 };

/** Plays each stroke in turn. @param {{ strokes: Stroke[], onEnd: () => void }} props */
function Showing({ strokes, onEnd }) {
  const [index, setIndex] = useState(0);
  return (
    <>
      <CharacterSheet guide={strokes} ink={strokes.slice(0, index)} />
      <AnimatedStroke
        key={index}
        stroke={strokes[index]}
        onEnd={() => (index + 1 < strokes.length ? setIndex(index + 1) : onEnd())}
      />
    </>
  );
}

/**
 * The largest square that fits in the room left to it, to write on.
 * @param {object} props
 * @param {Stroke[]} props.strokes
 * @param {import('../../core/writing/attempt.js').Attempt} props.attempt
 * @param {boolean} props.hasGuide
 * @param {boolean} [props.hasNumbers] On the guide, which has room for them only with few strokes.
 * @param {{ onEnd: () => void } | null} [props.showing] While it is given, the strokes are played in order.
 * @param {(points: Stroke) => void} props.onStroke
 */
export function WritingPad({ strokes, attempt, hasGuide, hasNumbers, showing, onStroke }) {
  const [size, setSize] = useState(SIZE.least);
  const { drawn, failures } = attempt;
  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.floor(Math.max(SIZE.least, Math.min(layout.width, layout.height, SIZE.most))))
      }
    >
      <View style={styles.centre}>
        <Square size={size} accessible role="img" aria-label="Writing square">
          {showing ? (
            <Showing strokes={strokes} onEnd={showing.onEnd} />
          ) : (
            <>
              <CharacterSheet guide={hasGuide ? strokes : null} ink={drawn} />
              {needsHelp(attempt) && (
                <AnimatedStroke key={failures} stroke={strokes[drawn.length]} />
              )}
            </>
          )}
          {hasGuide && hasNumbers && (
            <StrokeNumbers strokes={strokes} from={showing ? 0 : drawn.length} />
          )}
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
