import { dump, faceNumbered, newLearnerDatabase } from '../../../testing/learnerFile.js';
import { getOpenLessonId, saveFinishedLesson, saveLessonPosition } from './progress.js';

test.each([
  ['none at first', [], null],
  ['the last one opened', ['open a', 'open b'], 'b'],
  ['none once another is finished', ['open a', 'finish b'], null],
  ['not a finished one that is read again', ['finish b', 'open a', 'open b'], 'a'],
])('the open lesson: %s', async (_, steps, expected) => {
  const db = await newLearnerDatabase();
  for (const [time, step] of steps.entries()) {
    const [action, id] = step.split(' ');
    await (action === 'open'
      ? saveLessonPosition(db, id, 0, time)
      : saveFinishedLesson(db, id, [], time));
  }
  expect(await getOpenLessonId(db)).toBe(expected);
});

test('a lesson whose last card cannot be added is not finished, and adds none', async () => {
  const db = await newLearnerDatabase();
  await db.batch([
    [
      "CREATE TRIGGER refuse BEFORE INSERT ON card WHEN NEW.entry_id = 3 BEGIN SELECT RAISE(ABORT, 'no'); END",
    ],
  ]);
  await expect(saveFinishedLesson(db, 'a', [1, 2, 3].map(faceNumbered), 1)).rejects.toThrow('no');
  expect(Object.values(await dump(db)).flat()).toEqual([]);
});
