import { parseMarkup } from '../../../src/core/text/markup.js';
import { CONTENT_DIR, readCourse } from '../course/readCourse.js';
import { loadTokenizer } from '../furigana/tokenizer.js';
import { fairAnswers } from './fairAnswers.js';
import { styleFinder } from './lastWord.js';

let findStyles;
beforeAll(async () => {
  findStyles = styleFinder(readCourse(CONTENT_DIR).words, await loadTokenizer());
});

const answersFor = (markup, listed) =>
  fairAnswers({ words: parseMarkup(markup), cue: '', also: [], near: [], ...listed }, findStyles);

test.each([
  ['昨日[きのう] は {寒[さむ]くなかった です}。', 'さむくありませんでした さむくなかった'],
  ['撮[と]って {は いけません}。', 'はいけない はいけないです'],
  ['バス が {来[こ]なかった}。', 'きませんでした こなかったです'],
  ['学生[がくせい] {じゃ ない です} よ。', 'じゃありません じゃない'],
  ['終[お]わる {わけ だ}。', 'わけです'],
  ['帰[かえ]る {しか ない}。', 'しかありません'],
  ['勝[か]てる {わけ なんて ない}。', 'わけなんてありません'],
  ['時間[じかん] を 守[まも]った {こと が ない}。', 'ことがありません'],
  ['心[こころ] は 変[か]わる {もの だ}。', 'もの ものです'],
  ['一緒[いっしょ] に {行[い]きましょう か}。', 'いこうか'],
  ['行[い]く {こと に なる} から、 急[いそ]ぐ。', 'ことになります'],
])('%s also takes %s', (markup, answers) => {
  expect(answersFor(markup).fair).toEqual(expect.arrayContaining(answers.split(' ')));
});

test.each([
  ['{食[た]べた} こと が あります。', 'たべました'],
  ['うち へ {帰[かえ]る}。', 'かえます'],
  ['この 本[ほん] は {高[たか]い です}。', 'たかいだ'],
  ['学生[がくせい] {です} か。', 'だ'],
  ['時間[じかん] が {ありません}。', 'あらない'],
  ['水[みず] を 飲[の]み{ません}。', 'ない'],
  ['勝[か]てる {わけ なんて ない}。', 'わけなんてません'],
  ['祖母[そぼ] は {元気[げんき] だった} よ。', 'げんきだりました'],
])('%s does not take %s', (markup, answer) => {
  expect(answersFor(markup).fair).not.toContain(answer);
});

test('the cue itself and another pattern are only near, in either style', () => {
  const { fair, near } = answersFor('本[ほん] を {読[よ]みます}。', {
    cue: '読[よ]む',
    near: ['よんでいます'],
  });
  expect(fair).toEqual(['よみます']);
  expect(near).toEqual(expect.arrayContaining(['よむ', 'よんでいます', 'よんでいる']));
});

test('a near answer in kana does not bring in the forms of another verb', () => {
  const { near } = answersFor('九時[くじ] に {寝[ね]ます}。', { near: ['ねる'] });
  expect(near).toEqual(['ねる', 'ねるのです']);
});

test.each([
  ['無理[むり] {と いう もの だ}。', '', 'ってもんだ', 'ってもんです'],
  ['飲[の]む {わけ に は いきません}。', '', 'わけにもいきません', 'わけにもいかない'],
  ['朝[あさ] まで {読[よ]んで しまった}。', '読[よ]む', 'よんだ', 'よみました'],
])('in %s, an answer in kana conjugates as the word that is meant', (markup, cue, also, twin) => {
  expect(answersFor(markup, { cue, also: [also] }).fair).toContain(twin);
});

test.each([
  ['雨[あめ] が {降[ふ]った}。', 'きちゃいました', 'きちゃった きちゃったのです'],
  ['毎日[まいにち] {走[はし]る}。', 'どりょくします', 'どりょくする どりょくするのです'],
  ['そう {話[はな]した}。', 'いいました', 'いった いったのです'],
  ['これ で {いい}。', 'もんだいない', 'もんだいありません もんだいないです もんだいないのです'],
  ['帰[かえ]る {ほか ない}。', 'しかない', 'しかありません しかないです しかないのです'],
  ['学生[がくせい] {です}。', 'ではございません', ''],
  ['もう {ご覧[らん] に なりました} か。', 'みました', 'みた みたのです'],
])('in %s, %s gives only real forms', (markup, answer, forms) => {
  const own = answersFor(markup).near;
  const { near } = answersFor(markup, { near: [answer] });
  expect(near.filter((one) => one !== answer && !own.includes(one)).join(' ')).toBe(forms);
});
