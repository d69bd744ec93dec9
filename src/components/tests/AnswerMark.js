import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';

const MARKS = /** @type {const} */ ({
  right: { Icon: Check, color: 'green', label: 'The right answer' },
  wrong: { Icon: X, color: 'vermilion', label: 'Your answer' },
});

/** @param {number} place @param {{ answer: number, chosen: number | null }} answered */
export const markOf = (place, { answer, chosen }) =>
  (place === answer && MARKS.right) || (place === chosen && MARKS.wrong) || null;

/** The tick or cross beside an option. It keeps its room when empty. @param {{ mark: ReturnType<typeof markOf> }} props */
export function AnswerMark({ mark }) {
  const { colors } = useTheme();
  return (
    <View style={styles.mark}>
      {mark && (
        <View accessible role="img" aria-label={mark.label}>
          <mark.Icon size={SPACE.xl} color={colors[mark.color]} strokeWidth={3} aria-hidden />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ mark: { width: SPACE.xl } });
