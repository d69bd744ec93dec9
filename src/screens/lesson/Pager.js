import { useNavigation, useRoute } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Headphones from 'lucide-react-native/icons/headphones';
import List from 'lucide-react-native/icons/list';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { ProgressBar } from '../../components/ui/ProgressBar.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { Tappable } from '../../components/ui/Tappable.js';
import { useKeys } from '../../context/host/useKeys.js';
import { moveInLesson } from '../../context/lessons/lessonActions.js';
import { useAutoSpeech } from '../../context/speech/useAutoSpeech.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { RADIUS, SPACE, SWIPEABLE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { spokenOf } from '../../core/review/cardContent.js';
import { LessonItems } from './LessonItems.js';
import { LessonPage } from './LessonPage.js';
import { PageActions } from './PageActions.js';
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
  /** @type {import('../../navigations/routes.js').StackProps<'Lesson'>['route']} */
  const { params } = useRoute();
  const { colors, isLow } = useTheme();
  const [position, setPosition] = useState(resumeAt);
  // Runs ahead of `position` while a page is being saved, so that quick keys and swipes all count.
  const heading = useRef(position);

  const turn = useCallback(
    async (/** @type {number} */ pages) => {
      const next = heading.current + pages;
      if (next < 0 || next >= subjects.length) return;
      heading.current = next;
      if (await dispatch(moveInLesson(lesson.id, next))) setPosition(next);
      else heading.current -= pages;
    },
    [dispatch, lesson.id, subjects.length],
  );
  useKeys(params.items ? {} : { ArrowLeft: () => turn(-1), ArrowRight: () => turn(1) });

  useAutoSpeech(params.items ? '' : spokenOf(subjects[position]));

  /** @param {number} page */
  async function open(page) {
    if (page !== heading.current) await turn(page - heading.current);
    navigation.setParams({ items: undefined });
  }
  if (params.items)
    return <LessonItems {...{ lesson, subjects, position, onBack }} onOpen={open} />;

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
          <Tappable
            aria-label={`Page ${position + 1} of ${subjects.length}. List them all`}
            onPress={() => navigation.setParams({ items: true })}
            style={styles.count}
          >
            <List size={20} color={colors.primary} aria-hidden />
            <AppText variant="small" color="primary" maxScale={1.5} aria-live="polite">
              {position + 1} / {subjects.length}
            </AppText>
          </Tappable>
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
        <Page
          key={position}
          style={SWIPEABLE}
          {...(isLow && { contentContainerStyle: styles.lowPage })}
        >
          <LessonPage subject={subjects[position]} />
          {lesson.type !== 'kana' && <PageActions subject={subjects[position]} />}
        </Page>
      </Swipeable>
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingRight: SPACE.md },
  lowPage: { gap: SPACE.md, padding: SPACE.lg, paddingTop: 0 },
  progress: { marginHorizontal: SPACE.lg, marginBottom: SPACE.sm },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  previous: { paddingHorizontal: SPACE.xl, borderWidth: 1, borderRadius: RADIUS.md },
  next: { flex: 1 },
});
