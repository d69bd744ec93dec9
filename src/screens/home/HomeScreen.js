import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Figures } from '../../components/Figures.js';
import { IconButton } from '../../components/IconButton.js';
import { Message } from '../../components/Message.js';
import { Panel } from '../../components/Panel.js';
import { Page, Screen } from '../../components/Screen.js';
import { StarterNotice } from '../../components/StarterNotice.js';
import { readNextLesson } from '../../context/reads.js';
import { useAppSelector, useQueueCounts, useSettings } from '../../context/storeHooks.js';
import { SPACE } from '../../context/theme.js';
import { useRead } from '../../context/useRead.js';
import { dayOf } from '../../core/days.js';
import { countOf, longDate, whatComesNext } from '../../core/phrases.js';
import { cardsReady, isDeckEmpty } from '../../core/queue.js';
import { currentStreak } from '../../core/streak.js';
import { NextLessonPanel } from './NextLessonPanel.js';
import { Welcome } from './Welcome.js';

/** @typedef {import('../../navigations/routes.js').TabProps<'Home'>} Props */

/** @param {Pick<Props, 'navigation'>} props */
function Today({ navigation }) {
  const settings = useSettings();
  const counts = useQueueCounts();
  const lesson = useRead(readNextLesson, [settings.targetLevel]);
  const today = dayOf(counts.now);
  const ready = cardsReady(counts);
  return (
    <Page contentContainerStyle={styles.page}>
      <AppText color="muted">
        {longDate(today)} · Target {settings.targetLevel}
      </AppText>
      <Panel>
        <Figures
          figures={[
            { label: 'Cards due', value: counts.due },
            { label: 'New cards', value: counts.newAvailable },
            { label: 'Day streak', value: currentStreak(settings, today), color: 'vermilion' },
          ]}
        />
        {ready > 0 ? (
          <Button
            label={`Review ${countOf(ready, 'card')}`}
            onPress={() => navigation.navigate('Review')}
          />
        ) : (
          <View>
            <AppText bold centered>
              {isDeckEmpty(counts) ? 'No cards yet' : 'All caught up'}
            </AppText>
            <AppText variant="small" color="muted" centered>
              {whatComesNext(counts)}
            </AppText>
          </View>
        )}
      </Panel>
      {lesson && (
        <NextLessonPanel
          lesson={lesson}
          isMainAction={ready === 0}
          onOpen={() => navigation.navigate('Lesson', { id: lesson.id })}
        />
      )}
      {lesson === null && (
        <>
          <Message
            title="You have finished every lesson"
            text="Add the words you meet from the dictionary."
          >
            <Button
              kind="secondary"
              label="Open the dictionary"
              onPress={() => navigation.navigate('Dictionary')}
            />
          </Message>
          <StarterNotice />
        </>
      )}
    </Page>
  );
}

/** @param {Props} props */
export function HomeScreen({ navigation }) {
  const isFirstLaunch = useAppSelector((state) => state.settings.source === 'absent');
  if (isFirstLaunch) return <Welcome />;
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
    >
      <Today navigation={navigation} />
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { gap: SPACE.lg, padding: SPACE.lg, paddingTop: 0 } });
