import { useEffect } from 'react';
import { noteRead } from '../../context/news/newsActions.js';
import { useArticle } from '../../context/news/newsQueries.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { NoArticle } from './NoArticle.js';
import { Reader } from './Reader.js';

const TITLES = { feed: 'Article', practice: 'Practice text', own: 'Your text' };

/** @param {import('../../navigations/routes.js').StackProps<'Article'>} props */
export function ArticleScreen({ navigation, route: { params } }) {
  const dispatch = useAppDispatch();
  const { source, id = '' } = params;
  const article = useArticle({ source, id });
  const isThere = Boolean(article);
  useEffect(() => {
    if (isThere) dispatch(noteRead({ source, id }));
  }, [dispatch, id, isThere, source]);

  if (!article)
    return (
      <NoArticle
        title={TITLES[source] ?? TITLES.feed}
        onBack={navigation.goBack}
        isGone={article === null}
      />
    );
  return (
    <Reader
      key={`${article.source} ${article.id}`}
      title={TITLES[source]}
      article={article}
      onBack={navigation.goBack}
      onQuestions={() => navigation.navigate('Questions', { id })}
    />
  );
}
