import { useMemo } from 'react';
import { useSpeech } from '../../context/speech/SpeechProvider.js';
import { useResult } from '../../context/tests/testQueries.js';
import { isSpokenOnly, remixed } from '../../core/tests/question.js';
import { RoundFlow } from './RoundFlow.js';

/** @param {import('../../context/tests/readResult.js').Mistake[]} mistakes @param {boolean} hasVoice */
const askAgain = (mistakes, hasVoice) =>
  mistakes
    .map(({ question }) => remixed(question, Math.random))
    .filter(({ prompt }) => hasVoice || !isSpokenOnly(prompt));

/** A round on a test's wrong answers. @param {import('../../navigations/routes.js').StackProps<'Retry'>} props */
export function RetryScreen({ navigation, route }) {
  const result = useResult(route.params.id);
  const { hasVoice } = useSpeech();
  const questions = useMemo(
    () => (result === undefined ? undefined : askAgain(result?.mistakes ?? [], hasVoice)),
    [hasVoice, result],
  );
  return (
    <RoundFlow
      title="Try these again"
      questions={questions}
      whenEmpty="This test has no wrong answers that can be asked again. Listening needs a Japanese voice."
      onLeave={navigation.goBack}
    />
  );
}
