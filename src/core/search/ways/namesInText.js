// Finds the names in a text that was split into words, and what is then still unknown.
/** @import { Name } from '../../names/nameList.js' */
/** @import { Dictionary } from '../ways.js' */

/**
 * @typedef {{ start: number, end: number }} Span
 * @typedef {Span & { isEveryday: boolean }} WordSpan
 * @typedef {Span & { name: Name }} NameSpan
 * @typedef {Span & { letters: string }} RomajiSpan
 */

const LONGEST = 8;
const RUN = /[\p{Script=Han}々ヶ]+|[ァ-ヺー]+/gu;
const TITLE = /^ ?(?:さん|さま|様|くん|君|ちゃん|氏|先生|先輩|[部課社店]長|駅|と申します)/;
const KANA_BEFORE_TITLE = /(?<=^|[はがのとに])[ぁ-ゖ]{3,5}?(?=さん|くん|ちゃん)/g;
const LETTERS = /[\p{L}][\p{L}\p{M}\p{N}'-]*/gu;

/** @param {Span} a @param {Span} b */
export const overlaps = (a, b) => a.start < b.end && b.start < a.end;

/** @param {Span} inner @param {Span} outer */
export const isWithin = (inner, outer) => inner.start >= outer.start && inner.end <= outer.end;

/** @param {string} text @param {RegExp} pattern @returns {Span[]} */
const spansOf = (text, pattern) =>
  [...text.matchAll(pattern)].map(({ 0: found, index }) => ({
    start: index,
    end: index + found.length,
  }));

/** The stretches of letters that none of the spans has. @param {string} text @param {Span[]} spans */
export function gapsIn(text, spans) {
  const left = text.split('');
  for (const { start, end } of spans) left.fill(' ', start, end);
  return spansOf(left.join(''), LETTERS);
}

/**
 * Whether a stretch that spells a name is likelier that than the words which it was split into.
 * @param {Span} span @param {string} text @param {WordSpan[]} words
 */
function mayBeName(span, text, words) {
  const covered = words.filter((word) => overlaps(word, span));
  if (covered.some((word) => word.start < span.start)) return false;
  // A title may have been cut wrongly, as in 新|宿駅. But 皆さん is a word.
  if (TITLE.test(text.slice(span.end))) {
    return !covered.some((word) => word.start === span.start && word.end > span.end);
  }
  if (!covered.every((word) => isWithin(word, span))) return false;
  if (covered.length === 1 && isWithin(span, covered[0])) return !covered[0].isEveryday;
  return !covered.some(({ start, end, isEveryday }) => isEveryday && end - start > 1);
}

/** Every stretch of a run of kanji, and a run of katakana whole. @param {string} text @param {Span} run */
function stretchesOf(text, run) {
  if (/[ァ-ヴ]/.test(text[run.start])) return [run];
  const stretches = [];
  for (let start = run.start; start < run.end; start++) {
    for (let end = Math.min(run.end, start + LONGEST); end > start; end--) {
      if (end - start > 1 || TITLE.test(text.slice(end))) stretches.push({ start, end });
    }
  }
  return stretches;
}

/**
 * @param {string} text
 * @param {WordSpan[]} words
 * @param {RomajiSpan[]} inRomaji The words that the text was made from, if it was typed so.
 * @param {Dictionary} dictionary
 * @returns {Promise<NameSpan[]>} In order. Of two that start together, the longer is taken.
 */
export async function namesInText(text, words, inRomaji, dictionary) {
  const typed = inRomaji.filter(
    (span) =>
      span.letters.length > 2 &&
      (TITLE.test(text.slice(span.end))
        ? mayBeName(span, text, words)
        : !words.some((word) => word.isEveryday && isWithin(span, word))),
  );
  const written = spansOf(text, RUN)
    .flatMap((run) => stretchesOf(text, run))
    .concat(gapsIn(text, words), spansOf(text, KANA_BEFORE_TITLE))
    .filter((span) => mayBeName(span, text, words))
    .map((span) => ({ ...span, letters: text.slice(span.start, span.end) }));
  const spans = [...typed, ...written].sort((a, b) => a.start - b.start || b.end - a.end);
  const found = await dictionary.names(spans.map(({ letters }) => letters));

  /** @type {NameSpan[]} */
  const names = [];
  spans.forEach(({ start, end }, at) => {
    const span = { start, end, name: found[at][0] };
    if (span.name && !names.some((other) => overlaps(other, span))) names.push(span);
  });
  return names;
}
