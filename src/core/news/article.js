/** @import { Pin } from '../dictionary/entry.js' */
/** @import { Level } from '../levels.js' */
/** @import { Block } from '../reading/blocks.js' */
import moment from 'moment';
import { blocksOf } from '../reading/blocks.js';
import { plainParagraphs, rubyParagraphs } from '../reading/paragraphs.js';
import { checkedSegments } from '../reading/wordHints.js';

/**
 * @typedef {'feed' | 'practice' | 'own'} ShelfName
 * @typedef {ShelfName | 'document'} ArticleSource They are stored under these names.
 * @typedef {{ source: ArticleSource, id: string, section?: number }} ArticleKey
 *   Only a document has sections. With none named, the one last read is meant.
 *
 * Where a text was left: a section, and the characters before the place in it.
 * @typedef {{ section: number, position: number }} Place
 *
 * What a list shows.
 * @typedef {object} ListingDetails
 * @property {string} title
 * @property {string} [englishTitle]
 * @property {Level | null} level
 * @property {number} [publishedAt]
 * @property {boolean} read
 * @property {string | null} [author]
 * @property {number} [percentRead] Of a document.
 * @typedef {ArticleKey & ListingDetails} Listing
 *
 * An item of the feed, or a text that the learner pasted.
 * @typedef {object} StoredArticle
 * @property {string} id
 * @property {string} title
 * @property {string} body
 * @property {string | null} bodyRuby
 * @property {number} publishedAt
 * @property {Level | null} level
 *
 * A practice text. Its Japanese is in the course's markup.
 * @typedef {object} PracticeText
 * @property {string} title
 * @property {string} englishTitle
 * @property {Level} level
 * @property {Pin[]} titlePins
 * @property {{ markup: string, translation: string, pins?: Pin[] }[]} paragraphs
 * @property {{ ask: string, answers: string[] }[]} questions The right answer is the first.
 *
 * @typedef {ArticleKey & Pick<Listing, 'level' | 'publishedAt'> & Pick<PracticeText, 'questions'> & ArticleText} Article
 * @typedef {{ blocks: Block[], document?: import('../documents/document.js').Document }} ArticleText
 */

/** In characters. A long newspaper article has about 5,000. */
export const LONGEST_TEXT = 50_000;

/** @param {Pick<StoredArticle, 'body' | 'bodyRuby'>} article */
function bodyOf({ body, bodyRuby }) {
  const paragraphs = rubyParagraphs(bodyRuby ?? '');
  return paragraphs.length ? paragraphs : plainParagraphs(body);
}

/** A pasted text has no title but its own first words. @param {ArticleKey} key @param {StoredArticle} stored @returns {Article} */
export function storedArticle(key, stored) {
  const { title, level, publishedAt } = stored;
  const blocks = bodyOf(stored).flatMap((paragraph) => blocksOf(paragraph));
  if (key.source === 'feed') {
    blocks.unshift({ segments: [{ text: title }], endsParagraph: true, isTitle: true });
  }
  return { ...key, level, publishedAt, blocks, questions: [] };
}

/** @param {ArticleKey} key @param {PracticeText} reading @returns {Article} */
export function practiceArticle(key, reading) {
  const { title, titlePins, englishTitle, level, paragraphs, questions } = reading;
  const segments = checkedSegments(title, titlePins);
  const blocks = [
    { segments, endsParagraph: true, isTitle: true, translation: englishTitle },
    ...paragraphs.flatMap(({ markup, translation, pins }) =>
      blocksOf(checkedSegments(markup, pins), translation),
    ),
  ];
  return { ...key, level, blocks, questions };
}

/** @param {{ publishedAt?: number }} article */
export const dateOf = ({ publishedAt }) => moment(publishedAt).format('D MMM YYYY');
