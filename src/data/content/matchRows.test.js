import { modelDictionary, modelEntry } from '../../../testing/content/modelDictionary.js';
import { readList } from '../../core/import/readList.js';
import { toRow } from '../../core/import/row.js';
import { matchRows } from './matchRows.js';

const RARE = { common: false };
const db = modelDictionary([
  modelEntry('交渉 こうしょう', 'negotiations'),
  modelEntry('工廠 こうしょう', 'arsenal', RARE),
  modelEntry('高層 こうそう', 'high-rise'),
  modelEntry('高僧 こうそう', 'high priest', RARE),
  modelEntry('松毬 まつかさ', 'pine cone', RARE),
  modelEntry('角 かく', 'angle / horn (in heraldry)', { tatoebaCount: 100 }),
  modelEntry('角 つの', 'horn; antler'),
  modelEntry('Ｔシャツ ティーシャツ', 'T-shirt'),
]);

test.each([
  ['まつかさ', 'word 松毬 まつかさ'],
  ['まつかさ,a pine cone', 'word 松毬 まつかさ'],
  ['まつかさ,my neighbour', 'own まつかさ '],
  ['こうしょう,arsenal', 'word 工廠 こうしょう'],
  ['こうしょう', 'word 交渉 こうしょう'],
  ['こうしょう,Verhandlung', 'own こうしょう '],
  ['こうそう,high priest', 'word 高僧 こうそう'],
  ['こうそう,high building', 'word 高層 こうそう'],
  ['角,horn', 'word 角 つの'],
  ['Tシャツ T-shirt', 'word Ｔシャツ ティーシャツ'],
])('%s is %s', async (text, card) => {
  const [sheet] = readList(text);
  const [{ card: found }] = await matchRows(db, [toRow(sheet.rows[0], sheet)]);
  const { kind, headword, reading } = found;
  expect(`${kind} ${headword} ${reading}`).toBe(card);
});
