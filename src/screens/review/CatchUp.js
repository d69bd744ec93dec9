import { Button } from '../../components/ui/Button.js';
import { Message } from '../../components/ui/Message.js';
import { Page } from '../../components/ui/Screen.js';
import { useForecast } from '../../context/deck/deckQueries.js';
import { useQueueCounts } from '../../context/store/storeHooks.js';
import { catchUpPlan } from '../../core/review/backlog.js';
import { countOf } from '../../core/text/wording.js';

/**
 * Offers a part of a long queue: at first, and again when that part is done.
 * @param {{ done: number, onBegin: (size: number) => void }} props
 */
export function CatchUp({ done, onBegin }) {
  const { day, ways, due } = useQueueCounts();
  const forecast = useForecast({ day, ways });
  if (!forecast) return null;
  const { size, days } = catchUpPlan(due, forecast.slice(1));
  const waiting = countOf(due, 'card');
  const all = <Button kind="plain" label="Review them all" onPress={() => onBegin(Infinity)} />;
  return (
    <Page>
      {done === 0 ? (
        <Message
          title={`${waiting} are waiting`}
          text={`Take ${size} today, those most at risk first. At that pace the rest will take about ${countOf(days, 'more day')}.`}
        >
          <Button label={`Review ${size} cards`} onPress={() => onBegin(size)} />
          {all}
        </Message>
      ) : (
        <Message
          title="That is enough for today"
          text={`You have reviewed ${countOf(done, 'card')}. With a sitting each day, the other ${waiting} will take about ${countOf(days + 1, 'day')}.`}
        >
          <Button kind="secondary" label={`Review ${size} more`} onPress={() => onBegin(size)} />
          {size < due && all}
        </Message>
      )}
    </Page>
  );
}
