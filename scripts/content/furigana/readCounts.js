/** @import { Token } from './tokenizer.js' */
import { counterReading, readNumeral } from '../../../src/core/text/counts.js';
import { textOf } from './tokenizer.js';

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
      reading: text === '間' ? 'かん' : counterReading(text, ''),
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
  const reading =
    counterReading(text, following) ?? (pos.includes('助数詞') ? token.reading : null);
  return reading ? { text, reading } : null;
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
    const reading = readNumeral(numeral, counter, textOf(read));
    read.push({ text, base: text, reading, pos: '名詞,数' });
    if (counter) end += 1;
  }
  return read;
}
