import { useState } from 'react';
import { ExamQuestionView } from '../../components/exams/ExamQuestionView.js';
import { LinkedItems } from '../../components/exams/Explanation.js';
import { Recording } from '../../components/exams/Recording.js';
import { QuestionScreen } from '../../components/tests/QuestionScreen.js';
import { VerdictBar } from '../../components/tests/VerdictBar.js';
import { VoiceFailure } from '../../components/tests/VoiceFailure.js';
import { Button } from '../../components/ui/Button.js';
import { Message } from '../../components/ui/Message.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { Section } from '../../components/ui/Section.js';
import { recordPractice } from '../../context/exams/examActions.js';
import { useStepDone } from '../../context/plan/useStepDone.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { questionsIn } from '../../core/exams/paper.js';
import { isHeard } from '../../core/exams/questionTypes.js';
import { linksOf } from '../../core/exams/result.js';
import { AddMissedButton } from './AddMissedButton.js';

/**
 * A round of one type, with each answer explained at once, and then its summary.
 * @param {object} props
 * @param {string} props.title
 * @param {import('../../core/lessons/tracks.js').Track} props.track
 * @param {import('../../core/exams/practice.js').PracticeSet[]} props.sets
 * @param {() => void} props.onAgain
 * @param {() => void} props.onBack
 */
export function TypeRound({ track, sets, onAgain, ...frame }) {
  const dispatch = useAppDispatch();
  const questions = questionsIn(sets);
  const [position, setPosition] = useState(0);
  const [choices, setChoices] = useState(/** @type {(number | null)[]} */ ([]));
  const [isSilent, setSilent] = useState(false);
  useStepDone('practice', position === questions.length);

  if (position === questions.length) {
    const missed = questions.filter(({ question }, at) => choices[at] !== question.answer);
    const footer = (
      <>
        <Button label="Done" onPress={frame.onBack} />
        <Button kind="plain" label="Another round" onPress={onAgain} />
      </>
    );
    return (
      <Screen {...frame} footer={footer}>
        <Page>
          <Message title={`${questions.length - missed.length} of ${questions.length} right`} />
          {missed.length > 0 && (
            <Section title="Worth another look">
              <LinkedItems items={linksOf(missed)} />
              <AddMissedButton missed={missed} />
            </Section>
          )}
        </Page>
      </Screen>
    );
  }

  const placed = questions[position];
  const { set, question } = placed;
  const isAnswered = position < choices.length;
  const isRight = choices[position] === question.answer;
  /** @param {number | null} place */
  function choose(place) {
    setChoices([...choices, place]);
    dispatch(recordPractice(placed, place === question.answer));
  }
  const footer = (
    <VerdictBar
      verdict={isAnswered ? { isRight, text: isRight ? 'Correct' : 'Not this time' } : undefined}
      onGiveUp={() => choose(null)}
      onGoOn={() => setPosition(position + 1)}
    />
  );
  return (
    <QuestionScreen
      {...frame}
      place={`${position + 1} / ${questions.length}`}
      percent={(100 * choices.length) / questions.length}
      footer={!isSilent && footer}
    >
      {isSilent ? (
        <VoiceFailure onRetry={() => setSilent(false)} onLeaveOut={frame.onBack} />
      ) : (
        <ExamQuestionView
          key={sets.indexOf(set)}
          {...placed}
          track={track}
          chosen={choices[position] ?? null}
          onChoose={isAnswered ? undefined : choose}
          showsWhyAtOnce
          isTextOpen={isAnswered && question === set.questions.at(-1)}
          recording={
            isHeard(set.type) && (
              <Recording track={track} set={set} onSilence={() => setSilent(true)} />
            )
          }
        />
      )}
    </QuestionScreen>
  );
}
