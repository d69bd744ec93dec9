import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Headphones from 'lucide-react-native/icons/headphones';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { ProgressBar } from '../../components/ui/ProgressBar.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { useKeys } from '../../context/host/useKeys.js';
import { moveInLesson } from '../../context/lessons/lessonActions.js';
import { useAutoSpeech } from '../../context/speech/useAutoSpeech.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { RADIUS, SPACE, SWIPEABLE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { spokenOf } from '../../core/review/cardContent.js';
import { KnownButtons } from './KnownButtons.js';
import { LessonPage } from './LessonPage.js';
import { Swipeable } from './Swipeable.js';

/**
 * The frame of a lesson: its place, its buttons, and one page at a time.
 * @param {object} props
 * @param {import('../../core/lessons/lesson.js').Lesson} props.lesson
 * @param {import('../../core/subject.js').Subject[]} props.subjects
 * @param {number} props.resumeAt
 * @param {string} [props.finishLabel]
 * @param {() => void} props.onBack
 * @param {() => void} props.onFinish
 */
export function Pager({ lesson, subjects, resumeAt, finishLabel = 'Finish', onBack, onFinish }) {
  const dispatch = useAppDispatch();
  /** @type {import('../../navigations/routes.js').StackProps<'Lesson'>['navigation']} */
  const navigation = useNavigation();
  const { colors } = useTheme();
  const [position, setPosition] = useState(resumeAt);
  // Runs ahead of `position` while a page is being saved, so that quick keys and swipes all count.
  const heading = useRef(position);

  const turn = useCallback(
    async (/** @type {1 | -1} */ direction) => {
      const next = heading.current + direction;
      if (next < 0 || next >= subjects.length) return;
      heading.current = next;
      if (await dispatch(moveInLesson(lesson.id, next))) setPosition(next);
      else heading.current -= direction;
    },
    [dispatch, lesson.id, subjects.length],
  );
  useKeys({ ArrowLeft: () => turn(-1), ArrowRight: () => turn(1) });

  useAutoSpeech(spokenOf(subjects[position]));

  const isLast = position === subjects.length - 1;
  return (
    <Screen
      title={lesson.title}
      onBack={onBack}
      action={
        <>
          <IconButton
            label="Listen and repeat"
            icon={Headphones}
            onPress={() => navigation.navigate('Listen', { lesson: lesson.id })}
          />
          <AppText
            variant="small"
            color="muted"
            maxScale={1.5}
            aria-live="polite"
            style={styles.count}
          >
            {position + 1} / {subjects.length}
          </AppText>
        </>
      }
      footer={
        <View style={styles.buttons}>
          <IconButton
            label="Previous"
            icon={ChevronLeft}
            disabled={position === 0}
            onPress={() => turn(-1)}
            style={[
              styles.previous,
              { backgroundColor: colors.surface, borderColor: colors.outline },
            ]}
          />
          <Button
            label={isLast ? finishLabel : 'Next'}
            onPress={isLast ? onFinish : () => turn(1)}
            style={styles.next}
          />
        </View>
      }
    >
      <ProgressBar
        label="Place in the lesson"
        percent={(100 * (position + 1)) / subjects.length}
        style={styles.progress}
      />
      <Swipeable onSwipe={turn}>
        <Page key={position} style={SWIPEABLE}>
          <LessonPage subject={subjects[position]} />
          {lesson.type !== 'kana' && <KnownButtons subjects={subjects} position={position} />}
        </Page>
      </Swipeable>
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { paddingRight: SPACE.md },
  progress: { marginHorizontal: SPACE.lg, marginBottom: SPACE.sm },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  previous: { paddingHorizontal: SPACE.xl, borderWidth: 1, borderRadius: RADIUS.md },
  next: { flex: 1 },
});
