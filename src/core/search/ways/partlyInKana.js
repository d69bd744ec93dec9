/** @import { Searchable } from '../terms.js' */
import escapeRegExp from 'lodash/escapeRegExp.js';
import { kanjiIn } from '../../text/japanese.js';
import { LIKELIHOOD } from '../answer.js';
import { deinflect } from '../deinflect.js';
import { kanjiKey } from '../indexKeys.js';
import { BAND, probe } from '../probes.js';
import { EDGE, splitTerms } from '../terms.js';

const ANY_KANJI = /\p{Script=Han}/gu;
const SOUND_OF_A_KANJI = '[ぁ-ゖ]{1,4}';

/** @param {string} word @param {string} forKanji What may stand for each kanji. */
const patternOf = (word, forKanji) =>
  new RegExp(`^${escapeRegExp(word).replace(ANY_KANJI, forKanji)}$`, 'u');

/** Whether the text is the headword with kana for some kanji, and fits the reading. @param {string} text @param {Searchable} entry */
function spells(text, { terms }) {
  const [headword, reading] = splitTerms(terms);
  return (
    patternOf(text, SOUND_OF_A_KANJI).test(reading) &&
    patternOf(headword, `(?:$&|${SOUND_OF_A_KANJI})`).test(text)
  );
}

/** A word as a text for beginners writes it: 日よう日, すい込んだ. @type {import('../ways.js').GuessingWay} */
export async function asPartlyInKana({ folded }, _doubt, dictionary) {
  if (!/[ぁ-ゖ]/.test(folded) || !kanjiIn(folded).length) return null;
  const words = [{ word: folded, wordClass: null, form: null }, ...deinflect(folded)];
  const probes = words.map(({ word, wordClass, form }) =>
    // Every entry has the text, so `accepts` alone decides.
    probe(wordClass ? BAND.conjugated : BAND.exact, EDGE, {
      keys: kanjiIn(word).map(kanjiKey),
      classes: wordClass ? [wordClass] : null,
      accepts: (entry) => spells(word, entry),
      form,
    }),
  );
  return { likelihood: LIKELIHOOD.misspelt, results: await dictionary.lookUp(probes) };
}
