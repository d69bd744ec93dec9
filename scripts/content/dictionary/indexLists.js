/** @import { Searchable } from '../../../src/core/search/terms.js' */
import _ from 'lodash';
import { hasJapanese } from '../../../src/core/search/fold.js';
import {
  bestKey,
  bucketOf,
  isLongestGram,
  mayExtend,
  RANK_LIMIT,
} from '../../../src/core/search/indexKeys.js';
import { groupInBand, MAX_RESULTS } from '../../../src/core/search/rank.js';
import { EDGE, LINE, splitTerms } from '../../../src/core/search/terms.js';

/** A gram in more entries than this is frequent. Raising it shrinks the index and slows a search. */
const MOST_ENTRIES_LISTED = 200;

/** @typedef {[key: string, numbers: number[]]} List */

/** @param {number[]} numbers */
const ascending = (numbers) => [...Uint32Array.from(numbers).sort()];

/** @param {Searchable[]} entries @returns {List[]} */
function bucketLists(entries) {
  /** @type {Map<string, number[]>} */
  const buckets = new Map();
  for (const { freqRank, terms } of entries) {
    for (const { key, fingerprint } of splitTerms(terms).filter(hasJapanese).map(bucketOf)) {
      if (!buckets.has(key)) buckets.set(key, []);
      buckets.get(key)?.push(fingerprint * RANK_LIMIT + freqRank);
    }
  }
  return [...buckets].map(([key, numbers]) => [key, _.sortedUniq(ascending(numbers))]);
}

/**
 * All terms as one text. A position's place is its entry's rank, with its group in a band above it.
 * @param {Searchable[]} entries In order of rank.
 */
function joinTerms(entries) {
  const text = entries.map(({ terms }) => `${terms}\n`).join('');
  const places = new Uint32Array(text.length);
  let start = 0;
  for (const { freqRank, common, terms } of entries) {
    terms.split('\n').forEach((line, number) => {
      const place = groupInBand(common, false, number >= LINE.minor) * RANK_LIMIT + freqRank;
      places.fill(place, start, start + line.length + 1);
      start += line.length + 1;
    });
  }
  return { text, places };
}

/**
 * The longest gram that is left when this one loses its start.
 * @param {string} gram
 */
function tailOf(gram) {
  if (gram.endsWith(EDGE)) return '';
  const rest = [...gram].slice(1).join('');
  return rest.slice(Math.max(rest.indexOf(' '), 0));
}

/**
 * Grows grams a character at a time. A frequent gram lists its best entries and grows on. Any other
 * lists all of its entries and stops, and is left out if a shorter gram inside it already did so.
 * @param {Searchable[]} entries
 * @returns {Generator<List>}
 */
function* gramLists(entries) {
  const { text, places } = joinTerms(entries);
  const frequent = new Set(['']);
  /** @type {[gram: string, positions: Iterable<number>][]} */
  let growing = [['', places.keys()]];
  while (growing.length) {
    const shorter = growing;
    growing = [];
    for (const [start, startPositions] of shorter) {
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
        const found = _.sortedUniqBy(
          positions.map((position) => places[position]),
          (place) => place % RANK_LIMIT,
        );
        const canGrow = !isLongestGram(gram) && !(start && next === EDGE);
        if (found.length > MOST_ENTRIES_LISTED && canGrow) {
          frequent.add(gram);
          growing.push([gram, Uint32Array.from(positions)]);
          yield [bestKey(gram), ascending(found).slice(0, MAX_RESULTS)];
        } else {
          yield [gram, found.map((place) => place % RANK_LIMIT)];
        }
      }
    }
  }
}

/**
 * The rows of the search index.
 * @param {Searchable[]} entries In order of rank.
 * @returns {Generator<List>}
 */
export function* indexLists(entries) {
  if (entries.length >= RANK_LIMIT) throw new Error('The dictionary has outgrown RANK_LIMIT.');
  yield* bucketLists(entries);
  yield* gramLists(entries);
}
