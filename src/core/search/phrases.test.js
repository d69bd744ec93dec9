import { keyWordsOf } from './phrases.js';

test.each(["it's okay", "I'm hungry", "I don't understand", "can't eat", "where's the toilet"])(
  '“%s” has the same key words without its apostrophe',
  (text) => expect(keyWordsOf(text.replace("'", ''))).toEqual(keyWordsOf(text)),
);

test('a word that only looks like a contraction is kept', () => {
  expect(keyWordsOf('want cantor image')).toEqual(['want', 'cantor', 'image']);
});
