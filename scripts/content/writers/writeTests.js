/** @import { TestWord } from '../tests/testWords.js' */
import _ from 'lodash';
import { LEVELS } from '../../../src/core/levels.js';
import { SET_BREAK } from '../../../src/data/content/testMaterial.js';
import { seededRandom } from '../../chance/seededRandom.js';
import { kanjiLevels } from '../kanji/kanjiLevels.js';
import { phraseFoils, useOf } from '../tests/phraseFoils.js';
import { pictureFoilChooser } from '../tests/pictureFoils.js';
import { readingFoilChooser } from '../tests/readingFoils.js';
import { readTestContent } from '../tests/readTestContent.js';
import { synonymJudge } from '../tests/synonyms.js';
import { answersItself, hasFewSenses, isWorthTesting, testWords } from '../tests/testWords.js';
import { wordFoilChooser } from '../tests/wordFoils.js';
import { writeTable } from './writeTable.js';

const SEED = 1;
/** So that a word does not always come in the same company. The starter must stay small. */
const SETS_OF_FOILS = { full: 2, starter: 1 };
/** A meaning that quotes Japanese, such as "four (also read し)", gives its word away. */
const QUOTES_JAPANESE = /[ぁ-ヺ一-鿿]/;

/** @param {{ id: number | string }[]} list */
const idsOf = (list) => _.map(list, 'id').join(' ');

/**
 * The wrong options of every question, and what each track can ask.
 * @type {import('./writeTable.js').Writer}
 */
export function writeTests(db, content) {
  const { kind, contentDir, course, entries } = content;
  const { notices, lookAlikeKanji, closeWords, closePhrases } = readTestContent(contentDir);
  const words = testWords(course, kanjiLevels(content)).filter(
    ({ meaning }) => !QUOTES_JAPANESE.test(meaning),
  );
  const rules = {
    entries,
    lookAlikeKanji,
    closeWords,
    pictures: course.pictures,
    areSynonyms: synonymJudge(entries),
    // The course alone knows few of a word's synonyms and second readings.
    isCautious: kind === 'starter',
    random: seededRandom(SEED),
  };
  const [wordFoils, readingFoils, pictureFoils] = /** @type {const} */ ([
    wordFoilChooser(words, rules),
    readingFoilChooser(words, rules),
    pictureFoilChooser(words, rules),
  ]);
  const jftLessons = new Set(course.jftLessonIds);
  const prepared = words.map((word) => ({
    ...word,
    sets: _.compact(_.times(SETS_OF_FOILS[kind], () => wordFoils(word))),
    reads: word.hasHardKanji ? null : readingFoils(word),
    depicts: jftLessons.has(word.lesson) ? pictureFoils(word) : null,
  }));
  // A word with too few wrong options is never asked, but can still be one.
  const asked = prepared.filter(({ sets }) => sets.length);
  writeTable(
    db,
    'test_word',
    '(entry_id INTEGER PRIMARY KEY, foils TEXT, readings TEXT, picture_foils TEXT, in_kana INTEGER)',
    prepared.map(({ id, sets, reads, depicts, hasHardKanji }) => [
      id,
      sets.map(idsOf).join(SET_BREAK),
      reads && reads.join(' '),
      depicts && idsOf(depicts),
      Number(hasHardKanji),
    ]),
  );

  const phrases = phraseFoils(course.phraseLessons, _.map(closePhrases, 'ids'), rules.random);
  writeTable(
    db,
    'test_phrase',
    '(id TEXT PRIMARY KEY, foils TEXT) WITHOUT ROWID',
    phrases.map(({ phrase, foils }) => [phrase.id, idsOf(foils)]),
  );
  writeTable(
    db,
    'notice',
    '(id TEXT UNIQUE, text TEXT, translation TEXT, question TEXT, options TEXT)',
    notices.map(({ id, text, translation, question, options }) => {
      return [id, text, translation, question, JSON.stringify(options)];
    }),
  );

  // Seen alone, 体 is からだ, so only the first word with a spelling is tested.
  const testable = _.uniqBy(asked, 'writing').filter(isWorthTesting);
  /** @param {TestWord} word */
  const isSafeByMeaning = (word) => !rules.isCautious || hasFewSenses(word);
  /** @param {string} track @param {(word: TestWord) => boolean} isInTrack */
  function wordPools(track, isInTrack) {
    const pool = testable.filter(isInTrack);
    return [
      [track, 'word', idsOf(_.reject(pool, answersItself).filter(isSafeByMeaning))],
      [track, 'reading', idsOf(_.filter(pool, 'reads'))],
      [track, 'picture', idsOf(_.filter(pool, 'depicts'))],
    ];
  }
  /** @param {string} use */
  const phrasesTo = (use) => _.map(phrases, 'phrase').filter((phrase) => useOf(phrase) === use);
  writeTable(db, 'test_pool', '(track TEXT, name TEXT, keys TEXT, PRIMARY KEY (track, name))', [
    ...LEVELS.flatMap((level) => wordPools(level, (word) => word.level === level)),
    ...wordPools('JFT', ({ lesson }) => jftLessons.has(lesson)),
    ['JFT', 'said', idsOf(phrasesTo('say'))],
    ['JFT', 'heard', idsOf(phrasesTo('hear'))],
    ['JFT', 'notice', idsOf(notices)],
  ]);
}
