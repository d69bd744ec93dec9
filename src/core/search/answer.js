/** @import { Name } from '../names/nameList.js' */
/** @import { SearchResult } from './result.js' */
import minBy from 'lodash/minBy.js';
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
