import fc from 'fast-check';
import countBy from 'lodash/countBy.js';
import { kanjiLevels } from '../../../scripts/content/kanji/kanjiLevels.js';
import { CONTENT_DIR, readCourse } from '../../../scripts/content/course/readCourse.js';
import { seededRandom } from '../../../scripts/chance/seededRandom.js';
import { allEntries } from '../../../scripts/search/openDictionary.js';
import { openNodeDatabase } from '../../../scripts/sqlite/nodeDatabase.js';
import { faultFinder, hardKanjiFinder } from '../../../scripts/tests/testFaults.js';
import { TRACKS } from '../../core/lessons/tracks.js';
import { partName, QUESTION_COUNTS } from '../../core/tests/mockTest.js';
import { drawMockTest } from './drawMockTest.js';

const content = openNodeDatabase('build/test/content.db', { readOnly: true });
const draw = (setup, seed) => drawMockTest(content, setup, seededRandom(seed));

function expectEven(counts, size) {
  const shares = Object.values(counts);
  expect(shares).toHaveLength(size);
  expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1);
}

test('any test has one right option of four, no item twice, and even shares of parts and places', async () => {
  const faultsIn = faultFinder(await allEntries(content));
  const setups = fc.record({
    track: fc.constantFrom(...TRACKS),
    count: fc.constantFrom(...QUESTION_COUNTS),
    canListen: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(setups, fc.integer(), async (setup, seed) => {
      const questions = await draw(setup, seed);
      expect(questions).toHaveLength(setup.count);
      expect(faultsIn(questions)).toEqual([]);
      expectEven(countBy(questions, 'answer'), 4);
      const parts = countBy(questions, ({ type }) => partName(setup.track, type));
      expectEven(parts, setup.track === 'JFT' && setup.canListen ? 4 : 3);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test.each(['N5', 'N4', 'N3'])(
  'an %s test shows no harder kanji, and no word that answers itself',
  async (track) => {
    const levels = [...kanjiLevels({ course: readCourse(CONTENT_DIR) })];
    const hardKanjiIn = hardKanjiFinder(
      levels.map(([kanji, level]) => ({ code: kanji.codePointAt(0), level })),
    );
    for (let seed = 0; seed < 25; seed += 1) {
      const questions = await draw({ track, count: 40 }, seed);
      expect(hardKanjiIn(questions, track)).toEqual([]);
      expect(questions.flatMap(({ options }) => options).join()).not.toMatch(
        /tempura|sushi|Osaka|tofu/,
      );
    }
  },
);

test('a JLPT prompt has nothing beside its word or meaning, and a seed gives one test', async () => {
  const setup = { track: 'N3', count: 40 };
  const questions = await draw(setup, 7);
  expect(new Set(questions.map(({ type, prompt }) => `${type} ${Object.keys(prompt)}`))).toEqual(
    new Set(['meaning word', 'reading word', 'word english']),
  );
  expect(await draw(setup, 7)).toEqual(questions);
  expect(await draw(setup, 8)).not.toEqual(questions);
});

test('JFT Basic asks its sections in order, with every type of question', async () => {
  const questions = await draw({ track: 'JFT', count: 40, canListen: true }, 1);
  expect(questions.map(({ type }) => partName('JFT', type))).toEqual(
    ['Script and vocabulary', 'Conversation and expression', 'Listening', 'Reading'].flatMap(
      (name) => Array(10).fill(name),
    ),
  );
  const first = (type) => questions.find((question) => question.type === type);
  expect(first('picture').prompt.picture).toMatch(/^<svg/);
  expect(first('situation').prompt.english).toMatch(/^What do you say.*\?$/);
  expect(Object.keys(first('listening').prompt)).toEqual(['speech']);
});
