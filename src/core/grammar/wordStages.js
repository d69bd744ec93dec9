/** @import { TextWord } from '../split/splitWords.js' */
/** @import { Sign } from './point.js' */
import maxBy from 'lodash/maxBy.js';
import { applyRule } from '../conjugation/conjugate.js';
import { formsOf, spellingsOf } from '../conjugation/forms.js';
import { MASU_STEM, NAI_STEM, VERB_CLASSES } from '../search/conjugations.js';
import { chainsOf, nameOf } from '../search/deinflect.js';

/**
 * A word on its way from the dictionary to the text: 食べる, 食べて, 食べている, 食べています.
 * @typedef {{ text: string, forms: Sign['form'][] }} Stage
 */

/** @typedef {TextWord['candidates'][number]} Candidate */

/** What a stage of each class can stand as, before a sign. @type {Map<string, Sign['form'][]>} */
const FORMS_OF_CLASS = new Map([
  ...VERB_CLASSES.map(
    (code) => /** @type {[string, Sign['form'][]]} */ ([code, ['dictionary', 'plain']]),
  ),
  ['te', ['te']],
  ['adjective te', ['te']],
  ['ta', ['ta', 'plain']],
  ['adj-i', ['plain']],
  ['adj-ix', ['plain']],
  ['cop', ['plain']],
  [MASU_STEM, ['masu-stem']],
  [NAI_STEM, ['nai-stem']],
  ['adj-na', ['adjective-stem', 'noun']],
]);

const NOUN_CLASS = /^(?:n|n-.+|pn|num|ctr|vs|adj-no)$/;

/** A word's stage, and the stem of an adjective, which no rule passes through. @param {string} text @param {string} wordClass @returns {Stage[]} */
function stagesAt(text, wordClass) {
  const forms = NOUN_CLASS.test(wordClass) ? ['noun'] : (FORMS_OF_CLASS.get(wordClass) ?? []);
  const stem =
    wordClass === 'adj-i' ? [{ text: text.slice(0, -1), forms: ['adjective-stem'] }] : [];
  return /** @type {Stage[]} */ ([{ text, forms }, ...stem]);
}

/** @param {string} wordClass */
const familyOf = (wordClass) =>
  NOUN_CLASS.test(wordClass) || wordClass === 'adj-na' ? 'n' : wordClass;

/**
 * The dictionary form of a conjugated word and the rules that lead from it, as the splitter saw them.
 * @param {string} written Folded. @param {Candidate} candidate
 */
function chainOf(written, { form, firstClass }) {
  const named = form ? chainsOf(written).filter(({ chain }) => nameOf(chain) === form) : [];
  return named.find(({ wordClass }) => familyOf(wordClass) === familyOf(firstClass)) ?? named[0];
}

/**
 * @param {string} written Folded. @param {Candidate} [candidate]
 * @returns {Stage[]}
 */
export function stagesOf(written, candidate) {
  // What the dictionary lacks is nearly always a name or a number.
  if (!candidate) return [{ text: written, forms: ['noun'] }];
  const found = chainOf(written, candidate);
  if (!found) return stagesAt(written, candidate.firstClass);

  const stages = stagesAt(found.word, found.wordClass);
  let text = found.word;
  for (const rule of found.chain) {
    ({ text } = applyRule(text, rule));
    stages.push(...stagesAt(text, rule.becomes));
    if (rule.name === 'volitional' && rule.base !== 'masu')
      stages.push({ text, forms: ['volitional'] });
    // なければ is one step from the nai stem, where ならない follows it.
    if (text.endsWith('ば')) stages.push({ text, forms: ['ba'] });
  }
  return stages;
}

/** Other words end as these do, or the same ending is also another point: 早く, 行くな, 読める. */
const UNSURE_ROWS = ['Adverb', 'Imperative', 'Prohibition', 'Potential', 'Passive'];

/**
 * The point of the last form in its table that a word passes through: ません for 飲みませんか.
 * @param {string} written Folded. @param {Candidate} [candidate]
 */
export function formPointOf(written, candidate) {
  const found = candidate && chainOf(written, candidate);
  if (!found || ['n', 'cop', 'adj-na'].includes(found.wordClass)) return null;
  const word = { text: found.word, wordClass: found.wordClass };
  const passed = stagesOf(written, candidate)
    // The stem of したい is no past.
    .filter(({ forms }) => !forms.includes('adjective-stem'))
    .map(({ text }) => text);
  const reached = formsOf(word).flatMap((form) =>
    spellingsOf(word, form).map((text) => ({ ...form, text, stage: passed.lastIndexOf(text) })),
  );
  const last = maxBy(reached, 'stage');
  const isSure =
    last && last.stage > 0 && !UNSURE_ROWS.includes(last.row) && last.point !== 'dictionary-form';
  return isSure ? last.point : null;
}
