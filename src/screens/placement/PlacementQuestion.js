import { QuestionScreen } from '../../components/tests/QuestionScreen.js';
import { QuestionView } from '../../components/tests/QuestionView.js';
import { Button } from '../../components/ui/Button.js';
import { KINDS } from '../../core/kinds.js';
import { MOST_QUESTIONS, questionsBehind } from '../../core/placement/placementTest.js';

/**
 * No answer is shown, since the test is made so that everyone misses many.
 * @param {object} props
 * @param {string} props.title
 * @param {() => void} props.onBack
 * @param {import('../../context/placement/placementQuestions.js').PlacementQuestion} props.asked
 * @param {import('../../core/placement/ability.js').PlacementAnswer[]} props.answers
 * @param {(chosen: import('../../core/tests/question.js').Chosen) => void} props.onChoose
 */
export const PlacementQuestion = ({ asked: { kind, question }, answers, onChoose, ...frame }) => (
  <QuestionScreen
    {...frame}
    place={KINDS[kind].heading}
    percent={(100 * questionsBehind(answers, kind)) / MOST_QUESTIONS}
    footer={<Button kind="secondary" label="I don’t know" onPress={() => onChoose(null)} />}
  >
    <QuestionView key={answers.length} question={question} onChoose={onChoose} />
  </QuestionScreen>
);
