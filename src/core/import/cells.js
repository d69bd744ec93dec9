import { toHiragana } from '../text/kana.js';
import { parseRuby } from '../text/ruby.js';

/** Ruby becomes bracket furigana. @param {string} html */
const textOfHtml = (html) =>
  parseRuby(html)
    .map(({ text, reading }) => (reading ? `${text}[${reading}]` : text))
    .join('');

/** A tag that is closed, one that needs no closing, or an entity. "a <b> c" is only text. */
const MARKUP = /<\/\w+>|<(?:br|hr|img)\b|&#?\w+;/i;

/** As Migaku writes it: 学校[がっこう;h]. */
const PITCH_IN_FURIGANA = /(\[[ぁ-ヺー]+);[a-z\d,]*\]/g;

/** A cell that a spreadsheet would run as a formula, or one that looks like such a cell guarded. */
export const FORMULA = /^'*[=+\-@\t\r]/;

/** @param {string} cell */
export const withoutGuard = (cell) =>
  cell[0] === "'" && FORMULA.test(cell) ? cell.slice(1) : cell;

/**
 * What a person sees in a cell.
 * @param {string} cell @param {boolean} isHtml
 */
export function cellText(cell, isHtml) {
  const unguarded = withoutGuard(cell);
  const shown = isHtml && MARKUP.test(unguarded) ? textOfHtml(unguarded) : unguarded;
  return shown
    .replace(/\[(?:sound|anki):[^\][]*\]|[\0\u200B\uFEFF]/g, '')
    .replace(PITCH_IN_FURIGANA, '$1]')
    .replace(/\{\{c\d+::([^{}]*?)(?:::[^{}]*)?\}\}/g, '$1')
    .trim();
}

/** @param {string} text */
export const onOneLine = (text) => text.replace(/\s+/g, ' ').trim();

/** @param {string} text */
export const isKana = (text) => /^[ぁ-ゖーゝゞ]+$/.test(toHiragana(text));

/** Anki's furigana reach back to a space, which is not shown. Without one, kanji end the reach. */
const FURIGANA = /(?: ([^\s[\]]{1,30})|([^\s[\]ぁ-ゖァ-ヺー]{1,30}))\[([ぁ-ゖァ-ヺー]+)\]/gu;
const WHOLE_WORD = /^([^\s[\]]+)\[([ぁ-ゖァ-ヺー]+(?:[(（][ぁ-ゖ]+[)）])?)\]$/u;

/**
 * Parts 生[い]き 返[かえ]る, or 食べる[たべる], into its writing and its reading.
 * @param {string} text
 * @returns {{ writing: string, reading: string | null }}
 */
export function partFurigana(text) {
  if (!text.includes('[')) return { writing: text, reading: null };
  const [, whole, wholeReading] = text.match(WHOLE_WORD) ?? [];
  // In お茶[ちゃ] the furigana are only the kanji's.
  if (whole && (!isKana(whole[0]) || wholeReading[0] === whole[0])) {
    return { writing: whole, reading: wholeReading };
  }
  const writing = text.replace(FURIGANA, '$1$2');
  return { writing, reading: writing === text ? null : text.replace(FURIGANA, '$3') };
}
