// What format 3 works out from format 2. Whole files are opened in storedFormats.test.js.
import { openNodeDatabase } from '../../../scripts/sqlite/nodeDatabase.js';
import { dump } from '../../../testing/learnerFile.js';
import { migrate } from './migrations.js';

const CARD = {
  ...{ id: 1, kind: 'word', key: '1', headword: '語', reading: 'ご', meaning: 'word' },
  ...{ created_at: 100, state: 'review', ease: 250, interval_days: 30, reps: 0, lapses: 0 },
  ...{ due_at: 900, source: 2 },
};
const LAPSE = { card_id: 1, grade: 1, day: '1970-01-01', prev_interval: 1, new_interval: 0 };
const TALLY = { kind: 'word', key: '1', answers: 9, answered_at: 500 };

async function migrated(rows) {
  const db = openNodeDatabase(':memory:');
  await migrate(db, 2);
  await db.batch(
    rows.map(([table, row]) => [
      `INSERT INTO ${table} (${Object.keys(row)}) VALUES (${Object.keys(row).map(() => '?')})`,
      Object.values(row),
    ]),
  );
  await migrate(db);
  return dump(db);
}

test.each([
  ['learner', { source: 0 }],
  ['learner', { source: 0, known_at: 101 }],
  ['import', { source: 1, known_at: 100 }],
  ['lesson', {}],
  ['lesson', { known_at: 101 }],
  ['known', { known_at: 100 }],
])('the origin is “%s” for a card with %j', async (origin, columns) => {
  expect((await migrated([['card', { ...CARD, ...columns }]])).item).toMatchObject([{ origin }]);
});

test.each([
  ['its last log', 2, 700],
  ['none once it has been reset', 0, null],
])('the time of a card’s last grade is %s', async (_, reps, gradedAt) => {
  const logs = [300, 700].map((time) => ['review_log', { ...LAPSE, reviewed_at: time }]);
  const { card } = await migrated([['card', { ...CARD, reps }], ...logs]);
  expect(card).toMatchObject([{ graded_at: gradedAt }]);
});

test.each([
  ['lapses and mistakes add up', 300, { mistakes: 1, right_in_a_row: 0 }, [3]],
  ['right answers since the lapse count', 300, { mistakes: 0, right_in_a_row: 1 }, [1]],
  ['enough of them retire it', 300, { mistakes: 0, right_in_a_row: 2 }, []],
  ['those from before the lapse do not', 700, { mistakes: 0, right_in_a_row: 2 }, [2]],
])('in Daily revision, %s', async (_, lapsedAt, tally, owed) => {
  const { revision } = await migrated([
    ['card', { ...CARD, lapses: 2 }],
    ['review_log', { ...LAPSE, reviewed_at: lapsedAt }],
    ['answer_tally', { ...TALLY, ...tally }],
  ]);
  expect(revision.map((row) => row.owed)).toEqual(owed);
});

test('a JFT test that had no listening question says so', async () => {
  const attempt = (id, track) => [
    'test_attempt',
    { id, track, question_count: 1, timed: 0, started_at: 1, finished_at: 2 },
  ];
  const { test_attempt: attempts } = await migrated([
    ...[attempt(1, 'JFT'), attempt(2, 'JFT'), attempt(3, 'N5')],
    ['test_answer', { attempt_id: 2, position: 0, type: 'listening', question: '{}', correct: 1 }],
  ]);
  expect(attempts.map((row) => row.left_out)).toEqual(['["Listening"]', null, null]);
});
