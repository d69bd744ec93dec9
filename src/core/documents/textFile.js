/** @import { Work } from './chapters.js' */
import countBy from 'lodash/countBy.js';
import findLast from 'lodash/findLast.js';
import maxBy from 'lodash/maxBy.js';
import { isAozora, markNotation, partsOfAozora } from './aozora.js';
import { chaptersByHeadings, titleOf } from './chapters.js';
import { bareText, HEADING, isHeading, linesOf } from './markedText.js';

const NUMBER = '[0-9０-９〇一二三四五六七八九十百千壱弐参]{1,6}';
const CHAPTER_LINE = new RegExp(
  `^[【■◆●]?(?:第${NUMBER}[章話部幕回夜編]|${NUMBER}[章話]|[序終]章|プロローグ|エピローグ|あとがき|まえがき)(?:$|[\\s】:：「『].*)|^${NUMBER}$`,
);
const LONGEST_HEADING = 50;
/** More are the numbers of a list. */
const MOST_CHAPTERS = 2000;
const LONGEST_TITLE_BLOCK = 5;

/** Lines this short that are all of one length are verse. */
const NARROWEST_PAGE = 25;
const FEWEST_WRAPPED = 10;

/** @param {string} line */
function markHeading(line) {
  const text = line.length > 2 * LONGEST_HEADING ? '' : bareText(line);
  const isChapter = text.length <= LONGEST_HEADING && CHAPTER_LINE.test(text) && !/。$/.test(text);
  return isChapter ? HEADING + line : line;
}

/** Joins the lines of a file that was broken at a fixed width, as mail is. @param {string} text */
function unwrap(text) {
  const lines = text.split('\n');
  const long = lines.filter(({ length }) => length >= NARROWEST_PAGE);
  const width = Number(maxBy(Object.entries(countBy(long, 'length')), 1)?.[0]);
  // A full stop may hang past the edge, or take its character to the next line.
  const isFull = (/** @type {string} */ line) => Math.abs(line.length - width) <= 1;
  const cut = long.filter((line) => isFull(line) && !/[。！？!?」』）)]$/.test(line));
  if (cut.length < Math.max(FEWEST_WRAPPED, long.length / 2)) return text;
  return lines
    .map((line, at) => (isFull(line) && /^[^\s「]/.test(lines[at + 1] ?? '') ? line : `${line}\n`))
    .join('');
}

/** @param {string} text @param {boolean} isStrict */
const markedLines = (text, isStrict) =>
  linesOf(
    text
      .split('\n')
      .map((line) => markNotation(line, isStrict))
      .join('\n'),
  );

/** Where no heading is marked, lines such as 第一章 are taken for them. @param {string[]} lines */
function chaptersOf(lines) {
  const marked = lines.some(isHeading) ? lines : lines.map(markHeading);
  const chapters = chaptersByHeadings(marked);
  return chapters.length > MOST_CHAPTERS ? [{ title: null, lines }] : chapters;
}

/** @param {string} text @returns {Work} */
export function readTextFile(text) {
  if (!isAozora(text))
    return { format: 'text', chapters: chaptersOf(markedLines(unwrap(text), false)) };

  const { body, colophon } = partsOfAozora(text);
  // The file opens with its title, any subtitle, its author and any translator.
  const opening = markedLines(body.trimStart().split(/\n\s*\n/, 1)[0], true).map(titleOf);
  const isTitleBlock = opening.length <= LONGEST_TITLE_BLOCK && !opening.join().includes('。');
  const [title, ...others] = isTitleBlock ? opening : [];
  const chapters = chaptersOf(markedLines(body, true));
  // A page that holds only the title would stand between the learner and the book.
  if (chapters.length > 1 && chapters[0].lines.length === opening.length) {
    chapters[1].lines = [...chapters[0].lines, ...chapters[1].lines];
    chapters.shift();
  }
  if (chapters.length === 1) chapters[0].title ??= title ?? null;
  return {
    format: 'aozora',
    title,
    author: findLast(others, (line) => !line.endsWith('訳')),
    chapters: [...chapters, { title: '底本', lines: markedLines(colophon, true) }],
  };
}
