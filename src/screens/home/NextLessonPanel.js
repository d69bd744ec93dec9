import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Badges } from '../../components/dictionary/Badges.js';
import { Headword } from '../../components/japanese/Headword.js';
import { LessonPreview } from '../../components/lessons/LessonPreview.js';
import { Panel } from '../../components/ui/Panel.js';
import { ProgressBar } from '../../components/ui/ProgressBar.js';
import { SPACE } from '../../context/theme/theme.js';
import { countOfItems } from '../../core/lessons/lesson.js';

/** @param {{ lesson: import('../../context/lessons/lessonStatus.js').LessonStatus, children: React.ReactNode }} props */
export function NextLessonPanel({ lesson, children }) {
  const [firstWord, ...otherWords] = lesson.preview;
  return (
    <Panel>
      <View style={styles.words}>
        <View style={styles.label}>
          <Badges level={lesson.track} />
          <AppText variant="small" color="muted" style={styles.wraps}>
            Lesson {lesson.number} · {countOfItems(lesson.size, lesson.type)}
          </AppText>
        </View>
        <AppText role="heading" aria-level={2} variant="heading">
          {lesson.title}
        </AppText>
      </View>
      <Headword text={firstWord} />
      {otherWords.length > 0 && <LessonPreview words={otherWords} variant="inline" centered />}
      {lesson.percent > 0 && <ProgressBar label="Lesson progress" percent={lesson.percent} />}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  words: { gap: SPACE.xs },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wraps: { flexShrink: 1 },
});
