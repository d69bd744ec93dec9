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

/**
 * @param {object} props
 * @param {import('../../context/lessons/lessonStatus.js').LessonStatus} props.lesson
 * @param {boolean} [props.isNext]
 * @param {boolean} [props.showsTrack] For a list that mixes them.
 * @param {(lessonId: string) => void} props.onOpen
 */
function Row({ lesson, isNext, showsTrack, onOpen }) {
  const { id, type, track, number, title, preview, percent, size: count, isSkipped } = lesson;
  const { colors, largeText } = useTheme();
  const isDone = percent === 100;
  const size = countOfItems(count, type);
  const standing = isSkipped ? 'Skipped' : `${percent}%`;
  const ink = isDone ? colors.green : isNext ? colors.primary : colors.hairline;
  return (
    <RuledRow
      aria-label={`${showsTrack ? `${track} lesson` : 'Lesson'} ${number}: ${title}, ${size}, ${standing}`}
      onPress={() => onOpen(id)}
      style={styles.row}
    >
      <View
        style={[
          styles.number,
          { backgroundColor: isNext ? colors.primary : colors.surface, borderColor: ink },
        ]}
      >
        {isDone ? (
          <Check size={20} color={colors.green} aria-hidden />
        ) : (
          <AppText variant="small" color={isNext ? 'onPrimary' : 'muted'} maxScale={1.4} bold>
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
            {standing}
          </AppText>
          <AppText variant="caption" color="muted">
            {showsTrack ? `${track} · ${size}` : size}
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
