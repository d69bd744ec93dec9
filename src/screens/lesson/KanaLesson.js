import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { KanaDrill } from '../../components/kana/KanaDrill.js';
import { RoundSummary } from '../../components/tests/RoundSummary.js';
import { Screen } from '../../components/ui/Screen.js';
import { WritingPractice } from '../../components/writing/WritingPractice.js';
import { useKanaProgress, useStoredStep } from '../../context/kana/kanaQueries.js';
import { finishLesson, moveInLesson } from '../../context/lessons/lessonActions.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { useExercise } from '../../context/writing/writingQueries.js';
import { scriptOf } from '../../core/kana/kanaChart.js';
import { lessonsOf, stageAt } from '../../core/kana/kanaLessons.js';
import { Pager } from './Pager.js';

/**
 * @import { RoundResult } from '../../core/tests/round.js'
 * @typedef {Pick<React.ComponentProps<typeof Pager>, 'lesson' | 'subjects'>} Props
 */

/** @param {Props & { storedStep: number }} props */
function Steps({ lesson, subjects, storedStep }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const keys = lesson.items.map(({ key }) => key);
  const script = scriptOf(keys[0]);
  const [{ step, isResumed }, setPlace] = useState({ step: storedStep, isResumed: true });
  // Going back to the pages stores nothing, so leaving by way of them keeps the place.
  const [isLookingBack, setLookingBack] = useState(false);
  const [result, setResult] = useState(/** @type {RoundResult | null} */ (null));
  const isFinishing = useRef(false);
  const { stage, at } = stageAt(step, keys.length);
  const progress = useKanaProgress(script);
  const exercise = useExercise(keys[stage === 'write' ? at : 0]);

  /** @param {number} next */
  async function goTo(next) {
    if (!(await dispatch(moveInLesson(lesson.id, next)))) return;
    setPlace({ step: next, isResumed: next === step });
    setLookingBack(false);
  }
  /** @param {RoundResult} drilled */
  async function finish(drilled) {
    if (isFinishing.current) return;
    isFinishing.current = true;
    if (await dispatch(finishLesson(lesson, []))) setResult(drilled);
    else isFinishing.current = false;
  }
  const lookBack = () => setLookingBack(true);

  if (result)
    return <RoundSummary title="Lesson finished" result={result} onBack={navigation.goBack} />;
  if (stage === 'see' || isLookingBack) {
    const canWrite = exercise?.characters !== null;
    const next = Math.max(step, (canWrite ? 1 : 2) * keys.length);
    return (
      <Pager
        lesson={lesson}
        subjects={subjects}
        resumeAt={Math.min(step, keys.length - 1)}
        finishLabel={
          stageAt(next, keys.length).stage === 'write' ? 'Write them' : 'Start the drill'
        }
        onBack={navigation.goBack}
        onFinish={() => goTo(next)}
      />
    );
  }
  if (!exercise || !progress) return <Screen title={lesson.title} onBack={navigation.goBack} />;
  if (stage === 'write') {
    return (
      <WritingPractice
        key={exercise.target}
        exercise={exercise}
        nextLabel={at === keys.length - 1 ? 'Start the drill' : 'Next character'}
        onNext={() => goTo(step + 1)}
        onBack={lookBack}
      />
    );
  }
  const earlier = lessonsOf(script)
    .slice(0, lesson.number - 1)
    .flatMap(({ items }) => items.map(({ key }) => key));
  return (
    <KanaDrill
      fresh={keys}
      earlier={earlier}
      tallies={progress.tallies}
      isResumed={isResumed}
      onBack={lookBack}
      onDone={finish}
    />
  );
}

/**
 * See and hear each kana, write each, then drill them. Without strokes, the writing is left out.
 * @param {Props} props
 */
export function KanaLesson(props) {
  const navigation = useNavigation();
  const storedStep = useStoredStep(props.lesson.id);
  if (storedStep === undefined)
    return <Screen title={props.lesson.title} onBack={navigation.goBack} />;
  return <Steps {...props} storedStep={storedStep} />;
}
