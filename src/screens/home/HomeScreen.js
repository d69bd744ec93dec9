import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { Message } from '../../components/ui/Message.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { useHome } from '../../context/home/homeQueries.js';
import { useAppSelector, useQueueCounts, useSettings } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { dayOf } from '../../core/days.js';
import { trackName } from '../../core/lessons/tracks.js';
import { cardsReady, isDeckEmpty } from '../../core/review/queue.js';
import { countOf, longDate } from '../../core/text/wording.js';
import { CardsPanel } from './CardsPanel.js';
import { NextLessonPanel } from './NextLessonPanel.js';
import { PracticeLinks } from './PracticeLinks.js';
import { StorageNotice } from './StorageNotice.js';
import { Welcome } from './Welcome.js';

/** @typedef {import('../../navigations/routes.js').TabProps<'Home'>} Props */

/**
 * The one next step is pinned at the foot, where a small phone cannot hide it.
 * @param {Pick<Props, 'navigation'>} props
 */
function Today({ navigation }) {
  const { targetLevel } = useSettings();
  const counts = useQueueCounts();
  const home = useHome();
  // Drawn in two steps, the page would move under the thumb.
  if (!home) return <Screen title="Today" />;
  const { lesson, hasWeakCards } = home;
  const ready = cardsReady(counts);

  const reviewButton = ready > 0 && (
    <Button
      label={`Review ${countOf(ready, 'card')}`}
      onPress={() => navigation.navigate('Review')}
    />
  );
  const studyButton = (
    <Button
      kind={reviewButton ? 'secondary' : 'primary'}
      label={lesson ? `${lesson.isStarted ? 'Continue' : 'Start'} lesson` : 'Open the dictionary'}
      onPress={() =>
        lesson
          ? navigation.navigate('Lesson', { id: lesson.id })
          : navigation.navigate('Dictionary')
      }
    />
  );
  return (
    <Screen
      title="Today"
      action={
        <IconButton
          label="Settings"
          icon={Settings}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={reviewButton || studyButton}
    >
      <Page contentContainerStyle={styles.page}>
        <AppText color="muted">
          {longDate(dayOf(counts.now))} · Target {trackName(targetLevel)}
        </AppText>
        <StorageNotice onHowToInstall={() => navigation.navigate('Backup')} />
        <CardsPanel nextLesson={lesson?.type} />
        {(lesson?.type !== 'kana' || !isDeckEmpty(counts)) && (
          <PracticeLinks navigation={navigation} hasWeakCards={hasWeakCards} />
        )}
        {lesson && <NextLessonPanel lesson={lesson}>{reviewButton && studyButton}</NextLessonPanel>}
        {lesson === null && (
          <Message
            title="You have finished every lesson"
            text="Add the words you meet from the dictionary."
          />
        )}
      </Page>
    </Screen>
  );
}

/** @param {Props} props */
export function HomeScreen({ navigation }) {
  const needsWelcome = useAppSelector(
    ({ settings: { source, values } }) =>
      source === 'absent' || (values.isSettingUp && values.lastStudyDate === null),
  );
  return needsWelcome ? <Welcome /> : <Today navigation={navigation} />;
}

const styles = StyleSheet.create({ page: { gap: SPACE.lg, padding: SPACE.lg, paddingTop: 0 } });
