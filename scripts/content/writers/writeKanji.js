/** @import { StoredDetails, StoredReading } from '../../../src/data/content/kanji.js' */
/** @import { LoadedContent } from '../loadContent.js' */
/** @import { BuildEntry } from '../mergeEntries.js' */
import _ from 'lodash';
import { LEVELS } from '../../../src/core/levels.js';
import { LIST_BREAK } from '../../../src/data/content/lessons.js';
import { codesOf } from '../../../src/data/content/strokes.js';
import { kanjiLevels, wordsByKanji } from '../kanji/kanjiLevels.js';
import { readingFinder } from '../kanji/readingsIn.js';
import { usefulMeanings } from '../kanji/usefulMeanings.js';
import { writeTable } from './writeTable.js';

/** @typedef {{ character: string, reading: string, id: number, difficulty: number, length: number }} WordUse */

const EXAMPLE_WORDS = 4;
const UNFIT_TAGS = ['vulg', 'derog', 'X', 'sens', 'sl', 'arch', 'obs'];
/** A word that changes the reading's sound is chosen only if it is two levels easier. */
const COST_OF_A_CHANGED_SOUND = 1.5;

/** @param {Pick<LoadedContent, 'course' | 'characters'>} content @returns {Record<string, WordUse[]>} By kanji. */
function usesInCourse({ course, characters }) {
  const readingsIn = readingFinder(characters.kanji);
  const uses = course.words.flatMap(({ id, writing, reading, level }) =>
    readingsIn(writing, reading).map(({ isPlain, ...use }) => ({
      ...use,
      id,
      difficulty: LEVELS.indexOf(level) + (isPlain ? 0 : COST_OF_A_CHANGED_SOUND),
      length: writing.length,
    })),
  );
  return _.groupBy(_.sortBy(uses, 'difficulty', 'length'), 'character');
}

/**
 * Those that the course uses first, the easiest ahead. う.まれる and うま.れる are one.
 * @param {string[]} readings @param {WordUse[]} uses
 * @returns {StoredReading[]}
 */
function withWords(readings, uses) {
  const usesOf = _.groupBy(uses, 'reading');
  const ordered = _.sortBy(
    readings,
    (text) => usesOf[text] && Math.floor(usesOf[text][0].difficulty),
  );
  return _.uniqBy(ordered, (text) => text.replace('.', '')).map((text) =>
    usesOf[text] ? [text, usesOf[text][0].id] : [text],
  );
}

/**
 * @param {import('./writeTable.js').Sqlite} db
 * @param {Pick<LoadedContent, 'course' | 'characters' | 'entries'> & { freqRanks: Map<number, number> }} content
 */
export function writeKanji(db, content) {
  const { characters, entries, freqRanks } = content;
  const levels = kanjiLevels(content);
  const uses = usesInCourse(content);
  const words = wordsByKanji(
    entries.filter(
      ({ level, senses }) => level || !senses[0].tags.some((tag) => UNFIT_TAGS.includes(tag)),
    ),
    ({ headword }) => headword,
  );
  /** @type {((entry: BuildEntry) => unknown)[]} */
  const easiestFirst = [
    ({ level }) => (level ? LEVELS.indexOf(level) : LEVELS.length),
    ({ id }) => freqRanks.get(id),
  ];

  const rows = characters.kanji.map(({ character, meanings, strokeCount, ...readings }) => {
    const drawing = characters.drawings.get(character);
    const [on, kun] = [readings.on, readings.kun].map((some) =>
      withWords(some, uses[character] ?? []),
    );
    const shown = [...on, ...kun].map(([, id]) => id);
    const examples = _.sortBy(words.get(character), easiestFirst)
      .map(({ id }) => id)
      .filter((id) => !shown.includes(id));
    /** @type {StoredDetails} */
    const details = [
      on,
      kun,
      (drawing?.parts ?? []).map(({ shape, origin }) => [shape, origin]),
      examples.slice(0, EXAMPLE_WORDS),
    ];
    return [
      ...codesOf([character]),
      levels.get(character) ?? null,
      usefulMeanings(meanings).join(LIST_BREAK),
      // Where the sources disagree, the count is that of the strokes which the page shows.
      drawing?.strokeCount ?? strokeCount,
      JSON.stringify(details),
    ];
  });
  writeTable(
    db,
    'kanji',
    '(code INTEGER PRIMARY KEY, level TEXT, meanings TEXT, stroke_count INTEGER, details TEXT)',
    rows,
  );
}
