// How speech shortens and roughens the forms of `conjugations.js`.

/**
 * The classes that it applies to, the ending that it replaces, and then a row of that table.
 * A space separates alternatives.
 * @typedef {[bases: string, from: string, name: string, endings: string, becomes?: string]} Contraction
 */

/** The last two vowels of an adjective run together: すごい is すげえ, and 知らない is 知らねえ. */
const FUSED = 'ないね たいて さいせ かいけ がいげ らいれ ばいべ まいめ ごいげ どいで そいせ ろいれ';
const FUSED_TO_I = 'るいり むいみ ついち';

/** @param {string} table @param {string[]} vowels @returns {Contraction[]} */
const fused = (table, vowels) =>
  table.split(' ').map((item) => {
    const endings = vowels.map((vowel) => item[2] + vowel).join(' ');
    return ['adj-i', item.slice(0, 2), 'rough', endings, 'plain'];
  });

/** The classes of godan verbs, each with its ending, and that ending's vowel as あ and お. */
const GODAN = [
  ['v5u', 'うわお'],
  ['v5k v5k-s', 'くかこ'],
  ['v5g', 'ぐがご'],
  ['v5s', 'すさそ'],
  ['v5t', 'つたと'],
  ['v5b', 'ぶばぼ'],
  ['v5m', 'むまも'],
  ['v5r', 'るらろ'],
];

/** The verbs that end in る, which becomes ん before a nasal. @type {[string, string, string][]} */
const ENDING_IN_RU = [
  ['v1 v1-s v5r v5r-i', 'る', ''],
  ['vs-i', 'する', 'す'],
  ['vk', 'くる', 'く'],
  ['vk', '来る', '来'],
];

/** @returns {Contraction[]} */
export const contractions = () => [
  ...fused(FUSED, ['え', 'ぇ', 'ー']),
  ...fused(FUSED_TO_I, ['い', 'ぃ', 'ー']),
  ['adj-i', 'い', 'exclamation', 'っ'], // 寒っ
  ...GODAN.flatMap(
    ([bases, [u, a, o]]) =>
      /** @type {Contraction[]} */ ([
        [bases, u, 'volitional', `${o} ${o}ー ${o}っか`], // 行こっか
        [bases, u, 'rough negative', `${a}ね`], // 知らね
      ]),
  ),
  ['v1', 'る', 'volitional', 'よー よっか'],
  ['v1 v5r v5r-i', 'る', 'conditional', 'りゃ'],
  ['v5k v5k-s', 'く', 'conditional', 'きゃ'], // 行きゃ
  ['vs-i', 'する', 'volitional', 'しよ しよー しよっか'],
  ['vs-i', 'する', 'conditional', 'すりゃ'],
  ['vs-i', 'する', 'negative', 'せん せえへん せーへん'],
  ['vs-i', 'する', 'negative past', 'せんかった', 'ta'],
  ...ENDING_IN_RU.flatMap(
    ([bases, from, stem]) =>
      /** @type {Contraction[]} */ ([
        [bases, from, 'explanatory', `${stem}んだ ${stem}んの ${stem}んじゃ ${stem}んねん`], // やってんだ
        [bases, from, 'polite explanatory', `${stem}んです`, 'polite'],
        [bases, from, '"probably"', `${stem}んだろ ${stem}んだろう ${stem}んでしょ`],
        [bases, from, 'negative imperative', `${stem}んな`], // ふざけんな
      ]),
  ),
  ['v5r', 'る', '"must"', 'んなきゃ んなくちゃ'], // 帰んなきゃ
  ['v1 v1-s', 'れる', 'negative', 'んない', 'adj-i'], // 信じらんない
  ['v5u', 'う', 'Kansai te form', 'うて', 'te'],
  ['v5u', 'う', 'Kansai past', 'うた', 'ta'],
  ['nai stem', '', 'negative', 'ひん'],
  ['nai stem', '', '"must"', 'んと なあかん'],
  ['masu stem', '', 'casual imperative', 'な たまえ'], // 食べな
  ['masu stem', '', 'scornful', 'やがる', 'v5r'],
  ['masu', 'ます', 'drawn out', 'まーす'],
  ['te', '', 'completion past', 'もうた もた', 'ta'], // 忘れてもうた
  ['te', '', 'favour', 'やる', 'v5r'],
  ['te', '', 'polite progressive', 'はる らっしゃる', 'v5aru'],
  ['te', 'て', 'progressive', 'とる', 'v5r'], // 知っとる
  ['te', 'で', 'progressive', 'どる', 'v5r'],
  ['te', 'て', 'favour', 'たげる', 'v1'], // 教えたげる
  ['te', 'て', 'te form with は', 'ちゃ'],
  ['te', 'で', 'te form with は', 'じゃ'],
];
