import { hasJapanese } from '../text/japanese.js';
import { isHiragana } from '../text/kana.js';
import { VERB_CLASSES } from './conjugations.js';
import { BARE_STEM, deinflect } from './deinflect.js';
import {
  adjectivesOf,
  americanSpellingsOf,
  isIrregularForm,
  nounsOf,
  partedInTwo,
  plainWordsFor,
  qualitiesOf,
  singularsOf,
  verbsOf,
} from './english.js';
import { causesOf, feelingVerbOf } from './feelings.js';
import { englishTerms, fold } from './fold.js';
import { readRomaji } from './romaji.js';
import { slipsOf, withDoubledConsonant } from './slips.js';
import { plainSpellingsOf, withoutNotation } from './spellings.js';
import { EDGE } from './terms.js';
import { withAnyLength } from './vowelLength.js';

/** How closely a term matches, the closest first. Those before `prefix` match a whole term. */
export const BAND = { exact: 0, conjugated: 1, near: 2, prefix: 3, wordStart: 4, substring: 5 };

/**
 * One thing to look for in an entry's terms.
 * @typedef {object} Probe
 * @property {number} band
 * @property {string} text Found with `indexOf`, unless there is a `pattern`.
 * @property {RegExp | null} pattern Finds the terms that `text` is the short-vowel form of.
 * @property {boolean} romaji Reads Latin letters as Japanese.
 * @property {boolean} lesser Reads the query in a less likely way.
 * @property {number} distance Gives way to rarer words of its band, the more the higher this is.
 * @property {boolean} rivalsExact Puts a common word before an exact match that is far rarer.
 * @property {boolean} slip Supposes a slip in Japanese. As a rival, it finds only common words.
 * @property {string[] | null} classes The entry must have one of them.
 * @property {string | null} form The conjugation that it undoes.
 */

/** Of the readings of romaji, how many are also tried as a conjugation, or as part of a word. */
const READINGS_TRIED_FURTHER = 3;
const UNFINISHED_READINGS_TRIED = 3;
const MAX_GUESSES = 40;

/** @param {number} band @param {string} text @param {Partial<Probe>} [details] @returns {Probe} */
const probe = (band, text, details = {}) => ({
  band,
  text,
  pattern: details.pattern ?? null,
  romaji: details.romaji ?? false,
  lesser: details.lesser ?? false,
  distance: details.distance ?? 0,
  rivalsExact: details.rivalsExact ?? false,
  slip: details.slip ?? false,
  classes: details.classes ?? null,
  form: details.form ?? null,
});

/** @param {number} band @param {string} term @param {Partial<Probe>} [details] */
const wholeTerm = (band, term, details) => probe(band, EDGE + term + EDGE, details);

/** @param {string} text @param {Partial<Probe>} [details] */
const partsOfTerms = (text, details) => [
  probe(BAND.prefix, EDGE + text, details),
  // A phrase does not start in mid-word: "ice cream" is not in "rice cream".
  ...(text.includes(' ') ? [] : [probe(BAND.substring, text, details)]),
];

/** "tokyo" for とうきょう. @param {string} kana @param {Partial<Probe>} details */
function unmarkedLength(kana, details) {
  if (!isHiragana(kana)) return [];
  const pattern = new RegExp(EDGE + withAnyLength(kana) + EDGE);
  // At a distance, so that "obasan" is still おばさん before おばあさん.
  const distance = Math.max(1, details.distance ?? 0);
  return [wholeTerm(BAND.near, kana, { rivalsExact: true, ...details, distance, pattern })];
}

/** @param {string} text @param {Partial<Probe>} [source] */
function conjugationProbes(text, { romaji = false, lesser = false } = {}) {
  /** @type {Probe[]} */
  const probes = [];
  for (const { word, wordClass, form, distance } of deinflect(text).slice(0, MAX_GUESSES)) {
    const details = {
      romaji,
      lesser,
      classes: [wordClass],
      form,
      distance: distance > 1 ? distance : 0,
      rivalsExact: distance === 0 && form !== BARE_STEM,
    };
    probes.push(wholeTerm(form === BARE_STEM ? BAND.near : BAND.conjugated, word, details));
    // The noun before する is where long vowels are: "benkyo shimasu".
    if (romaji && wordClass === 'vs') probes.push(...unmarkedLength(word, details));
  }
  return probes;
}

/** @param {string} folded */
function romajiProbes(folded) {
  const { whole, unfinished } = readRomaji(folded);
  const probes = whole.flatMap(({ kana, departures }, index) => {
    const details = { romaji: true, lesser: departures > 0 };
    const exact = wholeTerm(BAND.exact, kana, details);
    if (index >= READINGS_TRIED_FURTHER) return [exact];
    return [
      exact,
      ...conjugationProbes(kana, details),
      ...unmarkedLength(kana, details),
      probe(BAND.prefix, EDGE + kana, details),
      ...(departures ? [] : [probe(BAND.substring, kana, details)]),
    ];
  });
  // A doubled consonant is hard to hear: "gakou" is likelier 学校 than 画工.
  if (whole.length && !folded.includes(' ')) {
    const details = { romaji: true, slip: true, rivalsExact: true, distance: 2 };
    const doubled = withDoubledConsonant(whole[0].kana);
    probes.push(...doubled.map((kana) => wholeTerm(BAND.near, kana, details)));
  }
  for (const { kana, departures, next } of unfinished.slice(0, UNFINISHED_READINGS_TRIED)) {
    const details = { romaji: true, lesser: departures > 0 };
    probes.push(...next.map((more) => probe(BAND.prefix, EDGE + kana + more, details)));
  }
  return probes;
}

/** @param {number} band @param {string[]} terms @param {Partial<Probe>} [details] */
const each = (band, terms, details) => terms.map((term) => wholeTerm(band, term, details));

const VERBS = { classes: VERB_CLASSES };
const ADJECTIVES = { classes: ['adj-i', 'adj-ix', 'adj-na'] };
const SURU_NOUNS = { classes: ['vs'] };

/** "to work" asks for 働く first, then for 仕事 with する, and only then for a noun. @param {string} term */
const verbProbes = (term) => [
  wholeTerm(BAND.exact, term, VERBS),
  wholeTerm(BAND.exact, term, { ...SURU_NOUNS, distance: 1 }),
  wholeTerm(BAND.exact, term, { lesser: true }),
];

/**
 * Where English has a participle for a feeling, Japanese has a noun (満足, "satisfaction"; 感心, "being
 * impressed") or the adjective for its cause (怖い, "scary").
 * @param {string} term
 */
function feelingProbes(term) {
  const verb = feelingVerbOf(term);
  if (!verb) return [];
  return [
    wholeTerm(BAND.exact, `being ${term}`),
    ...each(BAND.conjugated, [verb], { classes: ['n'], rivalsExact: true }),
    ...each(BAND.conjugated, nounsOf(verb), { ...SURU_NOUNS, rivalsExact: true }),
    ...each(BAND.conjugated, causesOf(verb), {
      classes: ['adj-i'],
      rivalsExact: true,
      distance: 1,
    }),
  ];
}

/** @param {string} folded */
function englishProbes(folded) {
  const { short, full } = englishTerms(folded);
  const singulars = singularsOf(full);
  const respelled = [full, ...singulars].flatMap(americanSpellingsOf);
  return [
    ...(folded.startsWith('to ') ? verbProbes(full) : [wholeTerm(BAND.exact, full)]),
    ...each(BAND.exact, short === full ? [] : [short], { lesser: true }),
    // Japanese nouns have no plural, so "books" is 本. But "news" is not 新しい.
    ...each(BAND.exact, singulars, { classes: ['n'], distance: 1 }),
    ...each(BAND.conjugated, [...singulars, ...respelled]),
    ...each(BAND.exact, plainWordsFor(full), { distance: 1 }),
    ...each(BAND.conjugated, verbsOf(full), {
      ...VERBS,
      ...(isIrregularForm(full) && { rivalsExact: true, distance: 1 }),
    }),
    ...each(BAND.conjugated, adjectivesOf(full), ADJECTIVES),
    ...each(BAND.conjugated, nounsOf(full), { ...SURU_NOUNS, rivalsExact: true }),
    ...each(BAND.conjugated, qualitiesOf(full), { classes: ['n'], rivalsExact: true }),
    ...feelingProbes(full),
    probe(BAND.wordStart, ` ${full}`),
    ...partsOfTerms(full),
  ];
}

/** @param {string} folded @param {string[]} spellings Other ways to write it. */
const japaneseProbes = (folded, spellings) => [
  wholeTerm(BAND.exact, folded),
  ...conjugationProbes(folded),
  ...spellings.flatMap((spelling) => [
    wholeTerm(BAND.near, spelling, { rivalsExact: true }),
    ...conjugationProbes(spelling, { lesser: true }),
  ]),
  ...partsOfTerms(folded),
];

/**
 * All that a query may mean, in order of band.
 * @param {string} query Neither blank nor too long.
 */
export function probesFor(query) {
  const folded = fold(query);
  const bare = withoutNotation(folded);
  return [
    ...(hasJapanese(folded)
      ? japaneseProbes(bare, plainSpellingsOf(query))
      : englishProbes(folded)),
    ...(/[a-zà-ū]/.test(bare) ? romajiProbes(bare) : []),
  ].sort((a, b) => a.band - b.band);
}

/**
 * What else a query may be that is no word: Japanese with a slip, or two English words run together.
 * @param {string} folded
 */
export function slipProbesFor(folded) {
  const romaji = !hasJapanese(folded);
  const japanese = slipsOf(folded)
    .flatMap((kana) => [
      wholeTerm(BAND.near, kana),
      ...conjugationProbes(kana).filter(({ rivalsExact }) => rivalsExact),
    ])
    .map(({ text, classes, form }) =>
      probe(BAND.near, text, { romaji, slip: true, classes, form }),
    );
  return [...partedInTwo(folded).map((term) => wholeTerm(BAND.exact, term)), ...japanese];
}
