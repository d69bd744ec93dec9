import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { useSecondsLeft } from '../../context/tests/useSecondsLeft.js';
import { SPACE } from '../../context/theme/theme.js';
import { clockText } from '../../core/exams/sitting.js';

const HURRY_SECONDS = 120;

/** @param {{ deadline: number, onEnd: () => void }} props */
export function SectionClock({ deadline, onEnd }) {
  const seconds = useSecondsLeft(deadline, onEnd);
  const time = clockText(seconds * 1000);
  return (
    <AppText
      role="timer"
      aria-label={`${time} left`}
      bold
      color={seconds > HURRY_SECONDS ? 'text' : 'vermilion'}
      maxScale={1.3}
      style={styles.time}
    >
      {time}
    </AppText>
  );
}

const styles = StyleSheet.create({
  time: { paddingHorizontal: SPACE.sm, fontVariant: ['tabular-nums'] },
});
