import { parseMarkup } from '../../../src/core/text/markup.js';
import { measureFurigana } from './measureFurigana.js';

test('furigana are measured on the sentences that need them and that the reference has', () => {
  const ours = ['猫[ねこ]だ', '犬[けん]だ', '鳥だ', 'はい', '魚[さかな]だ'].flatMap(parseMarkup);
  const reference = { 猫だ: 'ネコだ', 犬だ: 'いぬだ', 鳥だ: 'とりだ', はい: 'はい' };
  expect(measureFurigana(ours, new Map(Object.entries(reference)))).toEqual({
    compared: 3,
    right: 2,
    words: 3,
    read: 2,
  });
});
