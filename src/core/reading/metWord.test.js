import { meaningsOf, metAs, surroundingsOf } from './metWord.js';

const form = (text) => ({ text, tags: [], onlyFor: null });
const sense = (gloss, note = null) => ({ glosses: [gloss], pos: [], tags: [], note, onlyFor: [] });
const entry = (spellings, readings, more) => ({
  headword: spellings[0] ?? readings[0],
  reading: readings[0],
  spellings: spellings.map(form),
  readings: readings.map(form),
  courseMeaning: null,
  course: null,
  ...more,
});

const NA = entry([], ['な'], {
  senses: [
    sense('don’t', 'prohibitive; used with dictionary form of verb'),
    sense('do', 'imperative; used with -masu stem of verb'),
    sense('hey'),
    sense('isn’t it?', 'used at sentence end'),
  ],
});

test.each([
  ['天気だな。', { firstClass: 'aux-v', form: null }, 'isn’t it?'],
  ['「寒いな」', { firstClass: 'adj-i', form: null }, 'isn’t it?'],
  ['食べたな', { firstClass: 'v1', form: 'past' }, 'isn’t it?'],
  ['食べな！', { firstClass: 'v1', form: 'stem' }, 'do'],
  ['行くな！', { firstClass: 'v5k-s', form: null }, 'don’t'],
  ['な、いいだろ', undefined, 'hey'],
])('the な of %s leads with the sense whose note suits its place', (text, before, meaning) => {
  const start = text.indexOf('な');
  const lookups = [
    { start: 0, end: start, candidates: [before] },
    { start, end: start + 1 },
  ];
  const meanings = meaningsOf(NA, surroundingsOf(text, lookups, lookups[1]));
  expect(meanings[0].text).toBe(meaning);
  expect(meanings).toHaveLength(4);
});

test('the course’s meaning leads, and a sense that only repeats it is not offered', () => {
  const senses = [sense('to attach'), sense('to keep a diary')];
  const word = entry(['付ける'], ['つける'], { courseMeaning: 'to attach; to put on', senses });
  expect(meaningsOf(word, {})).toMatchObject([
    { text: 'to attach; to put on', sense: null },
    { text: 'to keep a diary', sense: 1 },
  ]);
});

test.each([
  ['付けました', [['付ける', '着ける'], ['つける']], '付ける', 'つける', [null, 'つける']],
  ['着けて', [['付ける', '着ける'], ['つける']], '着ける', 'つける', ['着ける', 'つける']],
  ['ツケた', [['付ける'], ['つける', 'ツケる']], 'つける', 'つける', ['ツケる', 'つける']],
  ['ネコ', [['猫'], ['ねこ']], 'ねこ', 'ねこ', ['ネコ', 'ねこ']],
  ['ﾃﾚﾋﾞ', [[], ['テレビ']], 'てれび', 'てれび', [null, 'テレビ']],
  ['明日', [['明日'], ['あした', 'あす']], '明日', 'あす', ['明日', 'あす']],
  ['会社', [['会社'], ['かいしゃ']], '会社', 'がいしゃ', [null, 'かいしゃ']],
])('the card of %s has the dictionary form as it was met', (written, forms, term, heard, face) => {
  const sentence = `{${written}}。`;
  expect(metAs(entry(...forms), { term, reading: heard }, { written, sentence })).toEqual({
    spelling: face[0],
    reading: face[1],
    sentence,
  });
});
