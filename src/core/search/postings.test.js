import fc from 'fast-check';
import { decodePostings, encodePostings, postingsInBucket, underFingerprint } from './postings.js';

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

test('a bucket gives the postings of one fingerprint', () => {
  const numbers = [underFingerprint(0, 9), underFingerprint(7, 3), underFingerprint(7, 500_000)];
  expect(postingsInBucket(encodePostings(numbers), 7)).toEqual([3, 500_000]);
});
