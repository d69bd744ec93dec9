/** @import { Entry, Segment } from '../dictionary/entry.js' */
/** @import { Form } from './forms.js' */
import { studySenses } from '../dictionary/entry.js';
import { fitReading } from '../text/fitReading.js';
import { toHiragana } from '../text/kana.js';
import { formsOf, spellingsOf, TABLE_CLASSES } from './forms.js';

/**
 * @typedef {Pick<Entry, 'headword' | 'reading'> & { pos: string[] }} ClassedWord
 * @typedef {Omit<Form, 'paths'> & { text: string, segments: Segment[], readings: string[] }} TableCell
 *   `readings` has every right answer in kana, the one that is shown first.
 */

/** They tell a state, or mean "can" already: 分かれる is another verb, and nobody says あっている. */
const STATES = /^(?:[あ有在]る|できる|出来る|[わ分]かる|要る|見える|聞こえる)$/;

/** Honorific verbs, くれる and bookish verbs in する and ずる have few of a doer's forms. */
const WITHOUT_A_DOER = ['v5r-i', 'v5aru', 'v1-s', 'vs-s', 'vz'];

/** Whether people say this form of this word. @param {ClassedWord} word @param {string} wordClass @param {Form} form */
function isInUse({ headword, pos }, wordClass, { row, needsDoer }) {
  if (row === 'Ongoing') return wordClass !== 'v5r-i' && !/^(?:[い居要]る)$/.test(headword);
  const isPhrase = pos.includes('exp');
  // じゃない and しょうがない are negatives already.
  if (/negative/i.test(row))
    return !(headword === 'ない' || (isPhrase && headword.endsWith('ない')));
  // 気がする has its subject within it.
  if (needsDoer && isPhrase && headword.includes('が')) return false;
  // 同じ人, with no な.
  if (row === 'Before a noun') return !pos.includes('adj-f');
  if (row === 'Imperative' && ['v5aru', 'v1-s'].includes(wordClass)) return true;
  return !needsDoer || !(WITHOUT_A_DOER.includes(wordClass) || STATES.test(headword));
}

/**
 * A word with the classes of the sense that the course teaches, or else of its first.
 * @param {Pick<Entry, 'headword' | 'reading' | 'senses'>} entry @param {string[]} [taughtPos]
 * @returns {ClassedWord}
 */
export const classedWord = (entry, taughtPos) => ({
  headword: entry.headword,
  reading: entry.reading,
  pos: taughtPos ?? studySenses(entry)[0].pos,
});

/** @param {ClassedWord} word @returns {string | undefined} The class by which it conjugates. */
export function conjugationClass({ reading, pos }) {
  const wordClass = pos.find((code) => TABLE_CLASSES.includes(code));
  // ゆく borrows its te form and past from いく, which the rules do not know.
  return wordClass === 'v5k-s' && reading.endsWith('ゆく') ? undefined : wordClass;
}

/**
 * The forms of a verb or an adjective, in the table's order. Any other word has none.
 * @param {ClassedWord} word
 * @returns {TableCell[]}
 */
export function conjugationTable(word) {
  const wordClass = conjugationClass(word);
  if (!wordClass) return [];
  const said = { text: word.reading, wordClass };
  return formsOf(said).flatMap((form) => {
    const [text] = spellingsOf({ text: word.headword, wordClass }, form);
    const readings = spellingsOf(said, form);
    if (!text || !readings.length || !isInUse(word, wordClass, form)) return [];
    const { row, style, point, needsDoer } = form;
    const segments = fitReading(text, toHiragana(readings[0])) ?? [{ text }];
    return { row, style, point, needsDoer, text, segments, readings };
  });
}
