import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { QuestionScreen } from '../../components/tests/QuestionScreen.js';
import { QuestionView } from '../../components/tests/QuestionView.js';
import { VoiceFailure } from '../../components/tests/VoiceFailure.js';
import { Button } from '../../components/ui/Button.js';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog.js';
import { Message } from '../../components/ui/Message.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { useAppDispatch, useAppSelector } from '../../context/store/storeHooks.js';
import { discardTest, finishTest } from '../../context/tests/mockTestActions.js';
import {
  questionEnded,
  silenceEnded,
  testClosed,
  voiceFailed,
} from '../../context/tests/mockTestSlice.js';
import { trackName } from '../../core/lessons/tracks.js';
import { partName } from '../../core/tests/mockTest.js';
import { Countdown } from './Countdown.js';

/**
 * @import { NavigationAction } from '@react-navigation/native'
 * @import { TestInProgress } from '../../context/tests/mockTestSlice.js'
 *
 * @typedef {import('../../navigations/routes.js').StackProps<'Test'>} Props
 */

/** @param {{ test: TestInProgress, navigation: Props['navigation'] }} props */
function Sitting({ test, navigation }) {
  const dispatch = useAppDispatch();
  const { attemptId, setup, questions, chosen, deadline, timedOutAt, isSilent } = test;
  const [wayOut, setWayOut] = useState(/** @type {NavigationAction | null} */ (null));
  const [saving, setSaving] = useState(/** @type {'due' | 'failed' | 'done'} */ ('due'));
  const position = chosen.length;
  const isOver = position === questions.length;

  usePreventRemove(saving !== 'done', ({ data }) => setWayOut(data.action));
  const save = useCallback(
    () => dispatch(finishTest(test)).then((isSaved) => setSaving(isSaved ? 'done' : 'failed')),
    [dispatch, test],
  );
  useEffect(() => void (isOver && save()), [isOver, save]);
  useEffect(() => {
    if (saving === 'done') navigation.replace('Result', { id: attemptId });
  }, [attemptId, navigation, saving]);

  /** @param {import('../../core/tests/question.js').Chosen} place */
  const end = (place) =>
    !wayOut && dispatch(questionEnded({ position, chosen: place, now: Date.now() }));
  /** @param {boolean} canListen */
  const goOn = (canListen) => dispatch(silenceEnded({ canListen, now: Date.now() }));
  async function leave() {
    if (wayOut) navigation.dispatch(wayOut);
    await dispatch(discardTest(attemptId));
  }

  const shown = Math.min(position, questions.length - 1);
  const question = questions[shown];
  const lead = [
    timedOutAt !== null && 'Time ran out on the last question.',
    setup.track === 'JFT' && partName(setup.track, question.type),
  ].find(Boolean);
  return (
    <QuestionScreen
      title={`${trackName(setup.track)} test`}
      onBack={navigation.goBack}
      place={`${shown + 1} / ${questions.length}`}
      percent={(100 * position) / questions.length}
      action={
        deadline !== null &&
        !isOver && (
          <Countdown
            key={position}
            deadline={deadline}
            isCovered={wayOut !== null}
            onEnd={() => end(null)}
          />
        )
      }
    >
      {saving === 'failed' && (
        <Page>
          <Message title="Your result is not saved yet" text="Your answers are still here.">
            <Button label="Save again" onPress={save} />
          </Message>
        </Page>
      )}
      {isSilent && <VoiceFailure onRetry={() => goOn(true)} onLeaveOut={() => goOn(false)} />}
      {saving !== 'failed' && !isSilent && (
        <QuestionView
          key={shown}
          question={question}
          lead={lead || undefined}
          onChoose={end}
          onSilence={() => dispatch(voiceFailed())}
        />
      )}
      <ConfirmDialog
        isOpen={wayOut !== null}
        title="Leave this test?"
        text="Your answers so far will be discarded."
        confirmLabel="Leave the test"
        onConfirm={leave}
        onClose={() => setWayOut(null)}
      />
    </QuestionScreen>
  );
}

/** @param {Props} props */
export function MockTestScreen({ navigation, route }) {
  const dispatch = useAppDispatch();
  const test = useAppSelector((state) => state.mockTest);
  useEffect(() => () => void dispatch(testClosed()), [dispatch]);

  if (test?.attemptId === route.params.id) return <Sitting test={test} navigation={navigation} />;
  return (
    <Screen title="Mock test" onBack={navigation.goBack}>
      <Page>
        <Message
          title="This test was not finished"
          text="It does not count. A new one is quick to start."
        >
          <Button label="Set up a new test" onPress={() => navigation.popTo('Tests')} />
        </Message>
      </Page>
    </Screen>
  );
}
