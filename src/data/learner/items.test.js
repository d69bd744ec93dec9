import fc from 'fast-check';
import _ from 'lodash';
import { dump, faceNumbered, newLearnerDatabase } from '../../../testing/learnerFile.js';
import { itemId } from '../../core/item.js';
import { GOOD } from '../../core/review/schedule.js';
import { getCard } from './cards.js';
import { addItems, findInDeck, removeItems } from './items.js';
import { countItems } from './known.js';
import { saveReview } from './reviews.js';
import { clearProgress, giveBackSpace } from './tables.js';

const awkwardKey = fc.string({ unit: fc.constantFrom("'", '"', ')', ',', '-', ' ', 'a', '猫') });
const item = fc
  .record({ kind: fc.constantFrom('word', 'own'), key: awkwardKey })
  .map((named) => ({ ...faceNumbered(1), ...named }));

test('however items come and go, each one in the deck is found and has one card', async () => {
  const steps = fc.array(fc.record({ comes: fc.array(item), goes: fc.nat(3) }));
  const property = fc.asyncProperty(steps, async (changes) => {
    const db = await newLearnerDatabase();
    let deck = [];
    for (const { comes, goes } of changes) {
      await addItems(db, comes, 'learner', 1);
      deck = _.uniqBy([...deck, ...comes], itemId);
      const going = await Promise.all(_.takeRight(deck, goes).map((one) => getCard(db, one)));
      await removeItems(db, _.map(going, 'deckId'));
      deck = _.dropRight(deck, goes);
    }
    const everyItem = changes.flatMap(({ comes }) => comes);
    expect(await findInDeck(db, everyItem)).toEqual(new Set(deck.map(itemId)));
    const rows = await dump(db);
    expect(_.map(rows.card, 'item_id')).toEqual(_.map(rows.item, 'id'));
  });
  await fc.assert(property, { seed: 14, numRuns: 30 });
});

test('a key with a NUL, as an address may have, is only an item without a card', async () => {
  const counts = await countItems(await newLearnerDatabase(), [{ kind: 'kanji', key: "\0')" }]);
  expect(counts).toEqual({ size: 1, unseen: 1, markable: 1, undoable: 0, learnt: 0 });
});

test('an item’s other cards have their own schedules, and go with it', async () => {
  const db = await newLearnerDatabase();
  const [first, second] = [1, 2].map(faceNumbered);
  await addItems(db, [first], 'learner', 1);
  await db.batch([
    [
      `INSERT INTO card (item_id, way, priority, state, interval_days, reps, lapses, due_at)
        VALUES (1, 'recall', 0, 'new', 0, 0, 0, 1)`,
    ],
  ]);
  await addItems(db, [second], 'learner', 2);
  await saveReview(db, await getCard(db, first), GOOD, 3);
  expect(_.map((await dump(db)).card, 'reps')).toEqual([1, 0, 0]);
  expect(await countItems(db, [first, second])).toMatchObject({ size: 2, unseen: 1 });

  await removeItems(db, [(await getCard(db, first)).deckId]);
  expect(await dump(db)).toMatchObject({ card: [{ id: 3, item_id: 2 }], review_log: [] });
});

test.each([
  ['removing every item', (db) => removeItems(db, _.range(1, 3001))],
  ['a reset', clearProgress],
])('%s goes in many steps, and its space can be given back', async (_name, empty) => {
  const db = await newLearnerDatabase();
  const pages = async () => (await db.query('PRAGMA page_count'))[0].page_count;
  const whenEmpty = await pages();
  await addItems(db, _.range(3000).map(faceNumbered), 'import', 1);
  await db.batch([
    [
      `WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 40000)
        INSERT INTO review_log (card_id, grade, reviewed_at, day, prev_interval, new_interval)
        SELECT 1 + i % 3000, 3, i, '1970-01-01', 0, 1 FROM n`,
    ],
  ]);
  const batch = jest.spyOn(db, 'batch');
  await empty(db);
  expect(batch.mock.calls[0][0].length).toBeGreaterThan(40);
  await giveBackSpace(db);
  expect(Object.values(await dump(db)).flat()).toEqual([]);
  expect(await pages()).toBeLessThanOrEqual(whenEmpty);
});
