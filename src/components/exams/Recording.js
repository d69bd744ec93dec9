import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecording } from '../../context/exams/useRecording.js';
import { SPACE, TOUCH_TARGET } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';

/** @typedef {{ track: import('../../core/lessons/tracks.js').Track, set: import('../../core/exams/paper.js').QuestionSet }} Props */

/** One voice plays every part, so the screen also says whose turn it is. */
const TURNS = {
  narrator: 'The narrator is speaking',
  man: 'The man is speaking',
  woman: 'The woman is speaking',
  man2: 'The second man is speaking',
  woman2: 'The second woman is speaking',
};
const LONG_PAUSE_MS = 5000;

/**
 * Plays a question whose text is hidden. A play counts once it has been heard to its end.
 * @param {Props & { playsLeft?: number, onHeard?: () => void, onSilence: () => void }} props
 *   `playsLeft` is read once.
 */
export function Recording({ track, set, playsLeft = Infinity, onHeard, onSilence }) {
  const { colors } = useTheme();
  const [left, setLeft] = useState(playsLeft);
  const { step, play } = useRecording(track, set, {
    playsAtOnce: left > 0,
    onSilence,
    onHeard() {
      setLeft(left - 1);
      onHeard?.();
    },
  });
  if (!step && left > 0) {
    const label = left === 1 ? 'Play it once more' : 'Play again';
    return <Button kind="secondary" icon={Volume2} label={label} onPress={play} />;
  }
  const isTimeToRead = step?.isPause && step.pauseMs > LONG_PAUSE_MS;
  return (
    <View style={styles.status}>
      {step && <Volume2 size={24} color={colors.primary} aria-hidden />}
      <AppText bold={step !== null} color={step ? 'primary' : 'muted'} style={styles.words}>
        {!step && 'The recording is over'}
        {step && (isTimeToRead ? 'Read the options now' : TURNS[step.voice])}
      </AppText>
    </View>
  );
}

/** Plays a question again beside its script. @param {Props} props */
export function ReplayButton({ track, set }) {
  const { step, play, stop } = useRecording(track, set, { playsAtOnce: false });
  return step ? (
    <Button kind="plain" icon={Square} label="Stop" onPress={stop} />
  ) : (
    <Button kind="plain" icon={Volume2} label="Play" onPress={play} />
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH_TARGET,
  },
  words: { flexShrink: 1 },
});
