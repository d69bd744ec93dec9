import { otherForms } from './otherForms.js';

const form = (text, tags = [], onlyFor = null) => ({ text, tags, onlyFor });

test('each reading stands with the spellings that it reads, and search-only forms stay hidden', () => {
  const entry = {
    headword: '甲',
    reading: 'こう',
    spellings: [form('甲'), form('乙', ['rK']), form('丙', ['sK'])],
    readings: [
      form('こう'),
      form('おつ', [], ['乙']),
      form('かん', ['ok'], ['甲']),
      form('こお', ['sk']),
    ],
  };
  expect(otherForms(entry)).toEqual([
    { text: '乙', tags: ['rK'], readings: ['こう', 'おつ'] },
    { text: 'かん', tags: ['ok'], readings: [] },
  ]);
});
