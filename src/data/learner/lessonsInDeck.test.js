import fc from 'fast-check';
import _ from 'lodash';
import { faceNumbered, newLearnerDatabase } from '../../../testing/learnerFile.js';
import { SOURCE } from '../../core/review/card.js';
import { GOOD } from '../../core/review/scheduler.js';
import { addCards, getCard, removeCards } from './cards.js';
import { blankNotes, countInDeck, recallNotes } from './lessonsInDeck.js';
import { saveReview } from './reviews.js';

const WORDS = _.range(6).map(faceNumbered);
const LESSONS = _.chunk(WORDS, 3).map((items) => ({ items }));

async function countsIn(db, notes) {
  await countInDeck(db, LESSONS, notes);
  return LESSONS.map((lesson) => notes.counts.get(lesson));
}

test('recalled counts are true, however cards have come and gone between two looks', async () => {
  const changes = fc.array(fc.constantFrom(...WORDS), { maxLength: 5 });
  const property = fc.asyncProperty(fc.array(changes), async (sittings) => {
    const db = await newLearnerDatabase();
    const deck = new Set();
    let now = 0;
    for (const words of sittings) {
      for (const word of words) {
        if (deck.delete(word)) await removeCards(db, [(await getCard(db, word)).id]);
        else await addCards(db, [word], SOURCE.lesson, deck.add(word) && ++now);
      }
      const truth = LESSONS.map(({ items }) => items.filter((item) => deck.has(item)).length);
      expect(await countsIn(db, await recallNotes(db))).toEqual(truth);
      expect(await countsIn(db, blankNotes())).toEqual(truth);
    }
  });
  await fc.assert(property, { seed: 8, numRuns: 150 });
});

test('a card that comes in the middle of a count, and goes again, is not remembered', async () => {
  const db = await newLearnerDatabase();
  const notes = await recallNotes(db);
  await addCards(db, [WORDS[0]], SOURCE.lesson, 1);
  await countInDeck(db, LESSONS, notes);
  await removeCards(db, [(await getCard(db, WORDS[0])).id]);
  expect(await countsIn(db, await recallNotes(db))).toEqual([0, 0]);
});

test('a grade does not have the lessons counted again', async () => {
  const db = await newLearnerDatabase();
  await addCards(db, WORDS, SOURCE.lesson, 1);
  const notes = await recallNotes(db);
  await saveReview(db, await getCard(db, WORDS[5]), GOOD, 2);
  expect(await recallNotes(db)).toBe(notes);
});

test('the text of an own card cannot pass for a word of a lesson', async () => {
  const db = await newLearnerDatabase();
  await addCards(db, [{ ...WORDS[0], kind: 'own', key: 'a\tword:0' }], SOURCE.import, 1);
  expect(await countsIn(db, await recallNotes(db))).toEqual([0, 0]);
});
