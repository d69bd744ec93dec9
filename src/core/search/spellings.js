// Ways of writing a Japanese word that no dictionary lists.
import { fold } from './fold.js';
import { withModernKanji } from './oldKanji.js';
import { lengthenersOf } from './vowelLength.js';

const IN_BRACKETS = / ?[([【〔]([^()[\]【】〔〕]*)[)\]】〕] ?/g;

/** What textbooks add to a word: きれい（な）, 食（た）べる, genki (na). @param {string} folded */
export const withoutNotation = (folded) => folded.replace(IN_BRACKETS, '') || folded;

/** In hiragana, a long mark or a small vowel draws out the sound before it. */
const DRAWN_OUT = /([ぁ-ゖ])(?:[ー〜~]+|[ぁぃぅぇぉ]+)/g;
const ANY_DRAWN_OUT = /[ぁ-ゖ][ー〜～~ぁぃぅぇぉ]|[ぁ-ゖ]っ[!！]*$/;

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

/**
 * What else a Japanese query may stand for, folded.
 * @param {string} query As typed, since the ー of katakana is no drawing out.
 */
export function plainSpellingsOf(query) {
  const folded = fold(query);
  const bare = withoutNotation(folded);
  const spellings = new Set([
    // The brackets may be around a part that is often left out: 行（な）う.
    folded.replace(IN_BRACKETS, '$1'),
    withModernKanji(bare),
    ...(ANY_DRAWN_OUT.test(query) ? undrawn(bare) : []),
  ]);
  return [...spellings].filter((spelling) => spelling && spelling !== bare);
}
