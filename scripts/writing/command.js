// Usage: npm run -s write < strokes.jsonl. Prints one line of JSON for each line read. See docs/commands.md.
import _ from 'lodash';
import { gradeStroke } from '../../src/core/writing/gradeStroke.js';
import { getModel } from '../../src/data/content/strokes.js';
import { openDictionary } from '../search/openDictionary.js';
import { answerLines, isStroke, MAX_POINTS } from './strokeLines.js';

const db = await openDictionary();
const modelOf = _.memoize((char) => getModel(db, char));

/** @param {any} question */
async function grade({ char, index, points, before }) {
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

await answerLines(grade, { accepted: false, reason: 'invalid' });
