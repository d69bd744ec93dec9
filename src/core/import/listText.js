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

const FROM_ANKI =
  'This is an Anki package. In Anki, choose File, Export, “Notes in Plain Text”, and import that file.';
const FROM_SPREADSHEET =
  'This is a spreadsheet’s own file. Save it as “CSV UTF-8”, and import that file.';
const NOT_UTF8 =
  'This file is not UTF-8 text. In a spreadsheet, save it as “CSV UTF-8”; in a text editor, choose the encoding UTF-8.';

const ZIP_START = 'PK\x03\x04';

/**
 * @param {{ name: string, bytes: Uint8Array | null }} file Without bytes if it was too large to read.
 * @throws {ListError}
 */
export function textOfFile({ name, bytes }) {
  if (/\.(apkg|colpkg|anki2\w*)$/i.test(name)) throw new ListError(FROM_ANKI);
  if (/\.(xlsx?|ods|numbers)$/i.test(name)) throw new ListError(FROM_SPREADSHEET);
  if (!bytes) throw tooLarge();
  const start = String.fromCharCode(...bytes.subarray(0, 200));
  if (start.startsWith(ZIP_START)) {
    throw new ListError(/collection\.anki|meta|media/.test(start) ? FROM_ANKI : FROM_SPREADSHEET);
  }
  // UTF-16 without a byte-order mark can pass for UTF-8, but for its many zeros.
  if (start.split('\0').length > 3) throw new ListError(NOT_UTF8);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new ListError(NOT_UTF8, { cause });
  }
}
