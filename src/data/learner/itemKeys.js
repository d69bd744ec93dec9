// Finds the rows of some items in any table that has `kind` and `key`.
import chunk from 'lodash/chunk.js';
import uniq from 'lodash/uniq.js';
import { marksFor } from '../database.js';

/**
 * @import { Item } from '../../core/item.js'
 * @import { Database, SqlValue, Statement } from '../database.js'
 */

/** Leaves a statement room for parameters of its own. */
const KEYS_A_STATEMENT = 900;

/**
 * As few statements as cover the items.
 * @param {Item[]} items
 * @param {(isAmong: string) => string} sqlWith Takes the condition, whose parameters come last.
 * @param {SqlValue[]} params Those before it.
 * @returns {Statement[]}
 */
export const statementsFor = (items, sqlWith, params = []) =>
  uniq(items.map(({ kind }) => kind)).flatMap((kind) => {
    const keys = uniq(items.filter((item) => item.kind === kind).map(({ key }) => key));
    return chunk(keys, KEYS_A_STATEMENT).map(
      (some) =>
        /** @type {Statement} */ ([
          sqlWith(`kind = ? AND key IN (${marksFor(some)})`),
          [...params, kind, ...some],
        ]),
    );
  });

/**
 * @param {Database} db @param {string} select A statement up to its WHERE. @param {Item[]} items
 * @returns {Promise<any[]>}
 */
export async function selectFor(db, select, items) {
  const statements = statementsFor(items, (isAmong) => `${select} WHERE ${isAmong}`);
  return (await Promise.all(statements.map(([sql, params]) => db.query(sql, params)))).flat();
}
