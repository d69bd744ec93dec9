// Every way in which a query is read. To teach the search a new one, add it to one of these lists.
/** @import { Entry, Segment } from '../dictionary/entry.js' */
/** @import { Name } from '../names/nameList.js' */
/** @import { TextWord } from '../split/splitWords.js' */
/** @import { GuessedAnswer } from './answer.js' */
/** @import { Doubt } from './doubt.js' */
/** @import { Probe } from './probes.js' */
/** @import { Query } from './query.js' */
/** @import { SearchResult } from './result.js' */
import { asEnglish } from './ways/english.js';
import { asEnglishSentence } from './ways/englishSentence.js';
import { asJapanese } from './ways/japanese.js';
import { asName } from './ways/name.js';
import { asPartlyInKana } from './ways/partlyInKana.js';
import { asRespelled } from './ways/respelled.js';
import { asRomaji } from './ways/romaji.js';
import { asRomajiSentence, asSentence } from './ways/sentence.js';
import { asSlip } from './ways/slip.js';
import { asWildcards } from './ways/wildcard.js';

/**
 * Takes the query at its word, and says what to look for. It gives nothing where it does not apply.
 * @typedef {(query: Query) => Probe[]} LiteralWay
 *
 * Supposes that the query is not simply a word, and asks the dictionary what else it may be.
 * @typedef {(query: Query, doubt: Doubt, dictionary: Dictionary) => Promise<GuessedAnswer | null>} GuessingWay
 *
 * What a guessing way may ask for.
 * @typedef {object} Dictionary
 * @property {(probes: Probe[]) => Promise<SearchResult[]>} lookUp The best matches, in order.
 * @property {(text: string) => Promise<SearchResult[]>} search The same, for a text taken literally.
 * @property {(segments: Segment[]) => Promise<TextWord[]>} split
 * @property {(ids: number[]) => Promise<Entry[]>} entries
 * @property {(texts: string[]) => Promise<Name[][]>} names Those that each text is.
 * @property {() => Promise<string>} englishWords What the index has under `ENGLISH_KEY`.
 */

/**
 * Finds what is no entry, in lists that are read from the index together with the probes' lists.
 * @template T
 * @typedef {(query: Query) => { keys: string[], read: (lists: Map<string, string>) => T[] }} ListedWay
 */

export const NAME_WAY = asName;

/** @type {LiteralWay[]} */
const LITERAL_WAYS = [asJapanese, asEnglish, asRomaji, asWildcards];

/** None depends on another. `answerOf` chooses among their guesses. @type {GuessingWay[]} */
export const GUESSING_WAYS = [
  asSentence,
  asRomajiSentence,
  asSlip,
  asPartlyInKana,
  asRespelled,
  asEnglishSentence,
];

/** @param {Query} query */
export const literalProbes = (query) => LITERAL_WAYS.flatMap((way) => way(query));
