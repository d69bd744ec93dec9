// A gap has hundreds of fair answers. Few are stored, and the rest are made when one is typed.
/** @import { Verdict } from './gapCard.js' */
/** @import { GapSentence } from './point.js' */
/** @import { VariantRule } from './variantRules.js' */
import once from 'lodash/once.js';
import sortBy from 'lodash/sortBy.js';
import { toHiragana } from '../text/kana.js';
import { kanaText } from '../text/markup.js';
import { gapOf, kanaAround, segmentsOf } from './point.js';
import { registerOf } from './register.js';
import { variantRules } from './variantRules.js';

/**
 * @typedef {Omit<GapSentence, 'example'> & { example: Pick<GapSentence['example'], 'segments'> }} Gap
 * @typedef {{ kana: string, verdict: Verdict, steps: number }} Answer
 */

/** No rule looks further beyond the gap. */
const CONTEXT = 6;
const VERDICTS = ['right', 'near', 'wrong'];

const rules = once(variantRules);

/**
 * @param {string} kana @param {VariantRule} rule
 * @param {{ before: string, after: string, stems: string[] }} context A kanji's reading is no ending.
 */
function varied(kana, { pattern, others }, { before, after, stems }) {
  const text = before + kana + after;
  if (text.search(pattern) < 0) return [];
  const fixed = stems.find((stem) => kana.startsWith(stem))?.length ?? 0;
  return [...text.matchAll(pattern)].flatMap(({ 0: match, index }) => {
    const from = index - before.length;
    const to = from + match.length;
    if (from < fixed || to > kana.length) return [];
    return others.map((other) => kana.slice(0, from) + other + kana.slice(to)).filter(Boolean);
  });
}

/**
 * Every answer that a card knows, the right ones first. One that the lesson lists keeps its verdict,
 * and any other takes that of the listed one that it is closest to.
 * @param {Gap} gap
 * @returns {Answer[]}
 */
export function answersOf({ example, cue, fair, near, wrong }) {
  const { before, after } = kanaAround(example.segments);
  const context = {
    before: before.slice(-CONTEXT),
    after: after.slice(0, CONTEXT),
    stems: [segmentsOf(cue)[0], gapOf([example.segments])[0]].flatMap((one) => one?.reading ?? []),
  };
  const register = registerOf(example.segments);
  /** @type {Map<string, Answer>} */
  const answers = new Map();
  /** @param {string} kana @param {Verdict} verdict @param {number} steps */
  function add(kana, verdict, steps) {
    if (steps < (answers.get(kana)?.steps ?? Infinity)) answers.set(kana, { kana, verdict, steps });
  }
  fair.forEach((kana) => add(kana, 'right', 0));
  wrong.forEach((option) => add(toHiragana(kanaText(segmentsOf(option))), 'wrong', 0));
  near.forEach((kana) => add(kana, 'near', 0));

  for (const rule of rules().filter(({ registers }) => registers?.includes(register) ?? true)) {
    for (const { kana, verdict, steps } of [...answers.values()]) {
      if (verdict === 'wrong') continue;
      for (const other of varied(kana, rule, context)) {
        add(other, rule.isNear ? 'near' : verdict, steps + 1);
      }
    }
  }
  return sortBy([...answers.values()], ({ verdict }) => VERDICTS.indexOf(verdict), 'steps');
}
