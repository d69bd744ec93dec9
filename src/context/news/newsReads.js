/** @import { Article, ArticleKey, Listing, Source } from '../../core/news/article.js' */
/** @import { Databases } from '../store/store.js' */
import sumBy from 'lodash/sumBy.js';
import { practiceArticle, storedArticle } from '../../core/news/article.js';
import { parseMarkup, plainText } from '../../core/text/markup.js';
import { percentOf } from '../../core/text/wording.js';
import { getReading, listReadings } from '../../data/content/readings.js';
import { getVocabulary } from '../../data/content/vocabulary.js';
import { getArticle, getReadPractice, listArticles } from '../../data/learner/articles.js';
import { findLearnt } from '../../data/learner/learntWords.js';

/** @param {Databases} databases @param {Source} source @returns {Promise<Listing[]>} */
export async function readListings({ content, learner }, source) {
  if (source !== 'practice') return listArticles(learner, source);
  const [readings, read] = await Promise.all([listReadings(content), getReadPractice(learner)]);
  return readings.map((reading) => ({
    ...reading,
    source,
    title: plainText(parseMarkup(reading.title).flat()),
    read: read.has(reading.id),
  }));
}

/** @param {Databases} databases @param {ArticleKey} key @returns {Promise<Article | null>} */
export async function readArticle({ content, learner }, key) {
  if (key.source === 'practice') {
    const reading = await getReading(content, key.id);
    return reading && practiceArticle(key, reading);
  }
  const stored = await getArticle(learner, key);
  return stored && storedArticle(key, stored);
}

/**
 * The last text's words, by dictionary. Each added card asks for the share again, and a long text
 * takes seconds to split.
 * @type {WeakMap<object, { text: string, words: Awaited<ReturnType<typeof getVocabulary>> }>}
 */
const lastSplit = new WeakMap();

/**
 * The percentage of an article's running words that are learnt, or null if it has none.
 * @param {Databases} databases @param {ArticleKey} key
 */
export async function readKnownShare(databases, key) {
  const { content, learner } = databases;
  const blocks = (await readArticle(databases, key))?.blocks ?? [];
  const text = blocks.map(({ segments }) => plainText(segments)).join('\n');
  const last = lastSplit.get(content);
  const words = last?.text === text ? last.words : await getVocabulary(content, blocks);
  lastSplit.set(content, { text, words });
  if (!words.length) return null;
  const learnt = await findLearnt(
    learner,
    words.map(({ id }) => id),
  );
  return percentOf(
    sumBy(words, ({ id, count }) => (learnt.has(id) ? count : 0)),
    sumBy(words, 'count'),
  );
}
