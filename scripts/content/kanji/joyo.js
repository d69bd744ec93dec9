/** @import { KanjidicEntry } from '../sources/readKanjidic.js' */

/** The official list has four kanji in forms that words are seldom written with. */
const FORM_IN_WORDS = new Map([
  ['𠮟', '叱'],
  ['頰', '頬'],
  ['剝', '剥'],
  ['塡', '填'],
]);

/** @param {string} character */
export const formInWords = (character) => FORM_IN_WORDS.get(character) ?? character;

/** The 2,136 jōyō kanji, in the forms that words use. @param {KanjidicEntry[]} entries */
export const joyoIn = (entries) =>
  entries.filter(({ isJoyo }) => isJoyo).map(({ character }) => formInWords(character));
