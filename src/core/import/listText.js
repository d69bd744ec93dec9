import { decodeText } from '../files/decodeText.js';

/** Why a list cannot be read, in words for the learner. */
export class ListError extends Error {}

export const MAX_ROWS = 200_000;
const MAX_MEGABYTES = 60;
export const MAX_BYTES = MAX_MEGABYTES * 1e6;
export const LIMITS = `${MAX_ROWS.toLocaleString('en-US')} rows and ${MAX_MEGABYTES} MB`;

export const tooLarge = () =>
  new ListError(`This list is too large: the limit is ${LIMITS}. Split it, and import each part.`);

/** The header may be a row too. @param {unknown[]} rows @throws {ListError} */
export function checkLength(rows) {
  if (rows.length > MAX_ROWS + 1) throw tooLarge();
}

/** A field of Anki's can hold a page of HTML, but no list has more in a cell. */
const LONGEST_CELL = 100_000;

/** @param {string[][]} rows @throws {ListError} */
export function checkCells(rows) {
  const at = rows.findIndex((cells) => cells.some((cell) => cell.length > LONGEST_CELL));
  if (at < 0) return;
  throw new ListError(
    `Row ${at + 1} has a cell of over ${LONGEST_CELL.toLocaleString('en-US')} characters. Shorten it, and import the list again.`,
  );
}

const UNKNOWN_ENCODING =
  'This file is not text in UTF-8, UTF-16 or Shift_JIS. Save it as “CSV UTF-8”, and import that file.';

/** @param {string} name @throws {ListError} */
export function checkName(name) {
  if (!/\.(xlsx?|ods|numbers)$/i.test(name)) return;
  throw new ListError('This is a spreadsheet’s own file. Save it as CSV, and import that file.');
}

/** @param {Uint8Array | null} bytes Null if the file was too large to read. @throws {ListError} */
export function textOfFile(bytes) {
  if (!bytes) throw tooLarge();
  const text = decodeText(bytes);
  if (text === null) throw new ListError(UNKNOWN_ENCODING);
  return text;
}
