import { useEffect } from 'react';
import { Message } from '../../components/ui/Message.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { noteRead } from '../../context/news/newsActions.js';
import { useArticle } from '../../context/news/newsQueries.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { Reader } from './Reader.js';

/** @param {import('../../navigations/routes.js').StackProps<'Article'>} props */
export function ArticleScreen({ navigation, route: { params } }) {
  const dispatch = useAppDispatch();
  const { source, id = '' } = params;
  const article = useArticle({ source, id });
  const isThere = Boolean(article);
  useEffect(() => {
    if (isThere) dispatch(noteRead({ source, id }));
  }, [dispatch, id, isThere, source]);

  if (article) {
    return (
      <Reader
        key={`${article.source} ${article.id}`}
        article={article}
        onBack={navigation.goBack}
        onQuestions={() => navigation.navigate('Questions', { id })}
      />
    );
  }
  return (
    <Screen title="Article" onBack={navigation.goBack}>
      {article === null && (
        <Page>
          <Message title="This text is no longer here" text="Go back to choose another." />
        </Page>
      )}
    </Screen>
  );
}
