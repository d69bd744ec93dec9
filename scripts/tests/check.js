// Draws 20,000 JLPT questions and 4,000 for JFT Basic, and checks them against the dictionary.
import _ from 'lodash';
import { drawMockTest } from '../../src/context/tests/drawMockTest.js';
import { TRACKS } from '../../src/core/lessons/tracks.js';
import { seededRandom } from '../chance/seededRandom.js';
import { allEntries, openDictionary } from '../search/openDictionary.js';
import { guessersScores } from './guessers.js';
import { faultFinder, hardKanjiFinder } from './testFaults.js';

const TESTS_A_TRACK = 100;
const COUNT = 40;
const MOST_PERCENT_BY_GUESSING = 30;

const db = await openDictionary();
const faultsIn = faultFinder(await allEntries(db));
const hardKanjiIn = hardKanjiFinder(await db.query('SELECT code, level FROM kanji'));

for (const [seed, track] of TRACKS.entries()) {
  const random = seededRandom(seed);
  const tests = [];
  while (tests.length < TESTS_A_TRACK) {
    tests.push(await drawMockTest(db, { track, count: COUNT, canListen: true }, random));
  }
  const scores = Object.entries(guessersScores(tests.flat()));
  const faults = [
    ..._.uniq(tests.flatMap(faultsIn)),
    ...hardKanjiIn(tests.flat(), track === 'JFT' ? 'N4' : track),
    ...scores.flatMap(([name, percent]) =>
      percent > MOST_PERCENT_BY_GUESSING ? `always choosing the ${name} scores too well` : [],
    ),
  ];
  const figures = scores.map(([name, percent]) => `${name} ${percent.toFixed(1)}%`).join(', ');
  console.log(
    `${faults.length ? 'FAIL' : 'ok  '} ${track}: ${tests.flat().length} questions; ${figures}`,
  );
  for (const fault of faults) console.log(`       ${fault}`);
  if (faults.length) process.exitCode = 1;
}
