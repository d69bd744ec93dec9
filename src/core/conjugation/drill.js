/** @import { Question, Random } from '../tests/question.js' */
/** @import { ClassedWord, TableCell } from './table.js' */
import uniqBy from 'lodash/uniqBy.js';
import { ROUND_SIZE } from '../tests/practice.js';
import { shuffled } from '../tests/question.js';
import { formName } from './forms.js';
import { conjugationClass, conjugationTable } from './table.js';

/**
 * @typedef {ClassedWord & { meaning: string }} DrillWord
 * @typedef {{ word: DrillWord, cell: TableCell, key: string }} Task
 *   Its key names the form and the word's class, since 書いて is known long before 行って.
 */

/** The rest of a round is fresh, so that new gaps are found. */
const MOST_MISSED = ROUND_SIZE / 2;

/** 降る has no "let's", so a doer's forms are asked only of verbs that are sure to have one. @param {DrillWord} word */
const hasDoer = ({ pos }) => pos.some((code) => ['vt', 'vk', 'v5k-s', 'vs-i'].includes(code));

/** Phrases, endings and adverbs have tables too, but many of their forms are never said. @param {DrillWord} word */
const isPlainWord = (word) => [conjugationClass(word), 'n'].includes(word.pos[0]);

/**
 * All that can be asked of a word.
 * @param {DrillWord} word @param {Set<string>} points The grammar that the learner has met.
 * @returns {Task[]}
 */
export const tasksOf = (word, points) =>
  (isPlainWord(word) ? conjugationTable(word) : [])
    .filter(({ point, text }) => points.has(point) && text !== word.headword)
    .filter(({ needsDoer }) => !needsDoer || hasDoer(word))
    .map((cell) => ({ word, cell, key: `${conjugationClass(word)} ${formName(cell)}` }));

/** @param {Task} task @returns {Question} */
function questionOn({ word, cell, key }) {
  const { headword, reading, meaning } = word;
  const name = formName(cell);
  return {
    type: 'form',
    item: { kind: 'form', key },
    ask: name,
    prompt: { word: headword, ...(reading !== headword && { reading }), note: meaning },
    solution: {
      word: cell.text,
      ...(cell.readings[0] !== cell.text && { reading: cell.readings[0] }),
      note: `${name} of ${headword}`,
      speech: cell.readings[0],
    },
    options: [cell.text],
    optionsIn: 'japanese',
    answer: 0,
    typed: { answers: cell.readings, furigana: cell.segments },
    point: cell.point,
  };
}

/**
 * A round of forms. Up to half are ones that were missed, each on any word of the same class.
 * @param {Task[]} tasks @param {Set<string>} missed Their keys. @param {Random} random
 */
export function drawDrill(tasks, missed, random) {
  const mixed = shuffled(tasks, random);
  const isMissed = (/** @type {Task} */ { key }) => missed.has(key);
  const again = uniqBy(mixed.filter(isMissed), 'key').slice(0, MOST_MISSED);
  // Each word and each form comes once before any comes twice.
  const varied = uniqBy(uniqBy([...again, ...mixed], 'key'), 'word');
  const drawn = [...new Set([...again, ...varied, ...mixed])].slice(0, ROUND_SIZE);
  return shuffled(drawn, random).map(questionOn);
}
