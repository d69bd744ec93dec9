import fc from 'fast-check';
import { wordListKey } from './indexKeys.js';
import { encodeWordList, ranksOfWord, startsWord } from './wordList.js';

test('the lists give the entries of a word, and tell whether any word starts so', () => {
  const text = fc.string({ unit: fc.constantFrom(...'あい1𠮟𠀋'), minLength: 1, maxLength: 4 });
  const property = fc.property(fc.array(text, { size: 'medium' }), text, (all, wanted) => {
    const words = all.map((word, at) => ({ word, freqRank: at + 1 }));
    const grouped = [...Map.groupBy(words, ({ word }) => wordListKey(word))];
    const lists = new Map(grouped.map(([key, listed]) => [key, encodeWordList(listed)]));
    expect([...lists].flat().every((stored) => stored.isWellFormed())).toBe(true);
    expect(ranksOfWord(lists, wanted)).toEqual(
      words.filter(({ word }) => word === wanted).map(({ freqRank }) => freqRank),
    );
    if (all.some((word) => word.startsWith(wanted)) && wanted.length >= 2) {
      expect(startsWord(lists, wanted)).toBe(true);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
