/** @import { StoredArticle } from './article.js' */
import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { LEVELS } from '../levels.js';
import { cleanText, paragraphsText, rubyParagraphs } from '../reading/paragraphs.js';
import { LONGEST_TEXT } from './article.js';
import { readFeedDate } from './feedDate.js';

export const MOST_ARTICLES = 50;
export const MOST_FEED_BYTES = 5_000_000;
export const FEED_TIME_LIMIT_MS = 10_000;

const LONGEST_ID = 500;
const LONGEST_TITLE = 200;
/** Android reads no row of over 2 MB. */
const LONGEST_RUBY_BODY = 10 * LONGEST_TEXT;

/** A failed update. Its message is for the learner. */
export class FeedError extends Error {}

/** @param {unknown} value */
const textOf = (value) => (typeof value === 'string' ? cleanText(value).trim() : '');

/** Each run of space is matched once, so that a long one takes no longer than its length. @param {string} text */
const inOneLine = (text) => text.replace(/\s+/g, (space) => (space.includes('\n') ? ' ' : space));

/** @param {string} text @param {number} most */
const fits = (text, most) => text !== '' && text.length <= most;

/**
 * @param {any} item
 * @returns {StoredArticle | null} Null for a bad one.
 */
export function readItem(item) {
  const id = Number.isFinite(item?.id) ? String(item.id) : textOf(item?.id);
  const title = inOneLine(textOf(item?.title));
  const ruby = textOf(item?.bodyRuby);
  const bodyRuby = fits(ruby, LONGEST_RUBY_BODY) ? ruby : null;
  const body = textOf(item?.body) || paragraphsText(rubyParagraphs(bodyRuby ?? ''));
  const publishedAt = readFeedDate(textOf(item?.publishedAt));
  const isGood =
    fits(id, LONGEST_ID) &&
    fits(title, LONGEST_TITLE) &&
    fits(body, LONGEST_TEXT) &&
    !Number.isNaN(publishedAt);
  if (!isGood) return null;
  const level = LEVELS.find((name) => name === textOf(item.level).toUpperCase()) ?? null;
  return { id, title, body, bodyRuby, publishedAt, level };
}

/**
 * As many as the app keeps, the newest first, and each once.
 * @template {Pick<StoredArticle, 'id' | 'publishedAt'>} T
 * @param {T[]} articles
 */
export const newestOf = (articles) =>
  uniqBy(orderBy(articles, ['publishedAt', 'id'], ['desc', 'asc']), 'id').slice(0, MOST_ARTICLES);

/**
 * Reads the feed's reply. A bad item is skipped, but a list of nothing else is a failure.
 * @param {string} json
 */
export function readFeed(json) {
  const unreadable = 'The server sent something that is not news.';
  let items;
  try {
    items = JSON.parse(json.trim());
  } catch (cause) {
    throw new FeedError(unreadable, { cause });
  }
  if (!Array.isArray(items)) throw new FeedError(unreadable);
  const articles = items.flatMap((item) => readItem(item) ?? []);
  if (items.length && !articles.length) throw new FeedError(unreadable);
  return newestOf(articles);
}
