// What an error is about, as far as its message shows. SQLite's plugins pass on no codes.

/** @param {unknown} error */
export const messageOf = (error) => (error instanceof Error ? error.message : String(error));

/** A mistake in our own code, whatever its words. @param {unknown} error */
const isBug = (error) =>
  [TypeError, ReferenceError, RangeError, SyntaxError].some((type) => error instanceof type);

/**
 * Whether SQLite blames the file itself. A missing table or column is far more likely a bug.
 * @param {unknown} error
 */
export const isDamage = (error) =>
  !isBug(error) && /malformed|not a database|corrupt/i.test(messageOf(error));

/**
 * Whether the device refused to store something. A browser out of room gives SQLite an I/O error.
 * @param {unknown} error
 */
export const isStorageRefusal = (error) =>
  !isBug(error) &&
  /disk is full|disk I\/O|SQLITE_(FULL|IOERR|CANTOPEN)|unable to open|quota|ENOSPC|no space|enough space|out of space/i.test(
    error instanceof Error ? `${error.name} ${error.message}` : String(error),
  );
