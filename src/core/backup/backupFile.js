// A backup is lines of JSON: a header, pages of rows, and a checksum. docs/architecture.md has the format.
import CRC32 from 'crc-32';
import isEmpty from 'lodash/isEmpty.js';
import isEqual from 'lodash/isEqual.js';
import sumBy from 'lodash/sumBy.js';
import * as v from 'valibot';
import { dayOf } from '../days.js';
import { count, instant } from '../schemas.js';
import { checkSettings } from '../settings.js';
import { BackupError } from './BackupError.js';

/**
 * @typedef {object} Header
 * @property {number} format That of the learner's tables.
 * @property {number} savedAt
 * @property {number} rowCount Of all pages together, which shows a file that lost its end.
 * @property {import('../settings.js').Settings | null} settings Null if it has none: `{}` in the file.
 *
 * @typedef {{ table: string, columns: string[], rows: (string | number | null)[][] }} Page
 */

export const MAX_BACKUP_MB = 250;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1_000_000;

const FIRST_FORMAT = 2;
const FIRST_FORMAT_WITH_CHECKSUM = 3;

const APP = 'Kotoba Note';
const OPENING = /^\s*\{\s*"app"\s*:\s*"Kotoba Note"/;
const OPENING_BYTES = 64;
const LINE_FEED = 10;

const HEADER = v.object({
  format: v.pipe(count, v.minValue(FIRST_FORMAT)),
  savedAt: instant,
  rowCount: count,
  settings: v.record(v.string(), v.unknown()),
});
const PAGE = v.pipe(
  v.object({ table: v.string(), columns: v.array(v.string()), rows: v.array(v.any()) }),
  v.check(({ columns, rows }) =>
    rows.every((row) => Array.isArray(row) && row.length === columns.length),
  ),
);
const LAST_LINE = v.object({ checksum: count });

/** @param {object} value */
const encodeLine = (value) => new TextEncoder().encode(`${JSON.stringify(value)}\n`);

/** @param {number} checksum Of the lines before. @param {Uint8Array} line */
const addToChecksum = (checksum, line) => CRC32.buf(line, checksum) >>> 0;

/** Each line is encoded and summed as it is added, so that no long pause comes at the end. @param {Header} header */
export function startBackupFile(header) {
  /** @type {Uint8Array[]} */
  const lines = [];
  let checksum = 0;
  /** @param {object} value */
  function add(value) {
    const line = encodeLine(value);
    lines.push(line);
    checksum = addToChecksum(checksum, line);
  }
  function finish() {
    add({ checksum });
    const bytes = new Uint8Array(sumBy(lines, 'length'));
    let at = 0;
    for (const line of lines) {
      bytes.set(line, at);
      at += line.length;
    }
    const name = `kotoba-note-backup-${dayOf(header.savedAt)}.jsonl`;
    // Android would add an ending of its own to the name of any more exact type.
    return { name, type: 'application/octet-stream', bytes };
  }
  add({ app: APP, ...header, settings: header.settings ?? {} });
  return { add, finish };
}

/**
 * @param {Uint8Array} bytes
 * @returns {Generator<{ value: any, start: number, end: number, checksum: number }>} With the sum of
 *   the lines before, byte for byte.
 */
function* parseLines(bytes) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let checksum = 0;
  for (let start = 0, end, number = 1; start < bytes.length; start = end, number += 1) {
    end = bytes.indexOf(LINE_FEED, start) + 1 || bytes.length;
    const line = bytes.subarray(start, end);
    let value;
    try {
      const text = decoder.decode(line);
      if (!text.trim()) continue;
      value = JSON.parse(text);
    } catch {
      if (end === bytes.length) throw new BackupError('cut');
      throw new BackupError('damaged', `line ${number} cannot be read`);
    }
    yield { value, start, end, checksum };
    checksum = addToChecksum(checksum, line);
  }
}

/**
 * The sum of the lines as the app would write them, for a file in which an editor has only changed
 * spaces and line ends.
 * @param {Uint8Array} bytes
 */
function checksumAsWritten(bytes) {
  let checksum = 0;
  for (const { value } of parseLines(bytes)) checksum = addToChecksum(checksum, encodeLine(value));
  return checksum;
}

/** @param {any} header @param {number} appFormat @returns {Header} */
function checkHeader(header, appFormat) {
  if (v.is(count, header.format) && header.format > appFormat) throw new BackupError('newer');
  if (!v.is(HEADER, header)) throw new BackupError('damaged', 'its first line is wrong');

  const { format, savedAt, rowCount, settings } = header;
  const checked = checkSettings(settings);
  for (const [field, value] of Object.entries(checked)) {
    if (field in settings && !isEqual(value, settings[field])) {
      throw new BackupError('damaged', `the setting ${field} is out of range`);
    }
  }
  return { format, savedAt, rowCount, settings: isEmpty(settings) ? null : checked };
}

/**
 * @param {ReturnType<typeof parseLines>} lines @param {Header} header @param {Uint8Array} bytes
 * @returns {Generator<{ page: Page, progress: number }>}
 */
function* readPages(lines, { format, rowCount }, bytes) {
  let rowsRead = 0;
  let isVouchedFor = format < FIRST_FORMAT_WITH_CHECKSUM;
  for (const { value, start, end, checksum } of lines) {
    if (v.is(LAST_LINE, value)) {
      if (
        value.checksum !== checksum &&
        value.checksum !== checksumAsWritten(bytes.subarray(0, start))
      ) {
        throw new BackupError('damaged', 'something in it has changed since it was saved');
      }
      isVouchedFor = true;
      continue;
    }
    if (!v.is(PAGE, value)) throw new BackupError('damaged', 'a line is not a table');
    rowsRead += value.rows.length;
    if (rowsRead > rowCount) throw new BackupError('damaged', 'it has more rows than it says');
    yield { page: value, progress: end / bytes.length };
  }
  if (rowsRead < rowCount || !isVouchedFor) throw new BackupError('cut');
}

/**
 * Pages are parsed one at a time, as they are asked for, and any of them may throw a `BackupError`.
 * @param {Uint8Array} bytes @param {number} appFormat
 */
export function readBackup(bytes, appFormat) {
  const start = new TextDecoder().decode(bytes.subarray(0, OPENING_BYTES));
  if (!OPENING.test(start)) {
    throw new BackupError(JSON.stringify({ app: APP }).startsWith(start) ? 'cut' : 'foreign');
  }
  const lines = parseLines(bytes);
  const header = checkHeader(lines.next().value.value, appFormat);
  return { header, pages: readPages(lines, header, bytes) };
}
