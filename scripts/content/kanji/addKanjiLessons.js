/** @import { Level } from '../../../src/core/levels.js' */
/** @import { BuildLesson } from '../course/arrangeTracks.js' */
/** @import { LoadedContent } from '../loadContent.js' */
import _ from 'lodash';
import { fingerprint } from '../fingerprint.js';
import { kanjiLevels, wordsByKanji } from './kanjiLevels.js';

const KANJI_IN_A_LESSON = 10;
const KANJI_IN_A_PREVIEW = 6;
const ID_LENGTH = 8;

/**
 * Moves each kanji's parts ahead of it, however deep they lie.
 * @param {string[]} wanted @param {LoadedContent['characters']['drawings']} drawings
 */
function partsFirst(wanted, drawings) {
  const seen = new Set();
  /** @param {string} character @returns {string[]} */
  function withParts(character) {
    if (seen.has(character)) return [];
    seen.add(character);
    const parts = drawings.get(character)?.parts ?? [];
    return [...parts.flatMap(({ origin }) => withParts(origin)), character];
  }
  return _.intersection(wanted.flatMap(withParts), wanted);
}

/** Into as few runs as the limit allows, of like sizes. @param {string[]} characters */
function splitEvenly(characters) {
  const count = Math.ceil(characters.length / KANJI_IN_A_LESSON);
  const edge = (/** @type {number} */ at) => Math.round((at * characters.length) / count);
  return _.times(count, (at) => characters.slice(edge(at), edge(at + 1)));
}

/**
 * Spreads a level's kanji lessons evenly among its vocabulary. Kanji come in the order that the
 * course first uses them, and a lesson waits until one of its kanji has been met in a word.
 * @param {BuildLesson[]} vocabulary
 * @param {Level} level
 * @param {Pick<LoadedContent, 'course' | 'characters'>} content
 * @returns {BuildLesson[]}
 */
export function addKanjiLessons(vocabulary, level, content) {
  const { course, characters } = content;
  const levels = kanjiLevels(content);
  const taught = characters.kanji.filter(({ character }) => levels.get(character) === level);

  // Lessons are counted from this level's first, so those of easier levels are below 0.
  const first = _.findIndex(course.wordLessons, { level });
  const uses = wordsByKanji(
    course.wordLessons.flatMap(({ words }, at) =>
      words.map(({ writing }) => ({ writing, lesson: at - first })),
    ),
    ({ writing }) => writing,
  );
  const firstUse = (/** @type {string} */ character) => uses.get(character)?.[0].lesson;
  const byUse = _.sortBy(taught, ({ character }) => firstUse(character), 'rank');
  const runs = splitEvenly(partsFirst(_.map(byUse, 'character'), characters.drawings));

  let after = 0;
  const placed = runs.map((keys, at) => {
    const even = Math.floor(((at + 1) * vocabulary.length) / runs.length) - 1;
    const met = _.min(keys.map(firstUse)) ?? 0;
    after = Math.max(after, even, met < vocabulary.length ? met : 0);
    const before = _.sumBy(runs.slice(0, at), 'length');
    /** @type {BuildLesson} */
    const lesson = {
      // Named after what it holds, so that an id never passes to other kanji.
      id: `${level.toLowerCase()}-kanji-${fingerprint([], [...keys].sort()).slice(0, ID_LENGTH)}`,
      type: 'kanji',
      title: `Kanji ${before + 1} to ${before + keys.length}`,
      preview: keys.slice(0, KANJI_IN_A_PREVIEW),
      keys,
    };
    return { lesson, after };
  });
  const all = [...vocabulary.map((lesson, at) => ({ lesson, after: at })), ...placed];
  return _.map(_.sortBy(all, 'after'), 'lesson');
}
