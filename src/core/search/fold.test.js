import fc from 'fast-check';
import { englishTerms, fold } from './fold.js';

test.each([
  ['full-width Latin', 'ＳＵＳＨＩ', 'sushi'],
  ['half-width katakana', 'ｶﾞｯｺｳ', 'がっこう'],
  ['katakana', 'コーヒー', 'こーひー'],
  ['a combining dakuten', 'か\u3099き', 'がき'],
  ['a spacing dakuten', 'か゛き', 'がき'],
  ['a combining macron', 'to\u0304ri', 'tōri'],
  ['a curly apostrophe', 'kin’en', "kin'en"],
  ['ideographic spaces', '\u3000post\u3000\u3000office\u3000', 'post office'],
  ['a space in Japanese', 'お げんき', 'おげんき'],
  ['a middle dot', 'アイス・ティー', 'あいすてぃー'],
  ['a hyphen for ー', 'コ-ヒ-', 'こーひー'],
  ['zero-width characters', '\uFEFF食\u200Bべる', '食べる'],
  ['a variation selector', '葛\u{E0100}', '葛'],
  ['NUL', 'ne\0ko', 'neko'],
  ['half a character', '猫\uD83D', '猫'],
  ['a line end', 'eat\r\n', 'eat'],
  ['a full stop', '食べる。', '食べる'],
  ['a question mark', 'where？', 'where'],
  ['quotes', '“eat”', 'eat'],
  ['Japanese quotes', '「猫」。', '猫'],
  ["a textbook's tilde", '〜たい', 'たい'],
])('folds %s', (_, typed, folded) => expect(fold(typed)).toBe(folded));

test.each(['が', 'きゃ', 'っ', '%', '_', "'", '"', '\\', '?', '。', '😀', '𠮟'])(
  'keeps %s',
  (text) => expect(fold(text)).toBe(text),
);

test('plain words fold as they do when padded, which takes the long way', () => {
  const plain = fc.string({ unit: fc.constantFrom(...'aZ9 ぁゖァヶヴー々一鿿'), minLength: 1 });
  fc.assert(
    fc.property(plain, (text) => fold(text) === fold(`\u200B${text}`)),
    { seed: 1, numRuns: 2000 },
  );
});

test('leaves nothing that the stored terms or index keys use as a mark', () => {
  const anyText = fc.string({ unit: 'binary', maxLength: 20 });
  fc.assert(
    fc.property(anyText, (text) => !/[\t\n\rA-Z]/.test(fold(text))),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  ['to take (a bath)', 'take', 'take a bath'],
  ['(the) sun', 'sun', 'sun'],
  ['an apple', 'apple', 'apple'],
  ['dog (canis (lupus) familiaris)', 'dog', 'dog canis lupus familiaris'],
  ['ice-cream', 'ice cream', 'ice cream'],
  ['café', 'cafe', 'cafe'],
  ['(humble)', 'humble', 'humble'],
  ['to', 'to', 'to'],
  ['today', 'today', 'today'],
  ['()', '()', '()'],
])('compares "%s" as "%s" and "%s"', (gloss, short, full) => {
  expect(englishTerms(gloss)).toEqual({ short, full });
});
