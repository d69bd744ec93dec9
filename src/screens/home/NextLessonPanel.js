import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Badges } from '../../components/Badges.js';
import { Button } from '../../components/Button.js';
import { Headword } from '../../components/Headword.js';
import { LessonPreview } from '../../components/LessonPreview.js';
import { Panel } from '../../components/Panel.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { SPACE } from '../../context/theme.js';
import { countOf } from '../../core/phrases.js';

/** @param {{ lesson: import('../../context/reads.js').LessonStatus, isMainAction: boolean, onOpen: () => void }} props */
export function NextLessonPanel({ lesson, isMainAction, onOpen }) {
  const [firstWord, ...otherWords] = lesson.previewWords;
  return (
    <Panel>
      <View style={styles.words}>
        <View style={styles.label}>
          <Badges level={lesson.level} />
          <AppText variant="small" color="muted" style={styles.wraps}>
            Lesson {lesson.number} · {countOf(lesson.entryIds.length, 'word')}
          </AppText>
        </View>
        <AppText role="heading" aria-level={2} variant="heading">
          {lesson.title}
        </AppText>
      </View>
      <Headword text={firstWord} />
      <LessonPreview words={otherWords} variant="inline" centered />
      {lesson.isStarted && <ProgressBar label="Lesson progress" percent={lesson.percent} />}
      <Button
        kind={isMainAction ? 'primary' : 'secondary'}
        label={lesson.isStarted ? 'Continue lesson' : 'Start lesson'}
        onPress={onOpen}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  words: { gap: SPACE.xs },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wraps: { flexShrink: 1 },
});
