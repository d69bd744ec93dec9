// Holds the kanji and the grader to their promises, on the full dictionary. See docs/writing.md.
import _ from 'lodash';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { gradeStroke } from '../../src/core/writing/gradeStroke.js';
import { LIST_BREAK } from '../../src/data/content/lessons.js';
import { getStrokes } from '../../src/data/content/strokes.js';
import { KANJI_LEVELS_FILE, KANJIDIC_FILE } from '../content/sources/catalogue.js';
import { chooseSources } from '../content/sources/chooseSources.js';
import { readKanjidic } from '../content/sources/readKanjidic.js';
import { readKanjiLevels } from '../content/sources/readKanjiLevels.js';
import { openDictionary } from '../search/openDictionary.js';

/** @import { Stroke } from '../../src/core/writing/geometry.js' */

const PERCENT_ACCEPTED = { right: [95, 100], early: [0, 1], backwards: [0, 0.2] };

const sourcesDir = chooseSources(process.env.CONTENT_SOURCES).origin?.dir;
const checksDir = process.env.CONTENT_CHECKS;
if (!sourcesDir || !checksDir) {
  console.error('Set CONTENT_SOURCES and CONTENT_CHECKS as for npm run check:content.');
  process.exit(1);
}

/** @param {string} figures @param {string[]} faults */
function report(figures, faults) {
  console.log(`${faults.length ? 'FAIL' : 'ok  '} ${figures}`, ...faults.slice(0, 50));
  if (faults.length) process.exitCode = 1;
}

const db = await openDictionary();
/** @param {string} table */
const charactersOf = async (table) =>
  (await db.query(`SELECT code FROM ${table}`)).map(({ code }) => String.fromCodePoint(code));
const strokesOf = /** @type {Record<string, Stroke[]>} */ (
  await getStrokes(db, await charactersOf('strokes'))
);

const { entries } = await readKanjidic(join(sourcesDir, KANJIDIC_FILE));
report(
  `pages: ${entries.length} kanji`,
  _.difference(_.map(entries, 'character'), await charactersOf('kanji')),
);

const lessons = await db.query("SELECT keys FROM lesson WHERE type = 'kanji'");
const timesTaught = _.countBy(lessons.flatMap(({ keys }) => keys.split(LIST_BREAK)));
const wanted = _.union(_.map(_.filter(entries, 'isJoyo'), 'character'), [
  ...readKanjiLevels(join(sourcesDir, KANJI_LEVELS_FILE)).keys(),
]);
report(
  `lessons: ${lessons.length} teach ${wanted.length} jōyō and listed kanji once each, with strokes`,
  wanted.filter((character) => timesTaught[character] !== 1 || !strokesOf[character]),
);

/** @param {Stroke[]} strokes */
const passesOnlyInTurn = (strokes) =>
  strokes.every((_stroke, index) =>
    strokes
      .slice(index)
      .every((traced, ahead) => gradeStroke(traced, strokes, index).accepted === (ahead === 0)),
  );
report(
  `tracing: ${_.size(strokesOf)} characters pass in order, and no later stroke passes early`,
  Object.keys(strokesOf).filter((character) => !passesOnlyInTurn(strokesOf[character])),
);

/** @type {Record<string, boolean[]>} */
const accepted = { right: [], early: [], backwards: [] };
const handwriting = gunzipSync(readFileSync(join(checksDir, 'handwriting.jsonl.gz')));
for (const line of handwriting.toString().trim().split('\n')) {
  /** @type {{ char: string, strokes: Stroke[] }} */
  const { char, strokes } = JSON.parse(line);
  /** @param {Stroke} points @param {number} index */
  const passes = (points, index) => gradeStroke(points, strokesOf[char], index).accepted;
  for (const [index, points] of strokes.entries()) {
    accepted.right.push(passes(points, index));
    accepted.backwards.push(passes([...points].reverse(), index));
    if (index) accepted.early.push(passes(points, index - 1));
  }
}
for (const [kind, [least, most]] of Object.entries(PERCENT_ACCEPTED)) {
  const percent = 100 * _.meanBy(accepted[kind], Number);
  report(
    `handwriting: ${percent.toFixed(2)}% of ${accepted[kind].length} ${kind} strokes are accepted`,
    percent >= least && percent <= most ? [] : [`(it must be from ${least} to ${most}%)`],
  );
}
