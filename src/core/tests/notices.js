import { parseMarkup } from '../text/markup.js';
import { mixOptions } from './question.js';

/**
 * A short notice or message, and a question on it.
 * @typedef {object} Notice
 * @property {string} text In the course's markup.
 * @property {string} translation
 * @property {string} question
 * @property {string[]} options The right one first.
 */

export const LINE_BREAK = ' / ';

/**
 * @param {Notice} notice @param {import('./question.js').Random} random
 * @returns {import('./question.js').Question}
 */
export function noticeQuestion({ text, translation, question, options }, random) {
  const lines = text.split(LINE_BREAK).map((line) => parseMarkup(line).flat());
  const [right, ...wrong] = options;
  return {
    type: 'notice',
    item: null,
    ask: 'Read, then answer',
    prompt: { lines, english: question },
    solution: { lines, english: translation },
    optionsIn: 'english',
    ...mixOptions(right, wrong, random),
  };
}
