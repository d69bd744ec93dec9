import { findStudied } from '../../data/learner/studiedWords.js';

/**
 * Which of these words the learner knows. Everything in the reader asks here.
 * @param {import('../store/store.js').Databases} databases @param {number[]} entryIds
 * @returns {Promise<Set<number>>}
 */
export const findKnownWords = ({ learner }, entryIds) => findStudied(learner, entryIds);

/** What a read that calls `findKnownWords` depends on. @type {import('../store/api.js').Topic[]} */
export const KNOWN_WORDS_TOPICS = ['cards'];
