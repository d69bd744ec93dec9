/** @import { Segment } from '../../core/dictionary/entry.js' */
/** @import { Answer } from '../../core/search/answer.js' */
/** @import { SearchResult } from '../../core/search/result.js' */
/** @import { Database } from '../database.js' */
import keyBy from 'lodash/keyBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { isEverydayWord } from '../../core/dictionary/entry.js';
import { deinflect } from '../../core/search/deinflect.js';
import { fold } from '../../core/search/fold.js';
import {
  differInDoubling,
  nearestSpelling,
  vocabularyKeysFor,
} from '../../core/search/nearestSpelling.js';
import { isPartlyInKana, kanjiKey } from '../../core/search/partKana.js';
import { keyWordsOf } from '../../core/search/phrases.js';
import { decodePostings } from '../../core/search/postings.js';
import { slipProbesFor } from '../../core/search/probes.js';
import { queryState } from '../../core/search/query.js';
import { MAX_RESULTS } from '../../core/search/rank.js';
import { entryResult } from '../../core/search/result.js';
import {
  isWellSplit,
  looksLikeSentence,
  romajiWords,
  segmentOf,
} from '../../core/search/sentence.js';
import { hasJapanese, kanjiIn } from '../../core/text/japanese.js';
import { plainText } from '../../core/text/markup.js';
import { readLists, readRows } from './dictionaryTables.js';
import { getEntries } from './entries.js';
import { unpackEntry } from './packedEntry.js';
import { searchByProbes, searchDictionary } from './search.js';
import { splitText } from './splitText.js';

const MOST_ENGLISH_WORDS = 8;
const MOST_SLIPS = 3;
const PARTICLE = /^(?:[はがをにでともへのか]|から|まで|より|って)$/;
const ENGLISH_SENTENCE = /^[a-z0-9,.'!?-]+(?: [a-z0-9,.'!?-]+)+$/;

/** @param {Database} db @param {Segment[]} segments @returns {Promise<Answer['results']>} */
async function wordsOfSentence(db, segments) {
  const text = plainText(segments);
  const words = await splitText(db, segments);
  if (!isWellSplit(text, words)) return [];
  const ids = words.map(({ candidates }) => candidates[0].id);
  const entries = keyBy(await getEntries(db, ids), 'id');
  return words
    .map(({ start, end, candidates: [{ id, form }], reading }) => {
      const written = text.slice(start, end);
      const asTyped = /^\p{Nd}/u.test(written) && reading ? `${written}（${reading}）` : written;
      return { ...entryResult(entries[id], form), asTyped };
    })
    .filter(({ asTyped }) => !/^[おご]$/.test(asTyped));
}

/**
 * Turns romaji into Japanese word by word, and splits that.
 * @param {Database} db @param {string} folded
 */
async function wordsOfRomaji(db, folded) {
  const segments = [];
  for (const word of romajiWords(folded)) {
    const found = word.letters.length > 2 ? await searchDictionary(db, word.letters) : [];
    segments.push(segmentOf(word, found));
  }
  return segments.length ? wordsOfSentence(db, segments) : [];
}

/** 日よう日, すい込んだ. @param {Database} db @param {string} folded */
async function wordsPartlyInKana(db, folded) {
  const kanji = kanjiIn(folded);
  if (!/[ぁ-ゖ]/.test(folded) || !kanji.length) return [];
  const lists = await readLists(db, kanji.map(kanjiKey));
  const [shortest = ''] = [...lists.values()].sort((a, b) => a.length - b.length);
  const guesses = [{ word: folded, wordClass: '', form: null }, ...deinflect(folded)];
  return (await readRows(db, decodePostings(shortest))).flatMap((row) => {
    const guess = guesses.find(
      ({ word, wordClass }) =>
        (!wordClass || row.classes.split(' ').includes(wordClass)) && isPartlyInKana(row, word),
    );
    return guess ? entryResult(unpackEntry(row), guess.form) : [];
  });
}

/** がつこう, "ganbate", "thankyou". @param {Database} db @param {string} folded */
const wordsWithSlip = async (db, folded) =>
  (await searchByProbes(db, slipProbesFor(folded))).filter(isEverydayWord).slice(0, MOST_SLIPS);

/** @param {Database} db @param {string} folded */
async function respell(db, folded) {
  const words = folded.split(' ');
  if (words.length > MOST_ENGLISH_WORDS) return folded;
  const lists = await readLists(db, words.flatMap(vocabularyKeysFor));
  return words.map((word) => nearestSpelling(word, lists)).join(' ');
}

/** The best word for each that matters in an English sentence. @param {Database} db @param {string} folded */
async function wordsOfEnglish(db, folded) {
  const words = ENGLISH_SENTENCE.test(folded)
    ? keyWordsOf(folded).slice(0, MOST_ENGLISH_WORDS)
    : [];
  const found = await Promise.all(words.map((word) => searchDictionary(db, word)));
  return found.flatMap((results) => results.find(({ whole, romaji }) => whole && !romaji) ?? []);
}

/** @param {Answer['results']} results @param {Partial<Answer>} [how] @returns {Answer} */
const answerOf = (results, how) => ({
  results: results.slice(0, MAX_RESULTS),
  respelled: null,
  byWord: results.some(({ asTyped }) => asTyped),
  ...how,
});

/** @param {Answer['results']} first @param {SearchResult[]} rest */
const followedBy = (first, rest) => [
  ...first,
  ...uniqBy(rest, 'id').filter(({ id }) => !first.some((result) => result.id === id)),
];

/** @param {Database} db @param {string} text @param {SearchResult[]} partial */
async function answerJapanese(db, text, partial) {
  const folded = fold(text);
  const inKana = await wordsPartlyInKana(db, folded);
  const isWord = (inKana.length || partial.length) && !looksLikeSentence(folded, partial);
  const words = isWord ? [] : await wordsOfSentence(db, [{ text }]);
  // Any kana can be cut into words, so only a word and its particle are likelier than a slip.
  const slips =
    words.length === 2 && PARTICLE.test(words[1].asTyped ?? '')
      ? []
      : await wordsWithSlip(db, folded);
  return answerOf(followedBy(slips.length ? slips : words, [...inKana, ...partial]));
}

/** @param {Database} db @param {string} folded @param {SearchResult[]} partial */
async function answerLatin(db, folded, partial) {
  const isSpaced = partial.length ? looksLikeSentence(folded, partial) : folded.includes(' ');
  const meant = isSpaced ? await wordsOfRomaji(db, folded) : await wordsWithSlip(db, folded);
  if (meant.length) return answerOf(followedBy(meant, partial));

  const respelled = await respell(db, folded);
  // "nitrobe" is a rare word half typed, but "untill" is hardly the start of "untilled".
  const isTypo = partial.length ? differInDoubling(folded, respelled) : respelled !== folded;
  const results = isTypo ? await searchDictionary(db, respelled) : [];
  if (results.length) return answerOf(followedBy(results, partial), { respelled });
  if (partial.length) return answerOf(partial);
  if (!folded.includes(' ')) return answerOf(await wordsOfRomaji(db, folded));
  const words = uniqBy(await wordsOfEnglish(db, folded), 'id');
  return answerOf(words, { byWord: words.length > 0 });
}

/**
 * The search box's answer: the word search, and where the text is no word, what else it may be.
 * @param {Database} db
 * @param {string} text
 * @returns {Promise<Answer>}
 */
export async function searchAnything(db, text) {
  const results = await searchDictionary(db, text);
  const folded = queryState(text) === 'ready' ? fold(text) : '';
  const isWord =
    results.some(({ whole, common }) => whole || common) && !looksLikeSentence(folded, results);
  if (!folded || isWord) return answerOf(results);
  return hasJapanese(folded) ? answerJapanese(db, text, results) : answerLatin(db, folded, results);
}
