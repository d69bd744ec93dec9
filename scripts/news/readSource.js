/** @import { Segment } from '../../src/core/dictionary/entry.js' */
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { parseFeed } from 'feedsmith';
import { readFeedDate } from '../../src/core/news/feedDate.js';
import {
  paragraphsText,
  plainParagraphs,
  rubyParagraphs,
} from '../../src/core/reading/paragraphs.js';

/**
 * An article as its source has it. A date that is missing or wrong is NaN.
 * @typedef {{ id: string, title: string, paragraphs: Segment[][], publishedAt: number }} Draft
 */

const TIME_LIMIT_MS = 30_000;
const MOST_BYTES = 20_000_000;

/** @param {Uint8Array} bytes @param {string} encoding @param {string} what */
function decode(bytes, encoding, what) {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new Error(`${what} is not ${encoding} text`, { cause });
  }
}

/** Short, and the same on every run. @param {string} source @param {string} name */
const idOf = (source, name) =>
  createHash('sha256').update(`${source}\n${name}`).digest('hex').slice(0, 16);

/** Atom says whether a text is markup. @param {{ value?: string, type?: string } | undefined} text */
const atomParagraphs = (text) =>
  (/html/.test(text?.type ?? '') ? rubyParagraphs : plainParagraphs)(text?.value ?? '');

/**
 * @param {string} xml
 * @returns {{ name?: string, title?: string, paragraphs: Segment[][], date?: string }[]}
 */
function entriesOf(xml) {
  const { format, feed } = parseFeed(xml);
  if (format === 'json') throw new Error('it is neither RSS nor Atom');
  if (format === 'atom') {
    return (feed.entries ?? []).map((entry) => ({
      name: entry.id,
      title: paragraphsText(atomParagraphs(entry.title)),
      paragraphs: atomParagraphs(entry.content?.value ? entry.content : entry.summary),
      date: entry.published ?? entry.updated,
    }));
  }
  return (feed.items ?? []).map((item) => ({
    name: ('guid' in item && item.guid?.value) || item.link,
    title: item.title,
    paragraphs: rubyParagraphs(item.content?.encoded ?? item.description ?? ''),
    date: ('pubDate' in item && item.pubDate) || item.dc?.dates?.[0],
  }));
}

/** @param {string} source @param {Buffer} bytes @param {string} [contentType] @returns {Draft[]} */
function readXml(source, bytes, contentType = '') {
  // Japanese feeds are still sent in Shift_JIS and EUC-JP, and say so.
  const encoding =
    bytes.toString('latin1', 0, 200).match(/<\?xml[^>]*encoding=["']([\w-]+)/)?.[1] ??
    contentType.match(/charset="?([\w-]+)/i)?.[1] ??
    'UTF-8';
  const entries = entriesOf(decode(bytes, encoding, 'it'));
  const byName = Map.groupBy(entries, ({ name, title }) => name ?? title ?? '');
  return [...byName].flatMap(([name, alike]) =>
    alike.map(({ title = '', paragraphs, date = '' }) => {
      // Some feeds link every item to their front page, and then only the content tells them apart.
      const content = alike.length > 1 ? [date, title, paragraphsText(paragraphs)] : [];
      return {
        id: idOf(source, [name, ...content].join('\n')),
        title,
        paragraphs,
        // Node also reads forms of no standard, such as 2027/01/05 09:00.
        publishedAt: readFeedDate(date) || Date.parse(date),
      };
    }),
  );
}

/** @param {string} address */
async function readAddress(address) {
  const response = await fetch(address, { signal: AbortSignal.timeout(TIME_LIMIT_MS) });
  if (response.status !== 200) throw new Error(`it answered with status ${response.status}`);
  const chunks = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    if ((size += chunk.length) > MOST_BYTES) throw new Error(`it is over ${MOST_BYTES / 1e6} MB`);
    chunks.push(chunk);
  }
  return readXml(address, Buffer.concat(chunks), response.headers.get('content-type') ?? '');
}

/** A file's first line is its title. Its date starts its name, or is when it was last changed. @param {string} folder @returns {Draft[]} */
const readFolder = (folder) =>
  readdirSync(folder)
    .filter((name) => /^[^.].*\.txt$/i.test(name))
    .map((name) => {
      const path = join(folder, name);
      const [title = [], ...paragraphs] = plainParagraphs(
        decode(readFileSync(path), 'UTF-8', name),
      );
      const day = name.match(/^\d{4}-\d\d-\d\d/)?.[0];
      return {
        id: idOf('', name),
        title: paragraphsText([title]) || name,
        paragraphs,
        // Noon in UTC is that date almost everywhere.
        publishedAt: day ? Date.parse(`${day}T12:00Z`) : statSync(path).mtime.getTime(),
      };
    });

/**
 * @param {string} source The address or file of an RSS or Atom feed, or a folder of text files.
 * @returns {Promise<Draft[]>}
 */
export async function readSource(source) {
  try {
    if (/^https?:\/\//i.test(source)) return await readAddress(source);
    return statSync(source).isDirectory()
      ? readFolder(source)
      : readXml(source, readFileSync(source));
  } catch (error) {
    const { message, cause } =
      /** @type {Error & { cause?: { syscall?: string, code?: string } }} */ (error);
    const detail = cause?.syscall ? ` (${cause.code})` : '';
    throw new Error(`Could not read ${source}: ${message}${detail}.`, { cause: error });
  }
}
