/** @import { SqlValue } from '../../src/data/database.js' */

const QUOTED_OR_MARK = /'[^']*'|"[^"]*"|--.*|\/\*[^]*?\*\/|\?(\d*)/g;

/** @param {SqlValue | bigint} value */
function literal(value) {
  if (value === null) return 'NULL';
  if (typeof value !== 'string') return `(${value})`;
  // The shell reads lines, so control characters are spelled out.
  const text = value
    .replaceAll("'", "''")
    .replace(/\p{Cc}/gu, (control) => `'||char(${control.codePointAt(0)})||'`);
  return `('${text}')`;
}

/**
 * The old shell cannot bind parameters. A literal has no affinity either, so it compares the same.
 * @param {string} sql
 * @param {(SqlValue | bigint)[]} values
 */
export function inlineParams(sql, values) {
  let highest = 0;
  return sql.replace(QUOTED_OR_MARK, (token, digits) => {
    if (digits === undefined) return token;
    const number = digits ? Number(digits) : highest + 1;
    highest = Math.max(highest, number);
    return literal(values[number - 1] ?? null);
  });
}
