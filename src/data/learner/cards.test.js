import { faceNumbered, newLearnerDatabase } from '../../../testing/learnerFile.js';
import { getHistory } from './cards.js';
import { addItems } from './items.js';

test('a card’s history goes by time, whatever the order of its ids', async () => {
  const db = await newLearnerDatabase();
  await addItems(db, [faceNumbered(1)], 'learner', 1);
  await db.batch(
    [2, 3, 1].map((day) => [
      `INSERT INTO review_log (card_id, grade, reviewed_at, day, prev_interval, new_interval)
        VALUES (1, 3, ?, ?, 1, 3)`,
      [day * 86_400_000, `1970-01-0${day + 1}`],
    ]),
  );
  expect((await getHistory(db, 1, 2)).map(({ day }) => day)).toEqual(['1970-01-04', '1970-01-03']);
});
