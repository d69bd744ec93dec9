import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Tappable } from '../../components/ui/Tappable.js';
import { RADIUS, SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';

/** @param {import('../../context/lessons/lessonStatus.js').LessonStatus[]} lessons */
function standingOf(lessons) {
  const done = lessons.filter(({ percent }) => percent === 100).length;
  const skipped = lessons.filter(({ isSkipped }) => isSkipped).length;
  if (skipped === lessons.length) return 'Skipped';
  const count = done ? `${done} of ${lessons.length} done` : `${lessons.length} lessons`;
  return skipped ? `${count}, ${skipped} skipped` : count;
}

/**
 * A heading that folds its lessons away.
 * @param {object} props
 * @param {string} props.name Such as "Unit 3".
 * @param {string} props.title
 * @param {import('../../context/lessons/lessonStatus.js').LessonStatus[]} props.lessons
 * @param {boolean} props.isOpen
 * @param {() => void} props.onPress
 */
export function UnitRow({ name, title, lessons, isOpen, onPress }) {
  const { colors } = useTheme();
  const Chevron = isOpen ? ChevronUp : ChevronDown;
  return (
    <Tappable
      aria-expanded={isOpen}
      onPress={onPress}
      style={[styles.row, { backgroundColor: colors.sunken }]}
    >
      <View style={styles.words}>
        <AppText variant="caption" color="muted">
          {name} · {standingOf(lessons)}
        </AppText>
        <AppText bold>{title}</AppText>
      </View>
      {lessons.every(({ percent }) => percent === 100) && (
        <Check size={20} color={colors.green} aria-hidden />
      )}
      <Chevron size={20} color={colors.muted} aria-hidden />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginTop: SPACE.sm,
    marginHorizontal: SPACE.lg,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  words: { flex: 1 },
});
