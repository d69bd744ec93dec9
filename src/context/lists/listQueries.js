import { getLists } from '../../data/learner/lists.js';
import { defineQuery } from '../store/defineQuery.js';

export const useLists = defineQuery('lists', ({ learner }) => getLists(learner), ['cards']);
