/** @import { ConjugationRule } from './conjugations.js' */
import { conjugationRules, MASU_STEM, WORD_CLASSES } from './conjugations.js';

/**
 * A word that the text may be a form of. Only the dictionary can tell whether there is one.
 * @typedef {{ word: string, wordClass: string, form: string, distance: number }} Guess
 */

/** The form of 食べ and 飲み, which is as often a word half typed. */
export const BARE_STEM = 'stem';

/** Far more than any real form needs, and a bound on させさせさせ… */
const MAX_STEPS = 200;

/** Stands for the class of the text as typed, which may be any form. */
const ANY_CLASS = '';

/**
 * The rules that fit a word with some ending, in the table's order, and the same for each
 * character that may come before that ending.
 * @typedef {{ rules: ConjugationRule[], longer: Map<number, RuleTree> }} RuleTree
 */

/** @param {RuleTree} tree @param {ConjugationRule} rule */
function addToAll(tree, rule) {
  tree.rules.push(rule);
  if (tree.longer.size) tree.longer.forEach((branch) => addToAll(branch, rule));
}

/** Files a rule under the class that it gives, and the ending that it leaves. @param {Map<string, RuleTree>} trees @param {string} wordClass @param {ConjugationRule} rule */
function fileRule(trees, wordClass, rule) {
  /** @type {RuleTree | undefined} */
  let tree = trees.get(wordClass);
  if (!tree) trees.set(wordClass, (tree = { rules: [], longer: new Map() }));
  for (let at = rule.to.length - 1; at >= 0; at--) {
    const code = rule.to.charCodeAt(at);
    /** @type {RuleTree | undefined} */
    let branch = tree.longer.get(code);
    if (!branch) tree.longer.set(code, (branch = { rules: tree.rules.slice(), longer: new Map() }));
    tree = branch;
  }
  addToAll(tree, rule);
}

const IS_WORD_CLASS = new Set(WORD_CLASSES);

function fileRules() {
  /** @type {Map<string, RuleTree>} */
  const trees = new Map();
  let endings = '';
  conjugationRules().forEach((rule) => {
    const { name, becomes } = rule;
    fileRule(trees, becomes, rule);
    if (name || becomes === MASU_STEM || IS_WORD_CLASS.has(becomes))
      fileRule(trees, ANY_CLASS, rule);
    endings += rule.to;
  });
  return { trees, characters: new Set(endings) };
}

/** @type {ReturnType<typeof fileRules> | undefined} */
let filed;

/** Whether any ending is written with it. @param {string} character */
export const isInEndings = (character) => (filed ??= fileRules()).characters.has(character);

/** The rules that may have given this word of this class. @param {string} wordClass @param {string} word */
function rulesFor(wordClass, word) {
  let tree = (filed ??= fileRules()).trees.get(wordClass);
  if (!tree) return [];
  for (let at = word.length - 1; at >= 0; at--) {
    /** @type {RuleTree | undefined} */
    const branch = tree.longer.get(word.charCodeAt(at));
    if (!branch) break;
    tree = branch;
  }
  return tree.rules;
}

/**
 * Names the steps in turn: "causative passive past". A step that the next one only builds on is
 * left out, so 食べている is "progressive" with no "te form", and 食べたら has no "past". "polite"
 * always comes first.
 * @param {ConjugationRule[]} chain From the dictionary form outwards.
 */
export function nameOf(chain) {
  let name = '';
  for (const rule of chain) {
    if (rule.base.endsWith('te')) name = name.replace(/ ?te form$/, '');
    if (rule.base === 'ta' && /^[らり]/.test(rule.to)) name = name.replace(/ ?past$/, '');
    // Nobody is told to be able to wait: 待てよ is 待て and the particle よ.
    if (rule.name === 'imperative' && rule.to === 'よ') name = name.replace(/ ?potential$/, '');
    if (rule.name) name = name ? `${name} ${rule.name}` : rule.name;
  }
  if (name) return name.replace(/^(.+) polite/, 'polite $1');
  if (chain[chain.length - 1].becomes === MASU_STEM) return BARE_STEM;
  return chain[0].base === 'vs' ? 'with する' : 'other form';
}

/** した is all ending, and is する. But った is not る: a regular ending needs a stem. @param {ConjugationRule} rule */
export const needsStem = ({ from, base }) => from.length <= 1 && base !== 'cop';

/** @param {{ word: string, wordClass: string }[]} found @param {string} word @param {string} wordClass */
function isAmong(found, word, wordClass) {
  for (let at = 0; at < found.length; at++) {
    if (found[at].wordClass === wordClass && found[at].word === word) return true;
  }
  return false;
}

/**
 * Takes endings off in every way that the rules allow, the shortest chain first.
 * @param {string} text Folded.
 */
export function chainsOf(text) {
  const found = [
    { word: text, wordClass: ANY_CLASS, chain: /** @type {ConjugationRule[]} */ ([]) },
  ];
  for (let step = 0; step < found.length && step < MAX_STEPS; step++) {
    const { word, wordClass, chain } = found[step];
    const rules = rulesFor(wordClass, word);
    for (let at = 0; at < rules.length; at++) {
      const rule = rules[at];
      const stem = word.slice(0, word.length - rule.to.length);
      if (stem ? rule.isWhole : needsStem(rule)) continue;
      const before = stem + rule.from;
      if (isAmong(found, before, rule.base)) continue;
      found.push({ word: before, wordClass: rule.base, chain: [rule].concat(chain) });
    }
  }
  return found.filter(({ word, wordClass }) => IS_WORD_CLASS.has(wordClass) && word !== text);
}

/** The forms that a beginner meets first. */
const PLAIN_FORM = /^(?:|te form|past|negative|polite|polite negative|progressive|request|desire)$/;
const LITERARY_ENDING = /^(?:ずに?|ぬ|へ?ん)$/;

/** Forms that make a new verb, and so look like other words: つかれる is seldom 着く. */
const NEW_VERB = /potential|passive|causative|"make"/;

/** 0 for a plain conjugation, 2 for a contraction or one that makes a new verb, and 1 for the rest. @param {ConjugationRule[]} chain */
function distanceOf(chain) {
  if (chain.some(({ name, isContracted }) => isContracted || NEW_VERB.test(name))) return 2;
  const isPlain =
    !['n', 'adj-na'].includes(chain[0].base) &&
    chain.every(({ name, to }) => PLAIN_FORM.test(name) && !LITERARY_ENDING.test(to));
  return isPlain ? 0 : 1;
}

/** After お or ご: a verb's stem or a する noun, and what then follows. @type {[RegExp, string][]} */
const COURTESIES = [
  [/^(.+?)(?:ください|下さい)(?:ませ)?$/, 'honorific request'],
  [/^(.+?)にな(?:る|った|って|りま.+)$/, 'honorific'],
  [/^(.+?)(?:する|(?:いた|致)?しま.+|して(?:おり|い)ま.+)$/, 'humble'],
];

/** お待ちください, ご連絡いたします. @param {string} text @returns {Guess[]} */
const courtesies = (text) =>
  COURTESIES.flatMap(([pattern, form]) => {
    const stem = pattern.exec(text.slice(1))?.[1];
    if (!stem) return [];
    const verbs = chainsOf(stem).filter(({ chain }) => nameOf(chain) === BARE_STEM);
    return [...verbs, { word: stem, wordClass: 'vs' }].map(({ word, wordClass }) => ({
      word,
      wordClass,
      form,
      distance: 1,
    }));
  });

/** @param {string} text Folded. @returns {Guess[]} */
export function deinflect(text) {
  const guesses = chainsOf(text).map(({ word, wordClass, chain }) => ({
    word,
    wordClass,
    form: nameOf(chain),
    distance: distanceOf(chain),
  }));
  return /^[おご御]/.test(text) ? courtesies(text).concat(guesses) : guesses;
}
