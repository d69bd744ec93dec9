import fc from 'fast-check';
import { seededRandom } from '../../../scripts/chance/seededRandom.js';
import { answerRound, roundResult, startRound, withoutListening } from './round.js';

const questionOn = (name) => ({ ask: name, options: [name, 'x', 'y', 'z'], answer: 0 });

test('a round ends once each question is right, and counts only first answers', () => {
  const misses = fc.array(fc.nat(3), { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(misses, fc.integer(), (missesOf, seed) => {
      const random = seededRandom(seed);
      const asked = missesOf.map(() => 0);
      let round = startRound(missesOf.map((_, index) => questionOn(String(index))));
      while (round.waiting.length) {
        const [{ question, isRepeat }] = round.waiting;
        expect(question.options[question.answer]).toBe(question.ask);
        expect(isRepeat).toBe(asked[question.ask] > 0);
        const isMissed = asked[question.ask]++ < missesOf[question.ask];
        round = answerRound(round, isMissed ? null : question.answer, random);
      }
      expect(asked).toEqual(missesOf.map((count) => count + 1));
      expect(roundResult(round).right).toBe(missesOf.filter((count) => count === 0).length);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('listening that is left out is not counted, unless it had been answered', () => {
  const prompts = [{ speech: 'あ' }, { speech: 'い' }, { word: 'う', speech: 'う' }];
  const begun = startRound(prompts.map((prompt) => ({ ...questionOn('a'), prompt })));
  const round = withoutListening(answerRound(begun, null, Math.random));
  expect(round.waiting).toMatchObject([{ question: { prompt: { word: 'う' } } }]);
  expect(roundResult(round)).toMatchObject({ total: 2, right: 1, unheard: 1 });
});
