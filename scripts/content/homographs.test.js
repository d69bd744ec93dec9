import { lookalikeFinder } from './homographs.js';

const entry = (id, headword, reading, spellingTags = []) => ({
  id,
  headword,
  reading,
  common: true,
  courseMeaning: `meaning ${id}`,
  spellings: [{ text: '辛い', tags: spellingTags }],
});

test('a word usually written in kana is a lookalike of its usual kanji, not of a rare one', () => {
  const entries = [
    entry(1, '辛い', 'からい'),
    entry(2, 'つらい', 'つらい'),
    entry(3, 'づらい', 'づらい', ['rK']),
  ];
  const lookalikesOf = lookalikeFinder(entries, new Map());
  expect(entries.map(lookalikesOf)).toEqual([
    [{ reading: 'つらい', meaning: 'meaning 2' }],
    [],
    [],
  ]);
});
