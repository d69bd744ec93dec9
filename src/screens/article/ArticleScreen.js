import truncate from 'lodash/truncate.js';
import { useEffect } from 'react';
import { noteRead } from '../../context/news/newsActions.js';
import { useArticle } from '../../context/news/newsQueries.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { hasJapanese } from '../../core/text/japanese.js';
import { NoArticle } from './NoArticle.js';
import { Reader } from './Reader.js';

const TITLES = {
  feed: 'Article',
  practice: 'Practice text',
  own: 'Your text',
  document: 'Your text',
};
/** What fits on a line of a small phone's title. */
const LONGEST_TITLE = { japanese: 13, latin: 24 };

/** @param {string} title */
const shortened = (title) =>
  truncate(title, {
    length: LONGEST_TITLE[hasJapanese(title) ? 'japanese' : 'latin'],
    omission: '…',
  });

/** @param {import('../../navigations/routes.js').StackProps<'Article'>} props */
export function ArticleScreen({ navigation, route: { params } }) {
  const dispatch = useAppDispatch();
  const { source, id = '', section } = params;
  const article = useArticle({ source, id, ...(section !== undefined && { section }) });
  const isUnmarked = Boolean(article) && source !== 'document';
  useEffect(() => {
    if (isUnmarked) dispatch(noteRead({ source, id }));
  }, [dispatch, id, isUnmarked, source]);

  const title = TITLES[source] ?? TITLES.feed;
  if (!article)
    return <NoArticle title={title} onBack={navigation.goBack} isGone={article === null} />;
  return (
    <Reader
      key={`${article.source} ${article.id} ${article.section}`}
      title={shortened(article.document?.title ?? title)}
      article={article}
      navigation={navigation}
    />
  );
}
