/**
 * @import { Face, Item } from '../item.js'
 *
 * @typedef {object} KanjiReading
 * @property {string} text On in katakana, kun in hiragana with a dot before the okurigana: い.きる.
 * @property {(Item & Face) | null} word A course word that shows it.
 *
 * @typedef {object} KanjiPart
 * @property {string} shape As it is written in the kanji, such as 亻.
 * @property {string | null} kanji The kanji that it is a form of, such as 人, if that has a page.
 * @property {string} meaning
 *
 * @typedef {object} Kanji
 * @property {string} character
 * @property {import('../levels.js').Level | null} level
 * @property {number} strokeCount
 * @property {string[]} meanings
 * @property {KanjiReading[]} on Those that the course uses come first.
 * @property {KanjiReading[]} kun Likewise.
 * @property {KanjiPart[]} parts
 * @property {(Item & Face)[]} words Further examples.
 * @property {import('../writing/geometry.js').Stroke[] | null} strokes Rare kanji have none.
 *
 * @typedef {Pick<Kanji, 'character' | 'level' | 'meanings'>} KanjiSummary
 */

const MEANINGS_ON_A_CARD = 3;
const READINGS_ON_A_CARD = 2;

/** As learners' books print it: い(きる). @param {string} text */
export const showReading = (text) => text.replace(/\.(.+)/, '($1)');

/** @param {Pick<Kanji, 'meanings'>} kanji */
export const shortMeaning = ({ meanings }) =>
  meanings.slice(0, MEANINGS_ON_A_CARD).join(', ') || 'No English meaning is recorded';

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
