import { StyleSheet, View } from 'react-native';
import { KnownButton } from '../../components/deck/KnownButton.js';
import { Badges } from '../../components/dictionary/Badges.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { RuledRow } from '../../components/ui/RuledRow.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { countOfItems } from '../../core/lessons/lesson.js';

/** @import { Subject } from '../../core/subject.js' */

/** @param {{ subject: Subject, onPress: () => void }} props */
function ItemRow({ subject: { kind, headword, reading, meaning }, onPress }) {
  const isStacked = useTheme().largeText || kind === 'phrase';
  return (
    <RuledRow onPress={onPress} style={[styles.row, isStacked && styles.stacked]}>
      <View style={!isStacked && styles.half}>
        <AppText variant="sentence">{headword}</AppText>
        {kind === 'word' && reading !== headword && (
          <AppText variant="small" color="muted">
            {reading}
          </AppText>
        )}
      </View>
      <AppText style={!isStacked && styles.half}>{meaning}</AppText>
    </RuledRow>
  );
}

/**
 * All that a lesson teaches, on one page.
 * @param {object} props
 * @param {import('../../core/lessons/lesson.js').Lesson} props.lesson
 * @param {Subject[]} props.subjects
 * @param {number} props.position The page that the lesson is at.
 * @param {(position: number) => void} props.onOpen
 * @param {() => void} props.onBack
 */
export const LessonItems = ({ lesson, subjects, position, onOpen, onBack }) => (
  <Screen
    title={lesson.title}
    onBack={onBack}
    footer={
      <Button
        label={position > 0 ? 'Continue lesson' : 'Start lesson'}
        onPress={() => onOpen(position)}
      />
    }
  >
    <Page contentContainerStyle={styles.page}>
      <View style={styles.facts}>
        <Badges level={lesson.track} />
        <AppText variant="small" color="muted" style={styles.half}>
          Lesson {lesson.number} · {countOfItems(subjects.length, lesson.type)}
        </AppText>
      </View>
      {subjects.map((subject, at) => (
        <ItemRow key={subject.key} subject={subject} onPress={() => onOpen(at)} />
      ))}
      {lesson.type !== 'kana' && (
        <KnownButton
          scope={subjects}
          label="I know this whole lesson"
          kind="secondary"
          style={styles.known}
        />
      )}
    </Page>
  </Screen>
);

const styles = StyleSheet.create({
  page: { paddingBottom: SPACE.lg },
  facts: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.xs,
  },
  row: { paddingVertical: SPACE.sm },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  half: { flex: 1 },
  known: { marginTop: SPACE.lg, marginHorizontal: SPACE.lg },
});
