import { deckTable } from './deckTable.js';
import { readList } from './readList.js';

test.each([
  '[sound:neko.mp3]',
  'the {{c1::cat}}',
  '猫[ねこ;h]',
  'code:\n```\nx\n```',
  '=1+1',
  '<b>bold</b> &amp; "quoted", too',
])('an exported note imports as it was written: %j', (note) => {
  const card = { kind: 'own', key: '猫', headword: '猫', reading: 'ねこ', meaning: 'cat' };
  const { rows, rowOf } = readList(deckTable([{ ...card, state: 'new', note }]));
  expect(rows.map(rowOf)).toMatchObject([{ word: '猫', item: 'own:猫', note }]);
});
