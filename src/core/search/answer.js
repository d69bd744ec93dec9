/** @import { PhraseResult } from './phrases.js' */
/** @import { SearchResult } from './result.js' */
import minBy from 'lodash/minBy.js';
import { MAX_RESULTS } from './rank.js';

/**
 * @typedef {object} Answer
 * @property {(SearchResult & { asTyped?: string })[]} results The words of a sentence come first,
 *   in its order, each with its text there.
 * @property {string | null} respelled The English that was searched for in place of a typo.
 * @property {boolean} byWord Whether the query was taken word by word.
 *
 * What a query may be that is not simply a word.
 * @typedef {Pick<Answer, 'results'> & Partial<Answer> & { likelihood: number }} GuessedAnswer
 */

/** Which guess is believed when several find something, the likeliest first. */
export const LIKELIHOOD = {
  /** Spaces or a particle show where the words end: "eki de", いぬが. */
  markedSentence: 0,
  /** がつこう, 日よう日. */
  misspelt: 1,
  respelled: 2,
  /** Almost any kana can be cut into words. */
  unmarkedSentence: 3,
  englishSentence: 4,
};

/**
 * The likeliest guess that found anything, and after it the query's own matches.
 * @param {SearchResult[]} matches
 * @param {(GuessedAnswer | null)[]} guesses
 * @returns {Answer}
 */
export function answerOf(matches, guesses) {
  const fruitful = guesses.filter((guess) => guess?.results.length);
  const { results = [], respelled = null, byWord = false } = minBy(fruitful, 'likelihood') ?? {};
  const others = matches.filter(({ id }) => !results.some((result) => result.id === id));
  return { results: [...results, ...others].slice(0, MAX_RESULTS), respelled, byWord };
}

/** How many words stand above the phrases, when the query is a word. */
const WORDS_FIRST = 8;

/**
 * One list of both. Phrases lead only for English or romaji of several words that is no entry.
 * @param {string} query
 * @param {Answer} answer
 * @param {PhraseResult[]} phrases
 * @returns {(Answer['results'][number] | PhraseResult)[]}
 */
export function withPhrases(query, { results, byWord }, phrases) {
  const isTakenApart = results.some(({ asTyped }) => asTyped);
  const isEnglish = /[a-z] +[a-z]/i.test(query) && !isTakenApart;
  let at = WORDS_FIRST;
  if (isTakenApart) at = results.filter(({ asTyped }) => asTyped).length;
  else if (isEnglish && (byWord || !results[0]?.whole)) at = 0;
  return [...results.slice(0, at), ...phrases, ...results.slice(at)].slice(0, MAX_RESULTS);
}
