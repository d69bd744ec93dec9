/** @import { Random } from '../../../src/core/tests/question.js' */
/** @import { TestWord } from './testWords.js' */
import _ from 'lodash';
import { marksOf, touches } from '../../../src/core/tests/fields.js';
import { FOIL_COUNT, shuffled } from '../../../src/core/tests/question.js';
import { toHiragana } from '../../../src/core/text/kana.js';
import { hasKanji } from '../../../src/core/text/markup.js';

/** Lessons of adverbs and small words gather near-synonyms, so only these draw on their theme. */
const THEMED_CLASSES = ['noun', 'verb', 'adjective'];
const STRANGERS_TRIED = 30;

/** What a learner could tell options apart by, without knowing any of them. @param {TestWord} word */
const lookOf = ({ group, wordClass, writing, meaning, namesItself }) =>
  [
    group,
    /[ァ-ヺ]/.test(writing),
    meaning.startsWith('to '),
    // A name, such as Osaka, stands out among things.
    wordClass === 'noun' && /^[A-Z][a-z]/.test(meaning),
    namesItself,
  ].join();

/** As a test shows it. @param {TestWord} word */
const isInKanji = ({ writing, hasHardKanji }) => hasKanji(writing) && !hasHardKanji;

/** The same for words that differ only in voicing, doubling or vowel length. @param {string} kana */
const roughSound = (kana) =>
  toHiragana(kana)
    .normalize('NFD')
    .replace(/[゙゚っー]|(?<=.)[ういゃゅょ]/g, '');

/** Makes a test of whether one word is in another's field, as far as the course alone can tell. @param {TestWord[]} words */
function fieldJudge(words) {
  const marks = _.memoize((/** @type {TestWord} */ { writing, meaning }) =>
    _.uniq(marksOf({ headword: writing, meaning })),
  );
  const uses = words.flatMap((word) => marks(word).map((mark) => ({ mark, word })));
  const byMark = Map.groupBy(uses, ({ mark }) => mark);
  const fieldOf = _.memoize(
    (/** @type {TestWord} */ word) =>
      new Set(marks(word).flatMap((mark) => _.flatMap(byMark.get(mark), (use) => marks(use.word)))),
  );
  return (/** @type {TestWord} */ word, /** @type {TestWord} */ other) =>
    touches(marks(other), fieldOf(word));
}

/**
 * Makes a chooser of three words that could stand beside a word as wrong options. They come in two
 * pairs: the word and one like it in looks or sound, and a word of its theme and one like that. If
 * all three resembled the answer, it would stand out as the one in the middle.
 * @param {TestWord[]} words
 * @param {object} rules
 * @param {(a: number, b: number) => boolean} rules.areSynonyms
 * @param {string[]} rules.lookAlikeKanji Groups of characters.
 * @param {string[][]} rules.closeWords Groups of spellings that are near in meaning.
 * @param {boolean} rules.isCautious Keep away from where synonyms gather: a word's theme and its field
 *   (重大, 重要).
 * @param {Random} rules.random
 * @returns {(word: TestWord) => TestWord[] | null}
 */
export function wordFoilChooser(words, rules) {
  const { areSynonyms, lookAlikeKanji, closeWords, isCautious, random } = rules;
  /** @param {TestWord} word */
  const traitsOf = (word) =>
    [...word.writing]
      .filter(hasKanji)
      .flatMap((kanji) => [kanji, ...lookAlikeKanji.filter((group) => group.includes(kanji))])
      .concat(roughSound(word.reading))
      .map((trait) => `${lookOf(word)} ${trait}`);
  const byTrait = Map.groupBy(
    words.flatMap((word) => traitsOf(word).map((trait) => ({ trait, word }))),
    ({ trait }) => trait,
  );
  const isInField = fieldJudge(words);
  const byLook = Map.groupBy(words, lookOf);
  const byTheme = Map.groupBy(words, (word) => lookOf(word) + word.lesson);

  const twinsOf = _.memoize((/** @type {TestWord} */ word) =>
    traitsOf(word).flatMap((trait) => _.map(byTrait.get(trait), 'word')),
  );
  /** @param {TestWord} word */
  const matesOf = (word) => byTheme.get(lookOf(word) + word.lesson) ?? [];

  return (word) => {
    const isThemed = !isCautious && THEMED_CLASSES.includes(word.wordClass);
    const taken = [word];
    const close = closeWords.filter((group) => group.includes(word.writing)).flat();
    /** @param {TestWord} other */
    const isNear = (other) =>
      close.includes(other.writing) || (isCautious && isInField(word, other));
    /** @param {TestWord} other */
    const fits = (other) =>
      (isThemed || other.lesson !== word.lesson) &&
      !isNear(other) &&
      taken.every(({ id }) => id !== other.id && !areSynonyms(id, other.id));
    /** @param {TestWord[]} candidates */
    function take(candidates) {
      const inScript = (/** @type {TestWord} */ other) => isInKanji(other) === isInKanji(word);
      const found = _.partition(shuffled(candidates, random, STRANGERS_TRIED), inScript)
        .flat()
        .find(fits);
      if (found) taken.push(found);
      return found;
    }

    const strangers = byLook.get(lookOf(word)) ?? [];
    const twin = !isCautious && take(twinsOf(word));
    const mate = take(matesOf(word)) ?? take(strangers);
    if (twin && mate && !take(twinsOf(mate))) take(matesOf(twin));
    while (taken.length <= FOIL_COUNT) if (!take(matesOf(word)) && !take(strangers)) return null;
    return taken.slice(1);
  };
}
