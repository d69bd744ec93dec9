/** @import { Token } from '../furigana/tokenizer.js' */
import _ from 'lodash';

/** @typedef {(tokens: Token[], at: number) => boolean} Matcher */

const ANY_RUN = '…';

/**
 * A term is words, or a colon and tags, or both: `て/で:接続助詞`. A slash parts alternatives. Commas
 * join tags that must all be there, and `!` takes any other token.
 * @param {string} term @returns {(token: Token) => boolean}
 */
function termTest(term) {
  if (term.startsWith('!')) return _.negate(termTest(term.slice(1)));
  // In 、/:名詞 each alternative stands for itself.
  if (term.includes('/:')) {
    const tests = term.split(/\/(?=:)/).map(termTest);
    return (token) => tests.some((test) => test(token));
  }
  const [words, tags] = term.split(':').map((list) => (list ? list.split('/') : undefined));
  return ({ text, base, pos, inflection }) => {
    const own = `${pos},${inflection}`.split(/[,／]/);
    return (
      (!words || words.includes(text) || words.includes(base)) &&
      (!tags || tags.some((all) => all.split(',').every((tag) => own.includes(tag))))
    );
  };
}

/** @param {string[]} terms @returns {Matcher} */
function matcherOf([term, ...others]) {
  if (term === undefined) return () => true;
  const rest = matcherOf(others);
  if (term === ANY_RUN)
    return (tokens, at) => tokens.some((_, next) => next >= at && rest(tokens, next));
  const test = termTest(term);
  return (tokens, at) => at < tokens.length && test(tokens[at]) && rest(tokens, at + 1);
}

/**
 * Makes a test of whether a sentence's tokens hold any of the runs of terms that `|` parts.
 * @param {string} pattern
 */
export function tokenPattern(pattern) {
  const runs = pattern ? pattern.split('|') : [];
  const matchers = runs.map((run) => matcherOf([ANY_RUN, ...run.split(' ')]));
  return (/** @type {Token[]} */ tokens) => matchers.some((matches) => matches(tokens, 0));
}
