/**
 * @import { Face, Item } from '../item.js'
 *
 * @typedef {object} KanjiReading
 * @property {string} text On in katakana, kun in hiragana with a dot before the okurigana: い.きる.
 * @property {(Face & { item: Item | null }) | null} word It shows the reading, and may have no page.
 *
 * @typedef {object} KanjiPart
 * @property {string} shape As it is written in the kanji, such as 亻.
 * @property {string} name The same wherever the shape stands.
 * @property {string | null} kanji The written kanji that it is, or is a form of, such as 人.
 *
 * @typedef {object} Kanji
 * @property {string} character
 * @property {import('../levels.js').Level | null} level That of its lesson.
 * @property {number | null} strokeCount The starter has none.
 * @property {string[]} meanings The keyword first.
 * @property {KanjiReading[]} on The most used first.
 * @property {KanjiReading[]} kun Likewise.
 * @property {KanjiPart[]} parts
 * @property {string | null} aid With its parts' names in braces. Only a written page has one.
 * @property {{ shape: string, reading: string, isExact: boolean } | null} sound The part that gives an on reading.
 * @property {(Item & Face)[]} words Further examples.
 * @property {import('../writing/geometry.js').Stroke[] | null} strokes Rare kanji and the starter have none.
 *
 * @typedef {Pick<Kanji, 'character' | 'level' | 'meanings'>} KanjiSummary
 */

const READINGS_ON_A_CARD = 2;

/** @param {string} text */
export const isOnReading = (text) => /^[ァ-ヶ]/.test(text);

/** @param {string} aid */
export const plainAid = (aid) => aid.replace(/[{}]/g, '');

/** As learners' books print it: い(きる). @param {string} text */
export const showReading = (text) => text.replace(/\.(.+)/, '($1)');

/** @param {Pick<Kanji, 'meanings'>} kanji */
export const shortMeaning = ({ meanings }) => meanings.join(', ') || 'No everyday meaning';

/** @param {Kanji} kanji @returns {import('../subject.js').Subject} */
export const kanjiSubject = (kanji) => ({
  kind: 'kanji',
  key: kanji.character,
  headword: kanji.character,
  reading: [kanji.on, kanji.kun]
    .flatMap((readings) => readings.slice(0, READINGS_ON_A_CARD))
    .map(({ text }) => showReading(text))
    .join('、'),
  meaning: shortMeaning(kanji),
  kanji,
});
