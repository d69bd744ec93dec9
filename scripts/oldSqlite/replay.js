import { copyFileSync } from 'node:fs';
import { bindAsAndroid } from './androidBinding.js';
import { inlineParams } from './inlineParams.js';
import { runShell } from './runShell.js';

/** @import { SqlValue } from '../../src/data/database.js' */
/** @import { Recording, Step } from './record.js' */
/** @import { Outcome } from './runShell.js' */

const MOST_PARAMS = 999;
/** A shuffle and a file's size in pages are not the same twice. */
const MAY_DIFFER = /random\(\)|^PRAGMA (page|freelist)_count/;

/** The shell prints a fraction to 15 digits. @param {SqlValue[]} values */
const printed = (values) =>
  JSON.stringify(values.map((v) => (typeof v === 'number' ? Number(v.toPrecision(15)) : v)));

/**
 * How an old SQLite's answer differs from the recorded one, if it does.
 * @param {Step} step
 * @param {Outcome} outcome
 */
export function differenceOf({ sql, params, rows }, outcome) {
  if (params.length > MOST_PARAMS) return `${params.length} parameters, and ${MOST_PARAMS} fit`;
  if (outcome.error) return outcome.error;
  if (outcome.rows.length !== rows.length) return `${outcome.rows.length} rows, not ${rows.length}`;
  const columns = Object.keys(rows[0] ?? {});
  // A column with no name of its own is named after its text, which inlining changes.
  if (columns.every((name) => /^\w+$/.test(name)) && outcome.columns !== columns.join()) {
    return `columns ${outcome.columns}, not ${columns}`;
  }
  if (MAY_DIFFER.test(sql)) return null;
  for (const [index, row] of rows.entries()) {
    const [got, wanted] = [outcome.rows[index], Object.values(row)].map(printed);
    if (got !== wanted) return `row ${got}, not ${wanted}`;
  }
  return null;
}

/**
 * Replays a recording with Android's binding. Only the first difference is given, since the later
 * ones may follow from it.
 * @param {string} program
 * @param {Recording} recording
 */
export function replay(program, { startingFile, steps }) {
  const file = `${startingFile}.replay`;
  copyFileSync(startingFile, file);
  const statements = steps.map(({ sql, params }) => inlineParams(sql, bindAsAndroid(sql, params)));
  const outcomes = runShell(program, file, statements);
  for (const [index, step] of steps.entries()) {
    const difference = differenceOf(step, outcomes[index]);
    if (difference) return { step, difference };
  }
  return null;
}
