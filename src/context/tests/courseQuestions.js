import keyBy from 'lodash/keyBy.js';
import { phraseSubject, wordFace } from '../../core/subject.js';
import { askedSubject, itemQuestion } from '../../core/tests/itemQuestions.js';
import { anyOf } from '../../core/tests/question.js';
import { getEntries } from '../../data/content/entries.js';
import { getPhrases } from '../../data/content/phrases.js';
import {
  getKeysInKana,
  getPhraseFoils,
  getPictures,
  getWordMaterial,
} from '../../data/content/testMaterial.js';

/**
 * @import { Database } from '../../data/database.js'
 * @import { Asked, ItemQuestionType } from '../../core/tests/itemQuestions.js'
 * @import { Question, Random } from '../../core/tests/question.js'
 *
 * What to ask about which item. `asked` is given where the item has been read already.
 * @typedef {{ type: ItemQuestionType, key: string, asked?: Asked }} Wanted
 */

/** @param {{ key: string }[]} wanted */
const keysOf = (wanted) => wanted.map(({ key }) => key);

/**
 * Questions whose wrong options were chosen when the course was built.
 * @param {Database} content @param {Wanted[]} wanted @param {Random} random
 * @param {{ keepsToLevel?: boolean }} [options] Write in kana a word that has a kanji above its level.
 * @returns {Promise<Question[]>} Without the words that have none.
 */
export async function wordQuestions(content, wanted, random, { keepsToLevel = false } = {}) {
  const [material, pictures] = await Promise.all([
    getWordMaterial(content, keysOf(wanted)),
    getPictures(content, keysOf(wanted.filter(({ type }) => type === 'picture'))),
  ]);
  const drawn = wanted
    .filter(({ key }) => Object.hasOwn(material, key))
    .map((word) => {
      const { foilSets, pictureFoils } = material[word.key];
      if (word.type === 'reading') return { ...word, foilKeys: [] };
      return {
        ...word,
        foilKeys: word.type === 'picture' ? pictureFoils : anyOf(foilSets, random),
      };
    });
  const keys = drawn.flatMap(({ key, foilKeys }) => [key, ...foilKeys]);
  const entries = await getEntries(content, [...new Set(keys)].map(Number));
  const faces = keyBy(entries.map(wordFace), 'key');
  const inKana = keepsToLevel ? await getKeysInKana(content, keys) : [];
  /** @param {string} key */
  const shown = (key) =>
    inKana.includes(key) ? { ...faces[key], headword: faces[key].reading } : faces[key];

  return drawn.map(({ type, key, foilKeys, asked }) => {
    const face = shown(key);
    const { spoken, readings } = material[key];
    const foils =
      type === 'reading' ? readings.map((reading) => ({ ...face, reading })) : foilKeys.map(shown);
    asked ??= { ...face, spoken: spoken ?? faces[key].headword, picture: pictures[key] };
    return itemQuestion(type, asked, foils, random);
  });
}

/** Likewise. @param {Database} content @param {Wanted[]} wanted @param {Random} random */
export async function phraseQuestions(content, wanted, random) {
  const foilsOf = await getPhraseFoils(content, keysOf(wanted));
  const phrases = await getPhrases(content, Object.entries(foilsOf).flat(2));
  const asked = keyBy(phrases.map(phraseSubject).map(askedSubject), 'key');
  return wanted
    .filter(({ key }) => Object.hasOwn(foilsOf, key))
    .map(({ type, key }) => {
      const foils = foilsOf[key].map((id) => asked[id]);
      return itemQuestion(type, asked[key], foils, random);
    });
}
