import { defineQuery } from '../store/defineQuery.js';
import { readKanaProgress } from './kanaReads.js';

export const useKanaProgress = defineQuery('kanaProgress', readKanaProgress, [
  'answers',
  'writing',
  'lessons',
]);
