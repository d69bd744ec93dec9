/** @import { Token } from './tokenizer.js' */
import { toHiragana } from '../../../src/core/text/kana.js';
import {
  joinToCounter,
  numeralValue,
  readCount,
  readNumber,
} from '../../../src/core/text/numbers.js';
import { textOf } from './tokenizer.js';

/** Counters that the tokenizer mistakes for other words, with their readings after a number. */
const COUNTERS = new Map(
  Object.entries({
    つ: 'つ',
    人: 'にん',
    日: 'にち',
    月: 'がつ',
    年: 'ねん',
    時: 'じ',
    分: 'ふん',
    本: 'ほん',
    杯: 'はい',
    匹: 'ひき',
    頭: 'とう',
    歩: 'ほ',
    足: 'そく',
    通: 'つう',
    着: 'ちゃく',
    度: 'ど',
    分間: 'ふんかん',
    時間: 'じかん',
    年間: 'ねんかん',
    週間: 'しゅうかん',
    世紀: 'せいき',
    学期: 'がっき',
    種類: 'しゅるい',
    年生: 'ねんせい',
  }),
);

const NUMERAL = /^[0-9０-９〇一二三四五六七八九十百千万億兆]+$/;
const NUMBER_PUNCTUATION = /^[,.，．、・:：/／]$/;

/**
 * The tokenizer knows some counts as one word, such as ３月 and ２つ, and takes １２月 for １ and ２月.
 * @param {Token} token
 * @returns {Token[]}
 */
function splitCount(token) {
  const parts = token.text.match(/^([0-9０-９一二三四五六七八九十]+)([つ月日人])$|^(日)(間)$/);
  if (!parts || token.pos.includes('人名')) return [token];
  return parts
    .slice(1)
    .filter(Boolean)
    .map((text) => ({
      text,
      base: text,
      reading: text === '間' ? 'かん' : (COUNTERS.get(text) ?? null),
      pos: '名詞,接尾',
    }));
}

/** @param {Token[]} tokens @param {number} start @returns {number} Where the numeral there ends. */
function endOfNumeral(tokens, start) {
  /** @param {number} at */
  const isNumeral = (at) => NUMERAL.test(tokens[at]?.text ?? '');
  let end = start;
  while (isNumeral(end)) {
    end += NUMBER_PUNCTUATION.test(tokens[end + 1]?.text) && isNumeral(end + 2) ? 2 : 1;
  }
  return end;
}

/** @param {Token | undefined} token @param {string} following The text after it. */
function asCounter(token, following) {
  if (!token) return null;
  const { text, pos } = token;
  // ３分の１ is a fraction, not three minutes.
  if (text === '分' && /^の[0-9０-９一二三四五六七八九]/.test(following))
    return { text, reading: 'ぶん' };
  if (/^[ァ-ヺー]+$/.test(text)) return { text, reading: toHiragana(text) };
  const reading = COUNTERS.get(text) ?? (pos.includes('助数詞') ? token.reading : null);
  return reading ? { text, reading } : null;
}

/**
 * @param {string} numeral
 * @param {{ text: string, reading: string } | null} counter
 * @param {string} preceding
 */
function readNumeral(numeral, counter, preceding) {
  const value = numeralValue(numeral);
  // In 数万 and 何百 the numeral is only a part of the number.
  if (!value || /[数何]$/.test(preceding)) return null;
  if (value === 1 && counter?.text === '日' && preceding.endsWith('月')) return 'ついたち';
  return counter ? readCount(value, counter) : readNumber(value);
}

/**
 * Makes one token of each number and its counter. The tokenizer reads them sign by sign, so that
 * 二人 comes out as ににん and １０分 as いちぜろふん.
 * @param {Token[]} sentence
 * @returns {Token[]}
 */
export function readCounts(sentence) {
  const tokens = sentence.flatMap(splitCount);
  /** @type {Token[]} */
  const read = [];
  for (let start = 0, end; start < tokens.length; start = end) {
    const isHowMany = tokens[start].text === '何';
    end = isHowMany ? start + 1 : endOfNumeral(tokens, start);
    const counter = asCounter(tokens[end], textOf(tokens.slice(end + 1)));
    if (end === start || (isHowMany && !counter)) {
      read.push(tokens[start]);
      end = start + 1;
      continue;
    }
    const numeral = textOf(tokens.slice(start, end));
    const text = numeral + (counter?.text ?? '');
    const reading =
      isHowMany && counter
        ? joinToCounter('なん', counter)
        : readNumeral(numeral, counter, textOf(read));
    read.push({ text, base: text, reading, pos: '名詞,数' });
    if (counter) end += 1;
  }
  return read;
}
