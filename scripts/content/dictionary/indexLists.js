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
import { EDGE, lineAt, splitTerms } from '../../../src/core/search/terms.js';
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
const listOf = (numbers) => encodePostings(_.sortedUniq(Uint32Array.from(numbers).sort()));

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

/** All terms as one text, with the entry at each position of it. @param {Indexed[]} entries */
function asOneText(entries) {
  const text = entries.map(({ terms }) => `${terms}\n`).join('');
  const owners = new Uint32Array(text.length);
  const starts = [0];
  entries.forEach(({ terms }, index) => {
    starts.push(starts[index] + terms.length + 1);
    owners.fill(index, starts[index], starts[index + 1]);
  });
  /** @param {number} position */
  const entryAt = (position) => entries[owners[position]];
  /** @param {number} position */
  function placeAt(position) {
    const line = lineAt(entryAt(position).terms, position - starts[owners[position]]);
    return placeOf(
      { band: BAND.substring, lesser: false, distance: 0, rivalsExact: false },
      entryAt(position),
      line,
    );
  }
  return { text, entryAt, placeAt };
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
  const { text, entryAt, placeAt } = asOneText(entries);
  /** @param {number[]} positions */
  const postingsAt = (positions) => listOf(positions.map(entryAt).map(postingOf));

  const frequent = new Set(['']);
  /** @type {[gram: string, positions: Iterable<number>][]} */
  const growing = [['', new Uint8Array(text.length).keys()]];
  while (growing.length) {
    for (const [start, startPositions] of growing.splice(0)) {
      /** @type {Map<number, number[]>} */
      const byNext = new Map();
      for (const position of startPositions) {
        const code = /** @type {number} */ (text.codePointAt(position + start.length));
        if (!byNext.get(code)?.push(position)) byNext.set(code, [position]);
      }
      for (const [code, positions] of byNext) {
        const next = String.fromCodePoint(code);
        const gram = start + next;
        if (next === '\n' || !next.isWellFormed() || !mayExtend(start, next)) continue;
        if (!frequent.has(tailOf(gram))) continue;
        // An entry's first position is on its most prominent line.
        const firsts = _.sortedUniqBy(positions, entryAt);
        if (
          firsts.length <= mostListed(gram, entries.length) ||
          isLongestGram(gram) ||
          (start && next === EDGE)
        ) {
          yield [gram, postingsAt(firsts)];
          continue;
        }
        frequent.add(gram);
        growing.push([gram, Uint32Array.from(positions)]);
        const places = firsts.map(placeAt);
        const lastPlace = Float64Array.from(places).sort()[MAX_RESULTS - 1];
        yield [bestKey(gram), postingsAt(firsts.filter((_, index) => places[index] <= lastPlace))];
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
