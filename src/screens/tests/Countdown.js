import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { useSecondsLeft } from '../../context/tests/useSecondsLeft.js';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { SECONDS_A_QUESTION } from '../../core/tests/mockTest.js';

const HURRY_SECONDS = 5;

/** @param {{ deadline: number, isCovered: boolean, onEnd: () => void }} props */
export function Countdown({ deadline, isCovered, onEnd }) {
  const { colors } = useTheme();
  const seconds = Math.min(useSecondsLeft(deadline, onEnd, isCovered), SECONDS_A_QUESTION);
  const color = seconds > HURRY_SECONDS ? 'text' : 'vermilion';
  return (
    <View accessible role="timer" aria-label={`${seconds} seconds left`} style={styles.row}>
      <Timer size={18} color={colors[color]} aria-hidden />
      <AppText bold color={color} maxScale={1.5} style={styles.seconds}>
        {seconds}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  seconds: { minWidth: SPACE.xl, fontVariant: ['tabular-nums'] },
});
