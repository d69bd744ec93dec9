import Play from 'lucide-react-native/icons/play';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../../context/host/useReducedMotion.js';
import { countOf } from '../../core/text/wording.js';
import { AppText } from '../ui/AppText.js';
import { IconButton } from '../ui/IconButton.js';
import { AnimatedStroke } from './AnimatedStroke.js';
import { CharacterSheet, Square } from './Ink.js';

const SIZE = 144;

/**
 * A character as it is written, with buttons to play and to step through its strokes.
 * @param {object} props
 * @param {string} props.character
 * @param {import('../../core/writing/geometry.js').Stroke[]} props.strokes
 * @param {boolean} [props.playsAtOnce] Unless motion is reduced.
 */
export function StrokeOrder({ character, strokes, playsAtOnce }) {
  const isStill = useReducedMotion();
  const whole = strokes.length;
  /** @typedef {{ index: number, isPlaying: boolean, take: number }} Place */
  const [chosen, setChosen] = useState(/** @type {Place | null} */ (null));
  const plays = Boolean(playsAtOnce) && isStill === false;
  const { index, isPlaying, take } = chosen ?? {
    index: plays ? 0 : whole,
    isPlaying: plays,
    take: 0,
  };

  /** Steps go round, by way of the whole character. @param {number} to @param {boolean} goesOn */
  const show = (to, goesOn) =>
    setChosen({ index: (to + whole + 1) % (whole + 1), isPlaying: goesOn, take: take + 1 });

  return (
    <View style={styles.figure}>
      <Square size={SIZE} accessible role="img" aria-label={`How ${character} is written`}>
        <CharacterSheet guide={strokes} ink={strokes.slice(0, index)} />
        {index < whole && (
          <AnimatedStroke
            key={take}
            stroke={strokes[index]}
            onEnd={() => isPlaying && show(index + 1, true)}
          />
        )}
      </Square>
      <View style={styles.buttons}>
        <IconButton
          label="Previous stroke"
          icon={StepBack}
          repeats="back"
          onPress={() => show(index - 1, false)}
        />
        <IconButton label="Play the strokes" icon={Play} onPress={() => show(0, true)} />
        <IconButton
          label="Next stroke"
          icon={StepForward}
          repeats="forward"
          onPress={() => show(index + 1, false)}
        />
      </View>
      <AppText variant="caption" color="muted" maxScale={1.5}>
        {index < whole ? `Stroke ${index + 1} of ${whole}` : countOf(whole, 'stroke')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center' },
  buttons: { flexDirection: 'row' },
});
