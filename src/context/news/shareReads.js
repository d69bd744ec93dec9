// How much of a text the learner knows.
/** @import { ArticleKey } from '../../core/news/article.js' */
/** @import { Databases } from '../store/store.js' */
import maxBy from 'lodash/maxBy.js';
import { listingId } from '../../core/news/suggestion.js';
import { sampleOf } from '../../core/reading/blocks.js';
import { shareKnown } from '../../core/reading/vocabulary.js';
import { getContentInfo } from '../../data/content/contentInfo.js';
import { getReadingWords } from '../../data/content/readings.js';
import { getVocabulary } from '../../data/content/vocabulary.js';
import { getDocument } from '../../data/learner/documents.js';
import { findKnownWords } from '../reading/knownWords.js';
import { readArticle } from './newsReads.js';

/** @typedef {{ id: number, count: number }[]} Words */

/** Splitting costs by the character, and a longer sample would move the share by a few points only. */
const CHARACTERS_SAMPLED = 400;

/** By the sample's text, since a shelf is weighed again on each return to it. @type {Map<string, Words>} */
const sampled = new Map();
const MOST_KEPT = 100;

/** @param {Databases} databases @param {ArticleKey} key @returns {Promise<Words>} */
async function sampleWords(databases, key) {
  const { content } = databases;
  const { blocks = [], level } = (await readArticle(databases, key)) ?? {};
  if (key.source === 'practice' && level) {
    return (await getReadingWords(content, level)).get(key.id) ?? [];
  }
  const sample = sampleOf(blocks, CHARACTERS_SAMPLED);
  // A first visit changes dictionary.
  const name = JSON.stringify([(await getContentInfo(content)).version, sample]);
  const words = sampled.get(name) ?? (await getVocabulary(content, sample));
  if (sampled.size >= MOST_KEPT) sampled.clear();
  sampled.set(name, words);
  return words;
}

/** @param {Databases} databases @param {Map<string, Words>} texts @returns {Promise<Record<string, number | undefined>>} */
async function sharesOf(databases, texts) {
  const ids = [...texts.values()].flatMap((words) => words.map(({ id }) => id));
  const known = await findKnownWords(databases, [...new Set(ids)]);
  return Object.fromEntries([...texts].map(([name, words]) => [name, shareKnown(words, known)]));
}

/** About what percentage of its running words are known. @param {Databases} databases @param {ArticleKey} key */
export async function readKnownShare(databases, key) {
  const { text } = await sharesOf(
    databases,
    new Map([['text', await sampleWords(databases, key)]]),
  );
  return text;
}

/**
 * The same for a whole book, for which its longest chapter stands: its first may be a title page.
 * @param {Databases} databases @param {ArticleKey} key
 */
export async function readTypicalShare(databases, key) {
  const document = key.source === 'document' ? await getDocument(databases.learner, key.id) : null;
  const sections = document?.sections ?? [];
  const section = maxBy([...sections.keys()], (at) => sections[at].characters);
  return readKnownShare(databases, { ...key, section });
}

/** The same for a level's practice texts, by `listingId`. @param {Databases} databases @param {import('../../core/levels.js').Level} level */
export async function readPracticeShares(databases, level) {
  const texts = [...(await getReadingWords(databases.content, level))];
  return sharesOf(
    databases,
    new Map(texts.map(([id, words]) => [listingId({ source: 'practice', id }), words])),
  );
}
