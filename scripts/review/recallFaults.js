import { exampleOf, plainlyShown } from '../../src/core/review/cardContent.js';
import { isRecalled } from '../../src/core/review/recall.js';
import { toHiragana } from '../../src/core/text/kana.js';
import { kanaText } from '../../src/core/text/markup.js';
import { romanize } from '../../src/core/text/romanize.js';

/** What a Japanese keyboard needs, where that is not the romaji that is shown. @type {Record<string, string>} */
const KEYS = {
  ん: 'nn',
  ー: '-',
  っ: 'xtu',
  を: 'wo',
  ぢ: 'di',
  づ: 'du',
  は: 'ha',
  てぃ: 'thi',
  でぃ: 'dhi',
};

/** @param {string} kana */
const morae = (kana) => toHiragana(kana).match(/.[ぁぃぅぇぉゃゅょ]?/gu) ?? [];

/** @param {string} kana */
const onKeyboard = (kana) =>
  morae(kana)
    .map((mora) => KEYS[mora] ?? romanize(mora))
    .join('');

/** Each mora changed and left out in turn, and the end made long. @param {string} kana */
function slipsOf(kana) {
  const parts = morae(kana);
  /** @param {number} at @param {string} mora */
  const changed = (at, mora) => parts.map((part, place) => (place === at ? mora : part)).join('');
  const slips = parts.flatMap((mora, at) => [
    changed(at, mora === 'ぬ' ? 'ね' : 'ぬ'),
    changed(at, ''),
  ]);
  return [...slips, `${toHiragana(kana)}ー`].filter(Boolean);
}

/**
 * The fair answers that a word's recall card refuses, and the slips that it accepts.
 * @param {import('../../src/core/subject.js').Subject} subject
 * @returns {string[]}
 */
export function recallFaults(subject) {
  if (subject.kind !== 'word') return [];
  const { word, headword, reading } = subject;
  const shown = plainlyShown(subject);
  const inGap = kanaText(exampleOf(shown)?.segments.filter(({ marked }) => marked) ?? []);
  const otherAnswers = [inGap, ...word.readings.map(({ text }) => text)].map(toHiragana);
  const fair = [reading, headword, romanize(reading, word), onKeyboard(reading)];
  const slips = slipsOf(reading)
    .filter((kana) => !otherAnswers.includes(kana))
    .flatMap((kana) => [kana, onKeyboard(kana)])
    .filter((typed) => !fair.includes(typed));
  return [
    ...fair
      .filter((typed) => !isRecalled(typed, shown))
      .map((typed) => `${headword} refuses ${typed}`),
    ...slips
      .filter((typed) => isRecalled(typed, shown))
      .map((typed) => `${headword} accepts ${typed}`),
  ];
}
