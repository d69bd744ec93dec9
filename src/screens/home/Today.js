import Calendar from 'lucide-react-native/icons/calendar';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { DoorRow } from '../../components/ui/DoorRow.js';
import { HeaderButton } from '../../components/ui/HeaderButton.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { useQueueCounts, useSettings, useStreak } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { dayOf } from '../../core/days.js';
import { trackName } from '../../core/lessons/tracks.js';
import { doManyWait, nextStep, stepsOf } from '../../core/plan/today.js';
import { countdown, planStatus } from '../../core/plan/wording.js';
import { whatComesNext } from '../../core/review/advice.js';
import { cardsReady, isDeckEmpty } from '../../core/review/queue.js';
import { isStreakAtRisk } from '../../core/review/streak.js';
import { longDate } from '../../core/text/wording.js';
import { CardFigures } from './CardFigures.js';
import { DayDone } from './DayDone.js';
import { MoreToDo } from './MoreToDo.js';
import { faceOf } from './stepFaces.js';
import { Steps } from './Steps.js';
import { StorageNotice } from './StorageNotice.js';
import { useTakeStep } from './useTakeStep.js';

/**
 * The one next step is pinned at the foot, where a small phone cannot hide it.
 * @param {Pick<import('../../navigations/routes.js').TabProps<'Home'>, 'navigation'> & { home: import('../../context/home/readHome.js').Home }} props
 */
export function Today({ navigation, home }) {
  const { targetLevel } = useSettings();
  const counts = useQueueCounts();
  const streak = useStreak();
  const take = useTakeStep(navigation, home);
  const { lesson, plan } = home;
  const steps = stepsOf(home, counts);
  const next = nextStep(steps);
  const openProgress = () => navigation.navigate('Progress');

  function mainButton() {
    if (next)
      return <Button label={`${faceOf(next, home, counts).button}`} onPress={() => take(next)} />;
    const offersLesson =
      lesson && !lesson.isStarted && counts.due === 0 && !doManyWait(home, counts);
    return offersLesson ? (
      <Button
        kind="secondary"
        label="Take an extra lesson"
        onPress={() => take({ name: 'lesson', state: 'todo' })}
      />
    ) : (
      <Button kind="secondary" label="See your progress" onPress={openProgress} />
    );
  }
  return (
    <Screen
      title="Today"
      action={
        <>
          <HeaderButton label="Progress" onPress={openProgress} />
          <IconButton
            label="Settings"
            icon={Settings}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      footer={mainButton()}
    >
      {/* A new step or date, and the day's end, are shown from the top of the page. */}
      <Page key={`${next?.name} ${plan?.examDay}`} contentContainerStyle={styles.page}>
        {plan ? (
          <DoorRow
            icon={Calendar}
            label={countdown(targetLevel, plan.daysLeft)}
            hint={planStatus(plan)}
            onPress={() => navigation.navigate('Plan')}
          />
        ) : (
          <AppText color="muted">
            {longDate(dayOf(counts.now))} · Target {trackName(targetLevel)}
          </AppText>
        )}
        <StorageNotice onHowToInstall={() => navigation.navigate('Backup')} />
        {!next && (
          <DayDone
            hasStudied={steps.some(({ state }) => state === 'done')}
            nextLesson={lesson?.type}
          />
        )}
        <CardFigures />
        {cardsReady(counts) === 0 && isStreakAtRisk(streak, counts.now) && (
          <AppText variant="small" color="muted" centered>
            Finish a lesson today, new or old, to keep your streak.
          </AppText>
        )}
        {steps.length > 0 && <Steps steps={steps} home={home} onTake={take} />}
        {next && isDeckEmpty(counts) && (
          <AppText variant="small" color="muted">
            No cards yet. {whatComesNext(counts, lesson?.type)}
          </AppText>
        )}
        {!lesson && !plan && (
          <AppText variant="small" color="muted">
            You have finished every lesson. Add the words you meet from the dictionary.
          </AppText>
        )}
        <MoreToDo navigation={navigation} home={home} />
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { gap: SPACE.lg, padding: SPACE.lg, paddingTop: 0 } });
