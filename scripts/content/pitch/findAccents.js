/** @import { Entry } from '../../../src/core/dictionary/entry.js' */
/** @import { Morpheme } from '../sources/readOpenJtalk.js' */
import _ from 'lodash';
import { isEverydayWord, isUsualForm } from '../../../src/core/dictionary/entry.js';
import { fitsAccent, moraeOf } from '../../../src/core/pitch/pitch.js';
import { toHiragana } from '../../../src/core/text/kana.js';
import { reads } from '../headword.js';

/**
 * @typedef {Omit<Entry, 'freqRank'>} Word
 * @typedef {{ accent: number, kind: string }} Row
 */

/** An affix has no accent of its own. */
const AFFIX = /^(?:接頭詞|助詞|助動詞|記号|フィラー|その他)|接尾|人名|組織/;
const AFFIX_CODES = /^(?:suf|pref|ctr)$/;
const GRAMMAR_CODES = /^(?:prt|aux.*|cop)$/;

/** Words that are spelt alike differ in accent by these kinds: ある is a verb, and "a certain". @type {[kind: string, classes: RegExp, codes: RegExp][]} */
const KINDS = [
  ['verb', /^動詞/, /^v(?:[1-5kzn]|s-[is]|r)/],
  ['adjective', /^形容詞/, /^adj-ix?$/],
  ['exclamation', /^感動詞/, /^int$/],
  ['place', /固有名詞/, /^$/],
  ['other', /./, /./],
];

/** @param {string} spelling @param {string} reading */
const keyOf = (spelling, reading) => `${spelling} ${toHiragana(reading)}`;

/** @param {Word} word */
const kindOf = ({ senses }) => KINDS.find(([, , codes]) => codes.test(senses[0].pos[0]))?.[0];

/** The rows of whole words in their dictionary form. @param {Iterable<Morpheme>} morphemes */
function rowsByWord(morphemes) {
  /** @type {Map<string, Row[]>} */
  const rows = new Map();
  for (const { spelling, reading, accent, classes, inflection } of morphemes) {
    if (accent === null || !['*', '基本形'].includes(inflection) || AFFIX.test(classes)) continue;
    const kind = `${KINDS.find(([, pattern]) => pattern.test(classes))?.[0]}`;
    const key = keyOf(spelling, reading);
    rows.set(key, [...(rows.get(key) ?? []), { accent, kind }]);
  }
  return rows;
}

/** A verb is flat or falls before its last mora, or one earlier inside a diphthong: かえる, とおる. @param {string} reading @param {number} accent */
function fitsVerb(reading, accent) {
  const morae = moraeOf(reading);
  const inDiphthong = /^[あいうえお]$/.test(morae[morae.length - 2] ?? '');
  return [0, morae.length - 1, inDiphthong && morae.length - 2].includes(accent);
}

/**
 * Matches Open JTalk's accents to entries by spelling, reading and kind of word. A word whose rows
 * disagree gets none.
 * @param {Word[]} words
 * @param {Iterable<Morpheme>} morphemes
 * @returns {Map<number, number>} By entry number.
 */
export function findAccents(words, morphemes) {
  const rows = rowsByWord(morphemes);
  const bySound = Map.groupBy(words, (word) => `${word.reading} ${kindOf(word)}`);

  /** A row in kana says nothing of which word it is, so it goes only to one that has no rival. @param {Word} word */
  function ownsItsKana(word) {
    const rivals = (bySound.get(`${word.reading} ${kindOf(word)}`) ?? []).filter(
      (other) => other !== word && (!isEverydayWord(word) || isEverydayWord(other)),
    );
    const isPlainlyKana = word.headword === word.reading && word.level !== null;
    return rivals.every(
      ({ headword, level }) => isPlainlyKana && (headword !== word.reading || !level),
    );
  }

  /** @param {Word} word @param {string[]} spellings @param {string | undefined} kind */
  const accentsOf = (word, spellings, kind) =>
    _.uniq(
      spellings
        .flatMap((spelling) => rows.get(keyOf(spelling, word.reading)) ?? [])
        .filter((row) => row.kind === kind)
        .map(({ accent }) => accent),
    );

  /** @param {Word} word */
  function accentOf(word) {
    const { headword, reading, spellings, readings, senses } = word;
    if (GRAMMAR_CODES.test(senses[0].pos[0])) return undefined;
    if (senses.every(({ pos }) => pos.every((code) => AFFIX_CODES.test(code)))) return undefined;
    const form = readings.find(({ text }) => text === reading);
    const others = spellings
      .filter((spelling) => isUsualForm(spelling) && form && reads(form, spelling.text))
      .map(({ text }) => text);
    const kana = ownsItsKana(word) ? [reading] : [];
    const nearestFirst = headword === reading ? [[...kana, ...others]] : [[headword], others, kana];
    const kind = kindOf(word);
    const [accent, ...rivals] =
      [
        ...nearestFirst.map((texts) => accentsOf(word, texts, kind)),
        // JMdict calls many a greeting an expression, and has 日本 as a plain noun.
        ...(senses[0].pos[0] === 'exp' ? ['exclamation', 'verb', 'adjective'] : []).map((other) =>
          accentsOf(word, [headword], other),
        ),
        isEverydayWord(word) ? accentsOf(word, [headword], 'place') : [],
      ].find(({ length }) => length) ?? [];
    if (accent === undefined || rivals.length || !fitsAccent(reading, accent)) return undefined;
    return kind !== 'verb' || fitsVerb(reading, accent) ? accent : undefined;
  }

  return new Map(
    words.flatMap((word) => {
      const accent = accentOf(word);
      return accent === undefined ? [] : [[word.id, accent]];
    }),
  );
}
