import { spawnSync } from 'node:child_process';

/** @import { SqlValue } from '../../src/data/database.js' */
/** @typedef {{ columns: string, rows: SqlValue[][], error?: string }} Outcome */

const END = 'end of statement';
// What the shell prints in insert mode: a row's start, a value, or the line that follows a statement.
const OUTPUT = new RegExp(
  `INSERT INTO t\\(([^]*?)\\) VALUES\\(|(X?'[^']*(?:''[^']*)*'|[^,')\\n]+)(?:,|\\);\\n)|${END}\\n`,
  'gy',
);

/** @param {string} printed */
function valueOf(printed) {
  if (printed === 'NULL') return null;
  return printed.startsWith("'") ? printed.slice(1, -1).replaceAll("''", "'") : Number(printed);
}

/**
 * Runs statements in one session of a sqlite3 program.
 * @param {string} program
 * @param {string} file
 * @param {string[]} statements
 * @returns {Outcome[]} One for each statement.
 */
export function runShell(program, file, statements) {
  const lines = ['PRAGMA synchronous = OFF;', '.mode insert t', '.headers on'];
  /** @type {Map<number, Outcome>} */
  const byLine = new Map();
  for (const sql of statements) {
    byLine.set(lines.length + 1, { columns: '', rows: [] });
    lines.push(...sql.trim().split('\n'), ';', `.print ${END}`);
  }
  const input = `${lines.join('\n')}\n`;
  const shell = spawnSync(program, ['-batch', file], {
    input,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (shell.error) throw shell.error;

  const outcomes = [...byLine.values()];
  let finished = 0;
  for (const [, columns, value] of shell.stdout.matchAll(OUTPUT)) {
    const outcome = outcomes[finished];
    if (columns !== undefined) {
      outcome.columns = columns;
      outcome.rows.push([]);
    } else if (value !== undefined) outcome.rows.at(-1)?.push(valueOf(value));
    else finished += 1;
  }
  if (finished !== outcomes.length) throw new Error(`${program} stopped early. ${shell.stderr}`);

  for (const [whole, line, message] of shell.stderr.matchAll(
    /^Error: (?:near line (\d+): )?(.*)/gm,
  )) {
    const outcome = byLine.get(Number(line));
    if (!outcome) throw new Error(whole);
    outcome.error = message;
  }
  return outcomes;
}
