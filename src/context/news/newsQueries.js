import { KNOWN_WORDS_TOPICS } from '../reading/knownWords.js';
import { defineQuery } from '../store/defineQuery.js';
import { readArticle, readStudiedShare, readListings } from './newsReads.js';

export const useListings = defineQuery('listings', readListings, ['articles']);

/** An update must not change the text under the learner's eyes, so this names no topic. */
export const useArticle = defineQuery('article', readArticle);

export const useStudiedShare = defineQuery('studiedShare', readStudiedShare, KNOWN_WORDS_TOPICS);
