import { useState } from 'react';
import { ExamQuestionView } from '../../components/exams/ExamQuestionView.js';
import { QuestionGrid } from '../../components/exams/QuestionGrid.js';
import { QuestionScreen } from '../../components/tests/QuestionScreen.js';
import { Dialog } from '../../components/ui/Dialog.js';
import { useExamResult } from '../../context/exams/examQueries.js';
import { chosenPlace, questionsSat } from '../../core/exams/sitting.js';
import { Missing } from './Missing.js';
import { StepButtons } from './StepButtons.js';

/** @param {import('../../core/exams/sitting.js').Mark} [mark] */
function verdictOn(mark) {
  if (!mark?.chosen) return 'Not answered';
  return mark.isRight ? 'Right' : 'Wrong';
}

/** @param {import('../../navigations/routes.js').StackProps<'ExamReview'>} props */
export function ExamReviewScreen({ navigation, route: { params } }) {
  const result = useExamResult(params.id);
  const [position, setPosition] = useState(0);
  const [showsOverview, setOverview] = useState(false);
  if (!result?.sets) {
    const lacks = result ? 'papers' : 'address';
    return (
      <Missing
        title="Questions"
        onBack={navigation.goBack}
        lacks={result === undefined ? undefined : lacks}
      />
    );
  }

  const { exam, sets } = result;
  const questions = questionsSat(sets, exam);
  const marks = questions.map(({ question }) => exam.marks[question.id]);
  const { set, question } = questions[position];
  const isLast = position === questions.length - 1;
  /** @param {number} next */
  function open(next) {
    setOverview(false);
    setPosition(next);
  }
  return (
    <QuestionScreen
      title={verdictOn(marks[position])}
      onBack={navigation.goBack}
      place={`${position + 1} / ${questions.length}`}
      percent={(100 * (position + 1)) / questions.length}
      footer={
        <StepButtons
          label={isLast ? 'Done' : 'Next'}
          onNext={isLast ? navigation.goBack : () => open(position + 1)}
          onPrevious={position > 0 ? () => open(position - 1) : undefined}
          onOverview={() => setOverview(true)}
        />
      }
    >
      <ExamQuestionView
        key={set.questions[0].id}
        {...{ set, question }}
        track={exam.track}
        chosen={chosenPlace(question, marks[position])}
        isTextOpen
      />
      <Dialog isOpen={showsOverview} title="All questions" onClose={() => setOverview(false)}>
        <QuestionGrid
          states={marks.map((mark) => (mark?.isRight ? 'right' : 'wrong'))}
          onOpen={open}
        />
      </Dialog>
    </QuestionScreen>
  );
}
