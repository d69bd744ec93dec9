/** @import { Course } from '../course/readCourse.js' */
/** @import { Level } from '../../../src/core/levels.js' */
import _ from 'lodash';
import { LEVELS } from '../../../src/core/levels.js';
import { kanjiIn } from '../../../src/core/text/japanese.js';
import { romanize } from '../../../src/core/text/romanize.js';

/** A shorter English word, such as "an" or "one", stands inside many readings by chance. */
const SHORTEST_PART = 4;

/** By a word's first JMdict code. Whatever else there is falls into one class of small words. */
const BROAD_CLASSES = /** @type {const} */ ([
  [/^(n|vs)$/, 'noun'],
  [/^v/, 'verb'],
  [/^adj-(?!pn)/, 'adjective'],
  [/^adv/, 'adverb'],
  [/^(exp|int)$/, 'expression'],
  [/^(n-suf|n-pref|suf|pref|ctr)$/, 'affix'],
  [/^(pn|adj-pn)$/, 'pronoun'],
  [/^num$/, 'number'],
  [/^conj$/, 'conjunction'],
]);

/** @param {string[]} pos */
const broadClass = ([code]) => BROAD_CLASSES.find(([codes]) => codes.test(code))?.[1] ?? 'particle';

/** Tōkyō, toukyou and Tokyo become one, and so do tenpura and tempura. @param {string} latin */
const looseSpelling = (latin) =>
  _.deburr(latin.toLowerCase())
    .replace(/'/g, '')
    .replace(/ou|oo/g, 'o')
    .replace(/uu/g, 'u')
    .replace(/m(?=[bp])/g, 'n');

/**
 * Whether its English holds its own sound, as "kotatsu" and "Mount Fuji" do.
 * @param {{ reading: string, meaning: string }} word
 */
function namesItself({ reading, meaning }) {
  // In a compound a word may be voiced: the すし of かいてんずし.
  const unvoiced = reading
    .normalize('NFD')
    .replace(/\u3099/g, '')
    .normalize('NFC');
  const sounds = [reading, unvoiced].map((kana) => looseSpelling(romanize(kana)));
  return _.words(looseSpelling(meaning)).some((word) =>
    sounds.some(
      (sound) => word === sound || (word.length >= SHORTEST_PART && sound.includes(word)),
    ),
  );
}

/**
 * The course's words, each with its lesson and the group within which options are drawn.
 * @param {Pick<Course, 'wordLessons'>} course
 * @param {Map<string, Level>} kanjiLevels
 */
export const testWords = ({ wordLessons }, kanjiLevels) =>
  wordLessons.flatMap(({ id: lesson, level, words }) => {
    const taughtBy = LEVELS.slice(0, LEVELS.indexOf(level) + 1);
    /** @param {string} kanji */
    const isTooHard = (kanji) => !taughtBy.some((easy) => easy === kanjiLevels.get(kanji));
    return words.map(({ id, writing, reading, meaning, pos }) => {
      const wordClass = broadClass(pos);
      return {
        ...{ id, writing, reading, meaning, level, lesson, wordClass, group: level + wordClass },
        hasHardKanji: kanjiIn(writing).some(isTooHard),
        namesItself: namesItself({ reading, meaning }),
      };
    });
  });

/** @typedef {ReturnType<typeof testWords>[number]} TestWord */

/** Particles and endings are grammar. @param {TestWord} word */
export const isWorthTesting = ({ wordClass }) => wordClass !== 'particle';

/** A verb such as 取る has many more than the course teaches, and so have adjectives and adverbs. @param {TestWord} word */
export const hasFewSenses = ({ wordClass }) => ['noun', 'expression', 'number'].includes(wordClass);

/** Whether its sound gives its English away, as a loanword's does. @param {TestWord} word */
export const answersItself = ({ writing, namesItself }) =>
  namesItself || /^[ァ-ー]+$/.test(writing);
