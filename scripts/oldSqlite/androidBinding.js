/** @import { SqlValue } from '../../src/data/database.js' */

/**
 * The values that react-native-sqlite-storage hands to SQLite on Android. A statement whose first
 * word is INSERT, UPDATE or DELETE keeps its types. Any other gets text, with '' for null.
 * @param {string} sql
 * @param {SqlValue[]} params
 * @returns {(SqlValue | bigint)[]} with integers as bigints
 */
export function bindAsAndroid(sql, params) {
  if (!/^\s*(insert|update|delete)\s/i.test(sql)) return params.map((value) => `${value ?? ''}`);
  return params.map((value) => (Number.isInteger(value) ? BigInt(Number(value)) : value));
}
