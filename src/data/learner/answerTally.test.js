import { newLearnerDatabase } from '../../../testing/learnerFile.js';
import { getTallies, tallyAnswer } from './answerTally.js';

test('a tally counts answers and mistakes, and a mistake ends the run', async () => {
  const db = await newLearnerDatabase();
  const [kana, word, unasked] = [
    { kind: 'kana', key: 'あ' },
    { kind: 'word', key: '1' },
    { kind: 'word', key: '2' },
  ];
  await db.batch([true, true, false, true].flatMap((isRight) => tallyAnswer(kana, isRight, 5)));
  await db.batch(tallyAnswer(word, false, 6));
  expect(await getTallies(db, [kana, word, unasked])).toEqual({
    'kana:あ': { answers: 4, mistakes: 1, rightInARow: 1 },
    'word:1': { answers: 1, mistakes: 1, rightInARow: 0 },
  });
});
