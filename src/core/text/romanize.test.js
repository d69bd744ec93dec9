import { romanize } from './romanize.js';

test.each([
  ['たべる', 'taberu'],
  ['とうきょう', 'toukyou'],
  ['くうき', 'kuuki'],
  ['おおきい', 'ookii'],
  ['コーヒー', 'kōhī'],
  ['しんぶん', 'shinbun'],
  ['きんえん', "kin'en"],
  ['ほんや', "hon'ya"],
  ['おんな', 'onna'],
  ['きって', 'kitte'],
  ['まっちゃ', 'matcha'],
  ['つづく', 'tsuzuku'],
  ['はなぢ', 'hanaji'],
  ['パーティー', 'pātī'],
  ['ファイア', 'faia'],
  ['ヴァイオリン', 'vaiorin'],
  ['きをつける', 'kiotsukeru'],
  ['あっ', 'a'],
  ['ねぇ', 'nee'],
  ['いすゞ', 'isuzu'],
  ['アイス・ティー', 'aisu tī'],
  ['こんにちは', 'konnichiwa'],
  ['はは', 'haha'],
])('%s is %s', (reading, romaji) => expect(romanize(reading)).toBe(romaji));

test.each([
  ['こんばんは', 'こんばんは', 'int', 'konbanwa'],
  ['実は', 'じつは', 'adv', 'jitsuwa'],
  ['は', 'は', 'prt', 'wa'],
  ['へ', 'へ', 'prt', 'e'],
  ['なくてはいけない', 'なくてはいけない', 'exp', 'nakutewaikenai'],
  ['花は桜木', 'はなはさくらぎ', 'exp', 'hanawasakuragi'],
  ['次から次へと', 'つぎからつぎへと', 'exp', 'tsugikaratsugieto'],
  ['ではまた', 'ではまた', 'exp', 'dewamata'],
  ['寄せては返す', 'よせてはかえす', 'v5s', 'yosetewakaesu'],
  ['当てはめる', 'あてはめる', 'v1', 'atehameru'],
  ['歯', 'は', 'n', 'ha'],
  ['いろは', 'いろは', 'n', 'iroha'],
  ['おはよう', 'おはよう', 'int', 'ohayou'],
  ['やはり', 'やはり', 'adv', 'yahari'],
  ['あはは', 'あはは', 'int', 'ahaha'],
  ['つぼにはまる', 'つぼにはまる', 'exp', 'tsubonihamaru'],
])('%s, read %s, as %s is %s', (headword, reading, pos, romaji) => {
  expect(romanize(reading, { headword, senses: [{ pos: [pos] }] })).toBe(romaji);
});
