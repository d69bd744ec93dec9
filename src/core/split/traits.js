// The facts about a piece that are the same wherever it stands, as numbers for `features.js`.
/** @import { ConjugationRule } from '../search/conjugations.js' */
import sumBy from 'lodash/sumBy.js';
import { hashOf, mix } from './features.js';

/**
 * @typedef {object} Traits
 * @property {number} key Which word it is, with its reading.
 * @property {number} kind Its word classes.
 * @property {number} role The broadest of those.
 * @property {number} shape Its script and length.
 * @property {number} spelling How that differs from the way it is usually written.
 * @property {number[]} own Features that need no context.
 *
 * A conjugation, which is what the next word joins. `first` is the step next to the stem.
 * @typedef {Pick<Traits, 'key' | 'kind' | 'role' | 'own'> & { first: number, rarity: number }} Ending
 */

/** Where learning starts from. */
const RARITY = { step: 0.5, lookAlike: 2.5, contraction: 4 };

/** 続ける and 進め are more often words of their own than forms of 続く and 進む. @param {ConjugationRule} rule */
function rarityOf({ name, base, becomes, isContracted }) {
  if (isContracted) return RARITY.contraction;
  if (base === 'cop') return RARITY.lookAlike;
  const isLookAlike =
    name && base[0] === 'v' && (becomes[0] === 'v' || name.endsWith('imperative'));
  return isLookAlike ? RARITY.lookAlike : RARITY.step;
}

/** @type {Map<string, Traits>} */
const plain = new Map();

/** What is no entry: a name, a number, a sign. @param {string} role @param {string} kind @param {string} key @param {string} shape */
export function plainTraits(role, kind, key, shape) {
  const facts = `${role} ${kind} ${key} ${shape}`;
  let traits = plain.get(facts);
  if (traits) return traits;
  traits = {
    key: hashOf(`${kind} ${key}`),
    kind: hashOf(kind),
    role: hashOf(role),
    shape: hashOf(`${role} ${shape}`),
    spelling: hashOf(`${kind} ${shape}`),
    own: [mix(31, hashOf(`${kind} ${key}`)), mix(32, hashOf(kind))],
  };
  plain.set(facts, traits);
  return traits;
}

/** @type {WeakMap<ConjugationRule, { name: number, key: number, role: number }>} */
const hashes = new WeakMap();

/** @param {ConjugationRule} rule */
function hashesOf(rule) {
  let known = hashes.get(rule);
  if (known) return known;
  const { name, base, to, becomes, isContracted = false } = rule;
  // The classes of verbs share their forms, and so what is learnt of them.
  const family = (/** @type {string} */ code) => (code[0] === 'v' && code !== 'vs' ? 'v' : code);
  const form = `${family(base)} ${name} ${family(becomes)} ${isContracted}`;
  const isByClass = family(base) === 'v' || !name || name === 'rough';
  known = {
    name: hashOf(form),
    key: hashOf(isByClass ? `${form} ${to.length}` : `${form} ${to}`),
    role: hashOf(becomes === 'final' ? name : family(becomes)),
  };
  hashes.set(rule, known);
  return known;
}

/** @param {ConjugationRule[]} chain From the dictionary form outwards. @returns {Ending} */
export function endingOf(chain) {
  const steps = chain.map(hashesOf);
  const { name, key, role } = steps[steps.length - 1];
  return {
    key,
    kind: name,
    role,
    rarity: sumBy(chain, rarityOf),
    first: mix(steps[0].key, steps[1]?.name ?? 0),
    own: steps.flatMap((step, at) => [mix(33, step.key), mix(34, step.key, steps[at - 1]?.name)]),
  };
}
