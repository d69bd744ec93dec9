// A text as its words, its names and what is left over.
/** @import { Segment } from '../../dictionary/entry.js' */
/** @import { GuessedAnswer } from '../answer.js' */
/** @import { Dictionary } from '../ways.js' */
/** @import { Span } from './namesInText.js' */
import { isEverydayWord } from '../../dictionary/entry.js';
import { plainText } from '../../text/markup.js';
import { entryResult } from '../result.js';
import { gapsIn, isWithin, namesInText, overlaps } from './namesInText.js';

/** Any run of kana can be cut into words of one syllable. A real sentence has longer ones. */
const LEAST_IN_LONGER_WORDS = 0.5;

/** @param {string} text @param {Span[]} words */
function isWellSplit(text, words) {
  const texts = words.map(({ start, end }) => text.slice(start, end));
  if (texts.some((word) => /[^ぁ-ゖー]/.test(word))) return true;
  const inLongerWords = texts.filter((word) => word.length > 1).join('').length;
  return (
    inLongerWords > 0 &&
    inLongerWords >= LEAST_IN_LONGER_WORDS * text.replace(/[^ぁ-ー]/g, '').length
  );
}

/** @param {Segment[]} segments @param {string[]} romaji */
function spansOfRomaji(segments, romaji) {
  let end = 0;
  return romaji.map((letters, at) => ({
    letters,
    start: end,
    end: (end += segments[at].text.length),
  }));
}

/** @param {Segment[]} segments @param {Dictionary} dictionary */
async function wordsOf(segments, dictionary) {
  const split = await dictionary.split(segments);
  const entries = await dictionary.entries(split.map(({ candidates }) => candidates[0].id));
  return split.map((word, at) => ({
    ...word,
    entry: entries[at],
    isEveryday: isEverydayWord(entries[at]),
  }));
}

/** Stands for a name, and is in no word. */
const NO_WORD = 'ヹ';

/** The text with the spans masked, so that no word runs into them. @param {Segment[]} segments @param {Span[]} spans */
function masked(segments, spans) {
  let at = 0;
  return segments.map((segment) => {
    const text = segment.text.replace(/[^]/g, (unit) => {
      const place = { start: at, end: ++at };
      return spans.some((span) => isWithin(place, span)) ? NO_WORD : unit;
    });
    return text === segment.text ? segment : { text };
  });
}

/**
 * @param {Segment[]} segments
 * @param {Dictionary} dictionary
 * @param {string[]} [romaji] The letters of each segment, if it was typed so.
 * @returns {Promise<Omit<GuessedAnswer, 'likelihood'>>}
 */
export async function wordByWord(segments, dictionary, romaji = []) {
  const text = plainText(segments);
  const first = await wordsOf(segments, dictionary);
  const names = await namesInText(text, first, spansOfRomaji(segments, romaji), dictionary);
  const isCut = first.some((word) =>
    names.some((name) => overlaps(word, name) && !isWithin(word, name)),
  );
  const all = isCut ? await wordsOf(masked(segments, names), dictionary) : first;
  if (!isWellSplit(text, [...all, ...names])) return { results: [] };

  // A word that is all of a name stays beside it: 森さん may be a wood in a fairy tale.
  const words = all.filter(
    (word) =>
      !/^[おご]$/.test(text.slice(word.start, word.end)) &&
      names.every((name) => !isWithin(word, name) || (word.isEveryday && isWithin(name, word))),
  );
  return {
    results: words.map(({ start, end, entry, candidates, reading }) => {
      const written = text.slice(start, end);
      const asTyped = /^\p{Nd}/u.test(written) && reading ? `${written}（${reading}）` : written;
      return { ...entryResult(entry, { form: candidates[0].form }), asTyped };
    }),
    names: names.map(({ name, end }) => ({
      ...name,
      wordsBefore: words.filter((word) => word.end <= end).length,
    })),
    unknown: gapsIn(text, [...all, ...names]).map(({ start, end }) => text.slice(start, end)),
    byWord: true,
  };
}
