import Flag from 'lucide-react-native/icons/flag';
import { useMemo, useState } from 'react';
import { ExamQuestionView } from '../../components/exams/ExamQuestionView.js';
import { Recording } from '../../components/exams/Recording.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { Screen } from '../../components/ui/Screen.js';
import { chooseOption, flagQuestion, notePlay } from '../../context/exams/examActions.js';
import { useSectionClock } from '../../context/exams/useSectionClock.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { BLUEPRINTS, isListening } from '../../core/exams/blueprints.js';
import { allowedMs, canGoBack, chosenPlace, questionsOf } from '../../core/exams/sitting.js';
import { SectionClock } from './SectionClock.js';
import { SectionOverview } from './SectionOverview.js';
import { StepButtons } from './StepButtons.js';

/**
 * A section whose clock is running.
 * @param {object} props
 * @param {import('../../core/exams/sitting.js').Exam} props.exam
 * @param {import('../../core/exams/sitting.js').SatSection} props.section
 * @param {import('../../core/exams/paper.js').QuestionSet[]} props.sets
 * @param {(ending: { usedMs: number, isTimeUp: boolean }) => void} props.onEnd
 * @param {() => void} props.onSilence
 * @param {() => void} props.onBack
 */
export function RunningSection({ exam, section, sets, onEnd, onSilence, onBack }) {
  const dispatch = useAppDispatch();
  const { id: examId, track, marks } = exam;
  const key = { examId, section: section.id };
  const questions = useMemo(() => questionsOf(sets, section), [sets, section]);
  const last = questions.length - 1;
  const [position, setPosition] = useState(Math.min(section.position, last));
  const [showsOverview, setOverview] = useState(false);
  const { deadline, usedNow } = useSectionClock(key, {
    usedMs: section.usedMs,
    allowedMs: allowedMs(exam, section),
    position,
  });

  const placed = questions[position];
  const { set, question } = placed;
  const opening = { set, question: set.questions[0] };
  const mark = marks[question.id];
  const isHeard = isListening(section);
  /** @param {number} next */
  function open(next) {
    setOverview(false);
    setPosition(next);
  }

  return (
    <Screen
      title={`${position + 1} / ${questions.length}`}
      onBack={onBack}
      action={
        <>
          <SectionClock
            deadline={deadline}
            onEnd={() => onEnd({ usedMs: usedNow(), isTimeUp: true })}
          />
          {!isHeard && (
            <IconButton
              label={mark?.isFlagged ? 'Remove the flag' : 'Flag this question'}
              icon={Flag}
              isFilled={mark?.isFlagged}
              color={mark?.isFlagged ? 'amber' : 'primary'}
              onPress={() => dispatch(flagQuestion(key, placed))}
            />
          )}
        </>
      }
      footer={
        <StepButtons
          label={position < last ? 'Next' : 'Finish'}
          onNext={() => (position < last ? open(position + 1) : setOverview(true))}
          onPrevious={
            canGoBack(section, questions, position) ? () => open(position - 1) : undefined
          }
          onOverview={() => setOverview(true)}
        />
      }
    >
      <ExamQuestionView
        key={opening.question.id}
        {...placed}
        track={track}
        chosen={chosenPlace(question, mark)}
        onChoose={(place) => showsOverview || dispatch(chooseOption(key, placed, place))}
        recording={
          isHeard && (
            <Recording
              track={track}
              set={set}
              playsLeft={BLUEPRINTS[track].plays - (marks[opening.question.id]?.plays ?? 0)}
              onHeard={() => dispatch(notePlay(key, opening))}
              onSilence={onSilence}
            />
          )
        }
      />
      <SectionOverview
        isOpen={showsOverview}
        marks={questions.map((one) => marks[one.question.id])}
        onOpen={isHeard ? undefined : open}
        onHandIn={() => onEnd({ usedMs: usedNow(), isTimeUp: false })}
        onClose={() => setOverview(false)}
      />
    </Screen>
  );
}
