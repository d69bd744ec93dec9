import { useState } from 'react';
import { PracticeRound } from '../../components/tests/PracticeRound.js';
import { RoundSummary } from '../../components/tests/RoundSummary.js';
import { Button } from '../../components/ui/Button.js';
import { Message } from '../../components/ui/Message.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { useStepDone } from '../../context/plan/useStepDone.js';

/** @import { RoundResult } from '../../core/tests/round.js' */

/**
 * A round, and then its summary.
 * @param {object} props
 * @param {string} props.title
 * @param {import('../../core/tests/question.js').Question[] | undefined} props.questions The first to
 *   arrive are kept, so that a later read cannot change a round under way.
 * @param {string} props.whenEmpty What to say if there are none.
 * @param {Parameters<typeof useStepDone>[0]} [props.step] Of Today, which the round's end ticks.
 * @param {() => void} props.onLeave
 */
export function RoundFlow({ title, questions, whenEmpty, step, onLeave }) {
  const [kept, keep] = useState(questions);
  const [result, setResult] = useState(/** @type {RoundResult | null} */ (null));
  if (questions && !kept) keep(questions);
  useStepDone(step, result !== null || kept?.length === 0);

  if (result) return <RoundSummary title={title} result={result} onBack={onLeave} />;
  if (kept?.length) {
    return <PracticeRound title={title} questions={kept} onBack={onLeave} onDone={setResult} />;
  }
  return (
    <Screen
      title={title}
      onBack={onLeave}
      footer={kept && <Button label="Done" onPress={onLeave} />}
    >
      {kept && (
        <Page>
          <Message title="Nothing to ask" text={whenEmpty} />
        </Page>
      )}
    </Screen>
  );
}
