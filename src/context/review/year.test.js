import countBy from 'lodash/countBy.js';
import { openNodeDatabase } from '../../../scripts/sqlite/nodeDatabase.js';
import { seededRandom } from '../../../scripts/chance/seededRandom.js';
import { dump, faceNumbered, newLearnerDatabase } from '../../../testing/learnerFile.js';
import { local, travelTo } from '../../../testing/localTime.js';
import { drive, setClock } from '../../../testing/phoneApp.js';
import { dayOf, shiftDay, startOfTomorrow } from '../../core/days.js';
import { AGAIN, EASY, GOOD, HARD } from '../../core/review/schedule.js';
import { saveFinishedLesson } from '../../data/learner/progress.js';

const DAYS = 365;
const LESSON_SIZE = 15;
const MOSTLY_GOOD = [AGAIN, HARD, EASY, EASY, ...Array(12).fill(GOOD)];

test('a year at ten new cards a day never passes the limit, and strands no card', async () => {
  travelTo('Europe/Berlin');
  const databases = {
    content: openNodeDatabase('build/test/content.db', { readOnly: true }),
    learner: await newLearnerDatabase(),
  };
  const app = drive(databases);
  const random = seededRandom(365);
  const draw = (size) => Math.floor(random() * size);

  let daysStudied = 0;
  for (let index = 0; index < DAYS; index += 1) {
    if (draw(20) === 0) continue;
    daysStudied += 1;
    const start = local(`${shiftDay('2027-01-01', index)} ${5 + draw(17)}:00`);
    setClock(start);
    const faces = Array.from({ length: LESSON_SIZE }, (_, word) =>
      faceNumbered(index * LESSON_SIZE + word),
    );
    await saveFinishedLesson(
      databases.learner,
      { lessonId: `lesson-${index}`, target: 'N5', now: start },
      faces,
    );
    await app.comeBackAt(start);
    while (app.card || app.counts.nextRelearnAt) {
      await (app.card
        ? app.grade(MOSTLY_GOOD[draw(MOSTLY_GOOD.length)])
        : app.comeBackAt(app.counts.nextRelearnAt));
    }
    const stranded = await databases.learner.query(
      "SELECT id FROM card WHERE state <> 'new' AND due_at < ?",
      [startOfTomorrow(start)],
    );
    expect(stranded).toEqual([]);
  }

  const begun = (await dump(databases.learner)).card.filter((card) => card.introduced_at !== null);
  const perDay = countBy(begun, (card) => dayOf(card.introduced_at));
  expect(Object.values(perDay)).toEqual(Array(daysStudied).fill(10));
  // No new card is passed over: they are begun in the order that they came.
  expect(begun.at(-1).id).toBe(begun.length);
}, 240_000);
