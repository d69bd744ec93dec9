// Which kinds of word follow one another, as far as splitting needs to know.
/** @import { ConjugationRule } from '../search/conjugations.js' */
/** @import { IndexedEntry } from './matches.js' */
/** @import { Inflection } from './spans.js' */
import { MASU_STEM } from '../search/conjugations.js';

/**
 * `break` is punctuation, and either end of the text. `stem` is 書き with no ending.
 * @typedef {'break' | 'noun' | 'number' | 'counter' | 'suffix' | 'prefix' | 'particle' | 'verb'
 *   | 'stem' | 'other' | 'opening' | 'exclamation'} Role
 */

/** @type {Record<string, Role>} */
const ROLE_BY_CLASS = {
  prt: 'particle',
  cop: 'particle',
  aux: 'particle',
  'aux-v': 'particle',
  'aux-adj': 'particle',
  suf: 'suffix',
  'n-suf': 'suffix',
  ctr: 'counter',
  pref: 'prefix',
  'n-pref': 'prefix',
  num: 'number',
  n: 'noun',
  pn: 'noun',
  'adj-na': 'noun',
  'adj-no': 'noun',
  int: 'exclamation',
  conj: 'opening',
};

/** @param {IndexedEntry} entry @param {Inflection | null} inflection @returns {Role} */
export function roleOf({ pos }, inflection) {
  if (pos.includes('prt') || pos.includes('cop')) return 'particle';
  if (inflection) return inflection.chain.at(-1)?.becomes === MASU_STEM ? 'stem' : 'verb';
  return ROLE_BY_CLASS[pos[0]] ?? (/^(?:v|adj-i)/.test(pos[0]) ? 'verb' : 'other');
}

/**
 * The cost of a role after another, with `rest` for those not named.
 * @type {Record<Role, Partial<Record<Role | 'rest', number>>>}
 */
const AFTER = {
  particle: { break: 5, opening: 2, particle: 1, prefix: 6, stem: 4, exclamation: 2 },
  suffix: { noun: 0, suffix: -1, counter: -1.5, number: -1, stem: -1, rest: 3.5 },
  counter: { number: -4, noun: 1, rest: 5 },
  opening: { break: -0.5, rest: 3 },
  exclamation: { break: -0.5, rest: 5 },
  noun: { noun: 0.7, prefix: -1, stem: 0.5, exclamation: 7 },
  stem: { particle: 0, rest: 2.5 },
  verb: { noun: 1, prefix: 1, exclamation: 7 },
  other: { exclamation: 7 },
  number: { exclamation: 7 },
  break: { prefix: 6, stem: -1 },
  prefix: { noun: 2, exclamation: 7, rest: 1 },
};

const ROLES = /** @type {Role[]} */ (Object.keys(AFTER));

/** `AFTER` with every gap filled, by the role and then the one before it. */
export const JOIN_COSTS = Object.fromEntries(
  ROLES.map((role) => [
    role,
    Object.fromEntries(
      ROLES.map((before) => [before, AFTER[role][before] ?? AFTER[role].rest ?? 0]),
    ),
  ]),
);

/**
 * Forms that look like words of their own, which are then likelier: 進め, 多く, なくす.
 * @type {Record<string, number>}
 */
const RARER_FORMS = {
  imperative: 4,
  'negative imperative': 7,
  '"go on"': 2,
  '"come to"': 1.5,
  potential: 2.5,
  'passive/potential': 1,
  passive: 1.5,
  causative: 3.5,
  '"make"': 4,
  '"become"': 1.5,
  adverb: 2,
  'noun form': 1.5,
  'before a noun': 2.5,
};
const ANY_ENDING = 0.5;

/** みず is seldom 見ず. */
const LITERARY_NEGATIVE = /^[ずぬ]$/;
const LITERARY = 4;

/** です and でしょう have entries of their own, which say more than "a form of だ". */
const FORM_OF_COPULA = 3;

/**
 * Infinite where the ending is a word of its own: です after a noun, か, and the を of 勉強をする.
 * @param {ConjugationRule[]} chain
 */
export function endingCost(chain) {
  let cost = 0;
  for (const { name, base, to } of chain) {
    if (base === 'n' || name === 'question' || to === 'をする') return Infinity;
    if (LITERARY_NEGATIVE.test(to)) cost += LITERARY;
    cost += base === 'cop' ? FORM_OF_COPULA : (RARER_FORMS[name] ?? ANY_ENDING);
  }
  return cost;
}
