import sumBy from 'lodash/sumBy.js';
import truncate from 'lodash/truncate.js';
import { bareText, cutLine, isHeading } from './markedText.js';

/**
 * @typedef {{ title: string | null, lines: string[] }} Chapter Its lines are marked text.
 *
 * What a format's reader gives.
 * @typedef {{ format: string, title?: string, author?: string, chapters: Chapter[] }} Work
 *
 * What is stored and shown at one time: a chapter, or a part of a long one.
 * @typedef {{ title: string | null, characters: number, body: string }} Section
 */

/** So that a book opens as quickly as a short text, and its words can be counted in seconds. */
export const LONGEST_SECTION = 15_000;
const LONGEST_TITLE = 80;

/** @param {string} marked */
export const titleOf = (marked) =>
  truncate(bareText(marked).replace(/\s+/g, ' ').trim(), { length: LONGEST_TITLE, omission: '…' });

/**
 * Begins a chapter at each heading. A part's heading stays with that of its first chapter.
 * @param {string[]} lines
 * @returns {Chapter[]}
 */
export function chaptersByHeadings(lines) {
  /** @type {string[][]} */
  const groups = [];
  lines.forEach((line, at) => {
    if (at === 0 || (isHeading(line) && !isHeading(lines[at - 1]))) groups.push([]);
    groups[groups.length - 1].push(line);
  });
  return groups.map((group) => {
    const headings = group.filter(isHeading);
    // A longer run is a table of contents, which ends in the first chapter's own heading.
    const named = headings.length > 2 ? headings.slice(-1) : headings;
    return { title: titleOf(named.join(' ')) || null, lines: group };
  });
}

/** A long chapter becomes parts of like length. @param {Chapter} chapter @returns {Section[]} */
export function sectionsOf({ title, lines }) {
  const paragraphs = lines
    .flatMap((line) => cutLine(line, LONGEST_SECTION))
    .map((line) => ({ line, characters: bareText(line).length }));
  const total = sumBy(paragraphs, 'characters');
  const partLength = total / Math.ceil(total / LONGEST_SECTION);
  /** @type {(typeof paragraphs)[]} */
  const parts = [];
  let done = 0;
  for (const paragraph of paragraphs) {
    if (parts.length === 0 || done >= parts.length * partLength) parts.push([]);
    parts[parts.length - 1].push(paragraph);
    done += paragraph.characters;
  }
  return parts.map((part, at) => ({
    title: title && parts.length > 1 ? `${title} (${at + 1}/${parts.length})` : title,
    characters: sumBy(part, 'characters'),
    body: part.map(({ line }) => line).join('\n'),
  }));
}
