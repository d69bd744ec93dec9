import { seededRandom } from '../../../scripts/chance/seededRandom.js';
import { kanaKeys, SCRIPTS } from './kanaChart.js';
import { kanaDrill } from './kanaDrill.js';
import { lessonsOf } from './kanaLessons.js';

const drill = (plan, seed = 1) =>
  kanaDrill({
    fresh: [],
    earlier: [],
    tallies: {},
    canListen: true,
    random: seededRandom(seed),
    ...plan,
  });

test.each(SCRIPTS)('the lessons teach each cell of the %s chart once', (script) => {
  const taught = lessonsOf(script).flatMap(({ items }) => items.map(({ key }) => key));
  expect(taught.sort()).toEqual(kanaKeys(script).sort());
});

test.each(SCRIPTS)('each %s question has four options, and no two sound alike', (script) => {
  for (const { options } of drill({ fresh: kanaKeys(script) })) {
    expect(new Set(options.map((option) => option.split(' ')[0])).size).toBe(4);
  }
});

test('a drill brings back what was missed', () => {
  const tallies = { ぬ: { mistakes: 1, rightInARow: 1 } };
  const questions = drill({
    fresh: [...'かきくけこ'],
    earlier: kanaKeys('hiragana').slice(10),
    tallies,
  });
  expect(questions.map(({ item }) => item.key)).toEqual(
    expect.arrayContaining([...'かきくけこぬ']),
  );
});

test('a drill that is resumed leaves out what was answered right, and always has a question', () => {
  const right = { mistakes: 0, rightInARow: 1 };
  const asked = (tallies) =>
    drill({ fresh: [...'あいう'], tallies, isResumed: true })
      .map(({ item }) => item.key)
      .sort();
  expect(asked({ あ: right, い: { mistakes: 1, rightInARow: 0 } })).toEqual([...'いう']);
  expect(asked({ あ: right, い: right, う: right })).toEqual([...'あいう']);
});
