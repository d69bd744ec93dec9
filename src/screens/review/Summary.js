import { AccuracyChart } from '../../components/AccuracyChart.js';
import { Button } from '../../components/Button.js';
import { Figures } from '../../components/Figures.js';
import { Message } from '../../components/Message.js';
import { Panel } from '../../components/Panel.js';
import { Page } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { readAccuracy, readNextLesson } from '../../context/reads.js';
import { useAppSelector, useQueueCounts, useSettings } from '../../context/storeHooks.js';
import { useRead } from '../../context/useRead.js';
import { CHART_DAYS, percentCorrect } from '../../core/accuracy.js';
import { dayOf } from '../../core/days.js';
import { whatComesNext } from '../../core/phrases.js';
import { isDeckEmpty } from '../../core/queue.js';

/**
 * What Review shows when there is no card to show.
 * @param {{ onOpenLesson: (lessonId: string) => void }} props
 */
export function Summary({ onOpenLesson }) {
  const counts = useQueueCounts();
  const tally = useAppSelector((state) => state.review.tally);
  const lesson = useRead(readNextLesson, [useSettings().targetLevel]);
  const days = useRead(readAccuracy, [dayOf(counts.now)], tally);
  const isEmpty = isDeckEmpty(counts);
  return (
    <Page>
      <Message title={isEmpty ? 'No cards yet' : 'All caught up'} text={whatComesNext(counts)}>
        {lesson && (
          <Button
            kind={counts.newWaiting ? 'secondary' : 'primary'}
            label={counts.newWaiting ? 'Open the next lesson' : 'Study new cards'}
            accessibilityHint={`Opens the lesson ${lesson.title}`}
            onPress={() => onOpenLesson(lesson.id)}
          />
        )}
      </Message>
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
      {days && !isEmpty && (
        <Section title={`Accuracy, last ${CHART_DAYS} days`}>
          <AccuracyChart days={days} />
        </Section>
      )}
    </Page>
  );
}
