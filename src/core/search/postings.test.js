import fc from 'fast-check';
import { decodePostings, encodePostings } from './postings.js';

test('any ascending numbers come back, from printable ASCII', () => {
  const ascending = fc.array(fc.nat()).map((numbers) => numbers.sort((a, b) => a - b));
  fc.assert(
    fc.property(ascending, (numbers) => {
      const text = encodePostings(numbers);
      expect(text).toMatch(/^[!-~]*$/);
      expect(decodePostings(text)).toEqual(numbers);
    }),
    { seed: 1 },
  );
});
