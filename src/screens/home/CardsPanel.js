import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Figures } from '../../components/ui/Figures.js';
import { Panel } from '../../components/ui/Panel.js';
import { useQueueCounts, useStreak } from '../../context/store/storeHooks.js';
import { whatComesNext } from '../../core/review/advice.js';
import { cardsReady, isDeckEmpty } from '../../core/review/queue.js';
import { currentStreak, isStreakAtRisk } from '../../core/review/streak.js';

/** @param {{ nextLesson?: import('../../core/lessons/lesson.js').Lesson['type'] }} props */
export function CardsPanel({ nextLesson }) {
  const streak = useStreak();
  const counts = useQueueCounts();
  const { now } = counts;
  return (
    <Panel>
      <Figures
        figures={[
          { label: 'Cards due', value: counts.due },
          { label: 'New cards', value: counts.newAvailable },
          { label: 'Day streak', value: currentStreak(streak, now), color: 'vermilion' },
        ]}
      />
      {cardsReady(counts) === 0 && (
        <View>
          <AppText bold centered>
            {isDeckEmpty(counts) ? 'No cards yet' : 'All caught up'}
          </AppText>
          <AppText variant="small" color="muted" centered>
            {whatComesNext(counts, nextLesson)}
          </AppText>
          {isStreakAtRisk(streak, now) && (
            <AppText variant="small" color="vermilion" centered>
              Finish a lesson today, new or old, to keep your streak.
            </AppText>
          )}
        </View>
      )}
    </Panel>
  );
}
