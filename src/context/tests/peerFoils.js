import { wordFace } from '../../core/subject.js';
import { bareGloss, firstFoils } from '../../core/tests/foils.js';
import { shuffled } from '../../core/tests/question.js';
import { stemsOf } from '../../core/text/englishWords.js';
import { kanjiIn } from '../../core/text/japanese.js';
import { getEntries } from '../../data/content/entries.js';
import { searchDictionary } from '../../data/content/search.js';
import { getPools } from '../../data/content/testMaterial.js';

/**
 * @import { Entry } from '../../core/dictionary/entry.js'
 * @import { Face, Item } from '../../core/item.js'
 * @import { Random } from '../../core/tests/question.js'
 * @import { Database } from '../../data/database.js'
 *
 * @typedef {Item & Face} Peer
 */

const GLOSSES_LOOKED_UP = 2;
const WORDS_A_GLOSS = 12;
const ROOT_LENGTH = 4;
const SPARE_WORDS = 20;

/** @param {string} meaning */
const glossesIn = (meaning) => meaning.split(/[;,]/).map(bareGloss).filter(Boolean);

/** Shorter than stems, so that "amazed" and "amazement" are one. @param {string} meaning */
const rootsOf = (meaning) => stemsOf(meaning).map((stem) => stem.slice(0, ROOT_LENGTH));

/** @param {Entry} entry */
const sensesOf = ({ senses }) => senses.map(({ glosses }) => glosses.map(bareGloss));

/** @param {Database} content @param {Peer[]} items @returns {Promise<Map<string, Entry>>} */
async function entriesOf(content, items) {
  const ids = items.filter(({ kind }) => kind === 'word').map(({ key }) => Number(key));
  return new Map((await getEntries(content, ids)).map((entry) => [String(entry.id), entry]));
}

/**
 * The dictionary as a thesaurus: the glosses that stand in one sense with those of a meaning.
 * @param {Database} content @param {string} meaning
 */
async function synonymsOf(content, meaning) {
  const glosses = glossesIn(meaning).slice(0, GLOSSES_LOOKED_UP);
  const found = await Promise.all(glosses.map((gloss) => searchDictionary(content, gloss)));
  const ids = found.flatMap((results) => results.slice(0, WORDS_A_GLOSS).map(({ id }) => id));
  const senses = (await getEntries(content, ids)).flatMap(sensesOf);
  return senses.filter((sense) => sense.some((gloss) => glosses.includes(gloss))).flat();
}

/**
 * Three of some candidates that cannot be right too. A card shows few of its word's glosses, so
 * 立腹 "anger" and 激昂 "rage" look apart until the dictionary is asked.
 * @param {Database} content @param {Peer} asked @param {Peer[]} candidates
 */
async function foilsAmong(content, asked, candidates) {
  const entries = await entriesOf(content, [asked, ...candidates]);
  /** @param {Peer} item */
  function allGlosses({ kind, key, meaning }) {
    const entry = kind === 'word' && entries.get(key);
    return [...glossesIn(meaning), ...(entry ? sensesOf(entry).flat() : [])];
  }
  const near = new Set([...allGlosses(asked), ...(await synonymsOf(content, asked.meaning))]);
  const roots = new Set([...near].flatMap(rootsOf));
  const kanji = kanjiIn(asked.headword);
  /** @param {Peer} other */
  const isApart = (other) =>
    !kanji.some((one) => other.headword.includes(one)) &&
    !rootsOf(other.meaning).some((root) => roots.has(root)) &&
    !allGlosses(other).some((gloss) => near.has(gloss));
  return firstFoils(asked, candidates.filter(isApart));
}

/** @param {Database} content @param {Random} random */
async function someCourseWords(content, random) {
  const keys = shuffled((await getPools(content, 'N3')).word, random, SPARE_WORDS);
  return (await getEntries(content, keys.map(Number))).map(wordFace);
}

/**
 * Wrong options for an item that the course has none for. Its peers come first, since their meanings are
 * in the learner's own language and style. Words of the course fill up, for anything but a kanji.
 * @param {Database} content @param {Peer} asked @param {Peer[]} peers @param {Random} random
 * @returns {Promise<Peer[] | null>} Null where there are too few.
 */
export async function peerFoils(content, asked, peers, random) {
  const isKanji = asked.kind === 'kanji';
  const alike = shuffled(
    peers.filter(({ kind }) => (kind === 'kanji') === isKanji),
    random,
  );
  const foils = await foilsAmong(content, asked, alike);
  if (foils || isKanji) return foils;
  return foilsAmong(content, asked, [...alike, ...(await someCourseWords(content, random))]);
}
