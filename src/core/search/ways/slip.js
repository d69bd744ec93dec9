// What a learner may have meant, who misheard or mistyped one sound of a Japanese word.
import { isEverydayWord } from '../../dictionary/entry.js';
import { isHiragana } from '../../text/kana.js';
import { LIKELIHOOD } from '../answer.js';
import { partedInTwo } from '../englishForms.js';
import { BAND, wholeTerm } from '../probes.js';
import { readRomaji } from '../romaji.js';
import { lengthenersOf } from '../vowelLength.js';
import { conjugationProbes } from './japanese.js';

const MOST_RESULTS = 3;
const SHORTEST = 3;
const LONGEST = 12;

/**
 * The text with one place rewritten, in every way.
 * @param {string} text
 * @param {RegExp} places
 * @param {(found: string, before: string) => string[]} choices
 */
const rewritten = (text, places, choices) =>
  [...text.matchAll(places)].flatMap(({ 0: found, index }) =>
    choices(found, text[index - 1]).map(
      (choice) => text.slice(0, index) + choice + text.slice(index + found.length),
    ),
  );

const DOUBLES = 'かきくけこさしすせそたちつてとぱぴぷぺぽ';
const BEFORE_DOUBLE = new RegExp(`(?<=[^っんー])(?=[${DOUBLES}])`, 'g');

/** がっこう for がこう. @param {string} kana */
export const withDoubledConsonant = (kana) => rewritten(kana, BEFORE_DOUBLE, () => ['っ']);

const MAY_BE_SMALL = new RegExp(
  `(?<=.)つ(?=[${DOUBLES}])|(?<=[きぎしじちにひびぴみり])[やゆよ]`,
  'g',
);

/** @param {string} kana */
const smallOf = (kana) => String.fromCharCode(kana.charCodeAt(0) - 1);

/** は, ば and ぱ, from any of them. @param {string} kana */
const voicingsOf = (kana) =>
  ['', '\u3099', '\u309A']
    .map((mark) => (kana.normalize('NFD')[0] + mark).normalize('NFC'))
    .filter(({ length }) => length === 1);

/** @type {Record<string, string>} */
const SAME_SOUND = { ず: 'づ', づ: 'ず', じ: 'ぢ', ぢ: 'じ', わ: 'は', を: 'お' };

/** @type {[places: RegExp, choices: (found: string, before: string) => string[]][]} */
const SLIPS = [
  [MAY_BE_SMALL, (kana) => [smallOf(kana)]], // がつこう
  [/っ/g, () => ['']],
  [/(?<=[^ん])(?=[なにぬねの])/g, () => ['ん']], // こにちは
  [/[ずづじぢわを]/g, (kana) => [SAME_SOUND[kana]]], // つずく
  [/[か-ぽ]/g, voicingsOf],
  // A long vowel that is left out, added or written another way: ひこき, おとおさん.
  [
    /(?<=.)[あいうえおー]?/g,
    (found, before) => {
      const lengtheners = lengthenersOf(before).replace('え', 'えい');
      return lengtheners.includes(found) ? ['', ...lengtheners] : [];
    },
  ],
];

/** Romaji by ear lacks the vowels that are whispered: "hajimemashte", "tabemas". @param {string} letters */
const withWhisperedVowels = (letters) =>
  letters
    .replace(/[sc]h(?![aiueoy])/g, '$&i')
    .replace(/([skf])(?![aiueoyh]|\1)/g, '$1u')
    .replace(/m$/, 'n');

/** @param {string} letters */
const kanaOf = (letters) => readRomaji(letters).whole[0]?.kana ?? '';

/**
 * Kana at most one slip away from a word in kana or romaji.
 * @param {string} folded
 */
function slipsOf(folded) {
  const kana = /^[a-z]+$/.test(folded)
    ? kanaOf(folded) || kanaOf(withWhisperedVowels(folded))
    : folded;
  if (!isHiragana(kana) || kana.length < SHORTEST || kana.length > LONGEST) return [];
  const slips = new Set([
    kana,
    kana.replace(MAY_BE_SMALL, smallOf),
    ...withDoubledConsonant(kana),
    ...SLIPS.flatMap(([places, choices]) => rewritten(kana, places, choices)),
  ]);
  return [...slips].filter((slip) => slip !== folded);
}

/** がつこう, "ganbate", or two English words run together. @type {import('../ways.js').GuessingWay} */
export async function asSlip({ folded, isJapanese }, _doubt, dictionary) {
  const romaji = !isJapanese;
  const probes = [
    ...partedInTwo(folded).map((term) => wholeTerm(BAND.exact, term)),
    ...slipsOf(folded)
      .flatMap((kana) => [
        { word: kana, classes: null, form: null },
        // A slip and a rare form at once are too much to suppose.
        ...conjugationProbes(kana).filter(({ rivalsExact }) => rivalsExact),
      ])
      .map(({ word, classes, form }) =>
        wholeTerm(BAND.near, `${word}`, { word, classes, form, romaji }),
      ),
  ];
  const results = (await dictionary.lookUp(probes)).filter(isEverydayWord).slice(0, MOST_RESULTS);
  return { likelihood: LIKELIHOOD.misspelt, results };
}
