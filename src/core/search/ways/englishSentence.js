/** @import { SearchResult } from '../result.js' */
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import { LIKELIHOOD } from '../answer.js';
import { ROMAJI_PARTICLE } from '../doubt.js';
import { keyWordsOf } from '../phrases.js';

const SENTENCE = /^[a-z0-9,.'!?-]+(?: [a-z0-9,.'!?-]+)+$/;
const AFTER_SUBJECT = /(?:^|, )(?:i|you|we|they|he|she) (\w+)/;
const PREDICATE = /^(?:v[15k]|vs-[is]|adj-(?:i|na))/;

/** So many of a word's matches are looked through for a verb. */
const LIKELY_MATCHES = 4;

/** @param {SearchResult} result */
const isEnglishMatch = ({ whole, romaji }) => whole && !romaji;

/**
 * Whether more of the words are English than Japanese. Every word of "i like sushi" can be read as
 * romaji, but "like" is then no word.
 * @param {string[]} words
 * @param {Map<string, SearchResult[]>} found For the words that matter.
 * @param {string[]} names Those of them that may be Japanese names.
 */
function isLikelierEnglish(words, found, names) {
  /** @param {string} word @param {boolean} inRomaji */
  const isWord = (word, inRomaji) =>
    found.get(word)?.some((one) => one.whole && one.romaji === inRomaji && one.level);
  const english = words.filter((word) => !found.has(word) || isWord(word, false));
  const japanese = words.filter(
    (word, at) =>
      (at > 0 && ROMAJI_PARTICLE.test(` ${word}`)) ||
      (word.length > 2 && (isWord(word, true) || names.includes(word))),
  );
  return english.length > japanese.length;
}

/** The word after "I" is a verb: 愛する, not 愛. @param {SearchResult[]} results @param {boolean} isVerb */
function bestOf(results, isVerb) {
  const matches = results.filter(isEnglishMatch).slice(0, LIKELY_MATCHES);
  const predicate = isVerb ? matches.find(({ pos }) => PREDICATE.test(pos[0])) : undefined;
  // "anime" is found as romaji first.
  return (
    predicate ?? matches[0] ?? results.find(({ whole, level, form }) => whole && level && !form)
  );
}

/** The best entry for each word that matters in "my name is". @type {import('../ways.js').GuessingWay} */
export async function asEnglishSentence({ folded }, doubt, dictionary) {
  if (doubt === 'rareParts' || !SENTENCE.test(folded)) return null;
  const keyWords = uniq(keyWordsOf(folded));
  const matches = await Promise.all(keyWords.map(dictionary.search));
  const names = await dictionary.names(keyWords);
  const found = new Map(keyWords.map((word, at) => [word, matches[at]]));
  const isEnglish = isLikelierEnglish(
    folded.match(/[a-z0-9]+/g) ?? [],
    found,
    keyWords.filter((_, at) => names[at].length),
  );
  if (!isEnglish && doubt !== 'noMatch') return null;

  const verb = AFTER_SUBJECT.exec(folded)?.[1];
  const best = keyWords.map((word, at) => bestOf(matches[at], word === verb));
  const results = uniqBy(best.filter(Boolean), 'id');
  const unknown = keyWords.filter(
    (word, at) => !best[at] && !names[at].length && /[a-z]/.test(word),
  );
  return {
    // An unknown word may be a typo, which another way mends.
    likelihood:
      isEnglish && !unknown.length ? LIKELIHOOD.surelyEnglish : LIKELIHOOD.englishSentence,
    results,
    names: names.flatMap(([name], at) =>
      name && !best[at] ? [{ ...name, wordsBefore: results.length }] : [],
    ),
    unknown,
    byWord: true,
  };
}
