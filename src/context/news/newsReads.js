/** @import { Article, ArticleKey, Listing, ShelfName } from '../../core/news/article.js' */
/** @import { Databases } from '../store/store.js' */
import clamp from 'lodash/clamp.js';
import orderBy from 'lodash/orderBy.js';
import { blocksOfSection } from '../../core/documents/document.js';
import { practiceArticle, storedArticle } from '../../core/news/article.js';
import { parseMarkup, plainText } from '../../core/text/markup.js';
import { getReading, listReadings } from '../../data/content/readings.js';
import { getArticle, getReadPractice, listArticles } from '../../data/learner/articles.js';
import { getDocument, getSectionBody, listDocuments } from '../../data/learner/documents.js';
import { getPlace } from '../../data/learner/readingPlaces.js';

/** @param {Databases} databases @param {ShelfName} shelf @returns {Promise<Listing[]>} */
export async function readListings({ content, learner }, shelf) {
  if (shelf === 'feed') return listArticles(learner, shelf);
  if (shelf === 'own') {
    const lists = await Promise.all([listDocuments(learner), listArticles(learner, shelf)]);
    return orderBy(lists.flat(), 'publishedAt', 'desc');
  }
  const [readings, read] = await Promise.all([listReadings(content), getReadPractice(learner)]);
  return readings.map((reading) => ({
    ...reading,
    source: shelf,
    title: plainText(parseMarkup(reading.title).flat()),
    read: read.has(reading.id),
  }));
}

/** @param {Databases} databases @param {ArticleKey} key @returns {Promise<Article | null>} */
async function readSection({ learner }, key) {
  const document = await getDocument(learner, key.id);
  if (!document?.sections.length) return null;
  // An address may name any section at all.
  const section = clamp(Math.floor(key.section || 0), 0, document.sections.length - 1);
  const blocks = blocksOfSection(await getSectionBody(learner, key.id, section));
  return { ...key, section, document, blocks, level: null, questions: [] };
}

/** @param {Databases} databases @param {ArticleKey} key @returns {Promise<Article | null>} */
export async function readArticle(databases, { source, id, section }) {
  if (source === 'document') return readSection(databases, { source, id, section });
  const key = { source, id };
  if (source === 'practice') {
    const reading = await getReading(databases.content, id);
    return reading && practiceArticle(key, reading);
  }
  const stored = await getArticle(databases.learner, key);
  return stored && storedArticle(key, stored);
}

/**
 * A text, with the position at which it was left.
 * @param {Databases} databases @param {ArticleKey} key
 * @returns {Promise<(Article & { position: number }) | null>}
 */
export async function reopenArticle(databases, key) {
  const place = await getPlace(databases.learner, key);
  const article = await readArticle(databases, { ...key, section: key.section ?? place.section });
  const isThere = (article?.section ?? 0) === place.section;
  return article && { ...article, position: isThere ? place.position : 0 };
}

/** @param {Databases} databases @param {string} id */
export async function readChapters({ learner }, id) {
  const document = await getDocument(learner, id);
  const { section } = await getPlace(learner, { source: 'document', id });
  return document && { document, section };
}
