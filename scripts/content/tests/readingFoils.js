/** @import { Random } from '../../../src/core/tests/question.js' */
/** @import { BuildEntry } from '../mergeEntries.js' */
/** @import { TestWord } from './testWords.js' */
import _ from 'lodash';
import { anyOf, FOIL_COUNT, shuffled } from '../../../src/core/tests/question.js';
import { isHiragana, toHiragana } from '../../../src/core/text/kana.js';
import { hasKanji, KANJI } from '../../../src/core/text/markup.js';

/** The shape of one kanji's on reading. */
const ON_READING = '([^ゃゅょっんー][ゃゅょ]?[ういんくきつちっ]?)';
const COMPOUND = new RegExp(`^(?!.*々)[${KANJI}]{2,}$`, 'u');
const KANJI_RUN = new RegExp(`[${KANJI}]+`, 'gu');
const UNSAYABLE =
  /っ(?![か-こさ-そた-とぱぴぷぺぽ])|っ[がぎぐげござじずぜぞだで]|(?<![っん])[ぱぴぷぺぽ]|[ぢづ]/;
const LIKEST = 7;
const TRIES = 12;

const unvoiced = _.memoize((/** @type {string} */ kana) =>
  kana.normalize('NFD').replace(/[゙゚]/g, ''),
);

/**
 * On readings that a blur makes the same are near in sound. These make another word of one: しょう
 * and しゅう, こう and こん.
 * @type {((sound: string) => string)[]}
 */
const SAFE_BLURS = [
  (sound) => sound.replace(/[ゅょ]/, 'ょ'),
  (sound) => sound.replace(/(?<=.)[ういん]$/, 'ん'),
];

/**
 * The rest may give a second reading of the same word: けんきゅうじょ, ほんと, さんかっけい.
 * @type {typeof SAFE_BLURS}
 */
const BLURS = [
  unvoiced,
  (sound) => sound.replace(/(?<=.)う$|(?<=[えけげせぜてでねへべめれ])い$/, ''),
  ...SAFE_BLURS,
  (sound) => sound.replace(/(?<=.)[くきつちっ]$/, 'く'),
];

/** A compound's reading kanji by kanji, if it is made of on readings. @param {TestWord} word */
const onReadingsOf = ({ writing, reading }) =>
  COMPOUND.test(writing)
    ? reading.match(`^${ON_READING.repeat([...writing].length)}$`)?.slice(1)
    : undefined;

/** Rare ones are mostly slips of the split, such as へ for the 部 of 部屋. @param {{ sound: string }[] | undefined} uses @param {number} fewest */
const soundsIn = (uses, fewest) =>
  _.keys(_.pickBy(_.countBy(uses, 'sound'), (count) => count >= fewest));

/** How many kana two readings share in place, less their difference in length. @param {string} a @param {string} b */
function likeness(a, b) {
  const [one, other] = [unvoiced(a), unvoiced(b)];
  let shared = 0;
  for (let at = 0; at < one.length; at += 1) if (one[at] === other[at]) shared += 1;
  return shared - 2 * Math.abs(a.length - b.length);
}

/**
 * Makes a chooser of three wrong readings for a word that is shown in kanji.
 * @param {TestWord[]} words
 * @param {object} rules
 * @param {BuildEntry[]} rules.entries
 * @param {(a: number, b: number) => boolean} rules.areSynonyms
 * @param {boolean} rules.isCautious Use only the safe blurs, and leave a kanji's other readings
 *   alone, since one may be a word's second reading (発足, 石).
 * @param {Random} rules.random
 * @returns {(word: TestWord) => string[] | null}
 */
export function readingFoilChooser(words, { entries, areSynonyms, isCautious, random }) {
  const written = words.filter(({ writing, reading }) => hasKanji(writing) && isHiragana(reading));
  const readingsOf = new Map(written.map(({ writing }) => [writing, new Set()]));
  for (const { spellings, readings } of entries) {
    for (const { text } of spellings) {
      readings.forEach((reading) => readingsOf.get(text)?.add(toHiragana(reading.text)));
    }
  }
  const onReadings = new Map(written.map((word) => [word, onReadingsOf(word)]));
  const uses = written.flatMap((word) =>
    (onReadings.get(word) ?? []).map((sound, at) => ({ kanji: [...word.writing][at], sound })),
  );
  const usesOfKanji = Map.groupBy(uses, ({ kanji }) => kanji);
  if (isCautious) uses.forEach(({ kanji, sound }) => readingsOf.get(kanji)?.add(sound));
  const usualSounds = soundsIn(uses, 4);
  const blurs = isCautious ? SAFE_BLURS : BLURS;
  const soundsNear = _.memoize((/** @type {string} */ sound) =>
    blurs.flatMap((blur) => usualSounds.filter((other) => blur(other) === blur(sound))),
  );

  /**
   * Misreads two kanji, each alone and then both, so that no option is nearer the rest than another.
   * @param {TestWord} word @param {string[]} sounds
   */
  function misreadings({ writing }, sounds) {
    const slips = shuffled(_.range(sounds.length), random, 2).map((at) => {
      const own = isCautious ? [] : soundsIn(usesOfKanji.get([...writing][at]), 2);
      const others = _.without([...own, ...own, ...soundsNear(sounds[at])], sounds[at]);
      return { [at]: others.length ? anyOf(others, random) : sounds[at] };
    });
    return [...slips, { ...slips[0], ...slips[1] }].map((slip) =>
      sounds.map((sound, at) => slip[at] ?? sound).join(''),
    );
  }

  /** @param {TestWord} word */
  const kindOf = (word) => `${word.group} ${Boolean(onReadings.get(word))}`;
  const byKind = Map.groupBy(written, kindOf);

  /** The readings of other words, which fit its length and the kana that it shows. @param {TestWord} word */
  function otherWordsReadings(word) {
    const frame = new RegExp(`^${toHiragana(word.writing).replace(KANJI_RUN, '.+')}$`);
    const fitting = (byKind.get(kindOf(word)) ?? []).filter(
      ({ reading }) =>
        !readingsOf.get(word.writing)?.has(reading) &&
        frame.test(reading) &&
        Math.abs(reading.length - word.reading.length) <= 1,
    );
    /** @param {TestWord} model @param {TestWord[]} taken @param {number} count */
    const someLike = (model, taken, count) => {
      const likest = _.sortBy(fitting, ({ reading }) => -likeness(model.reading, reading))
        .filter(({ reading }) => !_.some(taken, { reading }))
        .slice(0, LIKEST)
        // A synonym's reading is at times given to the same kanji, in names and in novels.
        .filter(({ id }) => !areSynonyms(word.id, id));
      return shuffled(_.uniqBy(likest, 'reading'), random, count);
    };
    // The rest are chosen for being like the first, or the answer would be the one in the middle.
    const [first] = someLike(word, [word], 1);
    return first
      ? _.map([first, ...someLike(first, [word, first], FOIL_COUNT - 1)], 'reading')
      : [];
  }

  return (word) => {
    const valid = readingsOf.get(word.writing);
    if (!valid || !isHiragana(word.reading)) return null;
    /** @param {string[]} foils */
    const areFair = (foils) =>
      new Set(foils).size === FOIL_COUNT && !foils.some((foil) => valid.has(foil));
    const sounds = onReadings.get(word);
    for (let tries = 0; sounds && tries < TRIES; tries += 1) {
      const foils = misreadings(word, sounds);
      if (areFair(foils) && !foils.some((foil) => UNSAYABLE.test(foil))) return foils;
    }
    const foils = otherWordsReadings(word);
    return areFair(foils) ? foils : null;
  };
}
