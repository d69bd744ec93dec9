import { dump, faceNumbered, newLearnerDatabase } from '../../../testing/learnerFile.js';
import { getLessonVisits, saveFinishedLesson, saveLessonPosition } from './progress.js';

test.each([
  ['none at first', [], []],
  ['the last one turned comes first', ['turn a', 'turn b', 'turn a'], ['a', 'b']],
  [
    'a finished one stays so when it is read again',
    ['finish b', 'turn a', 'turn b'],
    ['b done', 'a'],
  ],
  ['one turned under a date in the future comes last', ['turn a 999', 'turn b'], ['b', 'a']],
])('visits: %s', async (_, steps, expected) => {
  const db = await newLearnerDatabase();
  for (const [index, step] of steps.entries()) {
    const [action, lessonId, time = index] = step.split(' ');
    const visit = { lessonId, target: 'N5', now: Number(time) };
    await (action === 'turn'
      ? saveLessonPosition(db, visit, 1)
      : saveFinishedLesson(db, visit, []));
  }
  expect(
    (await getLessonVisits(db, 100)).map(({ lessonId, isFinished }) =>
      isFinished ? `${lessonId} done` : lessonId,
    ),
  ).toEqual(expected);
});

test('a lesson whose last card cannot be added is not finished, and adds none', async () => {
  const db = await newLearnerDatabase();
  await db.batch([
    [
      "CREATE TRIGGER refuse BEFORE INSERT ON card WHEN NEW.item_id = 3 BEGIN SELECT RAISE(ABORT, 'no'); END",
    ],
  ]);
  const visit = { lessonId: 'a', target: 'N5', now: 1 };
  await expect(saveFinishedLesson(db, visit, [1, 2, 3].map(faceNumbered))).rejects.toThrow('no');
  expect(Object.values(await dump(db)).flat()).toEqual([]);
});
