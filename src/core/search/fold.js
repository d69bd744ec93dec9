import { toHiragana } from '../text/kana.js';

const JAPANESE = 'ぁ-ゖー々\\p{Script=Han}';
const GAP_IN_JAPANESE = new RegExp(`[ ・]+(?=[${JAPANESE}])|(?<=[${JAPANESE}])[ ・]+`, 'gu');

/** Controls, zero-width and direction marks, variation selectors and halves of a character. */
const INVISIBLE = /[\p{Cc}\p{Cf}\p{Cs}\p{Variation_Selector}\uFFFD]/gu;

/** Plain words, as most queries and terms are. Folding changes only their case or their kana. */
const PLAIN_LATIN = /^[a-z0-9]+(?: [a-z0-9]+)*$/i;
const PLAIN_JAPANESE = /^[ぁ-ゖァ-ヶー々一-鿿]+$/;

const QUOTED = /^(?:"(.+)"|'(.+)'|「(.+)」|『(.+)』|« ?(.+?) ?»)$/;
const END_PUNCTUATION = /^[ .,~〜]+|[ .,;:!?。、~〜]+$/g;
const LEADING_ARTICLE = /^(?:to|an?|the) (?=.)/;
const INNERMOST_PARENTHESES = /\([^()]*\)/g;

/** Punctuation alone is kept, since it is then what is being looked up. @param {string} text */
const trimPunctuation = (text) => text.replace(END_PUNCTUATION, '') || text;

/** @param {string} text */
const squeeze = (text) => text.replace(/ {2,}/g, ' ').trim();

/**
 * Makes text that looks or means the same compare the same: ﾃﾚﾋﾞ and テレビ both become てれび.
 * Dakuten, small kana and macrons stay.
 * @param {string} text
 */
export function fold(text) {
  if (PLAIN_JAPANESE.test(text)) return toHiragana(text);
  if (PLAIN_LATIN.test(text)) return text.toLowerCase();
  const visible = text
    .replace(/[^\S\uFEFF]/g, ' ')
    .replace(INVISIBLE, '')
    // Before NFKC, which would part a spacing dakuten from its kana (か゛) and split up ´.
    .replace(/(?<=[ぁ-ヺ])゛/g, '\u3099')
    .replace(/(?<=[ぁ-ヺ])゜/g, '\u309A')
    .replace(/[‘’‚ʼ′´]/g, "'");
  const plain = toHiragana(squeeze(visible.normalize('NFKC')).toLowerCase())
    .replace(/[“”„]/g, '"')
    .replace(/[‐-―−]/g, '-')
    .replace(/(?<=[ぁ-ゖ])-/g, 'ー');
  const unquoted = trimPunctuation(plain).replace(QUOTED, '$1$2$3$4$5').trim() || plain;
  return trimPunctuation(unquoted).replace(GAP_IN_JAPANESE, '');
}

/** @param {string} text */
function bareEnglish(text) {
  return trimPunctuation(squeeze(text))
    .replace(LEADING_ARTICLE, '')
    .replace(/[À-ɏḀ-ỿ]/g, (letter) => letter.normalize('NFD')[0])
    .replace(/(?<=[a-z])-(?=[a-z])/g, ' ');
}

/**
 * The two ways in which a gloss or an English query is compared. For "to take (a bath)", `short`
 * is "take" and `full` is "take a bath".
 * @param {string} folded
 */
export function englishTerms(folded) {
  let outside = folded;
  for (let before = ''; outside !== before;) {
    before = outside;
    outside = outside.replace(INNERMOST_PARENTHESES, '');
  }
  const full = bareEnglish(folded.replace(/[()]/g, '')) || folded;
  return { short: outside === folded ? full : bareEnglish(outside) || full, full };
}
