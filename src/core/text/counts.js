import { readPairs, toHiragana } from './kana.js';
import { joinToCounter, numeralValue, readCount, readNumber } from './numbers.js';

/** Counters that are also other words, with their readings after a number. */
const COUNTERS = new Map(
  readPairs(`
    つ つ, 人 にん, 日 にち, 月 がつ, 年 ねん, 時 じ, 分 ふん, 秒 びょう, 円 えん, 本 ほん, 杯 はい,
    匹 ひき, 頭 とう, 歩 ほ, 足 そく, 通 つう, 着 ちゃく, 度 ど, 階 かい, 回 かい, 名 めい, 点 てん,
    位 い, 番 ばん, 台 だい, 件 けん, 社 しゃ, 割 わり, 倍 ばい, 歳 さい, 才 さい, 枚 まい, 冊 さつ,
    個 こ, 号 ごう, 代 だい, 話 わ, 巻 かん, 泊 はく, 勝 しょう, 敗 はい, 戦 せん, 期 き, 部 ぶ,
    時半 じはん, 分間 ふんかん, 時間 じかん, 年間 ねんかん, 週間 しゅうかん, 世紀 せいき, 学期 がっき,
    種類 しゅるい, 年生 ねんせい, 年度 ねんど, 年代 ねんだい, 周年 しゅうねん, 両 りょう,
    か月 かげつ, カ月 かげつ, ヶ月 かげつ, ヵ月 かげつ, 箇月 かげつ`),
);

/**
 * How a word is read after a number, if it is one of the counters known here or a borrowed unit.
 * @param {string} text
 * @param {string} following
 */
export function counterReading(text, following) {
  // ３分の１ is a fraction, not three minutes.
  if (text === '分' && /^の[0-9０-９一二三四五六七八九]/.test(following)) return 'ぶん';
  return /^[ァ-ヺー]+$/.test(text) ? toHiragana(text) : (COUNTERS.get(text) ?? null);
}

/**
 * @param {string} numeral In digits or kanji, or 何.
 * @param {{ text: string, reading: string } | null} counter
 * @param {string} preceding
 * @returns {string | null} Null for what is no single quantity.
 */
export function readNumeral(numeral, counter, preceding) {
  if (numeral === '何') return counter && joinToCounter('なん', counter);
  const value = numeralValue(numeral);
  // In 数万 and 何百 the numeral is only a part of the number.
  if (!value || /[数何]$/.test(preceding)) return null;
  if (value === 1 && counter?.text === '日' && preceding.endsWith('月')) return 'ついたち';
  return counter ? readCount(value, counter) : readNumber(value);
}
