import { useState } from 'react';
import { PracticeRound } from '../../components/tests/PracticeRound.js';
import { Button } from '../../components/ui/Button.js';
import { Message } from '../../components/ui/Message.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { useArticle } from '../../context/news/newsQueries.js';
import { questionsOn } from '../../core/news/questions.js';

const TITLE = 'Questions';

/** @param {import('../../navigations/routes.js').StackProps<'Questions'>} props */
export function QuestionsScreen({ navigation, route: { params } }) {
  const article = useArticle({ source: 'practice', id: params.id });
  const [result, setResult] = useState(
    /** @type {import('../../core/tests/round.js').RoundResult | null} */ (null),
  );
  if (article && !result) {
    return (
      <PracticeRound
        title={TITLE}
        questions={questionsOn(article, Math.random)}
        onBack={navigation.goBack}
        onDone={setResult}
      />
    );
  }
  const chooseAnother = () =>
    navigation.popTo('Tabs', { screen: 'News', params: { shelf: 'practice' } });
  return (
    <Screen
      title={TITLE}
      onBack={navigation.goBack}
      footer={
        article !== undefined && <Button label="Choose another text" onPress={chooseAnother} />
      }
    >
      <Page>
        {result && <Message title={`${result.right} of ${result.total} right the first time`} />}
        {article === null && <Message title="This text is no longer here" />}
      </Page>
    </Screen>
  );
}
