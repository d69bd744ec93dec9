import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import { itemId } from '../../core/item.js';
import { wordFace } from '../../core/subject.js';
import { fieldOf, glossesIn, marksOf, touches } from '../../core/tests/fields.js';
import { firstFoils } from '../../core/tests/foils.js';
import { shuffled } from '../../core/tests/question.js';
import { getEntries } from '../../data/content/entries.js';
import { searchDictionary } from '../../data/content/search.js';
import { getPools } from '../../data/content/testMaterial.js';

/**
 * @import { Face, Item } from '../../core/item.js'
 * @import { Random } from '../../core/tests/question.js'
 * @import { Database } from '../../data/database.js'
 *
 * @typedef {Item & Face} Peer
 */

const GLOSSES_LOOKED_UP = 2;
const WORDS_A_GLOSS = 25;
const PEERS_A_ROUND = 16;
const SPARE_WORDS = 40;

/**
 * An item's field of meaning, with the dictionary as a thesaurus. It is not known where the
 * dictionary has neither the word nor its meaning.
 * @param {Database} content @param {Peer} item
 */
async function readField(content, item) {
  const [entry] = await getEntries(content, item.kind === 'word' ? [Number(item.key)] : []);
  const senses = (entry?.senses ?? []).map(({ glosses }) => ({
    headword: entry.headword,
    meaning: glosses.join(';'),
  }));
  // The card's meaning may be in any language, so the entry's is looked up too.
  const glosses = new Set([
    ...glossesIn(item.meaning).slice(0, GLOSSES_LOOKED_UP),
    ...glossesIn(senses[0]?.meaning ?? '').slice(0, 1),
  ]);
  const found = await Promise.all([...glosses].map((gloss) => searchDictionary(content, gloss)));
  const alike = found.flatMap((results) =>
    results.filter(({ whole, romaji }) => whole && !romaji).slice(0, WORDS_A_GLOSS),
  );
  return { marks: fieldOf([item, ...senses, ...alike]), isKnown: alike.length > 0 };
}

/** @param {Database} content @param {Random} random */
async function someCourseWords(content, random) {
  const keys = shuffled((await getPools(content, 'N3')).word, random, SPARE_WORDS);
  return (await getEntries(content, keys.map(Number))).map(wordFace);
}

/**
 * Makes a round's chooser of wrong options, for items that the course has none for. Peers come
 * first, since their meanings are in the learner's own language and style. But a deck gathers
 * near-synonyms, so a peer serves only where both fields are known and lie wholly apart. Words of
 * the course fill up, or for a kanji the other peers.
 * @param {Database} content @param {Peer[]} peers @param {Random} random
 * @returns {(asked: Peer) => Promise<{ foils: Peer[], areFromCourse: boolean } | null>} Null where there are too few.
 */
export function peerFoilChooser(content, peers, random) {
  const fieldOfItem = memoize((/** @type {Peer} */ item) => readField(content, item), itemId);
  const courseWords = once(() => someCourseWords(content, random));
  const mixed = shuffled(peers, random);

  return async (asked) => {
    const isKanji = asked.kind === 'kanji';
    const alike = mixed.filter(({ kind }) => (kind === 'kanji') === isKanji);
    const field = await fieldOfItem(asked);
    /** @param {Peer} other */
    const isOutside = (other) => !touches(marksOf(other), field.marks);

    const apart = [];
    const tried = field.isKnown ? alike.slice(0, PEERS_A_ROUND).filter(isOutside) : [];
    for (const peer of shuffled(tried, random)) {
      const { isKnown, marks } = await fieldOfItem(peer);
      if (isKnown && !touches(marks, field.marks)) apart.push(peer);
      const foils = firstFoils(asked, apart);
      if (foils) return { foils, areFromCourse: false };
    }
    const spare = shuffled(isKanji ? alike : await courseWords(), random).filter(isOutside);
    const foils = firstFoils(asked, [...apart, ...spare]);
    return foils && { foils, areFromCourse: !isKanji };
  };
}
