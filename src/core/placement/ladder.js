import sumBy from 'lodash/sumBy.js';
import { KINDS } from '../kinds.js';
import { LEVELS } from '../levels.js';

/**
 * @import { Lesson } from '../lessons/lesson.js'
 *
 * A place in the course is counted in levels: 0 is the start of N5, and 2.5 the middle of N3.
 * @typedef {Lesson & { from: number, to: number }} Rung
 * @typedef {(typeof PLACED_KINDS)[number]} PlacedKind
 * @typedef {Record<PlacedKind, Rung[]>} Ladders
 */

/** In the order that they are asked. */
export const PLACED_KINDS = /** @type {const} */ (['word', 'kanji', 'grammar']);

/** The lessons of one kind, from N5 to N1. @param {Lesson[]} lessons @param {PlacedKind} kind @returns {Rung[]} */
export const ladderOf = (lessons, kind) =>
  LEVELS.flatMap((level, index) => {
    const own = lessons.filter((one) => one.track === level && one.type === KINDS[kind].lessonType);
    const size = sumBy(own, 'items.length');
    let passed = 0;
    return own.map((lesson) => {
      const from = index + passed / size;
      passed += lesson.items.length;
      return { ...lesson, from, to: index + passed / size };
    });
  });

/** @param {Lesson[]} lessons @returns {Ladders} */
export const laddersOf = (lessons) => ({
  word: ladderOf(lessons, 'word'),
  kanji: ladderOf(lessons, 'kanji'),
  grammar: ladderOf(lessons, 'grammar'),
});

/** @param {Rung} rung */
export const middleOf = ({ from, to }) => (from + to) / 2;
