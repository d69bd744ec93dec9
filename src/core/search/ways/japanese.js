/** @import { Probe } from '../probes.js' */
/** @import { Query } from '../query.js' */
import { hasJapanese } from '../../text/japanese.js';
import { BARE_STEM, deinflect } from '../deinflect.js';
import { withModernKanji } from '../oldKanji.js';
import { BAND, partsOfTerms, wholeTerm } from '../probes.js';
import { lengthenersOf } from '../vowelLength.js';

const MOST_CONJUGATIONS = 40;

const IN_BRACKETS = / ?[([【〔]([^()[\]【】〔〕]*)[)\]】〕] ?/g;

/** What textbooks add to a word: きれい（な）, 食（た）べる, genki (na). @param {string} folded */
export const withoutNotation = (folded) => folded.replace(IN_BRACKETS, '') || folded;

/** In hiragana, a long mark or a small vowel draws out the sound before it. */
const DRAWN_OUT = /([ぁ-ゖ])(?:[ー〜~]+|[ぁぃぅぇぉ]+)/g;
const ANY_DRAWN_OUT = /[ぁ-ゖ][ー〜～~ぁぃぅぇぉ]|[ぁ-ゖ]っ[!！]*$/;
/** Folding takes this for punctuation: 行こ〜. */
const ENDS_IN_WAVE = /[ぁ-ゖ][〜～~][〜～~!！?？。 ]*$/;

/**
 * すごーい as すごい, せんせー as せんせい, おーきい as おおきい, and さむっ as さむい.
 * @param {string} folded
 */
function undrawn(folded) {
  /** @param {(vowels: string) => string} choose */
  const respelled = (choose) =>
    folded.replace(
      DRAWN_OUT,
      (_, kana) => kana + choose(lengthenersOf(kana).replace('ー', '').replace('え', 'いえ')),
    );
  return [
    respelled(() => ''),
    respelled((vowels) => vowels.slice(0, 1)),
    respelled((vowels) => vowels.slice(-1)),
    folded.replace(/っ$/, 'い'),
    folded.replace(/っ$/, ''),
  ];
}

/** Spellings that no dictionary lists, as it would write them. @param {Query} query */
function plainSpellingsOf({ text, folded }) {
  const bare = withoutNotation(folded);
  const spellings = new Set([
    // The brackets may be around a part that is often left out: 行（な）う.
    folded.replace(IN_BRACKETS, '$1'),
    withModernKanji(bare),
    // The text as typed is tested, since the ー of katakana is no drawing out.
    ...(ANY_DRAWN_OUT.test(text) ? undrawn(ENDS_IN_WAVE.test(text) ? `${bare}ー` : bare) : []),
  ]);
  return [...spellings].filter((spelling) => spelling && spelling !== bare);
}

/** The rules can make these, but people hardly do: つんでれ is no potential of 積んでる. */
const FAR_FETCHED = /(?:progressive|resulting state) .*potential|potential imperative/;

/**
 * A probe for each word that the text may be a form of.
 * @param {string} text @param {Partial<Probe>} [details]
 */
export const conjugationProbes = (text, details) =>
  deinflect(text)
    .slice(0, MOST_CONJUGATIONS)
    .map(({ word, wordClass, form, distance }) =>
      wholeTerm(form === BARE_STEM || FAR_FETCHED.test(form) ? BAND.near : BAND.conjugated, word, {
        ...details,
        // The word lists have only Japanese, and so lack the OK of OKする.
        word: hasJapanese(word) ? word : null,
        classes: [wordClass],
        distance: distance > 1 ? distance : 0,
        rivalsExact: distance === 0 && form !== BARE_STEM,
        form,
      }),
    );

/** A word, a form of one, or a part of one. @type {import('../ways.js').LiteralWay} */
export function asJapanese(query) {
  if (!query.isJapanese) return [];
  const bare = withoutNotation(query.folded);
  return [
    wholeTerm(BAND.exact, bare),
    ...conjugationProbes(bare),
    ...plainSpellingsOf(query).flatMap((spelling) => [
      wholeTerm(BAND.near, spelling, { rivalsExact: true }),
      ...conjugationProbes(spelling, { lesser: true }),
    ]),
    ...partsOfTerms(bare),
  ];
}
