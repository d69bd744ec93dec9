import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText.js';
import { Button } from '../components/Button.js';
import { IconButton } from '../components/IconButton.js';
import { Message } from '../components/Message.js';
import { ProgressBar } from '../components/ProgressBar.js';
import { Page, Screen } from '../components/Screen.js';
import { StarterNotice } from '../components/StarterNotice.js';
import { Swipeable } from '../components/Swipeable.js';
import { WordPage } from '../components/WordPage.js';
import { finishLesson, moveInLesson } from '../context/deckActions.js';
import { readLesson } from '../context/reads.js';
import { useAppDispatch } from '../context/storeHooks.js';
import { RADIUS, SPACE, SWIPEABLE } from '../context/theme.js';
import { useTheme } from '../context/ThemeProvider.js';
import { useKeys } from '../context/useKeys.js';
import { useRead } from '../context/useRead.js';

/** @param {NonNullable<Awaited<ReturnType<typeof readLesson>>> & { onBack: () => void, onFinished: () => void }} props */
function Pager({ lesson, words, resumeAt, onBack, onFinished }) {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const [position, setPosition] = useState(resumeAt);
  // Runs ahead of `position` while a page is being saved, so that quick taps all count.
  const heading = useRef(position);
  const isFinishing = useRef(false);

  const [openedAt] = useState(resumeAt);
  useEffect(() => {
    dispatch(moveInLesson(lesson.id, openedAt));
  }, [dispatch, lesson.id, openedAt]);

  const turn = useCallback(
    async (/** @type {1 | -1} */ direction) => {
      const next = heading.current + direction;
      if (next < 0 || next >= words.length) return;
      heading.current = next;
      if (await dispatch(moveInLesson(lesson.id, next))) setPosition(next);
      else heading.current -= direction;
    },
    [dispatch, lesson.id, words.length],
  );
  useKeys({ ArrowLeft: () => turn(-1), ArrowRight: () => turn(1) });

  async function finish() {
    if (isFinishing.current) return;
    isFinishing.current = true;
    if (await dispatch(finishLesson(lesson.id, words))) onFinished();
    else isFinishing.current = false;
  }

  const isLast = position === words.length - 1;
  return (
    <Screen
      title={lesson.title}
      onBack={onBack}
      action={
        <AppText
          variant="small"
          color="muted"
          maxScale={1.5}
          aria-live="polite"
          style={styles.count}
        >
          {position + 1} / {words.length}
        </AppText>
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
            label={isLast ? 'Finish' : 'Next'}
            onPress={isLast ? finish : () => turn(1)}
            style={styles.next}
          />
        </View>
      }
    >
      <ProgressBar
        label="Place in the lesson"
        percent={(100 * (position + 1)) / words.length}
        style={styles.progress}
      />
      <Swipeable onSwipe={turn}>
        <Page key={position} style={SWIPEABLE}>
          <WordPage word={words[position]} inLesson />
        </Page>
      </Swipeable>
    </Screen>
  );
}

/** @param {import('../navigations/routes.js').StackProps<'Lesson'>} props */
export function LessonScreen({ navigation, route }) {
  const found = useRead(readLesson, [route.params.id]);
  if (found) {
    const goHome = () => navigation.popTo('Tabs', { screen: 'Home' });
    return (
      <Pager key={found.lesson.id} {...found} onBack={navigation.goBack} onFinished={goHome} />
    );
  }
  return (
    <Screen title="Lesson" onBack={navigation.goBack}>
      {found === null && (
        <Page>
          <Message title="This lesson is not in the dictionary" />
          <StarterNotice />
        </Page>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: SPACE.md },
  progress: { marginHorizontal: SPACE.lg, marginBottom: SPACE.sm },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  previous: { paddingHorizontal: SPACE.xl, borderWidth: 1, borderRadius: RADIUS.md },
  next: { flex: 1 },
});
