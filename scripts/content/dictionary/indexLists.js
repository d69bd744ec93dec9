/** @import { Searchable } from '../../../src/core/search/terms.js' */
import _ from 'lodash';
import { hasJapanese } from '../../../src/core/text/japanese.js';
import { isHiragana } from '../../../src/core/text/kana.js';
import {
  bestKey,
  bucketOfId,
  bucketOfSound,
  isListedStart,
  isLongestGram,
  mayExtend,
} from '../../../src/core/search/indexKeys.js';
import { encodeVocabulary, vocabularyKey } from '../../../src/core/search/nearestSpelling.js';
import { kanjiKey } from '../../../src/core/search/partKana.js';
import {
  encodePostings,
  postingOf,
  RANK_LIMIT,
  underFingerprint,
} from '../../../src/core/search/postings.js';
import { BAND } from '../../../src/core/search/probes.js';
import { MAX_RESULTS, placeOf } from '../../../src/core/search/rank.js';
import { EDGE, lineAt, splitTerms } from '../../../src/core/search/terms.js';
import { shortenVowels } from '../../../src/core/search/vowelLength.js';
import { encodeWordList, wordKey } from '../../../src/core/search/wordList.js';

/**
 * A gram in more entries than this is frequent. Higher numbers make a smaller index and a slower
 * search. Most searches are answered by the starts of terms, so those lists are kept short.
 * @param {string} gram
 */
function mostListed(gram) {
  if (gram[0] === EDGE) return 64;
  return hasJapanese(gram) ? 128 : 256;
}

/** @typedef {Searchable & { id: number, words: string[], english: string[], kanji: string[] }} Indexed */
/** @typedef {[key: string, list: string]} List */

/** @param {number[]} numbers */
const listOf = (numbers) => encodePostings(_.sortedUniq(Uint32Array.from(numbers).sort()));

/** @param {Indexed} entry */
function bucketsOf({ id, terms }) {
  const japanese = splitTerms(terms).filter(hasJapanese);
  const withLongVowels = japanese.filter(
    (term) => isHiragana(term) && shortenVowels(term) !== term,
  );
  return [bucketOfId(id), ...withLongVowels.map((term) => bucketOfSound(shortenVowels(term)))];
}

/** @param {Indexed[]} entries @returns {List[]} */
function bucketLists(entries) {
  /** @type {Map<string, number[]>} */
  const buckets = new Map();
  for (const entry of entries) {
    for (const { key, fingerprint } of bucketsOf(entry)) {
      const number = underFingerprint(fingerprint, postingOf(entry));
      if (!buckets.get(key)?.push(number)) buckets.set(key, [number]);
    }
  }
  return [...buckets].map(([key, numbers]) => [key, listOf(numbers)]);
}

/** @param {Indexed[]} entries @returns {List[]} */
function wordLists(entries) {
  const words = entries.flatMap((entry) =>
    entry.words.map((word) => ({ word, posting: postingOf(entry) })),
  );
  const byKey = Map.groupBy(_.sortBy(words, 'posting'), ({ word }) => wordKey(word));
  return [...byKey].map(([key, listed]) => [key, encodeWordList(listed)]);
}

/** @param {Indexed[]} entries The most useful first. @returns {List[]} */
function vocabularyLists(entries) {
  const words = entries.flatMap(({ english, freqRank }) =>
    english.map((word) => ({ word, freqRank })),
  );
  const byKey = Map.groupBy(_.uniqBy(words, 'word'), ({ word }) =>
    vocabularyKey(word[0], word.length),
  );
  return [...byKey].map(([key, listed]) => [key, encodeVocabulary(listed)]);
}

/** @param {Indexed[]} entries @returns {List[]} */
function kanjiLists(entries) {
  const uses = entries.flatMap((entry) =>
    entry.kanji.map((kanji) => ({ kanji, posting: postingOf(entry) })),
  );
  return [...Map.groupBy(uses, ({ kanji }) => kanjiKey(kanji))].map(([key, listed]) => [
    key,
    listOf(_.map(listed, 'posting')),
  ]);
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
      postingOf(entryAt(position)),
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
        if (firsts.length <= mostListed(gram) || isLongestGram(gram) || (start && next === EDGE)) {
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
 * @param {Indexed[]} entries
 * @returns {Generator<List>}
 */
export function* indexLists(entries) {
  if (entries.length >= RANK_LIMIT) throw new Error('The dictionary has outgrown RANK_LIMIT.');
  yield* bucketLists(entries);
  yield* wordLists(entries);
  yield* vocabularyLists(entries);
  yield* kanjiLists(entries);
  yield* gramLists(entries);
}
