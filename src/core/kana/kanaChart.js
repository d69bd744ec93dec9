import { hepburnOf, toHiragana, toKatakana } from '../text/kana.js';

/**
 * @typedef {(typeof SCRIPTS)[number]} Script
 * @typedef {{ title: string, rows: (string | null)[][] }} ChartGroup Null keeps a column's place.
 */

export const SCRIPTS = /** @type {const} */ (['hiragana', 'katakana']);

/** @param {Script} script */
export const scriptName = (script) => (script === 'hiragana' ? 'Hiragana' : 'Katakana');

/** @param {string} key @returns {Script} */
export const scriptOf = (key) => (/[ぁ-ゖ]/.test(key) ? 'hiragana' : 'katakana');

/** @param {string} text In hiragana. @param {Script} script */
export const inScript = (text, script) => (script === 'katakana' ? toKatakana(text) : text);

/** @param {string} consonants Kana that end in i. */
export const combinationsOf = (consonants) =>
  [...consonants].map((kana) => [...'ゃゅょ'].map((small) => kana + small));

const BASIC =
  'あいうえお かきくけこ さしすせそ たちつてと なにぬねの はひふへほ まみむめも や・ゆ・よ らりるれろ わ・・・を ん・・・・';
const DAKUTEN = 'がぎぐげご ざじずぜぞ だぢづでど ばびぶべぼ ぱぴぷぺぽ';

/** @type {Record<Script, string[][]>} */
export const SPECIAL_ROWS = {
  hiragana: [['っ', 'おう', 'えい']],
  katakana: [
    ['ッ', 'ー', 'ティ', 'ディ'],
    ['ファ', 'フィ', 'フェ', 'フォ'],
    ['シェ', 'チェ', 'ウェ', 'ウォ'],
  ],
};

/** @param {Script} script @returns {ChartGroup[]} */
export function kanaChart(script) {
  /** @param {string} table */
  const rowsOf = (table) =>
    inScript(table, script)
      .split(' ')
      .map((row) => [...row].map((kana) => (kana === '・' ? null : kana)));
  return [
    { title: 'Basic', rows: rowsOf(BASIC) },
    { title: 'Dakuten', rows: rowsOf(DAKUTEN) },
    {
      title: 'Combinations',
      rows: combinationsOf('きしちにひみりぎじびぴ').map((row) =>
        row.map((kana) => inScript(kana, script)),
      ),
    },
    { title: 'Small kana and long vowels', rows: SPECIAL_ROWS[script] },
  ];
}

/** In the chart's order. @param {Script} script */
export const kanaKeys = (script) =>
  kanaChart(script).flatMap(({ rows }) => rows.flat().filter((key) => key !== null));

/** Those that share a sound with another show how they are typed. @type {Record<string, string>} */
const LABELS = {
  ぢ: 'ji (di)',
  づ: 'zu (du)',
  を: 'o (wo)',
  ん: 'n',
  っ: 'pause',
  ー: 'long',
  おう: 'ou',
  えい: 'ei',
};

/** Its romaji, or its name where it has no sound of its own. @param {string} key */
export const kanaLabel = (key) => LABELS[toHiragana(key)] ?? hepburnOf(toHiragana(key)) ?? key;
