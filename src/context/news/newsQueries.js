import { KNOWN_WORDS_TOPICS } from '../reading/knownWords.js';
import { defineQuery } from '../store/defineQuery.js';
import { readChapters, readListings, reopenArticle } from './newsReads.js';
import { readKnownShare, readPracticeShares } from './shareReads.js';

export const useListings = defineQuery('listings', readListings, ['articles']);

/** An update must not change the text under the learner's eyes, so this names no topic. */
export const useArticle = defineQuery('article', reopenArticle);

export const useChapters = defineQuery('chapters', readChapters, ['articles']);

export const useKnownShare = defineQuery('knownShare', readKnownShare, KNOWN_WORDS_TOPICS);

export const usePracticeShares = defineQuery(
  'practiceShares',
  readPracticeShares,
  KNOWN_WORDS_TOPICS,
);
