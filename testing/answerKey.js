// Answers a question from what the screen shows, by the course's own files.
import { readCourse } from '../scripts/content/course/readCourse.js';

const { words } = readCourse('content');

/** The place of the one option that belongs with a word or a meaning. */
export function rightPlace(prompt, options) {
  const belonging = words
    .filter(({ writing, reading, meaning }) => [writing, reading, meaning].includes(prompt))
    .flatMap(({ writing, reading, meaning }) => [writing, reading, meaning]);
  const right = options.filter((option) => belonging.includes(option));
  if (right.length !== 1) throw new Error(`${prompt} has ${right.length} answers in ${options}`);
  return options.indexOf(right[0]);
}

export const wrongPlace = (prompt, options) => (rightPlace(prompt, options) + 1) % options.length;
