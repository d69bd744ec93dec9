// Grammar points are few, so they are searched in memory.
/** @import { PointSummary } from './point.js' */
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import { chainsOf, nameOf } from '../search/deinflect.js';
import { fold } from '../search/fold.js';
import { queryState } from '../search/query.js';
import { readRomaji } from '../search/romaji.js';
import { shortenVowels } from '../search/vowelLength.js';
import { hasJapanese } from '../text/japanese.js';
import { kanaText } from '../text/markup.js';
import { asHeard } from '../text/typedAnswer.js';
import { looksLikePattern, spellingsIn } from './notation.js';
import { plainEndings } from './plainEndings.js';
import { patternText, segmentsOf } from './point.js';

/**
 * A spelling, and how much a match with it counts, up to 1.
 * @typedef {{ text: string, weight: number }} Key
 * @typedef {{ point: PointSummary, written: Key[], heard: Key[], english: string[][] }} IndexedPoint
 * @typedef {PointSummary & { isExact: boolean }} PointResult
 */

const MOST_POINTS = 6;
/** A point's own pattern goes before another point's other spelling. */
const OTHER_SPELLING = 0.98;
/** And the query as typed goes before its plain form. */
const OTHER_ENDING = 0.96;
/** A query that may be any word must be closer than one that is written as a pattern. */
const LEAST_SCORE = { word: 0.72, pattern: 0.45 };
const WEIGHT = { inOnePiece: 0.94, scattered: 0.86 };
/** Romaji can be read in dozens of ways, which mostly sound the same. */
const MOST_READINGS = 4;
const EXACT = OTHER_SPELLING * OTHER_ENDING;
/** Whatever is this much worse than the best is only noise. */
const MARGIN = 0.3;

/** Romaji seldom marks the length of its vowels. @param {Key} key @returns {Key} */
const heardKey = ({ text, weight }) => ({ text: shortenVowels(asHeard(text)), weight });

/** @param {string} text @returns {string[]} */
const englishWords = (text) => fold(text).match(/[a-z']+/g) ?? [];

/** @param {(PointSummary & { spellings: string[], names: string[] })[]} points @returns {IndexedPoint[]} */
export const indexPoints = (points) =>
  points.map(({ id, level, pattern, meaning, spellings, names }) => {
    const own = uniq([patternText({ pattern }), kanaText(segmentsOf(pattern))]);
    const written = [
      ...own.flatMap(spellingsIn).map((text) => ({ text, weight: 1 })),
      ...spellings.map((text) => ({ text: fold(text), weight: OTHER_SPELLING })),
    ];
    const phrases = [...names, ...meaning.split(/[;:,()]/)];
    return {
      point: { id, level, pattern, meaning },
      written,
      heard: written.map(heardKey),
      english: phrases.map(englishWords).filter((words) => words.length),
    };
  });

/** How many letters both have in the same order. @param {string} a @param {string} b */
function lettersInCommon(a, b) {
  const longest = new Array(b.length + 1).fill(0);
  for (let i = 0; i < a.length; i++) {
    for (let j = 1, diagonal = 0; j <= b.length; j++) {
      const above = longest[j];
      longest[j] = a[i] === b[j - 1] ? diagonal + 1 : Math.max(above, longest[j - 1]);
      diagonal = above;
    }
  }
  return longest[b.length];
}

/**
 * From 0 to 1. Letters in one piece are better evidence than the same letters scattered.
 * @param {string} a @param {string} b
 * @param {number} least Scattered letters take long to count, so they are not where they cannot reach this.
 */
function likeness(a, b, least) {
  if (a === b) return 1;
  const shareOfOne = 2 / (a.length + b.length);
  const most = Math.min(a.length, b.length) * shareOfOne;
  if (a.includes(b) || b.includes(a)) return most * WEIGHT.inOnePiece;
  if (most * WEIGHT.scattered < least) return 0;
  return lettersInCommon(a, b) * shareOfOne * WEIGHT.scattered;
}

/** @param {Key[]} wanted The likeliest first. @param {Key[]} keys @param {number} least */
function bestLikeness(wanted, keys, least) {
  let best = 0;
  wanted.forEach((one, at) => {
    for (const key of keys) {
      // The others are guesses, too many to compare letter by letter.
      const alike = likeness(one.text, key.text, at === 0 ? least : Infinity);
      best = Math.max(best, alike * one.weight * key.weight);
    }
  });
  return best;
}

/** A spelling, and those that it may be the polite form or the past of. @param {string} text @returns {Key[]} */
function withPlainForms(text) {
  const affirmatives = chainsOf(text).filter(({ chain }) =>
    /^(?:polite|past|polite past)$/.test(nameOf(chain)),
  );
  const plain = uniq([...plainEndings(text), ...affirmatives.map(({ word }) => word)]);
  return [{ text, weight: 1 }, ...plain.map((one) => ({ text: one, weight: OTHER_ENDING }))];
}

/** @param {string[]} wanted @param {string[][]} phrases */
function englishScore(wanted, phrases) {
  const scores = phrases.map((words) => {
    if (wanted.join() === words.join()) return 1;
    const hasAll = wanted.length > 0 && wanted.every((word) => words.includes(word));
    return hasAll ? 0.6 + (0.3 * wanted.length) / Math.max(wanted.length, words.length) : 0;
  });
  return Math.max(0, ...scores);
}

/**
 * The points that a query may mean, the best first. Of equals, the one that is taught first leads.
 * @param {IndexedPoint[]} index @param {string} query
 * @returns {PointResult[]}
 */
export function findPoints(index, query) {
  if (queryState(query) !== 'ready') return [];
  const spellings = spellingsIn(query);
  const isJapanese = spellings.some(hasJapanese);
  const kana = isJapanese
    ? spellings
    : spellings.flatMap((text) =>
        readRomaji(text)
          .whole.slice(0, MOST_READINGS)
          .map((reading) => reading.kana),
      );
  const written = uniq(kana).flatMap(withPlainForms);
  const heard = isJapanese ? [] : uniqBy(written.map(heardKey), 'text');
  const english = isJapanese ? [] : englishWords(query);
  const enough = LEAST_SCORE[looksLikePattern(query) ? 'pattern' : 'word'];

  const scored = index.map((one) => ({
    point: one.point,
    score: isJapanese
      ? bestLikeness(written, one.written, enough)
      : Math.max(bestLikeness(heard, one.heard, enough), englishScore(english, one.english)),
  }));
  const best = Math.max(0, ...scored.map(({ score }) => score));
  const least = Math.max(best - MARGIN, enough);
  return scored
    .filter(({ score }) => score >= least)
    .sort((a, b) => b.score - a.score)
    .slice(0, MOST_POINTS)
    .map(({ point, score }) => ({ ...point, isExact: score >= EXACT }));
}
