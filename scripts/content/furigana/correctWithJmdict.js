/** @import { Lexicon, Option } from './lexicon.js' */
/** @import { Token } from './tokenizer.js' */
import _ from 'lodash';
import { needsReading } from '../../../src/core/text/fitReading.js';
import { toHiragana } from '../../../src/core/text/kana.js';
import { optionsFor } from './lexicon.js';
import { hasKanji } from '../../../src/core/text/markup.js';
import { textOf } from './tokenizer.js';

/** @typedef {{ entryId: number, form: string }} Link JMdict's word that a sentence illustrates. */

const MOST_TOKENS_A_WORD = 5;

/** @param {Token[]} tokens @returns {Token} */
function joinTokens(tokens) {
  const last = tokens[tokens.length - 1];
  const lead = textOf(tokens.slice(0, -1));
  const sounds = tokens.map(({ text, reading }) =>
    needsReading(text) ? reading : toHiragana(text),
  );
  const reading = sounds.includes(null) ? null : sounds.join('');
  return { text: lead + last.text, base: lead + last.base, reading, pos: last.pos };
}

/** Particles are left out, or 今日は would always be こんにちは. @param {Token} token */
const canCompound = ({ text, pos }) =>
  /^(名詞|接頭詞|動詞|形容詞)/.test(pos) && (hasKanji(text) || /^[おご]$/.test(text));

/**
 * The reading that JMdict supports: the tokenizer's own unless a commoner one exists, otherwise
 * the leading one. Null where entries disagree.
 * @param {Option[]} options
 * @param {string | null} heard
 */
function supportedReading(options, heard) {
  const likely = options.some(({ common }) => common) ? _.filter(options, 'common') : options;
  if (likely.some(({ reading }) => reading === heard)) return heard;
  const leading = _.uniqBy(_.uniqBy(_.filter(likely, 'usual'), 'entryId'), 'reading');
  return leading.length === 1 ? leading[0].reading : null;
}

/**
 * @param {Token} token A word that is neither linked nor part of a compound.
 * @param {Option[]} options
 */
function checkLoneWord({ text, reading, pos }, options) {
  // A name of one kanji, such as 博, can be read almost any way.
  if (pos.includes('固有名詞,人名') && text.length === 1) return null;
  // JMdict lacks most names, the voiced forms of suffixes, and most counts.
  const isBeyondJmdict =
    !options.length || /固有名詞|接尾|接頭/.test(pos) || /^[0-9０-９]/.test(text);
  if (reading && isBeyondJmdict) return reading;
  const supported = supportedReading(options, reading);
  // One kanji that the tokenizer reads oddly is often a sign that it split the text wrongly.
  return supported === reading || text.length > 1 ? supported : null;
}

/**
 * @param {Token[]} parts Neighbouring tokens.
 * @param {Lexicon} lexicon
 * @param {Link[]} links
 * @returns {Token[] | null} What should stand for them, or null if they are not one word.
 */
function readAsOneWord(parts, lexicon, links) {
  const word = joinTokens(parts);
  // The kanji of 来る changes its sound as it inflects, which only the tokenizer follows.
  if (!hasKanji(word.text) || word.base.endsWith('来る')) return parts.length === 1 ? parts : null;

  const options = optionsFor(lexicon, word);
  const linked = options.filter((option) =>
    links.some(({ entryId, form }) => entryId === option.entryId && form.startsWith(word.text)),
  );
  if (!linked.length) {
    if (parts.length === 1) return [{ ...word, reading: checkLoneWord(word, options) }];
    if (!options.length || !parts.every(canCompound)) return null;
  }

  const reading = supportedReading(linked.length ? linked : options, word.reading);
  if (reading && reading === word.reading) return parts.map((part) => ({ ...part, settled: true }));
  // A link from a rare homograph is sometimes misplaced: 夕食 as ゆうげ, 少女 as おとめ.
  const isCommon = (/** @type {string | null} */ sound) =>
    options.some((option) => option.common && option.reading === sound);
  const isSuspect = isCommon(word.reading) && !isCommon(reading);
  return [{ ...word, reading: isSuspect ? null : reading, settled: true }];
}

/**
 * Checks the tokenizer's readings against JMdict, longest word first. JMdict knows compounds that
 * the tokenizer splits (誕生日 is not たんじょう and ひ), and which word each sentence illustrates.
 * @param {Token[]} tokens
 * @param {Lexicon} lexicon
 * @param {Link[]} links
 * @returns {Token[]}
 */
export function correctWithJmdict(tokens, lexicon, links) {
  /** @type {Token[]} */
  const corrected = [];
  for (let start = 0; start < tokens.length;) {
    let end = Math.min(start + MOST_TOKENS_A_WORD, tokens.length);
    let word;
    while (!(word = readAsOneWord(tokens.slice(start, end), lexicon, links))) end -= 1;
    corrected.push(...word);
    start = end;
  }
  return corrected;
}
