// The entries that a term may be, with all of their cost that is the same wherever it stands.
/** @import { Entry } from '../dictionary/entry.js' */
/** @import { Role } from './grammar.js' */
/** @import { Span } from './spans.js' */
import { isEverydayWord, isUsualForm } from '../dictionary/entry.js';
import { EDGE, LINE, lineAt } from '../search/terms.js';
import { isHiragana, toHiragana } from '../text/kana.js';
import { roleOf } from './grammar.js';

/**
 * An entry with what the build worked out for it: its terms, its word classes that conjugate, and
 * the word classes of the sense that it leads with.
 * @typedef {Entry & { terms: string, classes: string, pos: string[] }} IndexedEntry
 *
 * @typedef {object} TermMatch
 * @property {IndexedEntry} entry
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

/** Whether any sense is usually written in kana. @param {Entry} entry */
const hasKanaSense = ({ senses }) => senses.some(({ tags }) => tags.includes('uk'));

/** @param {Entry} entry @param {string} term */
const isRareForm = ({ spellings, readings }, term) =>
  [...spellings, ...readings].some((form) => !isUsualForm(form) && toHiragana(form.text) === term);

/** @param {IndexedEntry} entry @param {string} term */
function hiraganaCost(entry, term) {
  const rare = isEverydayWord(entry) ? 0 : COST.rareInKana;
  if (entry.headword === entry.reading) return rare;
  const isOften = term.length > 1 && entry.level && hasKanaSense(entry);
  return rare + (isOften ? COST.oftenInKana : COST.inKana[Math.min(term.length, 3)]);
}

/** @param {IndexedEntry} entry @param {string} term @param {boolean} isKatakana */
function scriptCosts(entry, term, isKatakana) {
  const { headword, reading } = entry;
  if (NOT_KANA.test(term)) return { whole: 0, fragment: 0 };
  if (isKatakana !== STARTS_IN_KATAKANA.test(reading)) {
    // アテナ is a name, and not 宛名.
    const isKanjiWord = isKatakana && headword !== reading && !hasKanaSense(entry);
    const cost = COST.otherScript * (isKanjiWord ? 2 : 1);
    return { whole: cost, fragment: cost };
  }
  if (isKatakana) return { whole: 0, fragment: COST.shortLoanword };
  const whole = hiraganaCost(entry, term);
  return { whole, fragment: HAS_KATAKANA.test(reading) ? whole : 2 * COST.otherScript };
}

/** @param {string} code */
const isSuffixCode = (code) => code.endsWith('suf');

/** @param {IndexedEntry} entry @param {string} term @param {boolean} isKatakana @param {number} line @returns {TermMatch} */
function toMatch(entry, term, isKatakana, line) {
  let rarity = Math.log(entry.freqRank + COMMONEST);
  if (entry.pos[0] === 'exp' && !isEverydayWord(entry) && !isHiragana(term)) {
    rarity += COST.rareExpression;
  }
  const isLead = line === LINE.lead;
  const spelling = isLead ? 0 : isRareForm(entry, term) ? COST.rareSpelling : COST.otherSpelling;
  const { whole, fragment } = scriptCosts(entry, term, isKatakana);
  const role = roleOf(entry, null);
  return {
    entry,
    role,
    isAlsoSuffix:
      role === 'noun'
        ? entry.pos.some(isSuffixCode)
        : role === 'prefix' && entry.senses.some(({ pos }) => pos.some(isSuffixCode)),
    cost: rarity + (spelling + whole),
    costAsFragment: rarity + (spelling + fragment),
  };
}

/**
 * @param {Span} span
 * @param {boolean} isKatakana
 * @param {(freqRank: number) => IndexedEntry | undefined} entryAt
 */
export const findMatches = ({ term, freqRanks }, isKatakana, entryAt) =>
  freqRanks.flatMap((freqRank) => {
    const entry = entryAt(freqRank);
    const position = entry?.terms.indexOf(EDGE + term + EDGE) ?? -1;
    if (!entry || position < 0) return [];
    return toMatch(entry, term, isKatakana, lineAt(entry.terms, position));
  });
