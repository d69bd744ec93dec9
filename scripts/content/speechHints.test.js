import { parseMarkup } from '../../src/core/text/markup.js';
import { modelEntry } from '../../testing/content/modelDictionary.js';
import { loadTokenizer } from './furigana/tokenizer.js';
import { speechHints } from './speechHints.js';

function common(entry) {
  for (const form of [...entry.spellings, ...entry.readings]) form.priorities = ['ichi1'];
  return entry;
}
const ENTRIES = {
  bridge: common(modelEntry('橋 はし', 'bridge')),
  pons: modelEntry('橋 きょう', 'pons'),
  blade: modelEntry('刃 は', 'blade'),
  sword: common(modelEntry('刃 やいば', 'sword')),
  topic: modelEntry('は', 'topic marker', { pos: 'prt' }),
  laugh: modelEntry('は', 'ha', { pos: 'int' }),
};

let speech;
beforeAll(async () => {
  const tokenize = await loadTokenizer();
  speech = speechHints({ kind: 'full', entries: Object.values(ENTRIES), tokenize });
});

test.each([
  ['bridge', null],
  ['pons', 'きょう'],
  ['blade', 'ハ'],
  ['topic', 'わ'],
  ['laugh', 'ハ'],
])('the word for %s is handed over as %s', (name, spoken) => {
  expect(speech.word(ENTRIES[name])).toBe(spoken);
});

test.each([
  ['橋[はし] を 渡[わた]ります。', null],
  ['一日[いちにち] に 三回[さんかい] 飲[の]みます。', 'いちにちに三回飲みます。'],
  ['この 刃[は] は 薄[うす]い。', 'このハは薄い。'],
])('the sentence %s is handed over as %s', (markup, spoken) => {
  expect(speech.sentence(parseMarkup(markup).flat())).toBe(spoken);
});
