import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { KanaDrill } from '../../components/kana/KanaDrill.js';
import { RoundSummary } from '../../components/tests/RoundSummary.js';
import { WritingPractice } from '../../components/writing/WritingPractice.js';
import { useKanaProgress } from '../../context/kana/kanaQueries.js';
import { finishLesson } from '../../context/lessons/lessonActions.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { useExercise } from '../../context/writing/writingQueries.js';
import { scriptOf } from '../../core/kana/kanaChart.js';
import { lessonsOf } from '../../core/kana/kanaLessons.js';
import { Pager } from './Pager.js';

/** @import { RoundResult } from '../../core/tests/round.js' */

/**
 * See and hear each kana, write each, then drill them. Without strokes, the writing is left out.
 * @param {Pick<React.ComponentProps<typeof Pager>, 'lesson' | 'subjects' | 'resumeAt'>} props
 */
export function KanaLesson({ lesson, subjects, resumeAt }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const keys = lesson.items.map(({ key }) => key);
  const script = scriptOf(keys[0]);
  const [stage, setStage] = useState(/** @type {'see' | 'write' | 'drill'} */ ('see'));
  const [written, setWritten] = useState(0);
  const [hasRead, setRead] = useState(false);
  const [result, setResult] = useState(/** @type {RoundResult | null} */ (null));
  const progress = useKanaProgress(script);
  const exercise = useExercise(keys[written]);

  /** @param {RoundResult} drilled */
  async function finish(drilled) {
    if (await dispatch(finishLesson(lesson, []))) setResult(drilled);
  }
  const backToPages = () => setStage('see');

  if (result)
    return <RoundSummary title="Lesson finished" result={result} onBack={navigation.goBack} />;
  if (stage === 'write' && exercise) {
    const isLast = written === keys.length - 1;
    return (
      <WritingPractice
        key={exercise.target}
        exercise={exercise}
        nextLabel={isLast ? 'Start the drill' : 'Next character'}
        onNext={() => (isLast ? setStage('drill') : setWritten(written + 1))}
        onBack={backToPages}
      />
    );
  }
  if (stage === 'drill' && progress) {
    const earlier = lessonsOf(script)
      .slice(0, lesson.number - 1)
      .flatMap(({ items }) => items.map(({ key }) => key));
    return (
      <KanaDrill
        fresh={keys}
        earlier={earlier}
        tallies={progress.tallies}
        onBack={backToPages}
        onDone={finish}
      />
    );
  }
  const canWrite = exercise?.characters !== null;
  return (
    <Pager
      lesson={lesson}
      subjects={subjects}
      resumeAt={hasRead ? subjects.length - 1 : resumeAt}
      finishLabel={canWrite ? 'Write them' : 'Start the drill'}
      onBack={navigation.goBack}
      onFinish={() => {
        setRead(true);
        setStage(canWrite ? 'write' : 'drill');
      }}
    />
  );
}
