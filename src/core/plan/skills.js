import findLast from 'lodash/findLast.js';
import minBy from 'lodash/minBy.js';
import { LEVELS } from '../levels.js';

/**
 * Something to read, hear or practise. Its name is also what `day_step` counts it under.
 * @typedef {{ name: 'practice', type: string, title: string }
 *   | { name: 'revision', cards: number }
 *   | { name: 'read', id: string, title: string }
 *   | { name: 'listen', lessonId: string, title: string }} Skill
 */

export const SKILL_NAMES = /** @type {const} */ (['practice', 'revision', 'read', 'listen']);

/** With this many weak cards, remembering is a weaker skill than reading or listening. */
const MANY_WEAK_CARDS = 5;

/** A level's own texts are too hard before this lesson. */
const FIRST_LESSON_FOR_TEXTS = 20;

/** How many turns it gets for each one of an ordinary skill. @param {Skill} skill */
function weightOf(skill) {
  if (skill.name === 'practice') return 3;
  return skill.name === 'revision' && skill.cards >= MANY_WEAK_CARDS ? 2 : 1;
}

/**
 * The weakest skill comes most often, and none is left out for long.
 * @param {Skill[]} skills Those that can be done today.
 * @param {Partial<Record<string, number>>} lately On how many of the last days each was done.
 */
export const chooseSkill = (skills, lately) =>
  minBy(skills, (skill) => ((lately[skill.name] ?? 0) + 0.5) / weightOf(skill)) ?? null;

/**
 * The first unread text of the hardest level that the learner has reached.
 * @template {{ level: import('../levels.js').Level }} Text
 * @param {Text[]} unread The easiest first.
 * @param {{ track: import('../lessons/tracks.js').Track, number: number }} place The next lesson.
 */
export function chooseText(unread, { track, number }) {
  const level = track === 'JFT' ? 0 : LEVELS.indexOf(track);
  const reached = LEVELS.slice(0, number < FIRST_LESSON_FOR_TEXTS ? level : level + 1);
  const hardest = findLast(unread, (text) => reached.includes(text.level));
  return unread.find((text) => text.level === hardest?.level);
}
