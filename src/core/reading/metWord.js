// A word as it was met in a text: what it may mean there, and what its card keeps.
/** @import { Entry, Sense, Word } from '../dictionary/entry.js' */
/** @import { TapTarget } from './lookups.js' */
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { mainMeaning, studySenses, summarizeSense } from '../dictionary/entry.js';
import { BARE_STEM } from '../search/deinflect.js';
import { fold } from '../search/fold.js';
import { readingsOf } from '../split/matches.js';
import { parseMarkup, plainText } from '../text/markup.js';

/**
 * @typedef {{ isLast: boolean, isAfterVerb: boolean, isAfterStem: boolean }} Surroundings
 *
 * `sense` is the index of the entry's sense, or null for its main meaning.
 * @typedef {{ text: string, note: string | null, sense: number | null }} Meaning
 *
 * @typedef {{ spelling: string | null, reading: string, sentence: string | null }} Met
 */

const SENTENCE_END = /^[ーっ〜～]*(?:$|[\s。．.!！?？…‥」』)）♪])/;

/** @param {string} text @param {TapTarget[]} lookups @param {TapTarget} lookup @returns {Surroundings} */
export function surroundingsOf(text, lookups, { start, end }) {
  const before = lookups.find((other) => other.end === start)?.candidates[0];
  return {
    isLast: SENTENCE_END.test(text.slice(end)),
    isAfterVerb: before?.form === null && /^v[15k]|^vs-/.test(before.firstClass),
    isAfterStem: before?.form === BARE_STEM,
  };
}

/** How JMdict's notes say where a sense stands. @type {[RegExp, keyof Surroundings][]} */
const PLACES = [
  [/sentence[ -]end|end of (?:a |the )?sentence/, 'isLast'],
  [/(?:with|after) (?:the )?dictionary form of (?:a )?verb/, 'isAfterVerb'],
  [/(?:with|after) (?:the )?-masu stem/, 'isAfterStem'],
];

/** -1 where its note fits the place, 1 where it does not, and 0 where it names none. @param {Sense} sense @param {Surroundings} surroundings */
function misfit({ note }, surroundings) {
  const named = PLACES.filter(([words]) => note && words.test(note));
  if (named.length === 0) return 0;
  return named.some(([, place]) => surroundings[place]) ? -1 : 1;
}

/**
 * What the word may mean, the likeliest first. The course's meaning always leads. The な of
 * いい天気だな follows no verb, so it is not "don't".
 * @param {Entry} entry @param {Surroundings} surroundings
 * @returns {Meaning[]}
 */
export function meaningsOf(entry, surroundings) {
  const main = mainMeaning(entry);
  const taught = entry.courseMeaning?.split('; ') ?? [];
  const senses = sortBy(studySenses(entry), (sense) => misfit(sense, surroundings))
    .filter(({ glosses }) => !taught.includes(glosses[0]))
    .map((sense) => {
      const text = summarizeSense(sense);
      return { text, note: sense.note, sense: text === main ? null : entry.senses.indexOf(sense) };
    });
  return uniqBy(
    taught.length ? [{ text: main, note: null, sense: null }, ...senses] : senses,
    'text',
  );
}

/** The dictionary form in the text's own script and kanji. @param {Entry} entry @param {string} term @param {string} written */
function spellingOf({ headword, spellings, readings }, term, written) {
  if (fold(written) === term)
    return written.normalize('NFKC') === headword.normalize('NFKC') ? headword : written;
  const forms = [...spellings, ...readings]
    .map(({ text }) => text)
    .filter((text) => fold(text) === term);
  return forms.find((text) => text[0] === written[0]) ?? forms[0] ?? headword;
}

/**
 * What a card keeps of where its word was met: only what its back would not show anyway.
 * @param {Word} word
 * @param {TapTarget['candidates'][number]} candidate
 * @param {{ written: string, sentence: string }} place The sentence is in the course's markup.
 * @returns {Met}
 */
export function metAs(word, { term, reading: heard }, { written, sentence }) {
  const spelling = spellingOf(word, term, written);
  // 会社 is heard as がいしゃ only in a compound.
  const possible = readingsOf(word, term);
  const kana = possible.includes(heard) ? heard : possible[0];
  const reading =
    [word.reading, ...word.readings.map(({ text }) => text)].find((text) => fold(text) === kana) ??
    word.reading;
  const taughtWith = plainText(word.course?.example.segments ?? []);
  return {
    spelling: spelling === word.headword && reading === word.reading ? null : spelling,
    reading,
    sentence: plainText(parseMarkup(sentence).flat()) === taughtWith ? null : sentence,
  };
}
