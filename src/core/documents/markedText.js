// Every format is read into marked text, and stored so: a paragraph a line, with ruby between
// Unicode's annotation characters, and a mark before a heading. Any string is valid.
/** @import { Segment } from '../dictionary/entry.js' */
import { cleanText, LONGEST_RUBY } from '../reading/paragraphs.js';

export const HEADING = '\uFFFC';
const RUBY = /\uFFF9([^\uFFF9-\uFFFB\n]+)\uFFFA([^\uFFF9-\uFFFB\n]+)\uFFFB/g;
const MARKS = /[\uFFF9-\uFFFC]/g;
/** Soft hyphens, and the direction marks that streaming services put around each line. */
const UNSEEN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069]/g;
/** Ruby of dots is emphasis, and no reading. */
const ONLY_DOTS = /^[・･•●○◦◎、﹅﹆ヽ丶゛.．▲△]*$/;

/** @param {string} text */
export const withoutMarks = (text) => text.replace(MARKS, '');

/** @param {Segment} segment */
export function markRuby({ text, reading = '' }) {
  const above = reading.replace(/\s+/g, ' ').trim();
  const base = text.trim();
  if (ONLY_DOTS.test(above)) return text;
  const fits = base && !base.includes('\n') && Math.max(base.length, above.length) <= LONGEST_RUBY;
  return fits ? `\uFFF9${base}\uFFFA${above}\uFFFB` : `${text}（${above}）`;
}

/** Without its ruby. @param {string} marked */
export const bareText = (marked) => withoutMarks(marked.replace(RUBY, '$1'));

/** The paragraphs, without blank ones or indents. @param {string} marked */
export const linesOf = (marked) =>
  cleanText(marked)
    .replace(UNSEEN, '')
    .split('\n')
    .map((line) => (isHeading(line) ? HEADING + line.slice(1).trim() : line.trim()))
    .filter((line) => line && line !== HEADING);

/** @param {string} line */
export const isHeading = (line) => line.startsWith(HEADING);

/** @param {string} line @returns {Segment[]} */
export const segmentsOf = (line) =>
  line.split(RUBY).flatMap((part, at, parts) => {
    const text = withoutMarks(part);
    if (!text || at % 3 === 2) return [];
    return at % 3 ? { text, reading: parts[at + 1], byAuthor: true } : { text };
  });

/**
 * Cuts a line into pieces of about a length, after a sentence where it can, and never inside ruby.
 * @param {string} line @param {number} length
 */
export function cutLine(line, length) {
  const pieces = [];
  for (let rest = line; rest; rest = rest.slice(pieces[pieces.length - 1].length)) {
    const most = rest.slice(0, length);
    const sentences = most.slice(0, most.lastIndexOf('。') + 1) || most;
    const whole = sentences.replace(/\uFFF9[^\uFFF9\uFFFB]*$|[\uD800-\uDBFF]$/, '') || most;
    pieces.push(rest.length <= length ? rest : whole);
  }
  return pieces;
}
