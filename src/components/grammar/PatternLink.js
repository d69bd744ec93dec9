import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { useSigns } from '../../context/grammar/grammarQueries.js';
import { useOpenItem } from '../../context/host/useOpenItem.js';
import { RADIUS, SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { patternAround } from '../../core/grammar/findPatterns.js';
import { grammarItem, patternText } from '../../core/grammar/point.js';
import { AppText } from '../ui/AppText.js';
import { Tappable } from '../ui/Tappable.js';

/**
 * On a word's sheet: the pattern that the word stands in, if that is sure.
 * @param {object} props
 * @param {string} props.text
 * @param {import('../../core/reading/lookups.js').TapTarget[]} props.lookups
 * @param {number} props.place
 * @param {() => void} props.onLeave
 */
export function PatternLink({ text, lookups, place, onLeave }) {
  const { colors } = useTheme();
  const openItem = useOpenItem();
  const { points, signs } = useSigns(undefined) ?? {};
  const id = signs && patternAround(text, lookups, place, signs);
  const point = points?.find((one) => one.id === id);
  if (!point) return null;
  // 〜ている is sure, but not which of its meanings this is.
  const hasTwin = points?.some((other) => other !== point && other.pattern === point.pattern);
  const name = hasTwin ? patternText(point) : `${patternText(point)}: ${point.meaning}`;
  return (
    <Tappable
      aria-label={`Grammar: ${name}`}
      onPress={() => {
        onLeave();
        openItem(grammarItem(point.id));
      }}
      style={[styles.row, { backgroundColor: colors.sunken }]}
    >
      <AppText color="primary" style={styles.fill}>
        {name}
      </AppText>
      <ChevronRight size={20} color={colors.primary} aria-hidden />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  fill: { flex: 1 },
});
