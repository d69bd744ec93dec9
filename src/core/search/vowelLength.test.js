import fc from 'fast-check';
import { shortenVowels, withAnyLength } from './vowelLength.js';

const fits = (typed, word) => new RegExp(`^${withAnyLength(typed)}$`).test(word);

test.each([
  ['とうきょう', 'ときょ'],
  ['こーひー', 'こひ'],
  ['おおきい', 'おき'],
  ['せんせい', 'せんせい'],
  ['かう', 'かう'],
])('%s shortens to %s', (long, short) => expect(shortenVowels(long)).toBe(short));

test.each([
  ['ときょ', 'とうきょう', true],
  ['とうきょ', 'とうきょう', true],
  ['らめん', 'らーめん', true],
  ['こうこう', 'ここ', false],
  ['きて', 'きって', false],
])('%s fitting %s is %s', (typed, word, expected) => expect(fits(typed, word)).toBe(expected));

test('words that fit have one short form, which the index relies on', () => {
  const kana = fc.string({ unit: fc.constantFrom(...'こうおーき'), minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(kana, kana, (a, b) => !fits(a, b) || shortenVowels(a) === shortenVowels(b)),
    { seed: 1, numRuns: 5000 },
  );
});
