import { chooseHeadword } from './headword.js';

/** "為る:rK" is a form with its tag; "やく>訳" a reading of one spelling; "ネコ>" of none. */
function entryOf(spellings, readings, senses = [{}]) {
  const toForm = (form) => {
    const [, text, tag, onlyFor] = form.match(/^([^:>]+)(?::(\w+))?(?:>(.*))?$/);
    return { text, tags: tag ? [tag] : [], onlyFor: onlyFor?.split(',').filter(Boolean) ?? null };
  };
  return {
    spellings: spellings.map(toForm),
    readings: readings.map(toForm),
    senses: senses.map((sense) => ({ tags: [], onlyFor: [], ...sense })),
  };
}
const IN_KANA = { tags: ['uk'] };

test.each([
  ['the first spelling', entryOf(['会う', '逢う'], ['あう']), [], '会う あう'],
  ['kana with no spelling', entryOf([], ['テレビ']), [], 'テレビ テレビ'],
  [
    'kana for a word usually so written',
    entryOf(['沢山'], ['たくさん'], [IN_KANA]),
    [],
    'たくさん たくさん',
  ],
  [
    'kanji when only a later sense is in kana',
    entryOf(['見る'], ['みる'], [{}, IN_KANA]),
    [],
    '見る みる',
  ],
  ['no rare spelling', entryOf(['明い:io', '明るい'], ['あかるい']), [], '明るい あかるい'],
  ['kana over a search-only spelling', entryOf(['咖哩:sK'], ['カレー']), [], 'カレー カレー'],
  ['a reading that the spelling has', entryOf(['猫'], ['ネコ>', 'ねこ']), [], '猫 ねこ'],
  ['the listed reading', entryOf(['明日'], ['あした', 'あす']), ['あす'], '明日 あす'],
  [
    'the spelling of the listed reading',
    entryOf(['丸', '円'], ['まる', 'えん>円']),
    ['えん'],
    '円 えん',
  ],
  ['no listed reading that is gone', entryOf(['幹'], ['みき']), ['かん'], '幹 みき'],
  [
    'no listed reading that is search-only',
    entryOf([], ['タイヤ', 'タイア:sk']),
    ['タイア'],
    'タイヤ タイヤ',
  ],
  [
    'kanji when the kana sense belongs to another reading',
    entryOf(['後'], ['のち', 'あと'], [{ ...IN_KANA, onlyFor: ['のち'] }, {}]),
    ['あと'],
    '後 あと',
  ],
])('chooses %s', (_, entry, listedReadings, expected) => {
  const { headword, reading } = chooseHeadword(entry, listedReadings);
  expect(`${headword} ${reading}`).toBe(expected);
});
