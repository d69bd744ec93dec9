import { useState } from 'react';
import { DiscardGuard } from '../../components/ui/DiscardGuard.js';
import { Screen } from '../../components/ui/Screen.js';
import { drawPlacementQuestion } from '../../context/placement/placementActions.js';
import { useLadders, useStarts } from '../../context/placement/placementQueries.js';
import { answerTo } from '../../context/placement/placementQuestions.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { startsOf } from '../../core/placement/placementTest.js';
import { PlacementIntro } from './PlacementIntro.js';
import { PlacementQuestion } from './PlacementQuestion.js';
import { PlacementResult } from './PlacementResult.js';

/**
 * @import { PlacementAnswer } from '../../core/placement/ability.js'
 *
 * `asked` is null once the test is over.
 * @typedef {{ answers: PlacementAnswer[], asked: import('../../context/placement/placementQuestions.js').PlacementQuestion | null }} Sitting
 */

/** @param {import('../../navigations/routes.js').StackProps<'Placement'>} props */
export function PlacementScreen({ navigation }) {
  const dispatch = useAppDispatch();
  const ladders = useLadders(undefined);
  const stored = useStarts(undefined);
  const [sitting, setSitting] = useState(/** @type {Sitting | null} */ (null));
  const frame = { title: 'Find my level', onBack: navigation.goBack };
  if (!ladders || !stored) return <Screen {...frame} />;

  /** A second answer, given before the next question is here, is dropped. @param {PlacementAnswer[]} answers */
  const goOn = async (answers) => {
    const asked = await dispatch(drawPlacementQuestion(ladders, answers));
    if (asked !== false) setSitting((now) => (now === sitting ? { answers, asked } : now));
  };

  if (!sitting) {
    return <PlacementIntro {...frame} ladders={ladders} starts={stored} onBegin={() => goOn([])} />;
  }
  const { answers, asked } = sitting;
  if (!asked) {
    return (
      <PlacementResult
        {...frame}
        ladders={ladders}
        starts={startsOf(ladders, answers)}
        onSaved={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
    );
  }
  return (
    <>
      <PlacementQuestion
        {...frame}
        asked={asked}
        answers={answers}
        onChoose={(chosen) => goOn([...answers, answerTo(asked, chosen)])}
      />
      <DiscardGuard isOn={answers.length > 0} what="test" />
    </>
  );
}
