import fc from 'fast-check';
import { EDGE, joinTerms, lineAt, nthTerm, splitTerms, termAt } from './terms.js';

test('each term is kept once, on the first of its lines', () => {
  const onLine = fc.tuple(fc.nat(8), fc.stringMatching(/^[a-cあ ]{1,4}$/));
  const property = fc.property(fc.array(onLine), (placed) => {
    const terms = joinTerms([[0, '語'], ...placed]);
    expect(splitTerms(terms).sort()).toEqual(
      [...new Set(['語', ...placed.map(([, term]) => term)])].sort(),
    );
    for (const [, term] of placed) {
      const position = terms.indexOf(EDGE + term + EDGE);
      const lines = placed.filter(([, other]) => other === term).map(([line]) => line);
      expect([termAt(terms, position), lineAt(terms, position)]).toEqual([
        term,
        Math.min(...lines),
      ]);
    }
  });
  fc.assert(property, { seed: 2 });
});

test('nthTerm counts as splitTerms does, also over empty lines', () => {
  const terms = joinTerms([
    [0, '脂'],
    [0, 'あぶら'],
    [1, 'tallow'],
    [4, 'fat of meat'],
    [7, 'x'],
  ]);
  expect(splitTerms(terms).map((_, at) => nthTerm(terms, at))).toEqual([
    '脂',
    'あぶら',
    'tallow',
    'fat of meat',
    'x',
  ]);
});
