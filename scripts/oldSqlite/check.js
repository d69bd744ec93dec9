// Usage: OLD_SQLITE=path/to/sqlite3 npm run check:sqlite. See docs/phones.md.
import { spawnSync } from 'node:child_process';
import { globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { readRecording } from './record.js';
import { replay } from './replay.js';
import { findSqlLiterals, isMadeFrom } from './sqlLiterals.js';

const VERSION = '3.9.2';
const SUITES = ['src/data/', 'src/context/'];

/** Runs the suites, and leaves what they sent to SQLite in the folder. @param {string} folder */
function recordSuites(folder) {
  const require = createRequire(import.meta.url);
  const usual = require(resolve('jest.config.cjs'));
  const projects = usual.projects.map((/** @type {{ setupFiles?: string[] }} */ project) => ({
    ...project,
    setupFiles: ['<rootDir>/testing/native/recordStatements.js', ...(project.setupFiles ?? [])],
  }));
  const config = JSON.stringify({ ...usual, rootDir: resolve('.'), projects });
  const jest = [require.resolve('jest/bin/jest'), '--config', config, ...SUITES];
  const env = { ...process.env, SQL_RECORDINGS: folder };
  return spawnSync(process.execPath, jest, { env, stdio: 'inherit' }).status === 0;
}

/** @param {string} program @param {string} folder */
function replayAll(program, folder) {
  /** @type {Map<string, string>} */
  const failures = new Map();
  /** @type {Set<string>} */
  const statements = new Set();
  let count = 0;
  for (const log of globSync('*.jsonl', { cwd: folder })) {
    const recording = readRecording(join(folder, log));
    count += recording.steps.length;
    for (const { sql } of recording.steps) statements.add(sql);
    const failure = replay(program, recording);
    if (!failure) continue;
    const { sql, params } = failure.step;
    failures.set(sql, `${failure.difference}\n  ${sql}\n  with ${JSON.stringify(params)}`);
  }
  return { count, statements: [...statements], failures: [...failures.values()] };
}

/** @param {string} program @param {string} folder @returns {string[]} The problems. */
function check(program, folder) {
  if (!recordSuites(folder)) return ['The tests failed, so their statements were not replayed.'];
  const { count, statements, failures } = replayAll(program, folder);
  const literals = globSync('src/data/**/*.js')
    .filter((path) => !path.endsWith('.test.js'))
    .flatMap((path) =>
      findSqlLiterals(readFileSync(path, 'utf8')).map((found) => ({ path, ...found })),
    );
  const neverRun = literals
    .filter(({ parts }) => !statements.some((sql) => isMadeFrom(sql, parts)))
    .map(({ path, line }) => `${path}:${line}: no test in ${SUITES.join(' or ')} runs this SQL`);
  console.log(
    `Replayed ${count} statements (${statements.length} distinct) on SQLite ${VERSION}, ` +
      `covering ${literals.length - neverRun.length} of the ${literals.length} pieces of SQL in src/data.`,
  );
  return [...failures, ...neverRun];
}

const program = process.env.OLD_SQLITE;
if (!program || !spawnSync(program, ['-version']).stdout?.toString().startsWith(`${VERSION} `)) {
  console.error(`Set OLD_SQLITE to the sqlite3 program of version ${VERSION}. See docs/phones.md.`);
  process.exit(1);
}

const folder = mkdtempSync(join(tmpdir(), 'kotoba-sql-'));
try {
  for (const problem of check(program, folder)) {
    console.error(`✖ ${problem}`);
    process.exitCode = 1;
  }
} finally {
  rmSync(folder, { recursive: true });
}
