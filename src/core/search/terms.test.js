import fc from 'fast-check';
import { joinTerms, nthTerm, splitTerms } from './terms.js';

test('each term can be picked out alone, whichever lines are empty', () => {
  const onLine = fc.tuple(fc.nat(8), fc.stringMatching(/^[a-cあ ]{1,4}$/));
  const property = fc.property(fc.array(onLine), (placed) => {
    const terms = joinTerms([[0, '語'], ...placed]);
    const all = splitTerms(terms);
    expect(all.map((_, index) => nthTerm(terms, index))).toEqual(all);
  });
  fc.assert(property, { seed: 2 });
});
