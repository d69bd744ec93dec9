import fc from 'fast-check';
import { faceNumbered, newLearnerDatabase } from '../../../testing/learnerFile.js';
import { itemId } from '../../core/item.js';
import { SOURCE } from '../../core/review/card.js';
import { addCards, findInDeck, getHistory, isAmong } from './cards.js';
import { tallyItems } from './known.js';

const awkwardKey = fc.string({ unit: fc.constantFrom("'", '"', ')', ',', '-', ' ', 'a', '猫') });
const item = fc.record({ kind: fc.constantFrom('word', 'own'), key: awkwardKey });

test('keys that stand in a statement find the same cards as bound ones', async () => {
  const property = fc.asyncProperty(fc.array(item), fc.array(item), async (stored, others) => {
    const db = await newLearnerDatabase();
    const cards = stored.map((one) => ({ ...faceNumbered(1), ...one }));
    await addCards(db, cards, SOURCE.lesson, 1);
    const asked = [...stored.slice(1), ...others];
    const found = new Set(
      (await db.query(`SELECT kind, key FROM card WHERE ${isAmong(asked)}`)).map(itemId),
    );
    expect(found).toEqual(await findInDeck(db, asked));
    expect(stored.slice(1).every((one) => found.has(itemId(one)))).toBe(true);
  });
  await fc.assert(property, { seed: 14, numRuns: 30 });
});

test('a key with a NUL, as an address may have, is only an item without a card', async () => {
  const tally = await tallyItems(await newLearnerDatabase(), [{ kind: 'kanji', key: "\0')" }]);
  expect(tally).toEqual({ size: 1, unseen: 1, markable: 1, known: 0, learnt: 0 });
});

test('a card’s history goes by time, whatever the order of its ids', async () => {
  const db = await newLearnerDatabase();
  await db.batch(
    [2, 3, 1].map((day) => [
      'INSERT INTO review_log VALUES (NULL, 1, 3, ?, ?, 1, 3)',
      [day * 86_400_000, `1970-01-0${day + 1}`],
    ]),
  );
  expect((await getHistory(db, 1, 2)).map(({ day }) => day)).toEqual(['1970-01-04', '1970-01-03']);
});
