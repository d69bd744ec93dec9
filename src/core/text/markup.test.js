import { kanaText, parseMarkup, plainText } from './markup.js';
import { romanizeSentence } from './romanizeSentence.js';

test('a sentence is read word by word, with its furigana and its mark', () => {
  const words = parseMarkup('お茶[ちゃ] を {飲[の]みます}。');
  expect(words).toEqual([
    [{ text: 'お' }, { text: '茶', reading: 'ちゃ' }],
    [{ text: 'を' }],
    [{ text: '飲', reading: 'の', marked: true }, { text: 'みます', marked: true }, { text: '。' }],
  ]);
  expect([plainText(words.flat()), kanaText(words.flat())]).toEqual([
    'お茶を飲みます。',
    'おちゃをのみます。',
  ]);
});

test.each([
  ['母[はは] は 部屋[へや] へ 行[い]きました。', 'haha wa heya e ikimashita.'],
  ['歯[は] を みがきます。', 'ha o migakimasu.'],
  ['{実[じつ] は}、 コーヒー が 好[す]き です か？', 'jitsu wa, kōhī ga suki desu ka?'],
  ['「こんにちは。」 と 言[い]って ください。', '“konnichiwa.” to itte kudasai.'],
  ['金曜日[きんようび] で は ありません。', "kin'youbi de wa arimasen."],
])('the romaji of %s', (markup, romaji) => {
  expect(romanizeSentence(parseMarkup(markup))).toBe(romaji);
});
