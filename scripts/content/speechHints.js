/** @import { Segment } from '../../src/core/dictionary/entry.js' */
/** @import { Tokenize } from './furigana/tokenizer.js' */
/** @import { BuildEntry } from './mergeEntries.js' */
import _ from 'lodash';
import { toHiragana, toKatakana } from '../../src/core/text/kana.js';
import { hasKanji, kanaText, plainText } from '../../src/core/text/markup.js';
import { isUsualForm } from '../../src/core/dictionary/entry.js';
import { reads } from './headword.js';
import { isCommonForm } from './mergeEntries.js';

/** Voices read counts badly: 一日 is いちにち or ついたち, and 十分 じゅっぷん or じゅうぶん. */
const COUNT = /^[0-9０-９]|^[一二三四五六七八九十百千万何]+[日分月時人年階]$/;

/** In hiragana a voice may take these for particles, and say wa and e. @param {string} kana */
const safeToSay = (kana) => (/[はへ]/.test(kana) ? toKatakana(kana) : kana);

/**
 * The one reading of each spelling that has only one, or only one in common use.
 * @param {BuildEntry[]} entries
 */
function plainReadings(entries) {
  /** @type {Map<string, { sound: string, common: boolean }[]>} */
  const bySpelling = new Map();
  for (const { spellings, readings } of entries) {
    for (const spelling of spellings) {
      const options = readings
        .filter((reading) => isUsualForm(reading) && reads(reading, spelling.text))
        .map((reading) => ({
          sound: toHiragana(reading.text),
          common: isCommonForm(reading) && isCommonForm(spelling),
        }));
      bySpelling.set(spelling.text, [...(bySpelling.get(spelling.text) ?? []), ...options]);
    }
  }
  return (/** @type {string} */ spelling) => {
    const options = bySpelling.get(spelling) ?? [];
    const sounds = _.uniq(
      _.map(_.some(options, 'common') ? _.filter(options, 'common') : options, 'sound'),
    );
    return sounds.length === 1 ? sounds[0] : null;
  };
}

/**
 * Parts a sentence where the tokenizer does, except under a reading.
 * @param {Segment[]} segments
 * @param {Tokenize} tokenize
 */
function splitIntoWords(segments, tokenize) {
  const units = segments.flatMap((s) => (s.reading ? s : [...s.text].map((text) => ({ text }))));
  let at = 0;
  const ends = new Set(tokenize(plainText(segments)).map(({ text }) => (at += text.length)));
  /** @type {Segment[][]} */
  const words = [[]];
  at = 0;
  for (const unit of units) {
    words[words.length - 1].push(unit);
    if (ends.has((at += unit.text.length))) words.push([]);
  }
  return words;
}

/**
 * What to hand the voice. Kana lose the pitch that tells 橋 from 端, so it gets kanji wherever the
 * reading shown is their usual one. Null means the text as it is written.
 * @param {{ kind: 'full' | 'starter', entries: BuildEntry[], tokenize: Tokenize }} content
 */
export function speechHints({ kind, entries, tokenize }) {
  // The course alone cannot tell which of its spellings have other readings.
  const plainReadingOf = plainReadings(kind === 'full' ? entries : []);
  const readAlone = _.memoize((/** @type {string} */ text) =>
    toHiragana(_.map(tokenize(text), (token) => token.reading ?? token.text).join('')),
  );
  const taughtFirst = Map.groupBy(_.filter(entries, 'level'), ({ headword }) => headword);

  /** Of several common readings, the tokenizer and the course must both put it first. @param {string} text @param {string} reading */
  function isUsual(text, reading) {
    const plain = plainReadingOf(text);
    const firsts = plain
      ? [plain]
      : [readAlone(text), taughtFirst.get(text)?.[0].reading ?? reading];
    return !COUNT.test(text) && firsts.every((first) => toHiragana(first) === toHiragana(reading));
  }

  return {
    /** @param {Pick<BuildEntry, 'headword' | 'reading' | 'senses'>} entry */
    word({ headword, reading, senses }) {
      if (hasKanji(headword)) return isUsual(headword, reading) ? null : safeToSay(reading);
      if (!/^[はへ]$/.test(headword)) return headword === reading ? null : reading;
      return senses[0].pos.includes('prt')
        ? ({ は: 'わ', へ: 'え' }[headword] ?? null)
        : safeToSay(reading);
    },

    /** @param {Segment[]} segments */
    sentence(segments) {
      const spoken = splitIntoWords(segments, tokenize)
        .flatMap((word) =>
          word.some(({ reading }) => reading) && !isUsual(plainText(word), kanaText(word))
            ? word.map(({ text, reading }) => (reading ? safeToSay(reading) : text))
            : plainText(word),
        )
        .join('');
      return spoken === plainText(segments) ? null : spoken;
    },
  };
}
