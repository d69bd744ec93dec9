/** @import { Article, ArticleKey, Listing, ArticleSource } from '../../core/news/article.js' */
/** @import { Databases } from '../store/store.js' */
import sumBy from 'lodash/sumBy.js';
import { practiceArticle, storedArticle } from '../../core/news/article.js';
import { sampleOf } from '../../core/reading/blocks.js';
import { parseMarkup, plainText } from '../../core/text/markup.js';
import { percentOf } from '../../core/text/wording.js';
import { getReading, listReadings } from '../../data/content/readings.js';
import { getVocabulary } from '../../data/content/vocabulary.js';
import { getArticle, getReadPractice, listArticles } from '../../data/learner/articles.js';
import { findKnownWords } from '../reading/knownWords.js';

/** @param {Databases} databases @param {ArticleSource} source @returns {Promise<Listing[]>} */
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

/** Splitting costs by the character, and a longer sample would move the share by a few points only. */
const CHARACTERS_SAMPLED = 400;

/**
 * About what percentage of an article's running words the learner has studied.
 * @param {Databases} databases @param {ArticleKey} key
 */
export async function readStudiedShare(databases, key) {
  const blocks = (await readArticle(databases, key))?.blocks ?? [];
  const words = await getVocabulary(databases.content, sampleOf(blocks, CHARACTERS_SAMPLED));
  const studied = await findKnownWords(
    databases,
    words.map(({ id }) => id),
  );
  const count = sumBy(words, (word) => (studied.has(word.id) ? word.count : 0));
  return count && percentOf(count, sumBy(words, 'count'));
}
