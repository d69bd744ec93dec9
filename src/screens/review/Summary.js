import Headphones from 'lucide-react-native/icons/headphones';
import { AccuracyChart } from './AccuracyChart.js';
import { Button } from '../../components/ui/Button.js';
import { Figures } from '../../components/ui/Figures.js';
import { Message } from '../../components/ui/Message.js';
import { Panel } from '../../components/ui/Panel.js';
import { Page } from '../../components/ui/Screen.js';
import { Section } from '../../components/ui/Section.js';
import { useNextLesson } from '../../context/home/homeQueries.js';
import { openReview } from '../../context/review/reviewActions.js';
import { useAccuracy } from '../../context/review/reviewQueries.js';
import { useAppDispatch, useAppSelector, useQueueCounts } from '../../context/store/storeHooks.js';
import { CHART_DAYS, percentCorrect } from '../../core/review/accuracy.js';
import { dayOf } from '../../core/days.js';
import { whatComesNext } from '../../core/review/advice.js';
import { isDeckEmpty } from '../../core/review/queue.js';

/**
 * What Review shows when there is no card to show.
 * @param {{ onOpenLesson: (lessonId: string) => void, onListen: () => void, onOpenToday: () => void }} props
 */
export function Summary({ onOpenLesson, onListen, onOpenToday }) {
  const dispatch = useAppDispatch();
  const counts = useQueueCounts();
  const tally = useAppSelector((state) => state.review.tally);
  const lesson = useNextLesson();
  const days = useAccuracy(dayOf(counts.now));
  const isEmpty = isDeckEmpty(counts);
  const leadsToToday = tally.reviews > 0 || counts.newWaiting;
  return (
    <Page>
      {counts.day < dayOf(counts.now) ? (
        <Message
          title="All caught up"
          text="Those were yesterday’s cards, and a new day has begun."
        >
          <Button label="Go on to today’s cards" onPress={() => dispatch(openReview())} />
        </Message>
      ) : (
        <Message
          title={isEmpty ? 'No cards yet' : 'All caught up'}
          text={whatComesNext(counts, lesson?.type)}
        >
          {leadsToToday && <Button label="Back to Today" onPress={onOpenToday} />}
          {lesson && !counts.newWaiting && (
            <Button
              kind={leadsToToday ? 'plain' : 'primary'}
              label={lesson.type === 'kana' ? 'Open the next lesson' : 'Study new cards'}
              accessibilityHint={`Opens the lesson ${lesson.title}`}
              onPress={() => onOpenLesson(lesson.id)}
            />
          )}
        </Message>
      )}
      {tally.reviews > 0 && (
        <Panel>
          <Figures
            figures={[
              { label: 'Reviews', value: tally.reviews },
              { label: 'Remembered', value: `${percentCorrect(tally)}%`, color: 'green' },
              { label: 'Missed', value: tally.reviews - tally.correct },
            ]}
          />
        </Panel>
      )}
      {Boolean(days?.at(-1)?.reviews) && (
        <Button kind="plain" icon={Headphones} label="Listen to today’s cards" onPress={onListen} />
      )}
      {days && !isEmpty && (
        <Section title={`Accuracy, last ${CHART_DAYS} days`}>
          <AccuracyChart days={days} />
        </Section>
      )}
    </Page>
  );
}
