/** @import { Tokenize } from '../furigana/tokenizer.js' */
/** @import { ListedWord, ListRow } from '../sources/readJlptLists.js' */
/** @import { WordCounts } from '../sources/readWordCounts.js' */
import _ from 'lodash';
import { toHiragana } from '../../../src/core/kana.js';
import { hasKanji } from '../furigana/notation.js';

/** Counts have no readings: nearly all of 人 is ひと, and a listed じん has earned little of it. */
const MINOR_READING_SHARE = 1 / 100;
/** TUBELEX counts 運転手 as 運転 and 手, so it gets a share of its rarer half's count. */
const COMPOUND_SHARE = 1 / 10;
/** That guess may place a word among the everyday ones, but never ahead of them. */
const HIGHEST_GUESS = 3000;
/** Shorter kana are mostly some other word: ます is rarely 鱒. */
const DISTINCTIVE_KANA_LENGTH = 3;
/** Rarer words are not worth finding a reading for. */
const LOWEST_COUNT_READ = 100;

/** @param {string} text */
const kanjiOf = (text) => [...text].filter(hasKanji).join('');

/**
 * Estimates how often a listed word is said. It must never consult JMdict: that changes daily,
 * and the lessons that are cut by this measure must not.
 * @param {ListedWord[]} words Those of every level.
 * @param {WordCounts} wordCounts
 * @param {Tokenize} tokenize
 * @returns {(word: ListedWord) => number}
 */
export function usefulnessMeasure(words, wordCounts, tokenize) {
  const homophones = Map.groupBy(
    words.flatMap((word) => word.rows),
    (row) => row.reading,
  );
  /** @param {string} text */
  const countOf = (text) => wordCounts.get(text)?.count ?? 0;

  /** @param {string} compound */
  function guessCount(compound) {
    const rarerHalves = _.range(1, compound.length).map((at) =>
      Math.min(countOf(compound.slice(0, at)), countOf(compound.slice(at))),
    );
    return Math.min(Math.max(0, ...rarerHalves) * COMPOUND_SHARE, HIGHEST_GUESS);
  }

  /** @param {string} text */
  const soundOf = (text) =>
    toHiragana(
      tokenize(text)
        .map((token) => token.reading ?? token.text)
        .join(''),
    );
  const countedBySound = Map.groupBy(
    wordCounts.keys().filter((word) => countOf(word) >= LOWEST_COUNT_READ),
    soundOf,
  );

  /**
   * The lists often spell a word as subtitles do not: 落る for 落ちる, ねだん for 値段, 殆ど for ほとんど.
   * @param {ListRow} row
   */
  function otherSpellings({ writing, reading }) {
    const ownsSound = homophones.get(reading)?.length === 1;
    return (countedBySound.get(toHiragana(reading)) ?? []).filter((word) => {
      if (hasKanji(writing) && hasKanji(word)) return kanjiOf(word) === kanjiOf(writing);
      return ownsSound && reading.length >= DISTINCTIVE_KANA_LENGTH;
    });
  }

  /** @param {ListRow} row */
  function timesSaid(row) {
    const { writing, reading } = row;
    const asWritten = countOf(writing) || guessCount(writing);
    const isLoneKana = writing === reading && reading.length === 1;
    const ownsCount = !isLoneKana && soundOf(writing) === toHiragana(reading);
    return Math.max(
      ownsCount ? asWritten : asWritten * MINOR_READING_SHARE,
      ...otherSpellings(row).map(countOf),
    );
  }

  return ({ rows }) => Math.max(...rows.map(timesSaid));
}
