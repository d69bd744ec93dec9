// Usage: npm run check:search. Checks quality, reach and exactness on the full dictionary.
/** @import { Entry } from '../../src/core/dictionary/entry.js' */
import { romanize } from '../../src/core/text/romanize.js';
import { getContentInfo } from '../../src/data/content/contentInfo.js';
import { searchDictionary } from '../../src/data/content/search.js';
import { judgeLines } from './labelledLines.js';
import { findMisses, readLabelledQueries } from './labelledQueries.js';
import { allEntries, openDictionary } from './openDictionary.js';
import { plainScan } from './plainScan.js';
import { sampleQueries } from './sampleQueries.js';

const SAMPLE = { count: 5000, seed: 3 };
const MAX_STATEMENTS = 3;
const MISSES_SHOWN = 25;

/** The share of each check that must pass. */
const NEEDED = { queries: 0.95, byRomaji: 0.999, all: 1 };
/** A third of slips.tsv is misspelt, and three other sets are of hard kinds. @type {Record<string, number>} */
const NEEDED_BY_FILE = {
  'learners.tsv': 117 / 120,
  'faults.tsv': 1,
  'slips.tsv': 0.88,
  'feelings.tsv': 0.8,
  'kinds.tsv': 0.87,
  'particles.tsv': 0.92,
};

const NEEDED_OF_LINES = {
  'faults.tsv': { taps: 1, notWrong: 1, given: 1 },
  'fresh.tsv': { taps: 0.965, notWrong: 0.99, given: 0.97 },
};

const db = await openDictionary();
if ((await getContentInfo(db)).kind !== 'full') {
  console.error('This check needs the full dictionary. Build it with: npm run content');
  process.exit(1);
}

/** @param {string} label @param {number} total @param {string[]} misses @param {number} needed */
function report(label, total, misses, needed) {
  const passed = total - misses.length;
  const ok = passed / total >= needed;
  const share = ((100 * passed) / total).toFixed(2);
  console.log(`${ok ? 'ok  ' : 'FAIL'} ${label}: ${passed} of ${total} (${share}%)`);
  for (const miss of misses.slice(0, MISSES_SHOWN)) console.log(`       ${miss}`);
  if (!ok) process.exitCode = 1;
}

for (const [name, rows] of readLabelledQueries()) {
  const needed = NEEDED_BY_FILE[name] ?? NEEDED.queries;
  report(`Quality, ${name}`, rows.length, await findMisses(db, rows), needed);
}

for (const [name, needed] of Object.entries(NEEDED_OF_LINES)) {
  const { taps, furigana } = await judgeLines(db, name);
  /** @param {typeof taps} verdicts @param {string} bad */
  const places = (verdicts, bad) =>
    verdicts.flatMap(({ verdict, place }) => (verdict === bad ? place : []));
  report(`Taps right, ${name}`, taps.length, places(taps, 'wrong'), needed.taps);
  report(
    `Furigana not wrong, ${name}`,
    furigana.length,
    places(furigana, 'wrong'),
    needed.notWrong,
  );
  report(`Furigana given, ${name}`, furigana.length, places(furigana, 'missing'), needed.given);
}

const entries = await allEntries(db);
const common = entries.filter((entry) => entry.common);

/** @param {(entry: Entry) => string} queryFor */
async function unreached(queryFor) {
  const misses = [];
  for (const entry of common) {
    const results = await searchDictionary(db, queryFor(entry));
    if (!results.some(({ id }) => id === entry.id)) misses.push(`${queryFor(entry)}: ${entry.id}`);
  }
  return misses;
}
const byRomaji = await unreached((entry) => romanize(entry.reading, entry));
report('Common words found by their romaji', common.length, byRomaji, NEEDED.byRomaji);
const byHeadword = await unreached(({ headword }) => headword);
report('Common words found by their headword', common.length, byHeadword, NEEDED.all);

const scan = await plainScan(db);
const inexact = [];
const talkative = [];
for (const { text } of sampleQueries(entries, SAMPLE)) {
  let statements = 0;
  /** @type {typeof db.query} */
  const query = (sql, params) => ((statements += 1), db.query(sql, params));
  const results = await searchDictionary({ ...db, query }, text);
  if (JSON.stringify(results) !== JSON.stringify(scan(text))) inexact.push(text);
  if (statements > MAX_STATEMENTS) talkative.push(text);
}
report('Same results as a plain scan', SAMPLE.count, inexact, NEEDED.all);
report(`At most ${MAX_STATEMENTS} statements`, SAMPLE.count, talkative, NEEDED.all);
