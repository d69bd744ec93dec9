/** @import { Searchable } from '../../../src/core/search/terms.js' */
import _ from 'lodash';
import { hasJapanese } from '../../../src/core/text/japanese.js';
import { isHiragana } from '../../../src/core/text/kana.js';
import {
  bestKey,
  ENGLISH_KEY,
  isListedStart,
  isLongestGram,
  kanjiKey,
  mayExtend,
  soundKey,
  wordListKey,
} from '../../../src/core/search/indexKeys.js';
import { encodePostings, postingOf, RANK_LIMIT } from '../../../src/core/search/postings.js';
import { BAND } from '../../../src/core/search/probes.js';
import { MAX_RESULTS, placeOf } from '../../../src/core/search/rank.js';
import { EDGE, LINE_BREAK, splitTerms } from '../../../src/core/search/terms.js';
import { shortenVowels } from '../../../src/core/search/vowelLength.js';
import { encodeWordList } from '../../../src/core/search/wordList.js';

/** The starter, which a first visit downloads, is below this. */
const SMALL_DICTIONARY = 20_000;

/**
 * A gram in more entries than this is frequent. Higher numbers make a smaller index and a slower
 * search. Most searches are answered by the starts of terms, so those lists are kept short.
 * @param {string} gram @param {number} entryCount
 */
function mostListed(gram, entryCount) {
  if (entryCount < SMALL_DICTIONARY) return 768;
  if (gram[0] === EDGE) return 64;
  return hasJapanese(gram) ? 128 : 256;
}

/** @typedef {Searchable & { common: boolean } & Record<'words' | 'english' | 'kanji', string[]>} Indexed */
/** @typedef {[key: string, list: string]} List */

/** @param {number[]} numbers */
const listOf = (numbers) => encodePostings(_.sortedUniq(new Uint32Array(numbers).sort()));

/** @param {Indexed} entry */
const soundKeysOf = ({ terms }) =>
  splitTerms(terms)
    .filter((term) => isHiragana(term) && shortenVowels(term) !== term)
    .map((term) => soundKey(shortenVowels(term)));

/** Lists each entry under its keys. @param {Indexed[]} entries @param {(entry: Indexed) => string[]} keysOf @returns {List[]} */
function postingLists(entries, keysOf) {
  const uses = entries.flatMap((entry) => keysOf(entry).map((key) => ({ key, entry })));
  return [...Map.groupBy(uses, ({ key }) => key)].map(([key, listed]) => [
    key,
    listOf(listed.map(({ entry }) => postingOf(entry))),
  ]);
}

/** @param {Indexed[]} entries @returns {List[]} */
function wordLists(entries) {
  const words = _.sortBy(entries, postingOf).flatMap(({ words, freqRank }) =>
    words.map((word) => ({ word, freqRank })),
  );
  const byKey = Map.groupBy(words, ({ word }) => wordListKey(word));
  return [...byKey].map(([key, listed]) => [key, encodeWordList(listed)]);
}

const AS_SUBSTRING = { band: BAND.substring, lesser: false, distance: 0, rivalsExact: false };

/**
 * All terms as one text. What is asked of each of its positions is worked out once, for each line.
 * @param {Indexed[]} entries
 */
function asOneText(entries) {
  const text = entries.map(({ terms }) => `${terms}\n`).join('');
  const lineAt = new Uint32Array(text.length);
  /** @type {number[]} */
  const postings = [];
  /** @type {number[]} */
  const places = [];
  let end = 0;
  for (const entry of entries) {
    entry.terms.split(LINE_BREAK).forEach(({ length }, line) => {
      lineAt.fill(places.length, end, (end += length + 1));
      postings.push(postingOf(entry));
      places.push(placeOf(AS_SUBSTRING, entry, line));
    });
  }
  return {
    text,
    /** An entry's first line is its most prominent. @param {Uint32Array} positions */
    firstLinesAt(positions) {
      const firsts = [];
      let last = -1;
      for (const position of positions) {
        const line = lineAt[position];
        if (postings[line] !== last) firsts.push(line);
        last = postings[line];
      }
      return firsts;
    },
    postings,
    places,
  };
}

/** By code point, for `byCharacter`. */
const tally = new Uint32Array(0x110000);

/**
 * Groups positions by the character that stands some way after each. They are millions, hence a counting sort.
 * @param {string} text @param {Uint32Array} positions @param {number} offset
 * @returns {[code: number, positions: Uint32Array][]}
 */
function byCharacter(text, positions, offset) {
  const codes = new Uint32Array(positions.length);
  const met = [];
  for (let at = 0; at < positions.length; at++) {
    codes[at] = text.codePointAt(positions[at] + offset) ?? 0;
    if (!tally[codes[at]]++) met.push(codes[at]);
  }
  const sorted = new Uint32Array(positions.length);
  let end = 0;
  /** @type {[number, Uint32Array][]} */
  const groups = met.map((code) => {
    const start = end;
    end += tally[code];
    tally[code] = start;
    return [code, sorted.subarray(start, end)];
  });
  for (let at = 0; at < positions.length; at++) sorted[tally[codes[at]]++] = positions[at];
  for (const code of met) tally[code] = 0;
  return groups;
}

/**
 * The longest gram that is left when this one loses its start. If that is not frequent, its list
 * serves for this gram too.
 * @param {string} gram
 */
function tailOf(gram) {
  if (isListedStart(gram) || gram.endsWith(EDGE)) return '';
  const rest = [...gram].slice(1).join('');
  return rest.slice(Math.max(rest.indexOf(' '), 0));
}

/**
 * Grows grams a character at a time. A frequent gram lists its best entries and grows on. Any other
 * lists all of its entries and stops.
 * @param {Indexed[]} entries
 * @returns {Generator<List>}
 */
function* gramLists(entries) {
  const { text, firstLinesAt, postings, places } = asOneText(entries);
  /** @param {number[]} lines */
  const postingsOf = (lines) => listOf(lines.map((line) => postings[line]));

  const frequent = new Set(['']);
  /** @type {[gram: string, positions: Uint32Array][]} */
  const growing = [['', new Uint32Array(text.length).map((_, at) => at)]];
  while (growing.length) {
    for (const [start, startPositions] of growing.splice(0)) {
      for (const [code, positions] of byCharacter(text, startPositions, start.length)) {
        const next = String.fromCodePoint(code);
        const gram = start + next;
        if (next === '\n' || !next.isWellFormed() || !mayExtend(start, next)) continue;
        if (!frequent.has(tailOf(gram))) continue;
        const firsts = firstLinesAt(positions);
        if (
          firsts.length <= mostListed(gram, entries.length) ||
          isLongestGram(gram) ||
          (start && next === EDGE)
        ) {
          yield [gram, postingsOf(firsts)];
          continue;
        }
        frequent.add(gram);
        growing.push([gram, positions]);
        const ranked = new Float64Array(firsts.map((line) => places[line])).sort();
        yield [
          bestKey(gram),
          postingsOf(firsts.filter((line) => places[line] <= ranked[MAX_RESULTS - 1])),
        ];
      }
    }
  }
}

/**
 * The rows of the search index.
 * @param {Indexed[]} entries The most useful first.
 * @returns {Generator<List>}
 */
export function* indexLists(entries) {
  if (entries.length >= RANK_LIMIT) throw new Error('The dictionary has outgrown RANK_LIMIT.');
  yield [ENGLISH_KEY, ` ${_.uniq(entries.flatMap(({ english }) => english)).join(' ')} `];
  yield* wordLists(entries);
  yield* postingLists(entries, soundKeysOf);
  yield* postingLists(entries, ({ kanji }) => kanji.map(kanjiKey));
  yield* gramLists(entries);
}
