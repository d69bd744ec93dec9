import fc from 'fast-check';
import { seededRandom } from '../../../scripts/chance/seededRandom.js';
import { drawDrill, tasksOf } from './drill.js';
import { FORM_POINTS } from './forms.js';

const word = (headword, reading, pos) => ({ headword, reading, pos: pos.split(' '), meaning: '' });
const WORDS = [
  word('行く', 'いく', 'v5k-s vi'),
  word('書く', 'かく', 'v5k vt'),
  word('食べる', 'たべる', 'v1 vt'),
  word('降る', 'ふる', 'v5r vi'),
  word('高い', 'たかい', 'adj-i'),
  word('本', 'ほん', 'n'),
];
const tasksFor = (points) => WORDS.flatMap((one) => tasksOf(one, new Set(points)));
const shown = (questions) => questions.map(({ solution }) => solution.word);

test('a round has ten different forms, and always the one that was missed', () => {
  fc.assert(
    fc.property(fc.integer(), (seed) => {
      const missed = new Set(['v5k-s Te form']);
      const round = drawDrill(tasksFor(FORM_POINTS), missed, seededRandom(seed));
      expect(new Set(round.map(({ solution }) => solution.note)).size).toBe(10);
      expect(shown(round)).toContain('行って');
    }),
    { seed: 1 },
  );
});

test('only the forms that the learner has met are asked', () => {
  const round = drawDrill(tasksFor(['te-form']), new Set(), seededRandom(1));
  expect(shown(round).sort()).toEqual(['書いて', '行って', '降って', '食べて']);
});

test('nobody is asked for “let’s rain”, nor to copy the word', () => {
  expect(tasksOf(WORDS[3], new Set(['volitional-form', 'dictionary-form']))).toEqual([]);
});

test('a phrase is not drilled', () => {
  expect(tasksOf(word('じゃない', 'じゃない', 'exp adj-i'), new Set(FORM_POINTS))).toEqual([]);
});
