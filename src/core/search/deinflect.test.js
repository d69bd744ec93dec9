import { deinflect } from './deinflect.js';

test.each([
  ['見ました', '見る', 'v1', 'polite past'],
  ['食べませんでした', '食べる', 'v1', 'polite negative past'],
  ['食べましょう', '食べる', 'v1', 'polite volitional'],
  ['食べろ', '食べる', 'v1', 'imperative'],
  ['食べるな', '食べる', 'v1', 'negative imperative'],
  ['食べれる', '食べる', 'v1', 'potential'],
  ['食べさせられた', '食べる', 'v1', 'causative passive/potential past'],
  ['食べたくなかった', '食べる', 'v1', 'desire negative past'],
  ['食べないでください', '食べる', 'v1', 'negative request'],
  ['食べてる', '食べる', 'v1', 'progressive'],
  ['食べちゃった', '食べる', 'v1', 'completion past'],
  ['食べたら', '食べる', 'v1', 'conditional'],
  ['食べ', '食べる', 'v1', 'stem'],
  ['くれ', 'くれる', 'v1-s', 'imperative'],
  ['言わなければ', '言う', 'v5u', 'negative conditional'],
  ['買っとく', '買う', 'v5u', '"in advance"'],
  ['問うた', '問う', 'v5u-s', 'past'],
  ['書いて', '書く', 'v5k', 'te form'],
  ['書かず', '書く', 'v5k', 'negative'],
  ['行った', '行く', 'v5k-s', 'past'],
  ['行かなきゃ', '行く', 'v5k-s', '"must"'],
  ['行かなければなりません', '行く', 'v5k-s', 'polite "must"'],
  ['泳いだ', '泳ぐ', 'v5g', 'past'],
  ['話せる', '話す', 'v5s', 'potential'],
  ['待たされる', '待つ', 'v5t', 'causative passive'],
  ['死ねば', '死ぬ', 'v5n', 'conditional'],
  ['遊ぼう', '遊ぶ', 'v5b', 'volitional'],
  ['進んでいます', '進む', 'v5m', 'polite progressive'],
  ['飲んじゃう', '飲む', 'v5m', 'completion'],
  ['見つかった', '見つかる', 'v5r', 'past'],
  ['分かんない', '分かる', 'v5r', 'negative'],
  ['入ってはいけない', '入る', 'v5r', '"must not"'],
  ['なかった', 'ある', 'v5r-i', 'negative past'],
  ['いらっしゃいます', 'いらっしゃる', 'v5aru', 'polite'],
  ['ください', 'くださる', 'v5aru', 'imperative'],
  ['こない', 'くる', 'vk', 'negative'],
  ['来い', '来る', 'vk', 'imperative'],
  ['した', 'する', 'vs-i', 'past'],
  ['せず', 'する', 'vs-i', 'negative'],
  ['愛さない', '愛する', 'vs-s', 'negative'],
  ['信じます', '信ずる', 'vz', 'polite'],
  ['勉強する', '勉強', 'vs', 'with する'],
  ['勉強をしました', '勉強', 'vs', 'polite past'],
  ['運転できない', '運転', 'vs', 'potential negative'],
  ['高かったです', '高い', 'adj-i', 'polite past'],
  ['高くありません', '高い', 'adj-i', 'polite negative'],
  ['高ければ', '高い', 'adj-i', 'conditional'],
  ['よかった', 'いい', 'adj-ix', 'past'],
  ['かっこよくない', 'かっこいい', 'adj-ix', 'negative'],
  ['静かじゃなかった', '静か', 'adj-na', 'negative past'],
  ['静かな', '静か', 'adj-na', 'before a noun'],
  ['学生でした', '学生', 'n', 'polite past'],
  ['でした', 'だ', 'cop', 'polite past'],
])('%s is %s (%s), %s', (text, word, wordClass, form) => {
  expect(deinflect(text)).toContainEqual(expect.objectContaining({ word, wordClass, form }));
});

test.each([
  ['行いて', '行く', 'v5k-s'],
  ['書って', '書く', 'v5k'],
  ['書か', '書く', 'v5k'],
  ['帰ます', '帰る', 'v5r'],
  ['食べった', '食べる', 'v1'],
  ['飲んた', '飲む', 'v5m'],
  ['きない', 'くる', 'vk'],
  ['すない', 'する', 'vs-i'],
  ['いかった', 'いい', 'adj-ix'],
  ['高いだった', '高い', 'adj-i'],
  ['食べますない', '食べる', 'v1'],
  ['った', 'る', 'v5r'],
  ['食べる', '食べる', 'v1'],
])('%s is no form of %s (%s)', (text, word, wordClass) => {
  expect(deinflect(text)).not.toContainEqual(expect.objectContaining({ word, wordClass }));
});

test.each(['させ', 'られ', 'て', 'たく'])('an endless chain of %s gives few guesses', (link) => {
  expect(deinflect(`食べ${link.repeat(48)}ない`).length).toBeLessThan(300);
});

test('an imperative with よ is no form of the potential', () => {
  expect(deinflect('待てよ').find(({ word }) => word === '待つ').form).toBe('imperative');
});
