// Holds the kanji and the grader to their promises, on the full dictionary. See docs/commands.md.
import _ from 'lodash';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { moved } from '../../src/core/writing/geometry.js';
import { gradeStroke } from '../../src/core/writing/gradeStroke.js';
import { LIST_BREAK } from '../../src/data/content/lessons.js';
import { getModel } from '../../src/data/content/strokes.js';
import { KANJIDIC_FILE } from '../content/sources/catalogue.js';
import { chooseSources } from '../content/sources/chooseSources.js';
import { readKanjidic } from '../content/sources/readKanjidic.js';
import { openDictionary } from '../search/openDictionary.js';

/**
 * @import { Stroke } from '../../src/core/writing/geometry.js'
 * @import { Model } from '../../src/core/writing/gradeStroke.js'
 */

const PERCENT_ACCEPTED = { right: [95, 100], early: [0, 1], twice: [0, 1], backwards: [0, 0.2] };
const SHIFT = { by: 0.08, directions: 8, leastPercent: 99 };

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
/** @type {Record<string, Model>} */
const models = {};
for (const character of await charactersOf('strokes')) {
  models[character] = /** @type {Model} */ (await getModel(db, character));
}

const { entries } = await readKanjidic(join(sourcesDir, KANJIDIC_FILE));
report(
  `pages: ${entries.length} kanji`,
  _.difference(_.map(entries, 'character'), await charactersOf('kanji')),
);

const lessons = await db.query("SELECT keys FROM lesson WHERE type = 'kanji'");
/** @type {string[]} */
const taught = _.uniq(lessons.flatMap(({ keys }) => keys.split(LIST_BREAK)));
report(
  `lessons: their ${taught.length} kanji have strokes`,
  taught.filter((character) => !models[character]),
);

/** Whether a stroke of a drawing is accepted in a turn. @param {Stroke[]} drawing @param {Model} model @param {number} at */
const passes = (drawing, model, at, turn = at) =>
  gradeStroke(drawing[at], model, drawing.slice(0, turn)).accepted;
/** @param {Stroke[]} drawing @param {Model} model */
const passesWhole = (drawing, model) => drawing.every((_stroke, at) => passes(drawing, model, at));

/** @param {Model} model */
const passesOnlyInTurn = (model) =>
  model.strokes.every((_stroke, turn, strokes) =>
    strokes.every((_other, at) => passes(strokes, model, at, turn) === (at === turn)),
  );
report(
  `tracing: ${_.size(models)} characters pass in order, and no stroke passes in another's turn`,
  Object.keys(_.omitBy(models, passesOnlyInTurn)),
);

/** @param {Stroke[]} strokes @param {number} direction */
function shifted(strokes, direction) {
  const angle = (2 * Math.PI * direction) / SHIFT.directions;
  return strokes.map((stroke) =>
    moved(stroke, [SHIFT.by * Math.cos(angle), SHIFT.by * Math.sin(angle)]),
  );
}
const met = [
  ...taught,
  ...Object.keys(models).filter((character) => /[ぁ-んァ-ン]/.test(character)),
];
const shifts = met.flatMap((character) =>
  _.times(SHIFT.directions, (direction) =>
    passesWhole(shifted(models[character].strokes, direction), models[character]),
  ),
);
const shiftedPercent = 100 * _.meanBy(shifts, Number);
report(
  `shifts: ${shiftedPercent.toFixed(2)}% of ${shifts.length} characters pass ${100 * SHIFT.by}% off their place`,
  shiftedPercent >= SHIFT.leastPercent ? [] : [`(${SHIFT.leastPercent}% must)`],
);

const pairs = met.flatMap((character) =>
  models[character].lookAlikes.map((other) => ({ character, other })),
);
report(
  `look-alikes: none of ${pairs.length} passes for its character, in place or shifted`,
  pairs
    .filter(({ character, other: { strokes } }) =>
      [strokes, ..._.times(SHIFT.directions, (direction) => shifted(strokes, direction))].some(
        (drawing) => passesWhole(drawing, models[character]),
      ),
    )
    .map(({ character, other }) => `${other.character} for ${character}`),
);

/** @type {Record<string, boolean[]>} */
const accepted = _.mapValues(PERCENT_ACCEPTED, () => []);
const handwriting = gunzipSync(readFileSync(join(checksDir, 'handwriting.jsonl.gz')));
for (const line of handwriting.toString().trim().split('\n')) {
  /** @type {{ char: string, strokes: Stroke[] }} */
  const { char, strokes } = JSON.parse(line);
  const model = models[char];
  for (const [at, points] of strokes.entries()) {
    accepted.right.push(passes(strokes, model, at));
    accepted.backwards.push(passes(strokes.with(at, points.toReversed()), model, at));
    if (!at) continue;
    accepted.early.push(passes(strokes, model, at, at - 1));
    accepted.twice.push(passes(strokes, model, at - 1, at));
  }
}
for (const [kind, [least, most]] of Object.entries(PERCENT_ACCEPTED)) {
  const percent = 100 * _.meanBy(accepted[kind], Number);
  report(
    `handwriting: ${percent.toFixed(2)}% of ${accepted[kind].length} ${kind} strokes are accepted`,
    percent >= least && percent <= most ? [] : [`(it must be from ${least} to ${most}%)`],
  );
}
