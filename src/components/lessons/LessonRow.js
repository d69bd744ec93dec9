import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { countOfItems } from '../../core/lessons/lesson.js';
import { AppText } from '../ui/AppText.js';
import { LessonPreview } from './LessonPreview.js';
import { RuledRow } from '../ui/RuledRow.js';

const NUMBER_SQUARE = 40;

/** @param {{ lesson: import('../../context/lessons/lessonStatus.js').LessonStatus, onOpen: (lessonId: string) => void }} props */
function Row({ lesson: { id, type, number, title, preview, percent, size: count }, onOpen }) {
  const { colors, largeText } = useTheme();
  const isDone = percent === 100;
  const size = countOfItems(count, type);
  return (
    <RuledRow
      aria-label={`Lesson ${number}: ${title}, ${size}, ${percent}%`}
      onPress={() => onOpen(id)}
      style={styles.row}
    >
      <View
        style={[
          styles.number,
          { backgroundColor: colors.surface, borderColor: isDone ? colors.green : colors.hairline },
        ]}
      >
        {isDone ? (
          <Check size={20} color={colors.green} aria-hidden />
        ) : (
          <AppText variant="small" color="muted" maxScale={1.4} bold>
            {number}
          </AppText>
        )}
      </View>
      <View style={[styles.words, !largeText && styles.sideBySide]}>
        <View style={!largeText && styles.words}>
          <AppText bold>{title}</AppText>
          <LessonPreview words={preview} variant="small" />
        </View>
        <View style={!largeText && styles.status}>
          <AppText
            variant="small"
            bold={percent > 0}
            color={isDone ? 'green' : percent ? 'primary' : 'muted'}
          >
            {percent}%
          </AppText>
          <AppText variant="caption" color="muted">
            {size}
          </AppText>
        </View>
      </View>
    </RuledRow>
  );
}

export const LessonRow = memo(Row);

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.md },
  number: {
    width: NUMBER_SQUARE,
    height: NUMBER_SQUARE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
  },
  words: { flex: 1 },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  status: { alignItems: 'flex-end' },
});
