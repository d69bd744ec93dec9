import fc from 'fast-check';
import { unbreakableRuns } from './lineBreaks.js';
import { plainText } from './markup.js';

test('punctuation, small kana and numbers stay with their neighbours', () => {
  const segments = [
    { text: '「' },
    { text: '毎朝', reading: 'まいあさ' },
    { text: '、10ページちょっと。」' },
  ];
  expect(unbreakableRuns(segments).map(plainText)).toEqual([
    '「毎朝、',
    '10',
    'ペー',
    'ジ',
    'ちょっ',
    'と。」',
  ]);
});

test('no text or reading is lost', () => {
  const segment = fc.record(
    { text: fc.string({ unit: 'grapheme', minLength: 1 }), reading: fc.constant('よ') },
    { requiredKeys: ['text'] },
  );
  const property = fc.property(fc.array(segment), (segments) => {
    const units = unbreakableRuns(segments).flat();
    expect(plainText(units)).toBe(plainText(segments));
    expect(units.filter(({ reading }) => reading)).toEqual(
      segments.filter(({ reading }) => reading),
    );
  });
  fc.assert(property, { seed: 6 });
});

test.each(['👨‍👩‍👧', '👍🏽', '🇯🇵', 'café', 'ｶﾞ', '葛\u{E0100}'])('%s is drawn as one piece', (text) => {
  expect(unbreakableRuns([{ text }])).toEqual([[{ text }]]);
});
