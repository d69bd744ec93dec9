/** @import { Random } from '../../../src/core/tests/question.js' */
/** @import { TestWord } from './testWords.js' */
import { readFileSync } from 'node:fs';
import _ from 'lodash';
import { FOIL_COUNT, shuffled } from '../../../src/core/tests/question.js';

/** A face or a sign can stand for too many words to be a question by itself. */
const VAGUE_GROUPS = ['smileys-emotion', 'symbols'];

/**
 * Makes a chooser of three nouns that a noun's picture cannot be taken for. Each has a picture of
 * its own, from another of OpenMoji's groups: 晴れ never stands beside 太陽, nor 犬 beside 動物.
 * @param {TestWord[]} words
 * @param {object} rules
 * @param {Map<number, string>} rules.pictures
 * @param {(a: number, b: number) => boolean} rules.areSynonyms
 * @param {Random} rules.random
 * @returns {(word: TestWord) => TestWord[] | null}
 */
export function pictureFoilChooser(words, { pictures, areSynonyms, random }) {
  /** @type {Record<string, { group: string }>} */
  const emoji = _.keyBy(
    JSON.parse(readFileSync('node_modules/openmoji/data/openmoji.json', 'utf8')),
    'hexcode',
  );
  /** @param {TestWord} word */
  const groupOf = ({ id }) => emoji[`${pictures.get(id)}`]?.group;
  const pictured = words.filter(
    (word) => word.wordClass === 'noun' && groupOf(word) && !VAGUE_GROUPS.includes(groupOf(word)),
  );
  return (word) => {
    if (!pictured.includes(word)) return null;
    const fitting = pictured.filter(
      (other) =>
        other.level === word.level &&
        other.lesson !== word.lesson &&
        groupOf(other) !== groupOf(word) &&
        !areSynonyms(word.id, other.id),
    );
    const foils = _.uniqBy(shuffled(fitting, random), groupOf).slice(0, FOIL_COUNT);
    return foils.length === FOIL_COUNT ? foils : null;
  };
}
