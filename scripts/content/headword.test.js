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
  ['the first spelling', entryOf(['会う', '逢う'], ['あう']), '会う あう'],
  ['kana with no spelling', entryOf([], ['テレビ']), 'テレビ テレビ'],
  [
    'kana for a word usually so written',
    entryOf(['沢山'], ['たくさん'], [IN_KANA]),
    'たくさん たくさん',
  ],
  [
    'kanji when only a later sense is in kana',
    entryOf(['見る'], ['みる'], [{}, IN_KANA]),
    '見る みる',
  ],
  ['no rare spelling', entryOf(['明い:io', '明るい'], ['あかるい']), '明るい あかるい'],
  ['kana over a search-only spelling', entryOf(['咖哩:sK'], ['カレー']), 'カレー カレー'],
  ['a reading that the spelling has', entryOf(['猫'], ['ネコ>', 'ねこ']), '猫 ねこ'],
  [
    'kanji when the kana sense belongs to another reading',
    entryOf(['後'], ['あと', 'のち'], [{ ...IN_KANA, onlyFor: ['のち'] }, {}]),
    '後 あと',
  ],
])('chooses %s', (_, entry, expected) => {
  const { headword, reading } = chooseHeadword(entry);
  expect(`${headword} ${reading}`).toBe(expected);
});
