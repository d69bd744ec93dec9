import Papa from 'papaparse';
import { deckTable } from './deckTable.js';
import { readList } from './readList.js';
import { toRow } from './row.js';

test.each([
  '[sound:neko.mp3]',
  'the {{c1::cat}}',
  '猫[ねこ;h]',
  'code:\n```\nx\n```',
  '=1+1',
  '<b>bold</b> &amp; "quoted", too',
])('an exported note imports as it was written: %j', (note) => {
  const card = { kind: 'own', key: '猫', headword: '猫', reading: 'ねこ', meaning: 'cat' };
  const [sheet] = readList(deckTable([{ ...card, state: 'new', note }]));
  expect(sheet.rows.map((cells) => toRow(cells, sheet))).toMatchObject([
    { word: '猫', item: 'own:猫', note },
  ]);
});

test('Anki finds a Front and a Back by name, and takes nothing for tags', () => {
  const card = {
    kind: 'word',
    key: '1',
    headword: 'ためらう',
    spelling: '躊躇う',
    reading: 'ためらう',
    meaning: 'to hesitate',
    note: 'mine',
  };
  const [, , names, row] = Papa.parse(deckTable([card], false)).data;
  expect(names.slice(0, 3)).toEqual(['#columns:Front', 'Back', 'Tags']);
  expect(row.slice(0, 3)).toEqual(['躊躇う', 'ためらう\nto hesitate\nmine', '']);
  expect(names).not.toContain('Due');
});
