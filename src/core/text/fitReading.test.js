import fc from 'fast-check';
import { fitReading } from './fitReading.js';

test('leaves kana bare, katakana too', () => {
  expect(fitReading('消しゴム', 'けしごむ')).toEqual([
    { text: '消', reading: 'け' },
    { text: 'しゴム' },
  ]);
});

test('keeps a word whole when it could be split in two ways', () => {
  expect(fitReading('物の怪', 'もののけ')).toEqual([{ text: '物の怪', reading: 'もののけ' }]);
});

test("refuses a reading that the word's kana contradict", () => {
  expect(fitReading('食べる', 'くう')).toBeNull();
});

test('the segments always spell the word and its reading', () => {
  const kana = fc.string({ unit: fc.constantFrom(...'のかり'), minLength: 1, maxLength: 3 });
  const pieces = fc.array(fc.tuple(fc.constantFrom('山', '川々', '𠮟'), kana, kana), {
    minLength: 1,
    maxLength: 3,
  });
  fc.assert(
    fc.property(pieces, (parts) => {
      const word = parts.map(([kanji, , ending]) => kanji + ending).join('');
      const sound = parts.map(([, reading, ending]) => reading + ending).join('');
      const segments = fitReading(word, sound);
      expect(segments.map(({ text }) => text).join('')).toBe(word);
      expect(segments.map(({ text, reading }) => reading ?? text).join('')).toBe(sound);
    }),
    { seed: 1 },
  );
});
