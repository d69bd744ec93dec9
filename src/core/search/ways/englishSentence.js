import uniqBy from 'lodash/uniqBy.js';
import { LIKELIHOOD } from '../answer.js';
import { keyWordsOf } from '../phrases.js';

const SENTENCE = /^[a-z0-9,.'!?-]+(?: [a-z0-9,.'!?-]+)+$/;
const MOST_WORDS = 8;

/** The best entry for each word that matters in "my name is". @type {import('../ways.js').GuessingWay} */
export async function asEnglishSentence({ folded }, doubt, dictionary) {
  if (doubt !== 'noMatch' || !SENTENCE.test(folded)) return null;
  const found = await Promise.all(keyWordsOf(folded).slice(0, MOST_WORDS).map(dictionary.search));
  const best = found.flatMap(
    (results) => results.find(({ whole, romaji }) => whole && !romaji) ?? [],
  );
  return { likelihood: LIKELIHOOD.englishSentence, results: uniqBy(best, 'id'), byWord: true };
}
