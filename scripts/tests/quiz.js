// Usage: npm run -s quiz -- N3 40 7. Prints a line of JSON for each question of that mock test.
import { drawMockTest } from '../../src/context/tests/drawMockTest.js';
import { TRACKS } from '../../src/core/lessons/tracks.js';
import { QUESTION_COUNTS } from '../../src/core/tests/mockTest.js';
import { plainText } from '../../src/core/text/markup.js';
import { seededRandom } from '../chance/seededRandom.js';
import { buildPaths } from '../content/buildFolder.js';
import { openNodeDatabase } from '../sqlite/nodeDatabase.js';

const [name = '', ...numbers] = process.argv.slice(2);
const track = TRACKS.find((known) => known === name.toUpperCase());
const [count, seed] = numbers.map(Number);
if (
  !track ||
  !QUESTION_COUNTS.includes(count) ||
  !Number.isSafeInteger(seed) ||
  numbers.length > 2
) {
  console.error(
    `Usage: npm run -s quiz -- LEVEL COUNT SEED\nLEVEL is one of ${TRACKS.join(', ')}; COUNT is one of ${QUESTION_COUNTS.join(', ')}; SEED is a whole number.`,
  );
  process.exit(1);
}

/** @param {import('../../src/core/tests/question.js').Prompt} prompt */
const promptText = ({ word, lines = [], english, speech, picture }) =>
  [word, ...lines.map(plainText), english, speech, picture].filter(Boolean).join('\n');

const db = openNodeDatabase(buildPaths('build').database, { readOnly: true });
const questions = await drawMockTest(db, { track, count, canListen: true }, seededRandom(seed));
const printed = questions.map(({ type, item, prompt, options, answer }) => {
  const id = item?.kind === 'word' ? Number(item.key) : (item?.key ?? null);
  return JSON.stringify({ type, id, prompt: promptText(prompt), options, answer });
});
console.log(printed.join('\n'));
