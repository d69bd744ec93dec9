// The entries that a term may be, with all of their cost that is the same wherever it stands.
/** @import { Role } from './grammar.js' */
/** @import { Known } from './pieces.js' */
/** @import { Lookup } from './spans.js' */
import { isEverydayWord } from '../dictionary/entry.js';
import { EDGE, LINE, lineAt } from '../search/terms.js';
import { isHiragana } from '../text/kana.js';
import { roleOf } from './grammar.js';

/**
 * @typedef {object} Match
 * @property {Known} known
 * @property {Role} role When it is not conjugated.
 * @property {boolean} isAlsoSuffix
 * @property {number} cost
 * @property {number} costAsFragment Where its katakana look like a part of another word.
 */

const COST = {
  /** 写真を撮る is better met as its words. It is still offered with each of them. */
  rareExpression: 12,
  otherSpelling: 2,
  rareSpelling: 8,
  otherScript: 7,
  /** A kanji word in kana, by its length: き is seldom 木. */
  inKana: [0, 8, 3, 1.5],
  oftenInKana: 0.5,
  rareInKana: 3,
  shortLoanword: 3,
};

/** The commonest words are all about as frequent. */
const COMMONEST = 30;

const NOT_KANA = /[^ぁ-ー]/;
const STARTS_IN_KATAKANA = /^[ァ-ヺ]/;
export const HAS_KATAKANA = /[ァ-ヺ]/;

/** @param {Known} known @param {string} term */
function hiraganaCost(known, term) {
  const rare = isEverydayWord(known) ? 0 : COST.rareInKana;
  if (known.headword === known.reading) return rare;
  const isOften = term.length > 1 && known.level && known.hasKanaSense();
  return rare + (isOften ? COST.oftenInKana : COST.inKana[Math.min(term.length, 3)]);
}

/** @param {Known} known @param {string} term @param {boolean} isKatakana */
function scriptCosts(known, term, isKatakana) {
  const { headword, reading } = known;
  if (NOT_KANA.test(term)) return { whole: 0, fragment: 0 };
  if (isKatakana !== STARTS_IN_KATAKANA.test(reading)) {
    // アテナ is a name, and not 宛名.
    const isKanjiWord = isKatakana && headword !== reading && !known.hasKanaSense();
    const cost = COST.otherScript * (isKanjiWord ? 2 : 1);
    return { whole: cost, fragment: cost };
  }
  if (isKatakana) return { whole: 0, fragment: COST.shortLoanword };
  const whole = hiraganaCost(known, term);
  return { whole, fragment: HAS_KATAKANA.test(reading) ? whole : 2 * COST.otherScript };
}

/** @param {string} code */
const isSuffixCode = (code) => code.endsWith('suf');

/** @param {Known} known @param {string} term @param {boolean} isKatakana @param {number} line @returns {Match} */
function toMatch(known, term, isKatakana, line) {
  let rarity = Math.log(known.freqRank + COMMONEST);
  if (known.pos[0] === 'exp' && !isEverydayWord(known) && !isHiragana(term)) {
    rarity += COST.rareExpression;
  }
  const isLead = line === LINE.lead;
  const spelling = isLead ? 0 : known.isRareForm(term) ? COST.rareSpelling : COST.otherSpelling;
  const { whole, fragment } = scriptCosts(known, term, isKatakana);
  const role = roleOf(known, null);
  return {
    known,
    role,
    isAlsoSuffix:
      role === 'noun' ? known.pos.some(isSuffixCode) : role === 'prefix' && known.hasSuffixSense(),
    cost: rarity + (spelling + whole),
    costAsFragment: rarity + (spelling + fragment),
  };
}

/**
 * @param {Lookup} lookup
 * @param {boolean} isKatakana
 * @param {(posting: number) => Known | undefined} knownAt
 */
export function findMatches({ term, postings }, isKatakana, knownAt) {
  const needle = EDGE + term + EDGE;
  const matches = [];
  for (let at = 0; at < postings.length; at++) {
    const known = knownAt(postings[at]);
    const position = known?.terms.indexOf(needle) ?? -1;
    if (!known || position < 0) continue;
    matches.push(toMatch(known, term, isKatakana, lineAt(known.terms, position)));
  }
  return matches;
}
