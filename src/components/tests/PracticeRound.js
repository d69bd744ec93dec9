import { useState } from 'react';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { recordAnswer } from '../../context/tests/roundActions.js';
import { answerRound, roundResult, startRound, withoutListening } from '../../core/tests/round.js';
import { QuestionScreen } from './QuestionScreen.js';
import { QuestionView } from './QuestionView.js';
import { TypedQuestionView } from './TypedQuestionView.js';
import { VerdictBar } from './VerdictBar.js';
import { VoiceFailure } from './VoiceFailure.js';

/** @import { Chosen, Question } from '../../core/tests/question.js' */

/**
 * A whole screen that asks questions, shows each answer at once, and repeats what was missed. Only
 * first answers are tallied, since a repeat follows a look at the answer.
 * @param {object} props
 * @param {string} props.title
 * @param {Question[]} props.questions At least one. Read once: a new `key` starts a new round.
 * @param {() => void} props.onBack
 * @param {(result: import('../../core/tests/round.js').RoundResult) => void} props.onDone
 */
export function PracticeRound({ title, questions, onBack, onDone }) {
  const dispatch = useAppDispatch();
  const [round, setRound] = useState(() => startRound(questions));
  const [turn, setTurn] = useState(0);
  const [chosen, setChosen] = useState(/** @type {Chosen | undefined} */ (undefined));
  const [isSilent, setSilent] = useState(false);
  const [{ question, isRepeat }] = round.waiting;
  const isRight = chosen === question.answer;
  const left = round.waiting.length - Number(isRight);

  /** @param {Chosen} place */
  function choose(place) {
    setChosen(place);
    if (question.item && !isRepeat)
      dispatch(recordAnswer(question.item, place === question.answer));
  }
  function goOn() {
    if (chosen === undefined) return;
    if (left === 0) return onDone(roundResult(round));
    setRound(answerRound(round, chosen, Math.random));
    setChosen(undefined);
    setTurn(turn + 1);
  }

  function leaveListeningOut() {
    const rest = withoutListening(round);
    if (rest.waiting.length === 0) return onDone(roundResult(rest));
    setRound(rest);
    setSilent(false);
  }

  const verdict = { isRight, text: isRight ? 'Correct' : 'Not yet. It will come again.' };
  const footer = (
    <VerdictBar
      verdict={chosen === undefined ? undefined : verdict}
      hint={isRepeat ? 'One more try' : undefined}
      onGiveUp={() => choose(null)}
      onGoOn={goOn}
    />
  );
  return (
    <QuestionScreen
      title={title}
      onBack={onBack}
      footer={!isSilent && footer}
      place={`${left} to go`}
      percent={(100 * (round.total - left)) / round.total}
    >
      {isSilent && <VoiceFailure onRetry={() => setSilent(false)} onLeaveOut={leaveListeningOut} />}
      {question.typed && (
        <TypedQuestionView
          key={turn}
          question={question}
          chosen={chosen}
          onChoose={choose}
          onGoOn={goOn}
        />
      )}
      {!isSilent && !question.typed && (
        <QuestionView
          key={turn}
          question={question}
          chosen={chosen}
          onChoose={choose}
          onSilence={() => setSilent(true)}
        />
      )}
    </QuestionScreen>
  );
}
