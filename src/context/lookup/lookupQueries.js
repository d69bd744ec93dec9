import { holdersOf } from '../../core/lookup/parts.js';
import { openRecogniser } from '../../data/content/drawingIndex.js';
import { getKanjiSummaries } from '../../data/content/kanji.js';
import { getPart, getParts } from '../../data/content/parts.js';
import { defineQuery } from '../store/defineQuery.js';

// The starter lacks the tables of all three.

export const useRecogniser = defineQuery('recogniser', ({ content }) => openRecogniser(content));

export const useParts = defineQuery('parts', ({ content }) => getParts(content));

export const usePartPage = defineQuery(
  'partPage',
  async ({ content }, /** @type {string} */ shape) => {
    const part = await getPart(content, shape);
    if (!part) return null;
    const others = holdersOf(part)
      .map(({ character }) => character)
      .filter((character) => character !== shape);
    return { part, holders: await getKanjiSummaries(content, others) };
  },
);
