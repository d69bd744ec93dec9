// Every list writes its patterns in its own way: Verb + てはいけない, 〜(よ)うとする, に対して／に対する.
import { fold } from '../search/fold.js';
import { hasJapanese } from '../text/japanese.js';

/** Each pair of brackets doubles the spellings, so a query full of them is cut short. */
const MOST_SPELLINGS = 24;

const BRACKETS = /[([{【]([^()[\]{}【】]*)[)\]}】]/;
const OR = /[/|・,、;]/;
const JOINTS = /[~〜+…]|\.\.+/g;

/** What stands for the words around a pattern. */
const SLOT_IN_LATIN =
  /\b(?:(?:i|na)[- ]?adj(?:ective)?s?|verbs?|nouns?|adj(?:ective)?s?|form|stem|plain|casual|dictionary|phrase|[abvxy]\d?|n\d)\b/g;
const SLOT_IN_JAPANESE =
  /[いなイナ]?形容詞|動詞|名詞|(?:辞書|普通|連用|意向|ます)形|(?<=[てたば]|ない)形/g;

/** Vる + and イAい + name a form, and させる + て is させて. */
const FORM_BEFORE_PLUS = /[イナ]?[VA]-?(?:る|ます|い|な)(?= *\+)|る(?= *\+ *て)/g;

/** い-adjectives and て-form name a class or a form, half in English. Folding makes the hyphen ー. */
const HALF_ENGLISH = /^([ぁ-ゖ]{1,2})ー?(adjective|verb|form)s?$/;
/** @type {Record<string, string>} */
const TERMS = { adjective: '形容詞', verb: '動詞', form: '形' };

/** Whether it is written as a pattern is, and so is hardly a word. @param {string} text */
export const looksLikePattern = (text) => /[~〜～+＋]/.test(text);

/** With and without each part in brackets. @param {string} text @returns {string[]} */
function withoutBrackets(text) {
  let spellings = [text];
  while (spellings.some((one) => BRACKETS.test(one))) {
    spellings = spellings.slice(0, MOST_SPELLINGS).flatMap((one) => {
      const inside = one.match(BRACKETS)?.[1];
      if (inside === undefined) return one;
      return [...inside.split(OR), ''].map((part) => one.replace(BRACKETS, () => part));
    });
  }
  return spellings;
}

/** @param {string} text */
function withoutSlots(text) {
  const folded = fold(text.replace(FORM_BEFORE_PLUS, '').replace(JOINTS, ' '));
  if (!hasJapanese(folded)) {
    return folded
      .replace(SLOT_IN_LATIN, ' ')
      .replace(/[-?!.]/g, ' ')
      .replace(/ +/g, ' ')
      .trim();
  }
  const [, kana, term] = folded.match(HALF_ENGLISH) ?? [];
  if (term) return kana + TERMS[term];
  const japanese = folded.replace(/[ -~。「」]/g, '');
  return (looksLikePattern(text) && japanese.replace(SLOT_IN_JAPANESE, '')) || japanese;
}

/**
 * The bare spellings that a pattern stands for, in folded Japanese or in romaji.
 * @param {string} pattern
 */
export function spellingsIn(pattern) {
  const alternatives = withoutBrackets(pattern.replace(/[①-⑳]/g, '').normalize('NFKC')).flatMap(
    (text) => text.split(OR),
  );
  const spellings = [...new Set(alternatives.map(withoutSlots))].filter(Boolean);
  const japanese = spellings.filter(hasJapanese);
  return (japanese.length ? japanese : spellings).slice(0, MOST_SPELLINGS);
}
