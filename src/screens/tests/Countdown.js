import clamp from 'lodash/clamp.js';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { SECONDS_A_QUESTION } from '../../core/tests/mockTest.js';

const HURRY_SECONDS = 5;

/**
 * Shows the seconds to a deadline, by the clock and not by counting. It reports the end only while
 * the learner can see the question, so that the next one never runs out unseen.
 * @param {{ deadline: number, isCovered: boolean, onEnd: () => void }} props
 */
export function Countdown({ deadline, isCovered, onEnd }) {
  const { colors } = useTheme();
  const [seconds, setSeconds] = useState(SECONDS_A_QUESTION);
  const end = useEffectEvent(onEnd);

  useEffect(() => {
    /** @type {ReturnType<typeof setTimeout>} */
    let timer;
    function readClock() {
      const left = deadline - Date.now();
      setSeconds(clamp(Math.ceil(left / 1000), 0, SECONDS_A_QUESTION));
      clearTimeout(timer);
      if (left > 0) timer = setTimeout(readClock, left % 1000 || 1000);
      else if (!isCovered && AppState.currentState !== 'background') end();
    }
    readClock();
    const subscription = AppState.addEventListener('change', readClock);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [deadline, isCovered]);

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
