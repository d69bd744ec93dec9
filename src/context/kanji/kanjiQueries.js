import { kanjiIn } from '../../core/text/japanese.js';
import { getKanjiSummaries } from '../../data/content/kanji.js';
import { defineQuery } from '../store/defineQuery.js';

export const useKanjiIn = defineQuery('kanjiIn', ({ content }, /** @type {string} */ text) =>
  getKanjiSummaries(content, kanjiIn(text)),
);
