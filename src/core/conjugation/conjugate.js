/** @import { ConjugationRule } from '../search/conjugations.js' */
import groupBy from 'lodash/groupBy.js';
import isMatch from 'lodash/isMatch.js';
import once from 'lodash/once.js';
import { conjugationRules, WORD_CLASSES } from '../search/conjugations.js';

/**
 * Picks one of search's rules: the first with this name, or with these properties.
 * @typedef {string | Partial<ConjugationRule>} Step
 * @typedef {{ text: string, wordClass: string }} Conjugable
 */

const rulesByBase = once(() => groupBy(conjugationRules(), 'base'));

/** @param {string} text @param {ConjugationRule} rule @returns {Conjugable} */
export const applyRule = (text, { from, to, becomes }) => ({
  text: text.slice(0, text.length - from.length) + to,
  wordClass: becomes,
});

/** @param {Conjugable} word @param {Step} step @returns {Conjugable | null} */
function take({ text, wordClass }, step) {
  const rules = (rulesByBase()[wordClass] ?? []).filter(({ from, isWhole }) =>
    isWhole ? text === from : text.endsWith(from),
  );
  const rule = rules.find((one) => isMatch(one, typeof step === 'string' ? { name: step } : step));
  if (rule) return applyRule(text, rule);
  // 勉強 takes its endings as 勉強する, and いい as よい.
  const bridge = rules.find(({ name, becomes }) => !name && WORD_CLASSES.includes(becomes));
  return bridge ? take(applyRule(text, bridge), step) : null;
}

/**
 * Runs forwards the rules that search runs backwards.
 * @param {Conjugable} word @param {Step[]} steps
 * @returns {string | null} Null where the word has no such form.
 */
export function conjugate(word, steps) {
  /** @type {Conjugable | null} */
  let form = word;
  for (const step of steps) form &&= take(form, step);
  return form?.text ?? null;
}
