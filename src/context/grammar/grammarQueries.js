import { indexSigns } from '../../core/grammar/findPatterns.js';
import { getAllPoints } from '../../data/content/grammar.js';
import { defineQuery } from '../store/defineQuery.js';

/** The points, and the signs by which a text shows them. */
export const useSigns = defineQuery('grammarSigns', async ({ content }) => {
  const points = await getAllPoints(content);
  return { points, signs: indexSigns(points) };
});
