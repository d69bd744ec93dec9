import { useState } from 'react';
import { PracticeRound } from '../../components/tests/PracticeRound.js';
import { RoundSummary } from '../../components/tests/RoundSummary.js';
import { Button } from '../../components/ui/Button.js';
import { useArticle } from '../../context/news/newsQueries.js';
import { questionsOn } from '../../core/news/questions.js';
import { NoArticle } from './NoArticle.js';

/** @param {import('../../navigations/routes.js').StackProps<'Questions'>} props */
export function QuestionsScreen({ navigation, route: { params } }) {
  const article = useArticle({ source: 'practice', id: params.id });
  const [result, setResult] = useState(
    /** @type {import('../../core/tests/round.js').RoundResult | null} */ (null),
  );
  const frame = { title: 'Questions', onBack: navigation.goBack };
  if (!article) return <NoArticle {...frame} isGone={article === null} />;
  if (!result)
    return (
      <PracticeRound {...frame} questions={questionsOn(article, Math.random)} onDone={setResult} />
    );
  return (
    <RoundSummary {...frame} result={result}>
      <Button label="Done" onPress={() => navigation.popTo('Tabs')} />
      <Button
        kind="plain"
        label="Choose another text"
        onPress={() => navigation.popTo('Tabs', { screen: 'News', params: { shelf: 'practice' } })}
      />
    </RoundSummary>
  );
}
