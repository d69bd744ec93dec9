import { parseMarkup } from '../../../src/core/text/markup.js';
import { loadTokenizer } from '../furigana/tokenizer.js';
import { fairAnswers } from './fairAnswers.js';

const answersFor = async (markup, listed) =>
  fairAnswers(
    { words: parseMarkup(markup), cue: '', also: [], near: [], ...listed },
    await loadTokenizer(),
  );

test.each([
  ['昨日[きのう] は {寒[さむ]くなかった です}。', 'さむくありませんでした さむくなかった'],
  ['撮[と]って {は いけません}。', 'はいけない はいけないです'],
  ['バス が {来[こ]なかった}。', 'きませんでした こなかったです'],
  ['学生[がくせい] {じゃ ない です} よ。', 'ではありません じゃない'],
  ['終[お]わる {わけ だ}。', 'わけです'],
  ['帰[かえ]る {しか ない}。', 'しかありません'],
  ['雨[あめ] {でしょう}。', 'だろう'],
  ['一緒[いっしょ] に {行[い]きましょう か}。', 'いこうか'],
  ['行[い]く {こと に なる} から、 急[いそ]ぐ。', 'ことになります'],
])('%s also takes %s', async (markup, answers) => {
  expect((await answersFor(markup)).fair).toEqual(expect.arrayContaining(answers.split(' ')));
});

test.each([
  ['{食[た]べた} こと が あります。', 'たべました'],
  ['うち へ {帰[かえ]る}。', 'かえます'],
  ['この 本[ほん] は {高[たか]い です}。', 'たかいだ'],
  ['学生[がくせい] {です} か。', 'だ'],
  ['時間[じかん] が {ありません}。', 'あらない'],
  ['水[みず] を 飲[の]み{ません}。', 'ない'],
  ['祖母[そぼ] は {元気[げんき] だった} よ。', 'げんきだりました'],
])('%s does not take %s', async (markup, answer) => {
  expect((await answersFor(markup)).fair).not.toContain(answer);
});

test('the cue itself and another pattern are only near, in either style', async () => {
  const { fair, near } = await answersFor('本[ほん] を {読[よ]みます}。', {
    cue: '読[よ]む',
    near: ['よんでいます'],
  });
  expect(fair).toEqual(['よみます']);
  expect(near).toEqual(expect.arrayContaining(['よむ', 'よんでいます', 'よんでいる']));
});

test('a near answer in kana does not bring in the forms of another verb', async () => {
  const { near } = await answersFor('九時[くじ] に {寝[ね]ます}。', { near: ['ねる'] });
  expect(near).toEqual(['ねる']);
});

test.each([
  ['無理[むり] {と いう もの だ}。', '', 'ってもんだ', 'ってもんです'],
  ['飲[の]む {わけ に は いきません}。', '', 'わけにもいきません', 'わけにもいかない'],
  ['朝[あさ] まで {読[よ]んで しまった}。', '読[よ]む', 'よんだ', 'よみました'],
])(
  'in %s, an answer in kana conjugates as the word that is meant',
  async (markup, cue, also, twin) => {
    expect((await answersFor(markup, { cue, also: [also] })).fair).toContain(twin);
  },
);
