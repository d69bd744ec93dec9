import { MAX_QUERY_LENGTH, queryState } from './query.js';

test.each([
  ['nothing', '', 'blank'],
  ['spaces', ' \u3000\t', 'blank'],
  ['invisible characters', '\u200B\0', 'blank'],
  ['one letter', 'a', 'ready'],
  ['punctuation', '?', 'ready'],
  ['the most characters', 'あ'.repeat(MAX_QUERY_LENGTH), 'ready'],
  ['as many that take two units each', '𠮟'.repeat(MAX_QUERY_LENGTH), 'ready'],
  ['a word in much space', `${' '.repeat(5000)}eat`, 'ready'],
  ['one character too many', 'あ'.repeat(MAX_QUERY_LENGTH + 1), 'tooLong'],
  ['a megabyte', 'a'.repeat(2 ** 20), 'tooLong'],
])('%s', (_, text, state) => expect(queryState(text)).toBe(state));
