import { keyWordsOf } from './phrases.js';

test.each([
  "it's okay",
  "I'm hungry",
  "I don't understand",
  "can't eat",
  "where's the toilet",
  "I'd like to check in",
  "I've lost my passport",
  "I'll take it",
  "it won't open",
  "we're full",
])('“%s” has the same key words without its apostrophe', (text) =>
  expect(keyWordsOf(text.replace("'", ''))).toEqual(keyWordsOf(text)),
);

test('a word that only looks like a contraction is kept', () => {
  expect(keyWordsOf('want cantor image')).toEqual(['want', 'cantor', 'image']);
  expect(keyWordsOf('my id')).toEqual(['id']);
  expect(keyWordsOf('feel ill today')).toContain('ill');
});
