// A backup is lines of JSON: a header, then pages of rows. docs/backup.md has the format.
import isEmpty from 'lodash/isEmpty.js';
import isEqual from 'lodash/isEqual.js';
import isPlainObject from 'lodash/isPlainObject.js';
import sumBy from 'lodash/sumBy.js';
import { dayOf } from '../days.js';
import { checkSettings } from '../settings.js';
import { BackupError } from './BackupError.js';
import { isCount, isInstant } from './valueRules.js';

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

const APP = 'Kotoba Note';
const OPENING = /^\s*\{\s*"app"\s*:\s*"Kotoba Note"/;
const OPENING_BYTES = 64;
const LINE_FEED = 10;

/** @param {object} value */
export const encodeLine = (value) => new TextEncoder().encode(`${JSON.stringify(value)}\n`);

/** @param {Header} header @param {Uint8Array[]} pages From `encodeLine`. */
export function backupFile(header, pages) {
  const lines = [encodeLine({ app: APP, ...header, settings: header.settings ?? {} }), ...pages];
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

/** @param {Uint8Array} bytes @returns {Generator<{ value: any, end: number }>} */
function* parseLines(bytes) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for (let start = 0, end, number = 1; start < bytes.length; start = end, number += 1) {
    end = bytes.indexOf(LINE_FEED, start) + 1 || bytes.length;
    let value;
    try {
      const text = decoder.decode(bytes.subarray(start, end));
      if (!text.trim()) continue;
      value = JSON.parse(text);
    } catch {
      if (end === bytes.length) throw new BackupError('cut');
      throw new BackupError('damaged', `line ${number} cannot be read`);
    }
    yield { value, end };
  }
}

/** @param {any} header @param {number} appFormat @returns {Header} */
function checkHeader({ format, savedAt, rowCount, settings }, appFormat) {
  if (isCount(format) && format > appFormat) throw new BackupError('newer');
  const isWhole = isInstant(savedAt) && isCount(rowCount) && isPlainObject(settings);
  if (format !== appFormat || !isWhole) throw new BackupError('damaged', 'its first line is wrong');

  const checked = checkSettings(settings);
  for (const [field, value] of Object.entries(checked)) {
    if (field in settings && !isEqual(value, settings[field])) {
      throw new BackupError('damaged', `the setting ${field} is out of range`);
    }
  }
  return { format, savedAt, rowCount, settings: isEmpty(settings) ? null : checked };
}

/**
 * @param {ReturnType<typeof parseLines>} lines @param {number} rowCount @param {number} size
 * @returns {Generator<{ page: Page, progress: number }>}
 */
function* readPages(lines, rowCount, size) {
  let rowsRead = 0;
  for (const { value: page, end } of lines) {
    const { columns, rows } = page ?? {};
    const fits = (/** @type {unknown} */ row) =>
      Array.isArray(row) && row.length === columns.length;
    if (!Array.isArray(columns) || !Array.isArray(rows) || !rows.every(fits)) {
      throw new BackupError('damaged', 'a line is not a table');
    }
    rowsRead += rows.length;
    if (rowsRead > rowCount) throw new BackupError('damaged', 'it has more rows than it says');
    yield { page, progress: end / size };
  }
  if (rowsRead < rowCount) throw new BackupError('cut');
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
  return { header, pages: readPages(lines, header.rowCount, bytes.length) };
}
