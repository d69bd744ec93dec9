/** @import { Name } from '../names/nameList.js' */
/** @import { PhraseResult } from './phrases.js' */
/** @import { SearchResult } from './result.js' */
import findLastIndex from 'lodash/findLastIndex.js';
import minBy from 'lodash/minBy.js';
import { isEverydayWord } from '../dictionary/entry.js';
import { keyWordsOf } from './phrases.js';
import { MAX_RESULTS } from './rank.js';

/**
 * @typedef {object} Answer
 * @property {(SearchResult & { asTyped?: string })[]} results The words of a sentence come first,
 *   in its order, each with its text there.
 * @property {(Name & { wordsBefore?: number })[]} names Those of a sentence say where they stand.
 * @property {string[]} unknown The parts of a sentence that are no word and no name.
 * @property {string | null} respelled The English that was searched for in place of a typo.
 * @property {boolean} byWord Whether the query was taken word by word.
 *
 * What a query may be that is not simply a word.
 * @typedef {Pick<Answer, 'results'> & Partial<Answer> & { likelihood: number }} GuessedAnswer
 */

/** Which guess is believed when several find something, the likeliest first. */
export const LIKELIHOOD = {
  /** More of its words are English than Japanese: "i like sushi". */
  surelyEnglish: -1,
  /** Spaces or a particle show where the words end: "eki de", いぬが. */
  markedSentence: 0,
  /** がつこう, 日よう日. */
  misspelt: 1,
  /** The query is a name, so no guess below is believed: 五十嵐 has no storm in it. */
  name: 2,
  respelled: 3,
  /** Almost any kana can be cut into words. */
  unmarkedSentence: 4,
  englishSentence: 5,
};

/**
 * The likeliest guess that found anything, and after it the query's own matches.
 * @param {SearchResult[]} matches
 * @param {(GuessedAnswer | null)[]} guesses
 * @param {Name[]} [ownNames] Those that the whole query is.
 * @returns {Answer}
 */
export function answerOf(matches, guesses, ownNames = []) {
  const fruitful = guesses.filter(
    (guess) =>
      guess &&
      (guess.results.length || guess.names?.length) &&
      (!ownNames.length || guess.likelihood < LIKELIHOOD.name),
  );
  const guess = minBy(fruitful, 'likelihood');
  const { results = [], names = [], unknown = [], respelled = null, byWord = false } = guess ?? {};
  const others = matches.filter(({ id }) => !results.some((result) => result.id === id));
  return {
    results: [...results, ...others].slice(0, MAX_RESULTS),
    names: ownNames.length ? ownNames : names,
    unknown: ownNames.length ? [] : unknown,
    respelled,
    byWord,
  };
}

/** How many words stand above the phrases, when the query is a word. */
const WORDS_FIRST = 8;

/** @typedef {Answer['results'][number] | PhraseResult | { names: Name[] }} AnswerRow */

/**
 * The words, with names among them. A name stands where its sentence has it, or else below the
 * everyday words that the query is and those that lead the list.
 * @param {Answer} answer
 * @returns {AnswerRow[]}
 */
function wordsAndNames({ results, names }) {
  const lastEveryday = findLastIndex(
    results,
    (result, at) => isEverydayWord(result) && (result.whole || at < WORDS_FIRST),
  );
  /** 東京 is an entry, which says all that its name would. @param {Name} name */
  const isEntry = ({ text, uses: [{ kind, readings }, ...others] }) =>
    kind === 'place' &&
    !others.length &&
    readings.length === 1 &&
    results.some((result) => result.headword === text && isEverydayWord(result));
  const shown = names.filter((name) => !isEntry(name));
  /** @param {number} at */
  function namesAt(at) {
    const here = shown.filter(({ wordsBefore = lastEveryday + 1 }) => wordsBefore === at);
    return here.length ? [{ names: here }] : [];
  }
  return [...results.flatMap((result, at) => [...namesAt(at), result]), ...namesAt(results.length)];
}

/**
 * The answer's rows, with the phrases among them. A phrase leads if it is the sentence that was
 * typed, and all do for English of several words that is no entry.
 * @param {string} query
 * @param {Answer} answer
 * @param {PhraseResult[]} phrases
 * @returns {AnswerRow[]}
 */
export function withPhrases(query, answer, phrases) {
  const { results, byWord } = answer;
  const rows = wordsAndNames(answer);
  const lastOfSentence = findLastIndex(rows, (row) => 'asTyped' in row);
  const isTakenApart = lastOfSentence >= 0;
  const isEnglish = /[a-z] +[a-z]/i.test(query) && !isTakenApart;
  let at = WORDS_FIRST;
  if (isTakenApart) at = lastOfSentence + 1;
  // One word in common makes no phrase the answer: "I love you" is not "I'd love to".
  else if (isEnglish && byWord) at = keyWordsOf(query).length > 1 ? 0 : 1;
  else if (isEnglish && !results[0]?.whole) at = 0;
  const leading = phrases.filter(({ isWhole }) => isWhole && byWord);
  const later = phrases.slice(leading.length);
  return [...leading, ...rows.slice(0, at), ...later, ...rows.slice(at)].slice(0, MAX_RESULTS);
}
