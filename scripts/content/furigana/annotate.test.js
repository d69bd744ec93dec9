import { DatabaseSync } from '../../sqlite/nodeDatabase.js';
import { sentenceAnnotator } from './annotate.js';
import { splitterOf } from '../split/splitterOf.js';
import { loadTokenizer } from './tokenizer.js';

let tokenize;
beforeAll(async () => (tokenize = await loadTokenizer()));

let lastId = 0;
function entry(spelling, reading, { common = true, sentences = [] } = {}) {
  const form = (text) => ({ text, tags: [], onlyFor: null, priorities: common ? ['ichi1'] : [] });
  return { id: ++lastId, spellings: [form(spelling)], readings: [form(reading)], sentences };
}

const starter = new DatabaseSync('build/test/content.db', { readOnly: true });
afterAll(() => starter.close());
const splitByStarter = splitterOf(starter);

const annotate = (sentence, entries = [], split = splitByStarter) =>
  sentenceAnnotator(
    entries,
    tokenize,
    split,
  )(sentence)
    .map(({ text, reading }) => (reading ? `${text}[${reading}]` : text))
    .join('');

/** With no second opinion. */
const annotateAlone = (sentence, entries) => annotate(sentence, entries, () => []);

test.each([
  '予約[よやく]を取[と]り消[け]しました。',
  '友達[ともだち]が来[こ]ない。',
  '二人[ふたり]で歩[ある]く。',
  'ペンを３本[さんぼん]と紙[かみ]を１０枚[じゅうまい]ください。',
  '４月[しがつ]１日[ついたち]の９時[くじ]に会[あ]う。',
  '１２月[じゅうにがつ]に３日[みっか]も休[やす]む。',
  '１日[いちにち]に２[ふた]つ食[た]べる。',
  '１，５００円[せんごひゃくえん]です。',
  '３分[さんぶん]の１[いち]が残[のこ]る。',
  '何本[なんぼん]ありますか。',
  '何[なに]を読[よ]みますか。',
  '試験[しけん]を行[おこな]った。',
  'ひらがなとカタカナだけ。',
])('reads %s', (annotated) => {
  expect(annotate(annotated.replace(/\[.*?\]/g, ''))).toBe(annotated);
});

test.each([
  ['a word that only its meaning could settle', 'これは辛い魚[さかな]だ。'],
  ['kanji that nothing knows', '鱻がいる。'],
  ['a decimal', '１．５倍になる。'],
  ['a lone kanji that only one of them reads', '今朝[けさ]は露が降[お]りた。'],
])('gives no reading to %s', (_, annotated) => {
  expect(annotate(annotated.replace(/\[.*?\]/g, ''))).toBe(annotated);
});

test('reads a compound as JMdict does', () => {
  expect(annotateAlone('芋焼酎がある。', [entry('芋焼酎', 'いもじょうちゅう')])).toBe(
    '芋焼酎[いもじょうちゅう]がある。',
  );
});

test('makes no compound with a particle', () => {
  expect(annotate('今日は暑い。', [entry('今日は', 'こんにちは')])).toBe(
    '今日[きょう]は暑[あつ]い。',
  );
});

test('reads a word, inflected, as the entry that the sentence illustrates', () => {
  const text = 'カレーが辛かった。';
  const entries = [
    entry('辛い', 'つらい'),
    entry('辛い', 'からい', { sentences: [{ text, form: '辛かった' }] }),
  ];
  expect(annotateAlone(text, entries)).toBe('カレーが辛[から]かった。');
});

test('doubts a link to a rare homograph of a common word', () => {
  const text = '夕食にする。';
  const rare = entry('夕食', 'ゆうげ', { common: false, sentences: [{ text, form: '夕食' }] });
  expect(annotateAlone(text, [entry('夕食', 'ゆうしょく'), rare])).toBe(text);
});

test('reads kanji that the tokenizer does not know', () => {
  expect(annotateAlone('𩸽𩸽', [entry('𩸽𩸽', 'ほっけ')])).toBe('𩸽𩸽[ほっけ]');
});

test.each([
  ['何の本ですか。', /^何(\[なん\])?の/],
  ['日本へ行った。', /^日本(\[にほん\])?へ/],
  ['十分ほど寝た。', /^十分(\[じゅっぷん\])?ほど/],
  ['駅の角を曲がる。', /角(\[かど\])?を/],
  ['いつか君は分かる。', /君(\[きみ\])?は/],
  ['十分に寝た。', /^十分(\[じゅうぶん\])?に/],
])('a close call in %s is read rightly or not at all', (sentence, pattern) => {
  expect(annotate(sentence)).toMatch(pattern);
});
