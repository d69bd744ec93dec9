import { indexSigns } from '../../core/grammar/findPatterns.js';
import { indexPoints } from '../../core/grammar/findPoints.js';
import { getAllPoints } from '../../data/content/grammar.js';
import { defineQuery } from '../store/defineQuery.js';

/** Read once, so that finding points costs a search no statement. */
export const useGrammarIndex = defineQuery('grammarIndex', async ({ content }) =>
  indexPoints(await getAllPoints(content)),
);

/** The points, and the signs by which a text shows them. */
export const useSigns = defineQuery('grammarSigns', async ({ content }) => {
  const points = await getAllPoints(content);
  return { points, signs: indexSigns(points) };
});
