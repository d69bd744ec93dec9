/** @import { Rule } from './conjugations.js' */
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

/** @type {Map<string, Map<string, Rule[]>> | undefined} */
let rulesByClassAndEnd;

/** Files each rule under the class that it gives, and the last character that it leaves. */
function fileRules() {
  const all = conjugationRules();
  const typed = all.filter(
    ({ name, becomes }) => name || becomes === MASU_STEM || WORD_CLASSES.includes(becomes),
  );
  /** @param {Rule[]} rules */
  function byEnd(rules) {
    const ends = new Set(['', ...rules.map(({ to }) => to.slice(-1))]);
    return new Map(
      [...ends].map((end) => [end, rules.filter(({ to }) => !to || to.slice(-1) === end)]),
    );
  }
  const filed = new Map([[ANY_CLASS, byEnd(typed)]]);
  for (const wordClass of new Set(all.map(({ becomes }) => becomes))) {
    filed.set(wordClass, byEnd(all.filter(({ becomes }) => becomes === wordClass)));
  }
  return filed;
}

/** The rules that may have given this word of this class. @param {string} wordClass @param {string} word */
function rulesFor(wordClass, word) {
  rulesByClassAndEnd ??= fileRules();
  const byEnd = rulesByClassAndEnd.get(wordClass);
  return byEnd?.get(word.slice(-1)) ?? byEnd?.get('') ?? [];
}

/**
 * Names the steps in turn: "causative passive past". A step that the next one only builds on is
 * left out, so 食べている is "progressive" with no "te form", and 食べたら has no "past". "polite"
 * always comes first.
 * @param {Rule[]} chain From the dictionary form outwards.
 */
export function nameOf(chain) {
  let name = '';
  for (const rule of chain) {
    if (rule.base.endsWith('te')) name = name.replace(/ ?te form$/, '');
    if (rule.base === 'ta' && /^[らり]/.test(rule.to)) name = name.replace(/ ?past$/, '');
    if (rule.name) name = name ? `${name} ${rule.name}` : rule.name;
  }
  if (name) return name.replace(/^(.+) polite/, 'polite $1');
  if (chain[chain.length - 1].becomes === MASU_STEM) return BARE_STEM;
  return chain[0].base === 'vs' ? 'with する' : 'other form';
}

/** した is all ending, and is する. But った is not る: a regular ending needs a stem. @param {Rule} rule */
export const needsStem = ({ from, base }) => from.length <= 1 && base !== 'cop';

/**
 * Takes endings off in every way that the rules allow, the shortest chain first.
 * @param {string} text Folded.
 */
export function chainsOf(text) {
  const found = [{ word: text, wordClass: ANY_CLASS, chain: /** @type {Rule[]} */ ([]) }];
  const seen = new Set();
  for (let step = 0; step < found.length && step < MAX_STEPS; step++) {
    const { word, wordClass, chain } = found[step];
    for (const rule of rulesFor(wordClass, word)) {
      if (!word.endsWith(rule.to)) continue;
      const stem = word.slice(0, word.length - rule.to.length);
      const key = `${rule.base}:${stem}${rule.from}`;
      if ((!stem && needsStem(rule)) || seen.has(key)) continue;
      seen.add(key);
      found.push({ word: stem + rule.from, wordClass: rule.base, chain: [rule, ...chain] });
    }
  }
  return found.filter(({ word, wordClass }) => word !== text && WORD_CLASSES.includes(wordClass));
}

/** The forms that a beginner meets first. */
const PLAIN_FORM = /^(?:|te form|past|negative|polite|polite negative|progressive|request|desire)$/;
const LITERARY_ENDING = /^(?:ずに?|ぬ|へ?ん)$/;

/** Forms that make a new verb, and so look like other words: つかれる is seldom 着く. */
const NEW_VERB = /potential|passive|causative|"make"/;

/** 0 for a plain conjugation, 2 for one that makes a new verb, and 1 for the rest. @param {Rule[]} chain */
function distanceOf(chain) {
  if (chain.some(({ name }) => NEW_VERB.test(name))) return 2;
  const isPlain =
    !['n', 'adj-na'].includes(chain[0].base) &&
    chain.every(({ name, to }) => PLAIN_FORM.test(name) && !LITERARY_ENDING.test(to));
  return isPlain ? 0 : 1;
}

/** お and ご before a verb's stem or a する noun, with what then follows. @type {[RegExp, string][]} */
const COURTESIES = [
  [/^[おご御](.+?)(?:ください|下さい)(?:ませ)?$/, 'honorific request'],
  [/^[おご御](.+?)にな(?:る|った|って|りま.+)$/, 'honorific'],
  [/^[おご御](.+?)(?:する|(?:いた|致)?しま.+|して(?:おり|い)ま.+)$/, 'humble'],
];

/** お待ちください, ご連絡いたします. @param {string} text @returns {Guess[]} */
const courtesies = (text) =>
  COURTESIES.flatMap(([pattern, form]) => {
    const stem = pattern.exec(text)?.[1];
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
export const deinflect = (text) => [
  ...courtesies(text),
  ...chainsOf(text).map(({ word, wordClass, chain }) => ({
    word,
    wordClass,
    form: nameOf(chain),
    distance: distanceOf(chain),
  })),
];
