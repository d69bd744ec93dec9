import { getStarts } from '../../data/learner/placement.js';
import { defineQuery } from '../store/defineQuery.js';
import { readLadders } from './placementQuestions.js';

export const useLadders = defineQuery('ladders', ({ content }) => readLadders(content));

export const useStarts = defineQuery('starts', ({ learner }) => getStarts(learner), ['plan']);
