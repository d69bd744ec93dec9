// The entries that a term may be, with all about them that is the same wherever it stands.
/** @import { Entry } from '../dictionary/entry.js' */
/** @import { Span } from './spans.js' */
/** @import { Traits } from './traits.js' */
import { isEverydayWord, isUsualForm } from '../dictionary/entry.js';
import { EDGE, LINE, lineAt } from '../search/terms.js';
import { isHiragana, toHiragana, toKatakana } from '../text/kana.js';
import { hashOf, mix, spellingFeature, wordKey } from './features.js';

/**
 * An entry with what the build worked out for it: its terms, its word classes that conjugate, and
 * the word classes of the sense that it leads with.
 * @typedef {Entry & { terms: string, classes: string, pos: string[] }} IndexedEntry
 *
 * An entry as it is spelt and read. `reading` is of the dictionary form, in hiragana.
 * A voiced one is the end of a compound: 会社 as がいしゃ.
 * @typedef {{ entry: IndexedEntry, term: string, reading: string, isVoiced: boolean, rarity: number, traits: Traits }} TermMatch
 */

/** Where learning starts from, on top of the logarithm of a word's rank. */
const RARITY = {
  /** 写真を撮る is better met as its words. It is still offered with each of them. */
  rareExpression: 12,
  laterReading: 3,
  voiced: 4,
  /** By how the spelling stands in its entry. */
  lead: 0,
  other: 2,
  rare: 6,
  /** By how its script differs from the usual one. */
  usual: 0,
  oftenInKana: 1,
  inKana: 3,
  otherScript: 7,
};

/** The commonest words are all about as frequent. */
const COMMONEST = 30;
const MOST_READINGS = 3;
const LONGEST_SHAPE = 5;

const VOICEABLE =
  /^[かきくけこさしすせそたちつてとはひふへほ][^がぎぐげござじずぜぞだでどばびぶべぼ]*$/;
const LIKE_CHINESE = /^.[ゃゅょ]?[んういつくち]?$/;

/** The classes of further senses that say where a word may stand. */
const PLACES = ['suf', 'n-suf', 'pref', 'n-pref', 'ctr', 'prt', 'int', 'adv'];

/** The tags that say how likely a word is, where it has no count. */
const STYLES = ['arch', 'obs', 'hist', 'rare', 'net-sl', 'sl', 'col', 'ksb', 'abbr'];

/** @param {Entry} entry @param {string} term */
const isRareForm = ({ spellings, readings }, term) =>
  [...spellings, ...readings].some((form) => !isUsualForm(form) && toHiragana(form.text) === term);

/** @param {Entry} entry @param {string} term @param {boolean} isKatakana */
function scriptUse({ headword, reading, senses }, term, isKatakana) {
  if (!isHiragana(term)) return 'usual';
  if (isKatakana !== (toKatakana(reading[0]) === reading[0])) return 'otherScript';
  if (headword === reading) return 'usual';
  return senses.some(({ tags }) => tags.includes('uk')) ? 'oftenInKana' : 'inKana';
}

/** The ways to read a term, the usual one first. @param {Pick<Entry, 'headword' | 'reading' | 'readings'>} entry @param {string} term */
export function readingsOf(entry, term) {
  if (isHiragana(term)) return [term];
  const fitting = entry.readings
    .filter(({ onlyFor }) => onlyFor?.some((form) => toHiragana(form) === term) ?? true)
    .filter((form, at) => !at || isUsualForm(form))
    .map(({ text }) => toHiragana(text));
  const usual = toHiragana(entry.reading);
  const leads = fitting.includes(usual) || toHiragana(entry.headword) === term;
  return [...new Set(leads ? [usual, ...fitting] : fitting)].slice(0, MOST_READINGS);
}

/** @param {string} code */
const familyOf = (code) => (code[0] === 'v' && code !== 'vs' ? 'v' : code);

/** @param {IndexedEntry} entry @param {string} term @param {boolean} isKatakana @returns {TermMatch[]} */
export function matchesOf(entry, term, isKatakana) {
  const { id, pos, senses, freqRank, level } = entry;
  const isLead = lineAt(entry.terms, entry.terms.indexOf(EDGE + term + EDGE)) === LINE.lead;
  const standing = isLead ? 'lead' : isRareForm(entry, term) ? 'rare' : 'other';
  const use = scriptUse(entry, term, isKatakana);
  const isEveryday = isEverydayWord(entry);
  const isRareExpression = pos[0] === 'exp' && !isEveryday && !isHiragana(term);
  const rank = Math.log(freqRank + COMMONEST);
  const rarity = rank + RARITY[standing] + RARITY[use];

  const places = PLACES.filter((code) => senses.some((sense) => sense.pos.includes(code)));
  // An expression ends as its last word does.
  const role = hashOf(familyOf((pos[0] === 'exp' && pos[1]) || pos[0]));
  const kind = hashOf(`${[...new Set(pos.map(familyOf))]} ${places}`);
  const script = isHiragana(term) ? Number(isKatakana) : 2 + Number(isHiragana(term.slice(-1)));
  const shape = mix(script, Math.min(term.length, LONGEST_SHAPE));
  const spelling = mix(shape, hashOf(use), Number(isEveryday));
  const shared = [
    mix(32, kind),
    mix(35, script, hashOf(standing)),
    mix(36, mix(script, hashOf(use)), Math.round(rank)),
    mix(37, mix(script, hashOf(use)), hashOf(`${level} ${isEveryday}`)),
    mix(38, spelling, role),
    mix(40, script, hashOf(STYLES.find((tag) => senses[0].tags.includes(tag)) ?? '')),
  ];
  const readings = readingsOf(entry, term);
  const mayBeVoiced = isEveryday && script > 1 && pos.includes('n') && VOICEABLE.test(readings[0]);
  const voiced = mayBeVoiced ? `${readings[0][0]}\u3099${readings[0].slice(1)}`.normalize() : null;
  return (voiced && !readings.includes(voiced) ? [...readings, voiced] : readings).map(
    (reading, at) => {
      const isVoiced = at === readings.length;
      // One kanji with a Chinese reading behaves quite unlike one with a native reading.
      const sound = script === 2 && term.length === 1 ? Number(LIKE_CHINESE.test(reading)) : -1;
      const key = wordKey(id, reading);
      const own = [
        ...shared,
        mix(31, key),
        spellingFeature(key, term),
        mix(39, isVoiced ? -1 : at, script),
      ];
      return {
        entry,
        term,
        reading,
        isVoiced,
        rarity:
          rarity +
          (isVoiced ? RARITY.voiced : at ? RARITY.laterReading : 0) +
          (isRareExpression ? RARITY.rareExpression : 0),
        traits: { key, kind, role, shape: mix(shape, sound), spelling, own },
      };
    },
  );
}

/**
 * A text asks for its particles again and again, so the answers are kept.
 * @param {(freqRank: number) => IndexedEntry | undefined} entryAt
 * @returns {(span: Span, isKatakana: boolean) => TermMatch[]}
 */
export function matchFinder(entryAt) {
  /** @type {Map<string, TermMatch[]>} */
  const known = new Map();
  return ({ term, freqRanks }, isKatakana) => {
    const key = isKatakana ? `${term} ` : term;
    const matches =
      known.get(key) ??
      freqRanks.flatMap((freqRank) => {
        const entry = entryAt(freqRank);
        return entry?.terms.includes(EDGE + term + EDGE) ? matchesOf(entry, term, isKatakana) : [];
      });
    known.set(key, matches);
    return matches;
  };
}
