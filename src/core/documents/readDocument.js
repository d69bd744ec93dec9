/** @import { Section, Work } from './chapters.js' */
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { decodeText } from '../files/decodeText.js';
import { isZip, openZip } from '../files/zip.js';
import { chaptersByHeadings, sectionsOf, titleOf } from './chapters.js';
import { CONTAINER, readEpub } from './epub.js';
import { readPage } from './htmlPage.js';
import { withoutMarks } from './markedText.js';
import { checkSize, DocumentError, MOST_CHARACTERS, refusal } from './refusals.js';
import { readSubtitles } from './subtitles.js';
import { readTextFile } from './textFile.js';

/** @typedef {{ title: string, author: string | null, format: string, sections: Section[] }} NewDocument */

const OTHER_FORMATS =
  /\.(pdf|azw3?|mobi|kfx|acsm|docx?|odt|rtf|pages|cb[rz]|rar|7z|jpe?g|png|gif|webp|mp[34]|mkv|su[bp]|apkg)$/i;
/** A Mac adds a hidden twin of each file to a zip. */
const TEXT_IN_ZIP = /(^|\/)[^./][^/]*\.(txt|srt|vtt|ass|ssa)$/i;
/** Text in a wrong encoding comes out as kanji, with none of these. */
const COMMON_KANA = /[あ-もア-モ]/;
const HTML = /^\s*<(\?xml|!doctype html|html)/i;

/** @param {string} path */
const nameOf = (path) => titleOf(path.normalize('NFC').replace(/^.*\/|\.\w{1,5}$/g, ''));

/** By its contents, since subtitles often have the wrong ending. @param {Uint8Array} bytes @returns {Work} */
function readText(bytes) {
  const decoded = decodeText(bytes);
  if (decoded === null) throw refusal('encoding');
  const text = withoutMarks(decoded)
    .replace(/^\uFEFF/, '')
    .replace(/\r+\n|\r/g, '\n');
  if (HTML.test(text)) {
    return { format: 'html', chapters: chaptersByHeadings(readPage(text)[0].lines) };
  }
  const subtitles = readSubtitles(text);
  // Ruby and notes do not count, but never make a text twice as long.
  if (!subtitles && text.length > 2 * MOST_CHARACTERS) throw refusal('tooLarge');
  return subtitles ?? readTextFile(text);
}

/** Aozora Bunko zips each text, and a season's subtitles come as one zip. @param {Uint8Array} bytes @returns {Work} */
function readZip(bytes) {
  const files = openZip(bytes);
  const container = files.find(({ path }) => path.endsWith(CONTAINER));
  if (container) return readEpub(files, container.path.slice(0, -CONTAINER.length));

  const texts = sortBy(
    files.filter(({ path }) => TEXT_IN_ZIP.test(path)),
    ({ path }) => path.replace(/\d+/g, (number) => number.padStart(9, '0')),
  );
  if (texts.length === 0) {
    throw refusal(files.some(({ path }) => path.endsWith('.opf')) ? 'damaged' : 'format');
  }
  checkSize(sumBy(texts, 'size'), 'text');
  const works = texts.map(({ read }) => readText(read()));
  if (works.length === 1) return works[0];
  const chapters = works.flatMap((work, at) =>
    work.chapters.map(({ title, lines }) => ({ title: title ?? nameOf(texts[at].path), lines })),
  );
  return { format: works[0].format, chapters };
}

/** @param {import('../anki/collectionFile.js').ReadableFile & { name: string }} file */
async function readWork({ name, size, read }) {
  if (OTHER_FORMATS.test(name)) throw refusal('format');
  if (size === 0) throw refusal('empty');
  const isZipped = isZip(await read(0, 4));
  if (!isZipped && /\.(epub|zip)$/i.test(name)) throw refusal('damaged');
  checkSize(size, isZipped ? 'zip' : 'text');
  const bytes = await read(0, size);
  if (!isZipped) return readText(bytes);
  try {
    return readZip(bytes);
  } catch (error) {
    throw error instanceof DocumentError ? error : refusal('damaged', error);
  }
}

/**
 * A book, a text or subtitles, as it is stored.
 * @param {Parameters<typeof readWork>[0]} file
 * @returns {Promise<NewDocument>}
 * @throws {DocumentError}
 */
export async function readDocument(file) {
  const { format, title, author, chapters } = await readWork(file);
  const sections = chapters.flatMap(sectionsOf);
  if (sections.length === 0) throw refusal('empty');
  if (sumBy(sections, 'characters') > MOST_CHARACTERS) throw refusal('tooLarge');
  if (!sections.some(({ body }) => COMMON_KANA.test(body))) throw refusal('notJapanese');
  return {
    title: title || nameOf(file.name) || 'Untitled',
    author: author || null,
    format,
    sections,
  };
}
