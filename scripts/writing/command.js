// Usage: npm run -s write < strokes.jsonl. Prints one line of JSON for each line read. See docs/writing.md.
import _ from 'lodash';
import { createInterface } from 'node:readline';
import { gradeStroke } from '../../src/core/writing/gradeStroke.js';
import { getModel } from '../../src/data/content/strokes.js';
import { openDictionary } from '../search/openDictionary.js';

const MAX_POINTS = 5000;

const db = await openDictionary();
const modelOf = _.memoize((char) => getModel(db, char));

/** @param {unknown} point */
const isPoint = (point) =>
  Array.isArray(point) && point.length === 2 && point.every(Number.isFinite);

/** @param {unknown} points */
const isStroke = (points) =>
  Array.isArray(points) && points.length <= MAX_POINTS && points.every(isPoint);

/** @param {string} line */
async function grade(line) {
  const { char, index, points, before } = JSON.parse(line) ?? {};
  if (typeof char !== 'string') throw new Error('"char" must be one character.');
  const model = await modelOf(char.normalize('NFC'));
  if (!model) throw new Error(`The dictionary has no strokes for ${char}.`);
  const { strokes } = model;
  if (!Number.isInteger(index) || !strokes[index]) {
    throw new Error(`"index" must be from 0 to ${strokes.length - 1} for ${char}.`);
  }
  if (!isStroke(points)) {
    throw new Error(`"points" must be a list of at most ${MAX_POINTS} [x, y] pairs.`);
  }
  const earlier = before ?? strokes.slice(0, index);
  if (!Array.isArray(earlier) || earlier.length !== index) {
    throw new Error(`"before" must be a list of the ${index} strokes already drawn.`);
  }
  if (!earlier.every((stroke) => isStroke(stroke) && stroke.length > 0)) {
    throw new Error(`Each stroke of "before" must be a list of 1 to ${MAX_POINTS} [x, y] pairs.`);
  }
  return gradeStroke(points, model, earlier);
}

// A reader that has seen enough, such as `head`, is no failure.
process.stdout.on('error', (error) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  if (!line.trim()) continue;
  const verdict = await grade(line.trim()).catch(({ message }) => {
    process.exitCode = 1;
    return { accepted: false, reason: 'invalid', error: message };
  });
  console.log(JSON.stringify(verdict));
}
