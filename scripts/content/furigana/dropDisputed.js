/** @import { TextWord } from '../../../src/core/split/splitWords.js' */
/** @import { Token } from './tokenizer.js' */
import _ from 'lodash';
import { fitReading } from '../../../src/core/text/fitReading.js';
import { kanjiIn } from '../../../src/core/text/japanese.js';
import { textOf } from './tokenizer.js';

/** @typedef {{ start: number, end: number, reading: string, token?: Token }} Ruby */

/** The readings of a word's runs of kanji. @param {number} start @param {string} text @param {string | null} reading @returns {Ruby[]} */
function rubiesOf(start, text, reading) {
  let end = start;
  return ((reading && fitReading(text, reading)) || []).flatMap((segment) => {
    end += segment.text.length;
    return segment.reading
      ? { start: end - segment.text.length, end, reading: segment.reading }
      : [];
  });
}

/** One analysis may see a compound where the other sees two words. @param {Ruby[]} rubies */
function groupOverlapping(rubies) {
  /** @type {Ruby[][]} */
  const groups = [];
  let end = 0;
  for (const ruby of _.sortBy(rubies, 'start')) {
    if (ruby.start >= end) groups.push([]);
    groups[groups.length - 1].push(ruby);
    end = Math.max(end, ruby.end);
  }
  return groups;
}

/** A compound, or a word that JMdict links, is safe on one opinion. @param {Token} token */
const needsSecondOpinion = ({ text, settled }) =>
  !settled && [...text].flatMap(kanjiIn).length === 1 && !text.includes('々');

/**
 * Takes the reading off each token that the app's own splitter does not read alike.
 * @param {Token[]} shared
 * @param {TextWord[]} words Of the same sentence.
 */
export function dropDisputed(shared, words) {
  // A word that comes twice may be one object, and be disputed only once.
  const tokens = shared.map((token) => ({ ...token }));
  const text = textOf(tokens);
  let length = 0;
  const rubies = [
    ...tokens.flatMap((token) =>
      rubiesOf((length += token.text.length) - token.text.length, token.text, token.reading).map(
        (ruby) => ({
          ...ruby,
          token,
        }),
      ),
    ),
    ...words.flatMap(({ start, end, reading }) => rubiesOf(start, text.slice(start, end), reading)),
  ];
  const disputed = groupOverlapping(rubies).flatMap((group) => {
    const [first, second] = _.partition(group, 'token').map((side) =>
      _.map(side, 'reading').join(''),
    );
    const read = _.compact(_.map(group, 'token'));
    if (first === second) return [];
    return second ? read : read.filter(needsSecondOpinion);
  });
  return tokens.map((token) => (disputed.includes(token) ? { ...token, reading: null } : token));
}
