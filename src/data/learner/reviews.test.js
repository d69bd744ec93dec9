import fc from 'fast-check';
import { dump, faceNumbered, newLearnerDatabase } from '../../../testing/learnerFile.js';
import { local, travelTo } from '../../../testing/localTime.js';
import { dayOf, startOfTomorrow } from '../../core/days.js';
import { AGAIN, GOOD } from '../../core/review/schedule.js';
import { getCard, suspendCards } from './cards.js';
import { addItems, removeItems } from './items.js';
import { countQueue, getNextCard } from './queue.js';
import { getAccuracy, saveReview, undoReview } from './reviews.js';
import { getLastStudyAt } from './studyTimes.js';

const HOUR = 3_600_000;

const addCard = (db, face, now) => addItems(db, [face], 'learner', now);
const cardOf = (db, entryId) => getCard(db, faceNumbered(entryId));
const removeCard = async (db, entryId) => removeItems(db, [(await cardOf(db, entryId)).deckId]);
async function toggleSuspension(db, entryId) {
  const { deckId, suspended } = await cardOf(db, entryId);
  await suspendCards(db, [deckId], !suspended);
}

const grade = async (db, entryId, value, now) =>
  saveReview(db, await cardOf(db, entryId), value, now);

/** Histories over five cards: grades 1 to 4, 0 for removing the card, 5 for its suspension. */
const histories = fc.array(
  fc.record({
    entryId: fc.nat(4),
    action: fc.nat(5),
    wait: fc.oneof(fc.nat(HOUR), fc.nat(72 * HOUR)),
  }),
  { maxLength: 30, size: 'max' },
);

async function live(history) {
  const db = await newLearnerDatabase();
  let now = local('2027-03-20 09:00');
  for (const { entryId, action, wait } of history) {
    now += wait;
    await addCard(db, faceNumbered(entryId), now);
    if (action === 5) await toggleSuspension(db, entryId);
    else await (action ? grade(db, entryId, action, now) : removeCard(db, entryId));
  }
  return { db, now };
}

test('undo is an exact round trip, after any history', async () => {
  const property = fc.asyncProperty(
    histories,
    fc.nat(5),
    fc.integer({ min: 1, max: 4 }),
    fc.nat(48 * HOUR),
    async (history, entryId, value, wait) => {
      const { db, now } = await live(history);
      await addCard(db, faceNumbered(entryId), now);
      const before = await dump(db);
      const review = await grade(db, entryId, value, now + wait);
      expect(await dump(db)).not.toEqual(before);
      await undoReview(db, review);
      expect(await dump(db)).toEqual(before);
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 60 });
});

test.each(['Europe/Berlin', 'Asia/Kathmandu', 'America/St_Johns'])(
  'the running totals agree with a plain count in %s',
  async (zone) => {
    travelTo(zone);
    const property = fc.asyncProperty(histories, fc.nat(96 * HOUR), async (history, wait) => {
      const { db, now: lastAt } = await live(history);
      const now = lastAt + wait;
      const { card: cards, review_log: logs } = await dump(db);

      const due = cards
        .filter((card) => !card.suspended && card.state !== 'new')
        .filter((card) =>
          card.interval_days ? card.due_at < startOfTomorrow(now) : card.due_at <= now,
        );
      const counts = await countQueue(db, now, 10);
      expect(counts.due).toBe(due.length);
      expect((await getNextCard(db, { ...counts, newAvailable: 0 })) !== null).toBe(due.length > 0);

      for (const { day, reviews, correct } of await getAccuracy(db, dayOf(now))) {
        const onDay = logs.filter((log) => dayOf(log.reviewed_at) === day);
        expect([reviews, correct]).toEqual([
          onDay.length,
          onDay.filter((log) => log.grade !== AGAIN).length,
        ]);
      }
    });
    await fc.assert(property, { seed: 12, numRuns: 25 });
  },
);

test('a grade whose log cannot be written leaves the card as it was', async () => {
  const db = await newLearnerDatabase();
  await addCard(db, faceNumbered(1), 0);
  await db.batch([
    ["CREATE TRIGGER refuse BEFORE INSERT ON review_log BEGIN SELECT RAISE(ABORT, 'no'); END"],
  ]);
  const before = await dump(db);
  await expect(grade(db, 1, GOOD, HOUR)).rejects.toThrow('no');
  expect(await dump(db)).toEqual(before);
});

test('removing a card deletes its logs, and no others', async () => {
  const { db } = await live([1, 2, 1].map((entryId) => ({ entryId, action: GOOD, wait: HOUR })));
  await removeCard(db, 1);
  const { item, card, review_log } = await dump(db);
  expect(item.map((row) => row.key)).toEqual(['2']);
  expect(review_log.map((row) => row.card_id)).toEqual([card[0].id]);
});

test('a log says what state the card was in, and which scheduler answered', async () => {
  const { db } = await live([GOOD, AGAIN].map((action) => ({ entryId: 1, action, wait: HOUR })));
  expect((await dump(db)).review_log).toMatchObject([
    { prev_state: 'new', prev_interval: 0, new_interval: 1, scheduler: 'sm2' },
    { prev_state: 'learning', prev_interval: 1, new_interval: 0, scheduler: 'sm2' },
  ]);
});

test('a word’s text is stored as text', async () => {
  const db = await newLearnerDatabase();
  const face = {
    kind: 'own',
    key: '007',
    headword: '𠮟る',
    reading: '?1',
    meaning: "one's own'); DROP TABLE card; --",
  };
  await addCard(db, face, 0);
  expect(await getCard(db, face)).toMatchObject(face);
});

test('undo and the last study go by time, since a restore may number the logs in any order', async () => {
  const { db, now } = await live([{ entryId: 1, action: GOOD, wait: HOUR }]);
  const review = await grade(db, 1, GOOD, now + HOUR);
  await db.batch([['UPDATE review_log SET id = 100 - id']]);
  expect(await getLastStudyAt(db, now + HOUR)).toBe(now + HOUR);
  await undoReview(db, review);
  expect((await dump(db)).review_log).toMatchObject([{ reviewed_at: now }]);
});
