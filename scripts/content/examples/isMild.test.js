import { isMild } from './isMild.js';

test.each([
  ['犯人は男を殺した。', 'The culprit did away with the man.'],
  ['犯人は男の命を奪った。', 'The culprit Murdered the man.'],
  ['全裸で泳いだ。', 'We swam with nothing on.'],
  ['彼は撃たれた。', 'He was shot.'],
  ['ちくしょう。', 'Oh, shit.'],
])('%s is kept off cards', (text, translation) => {
  expect(isMild({ text, translation })).toBe(false);
});

test.each([
  ['注文が殺到した。', 'Orders poured in.'],
  ['腕のいい助手がぶどうを切った。', 'A skilled assistant cut the grapes.'],
  ['新幹線が動き始めた。', 'The bullet train has begun to move.'],
])('%s is mild', (text, translation) => {
  expect(isMild({ text, translation })).toBe(true);
});
