import { useMemo } from 'react';
import { rowsOf } from '../../core/search/rows.js';
import { readCourseIndex, searchAnything } from '../../data/content/searchAnything.js';
import { defineQuery } from '../store/defineQuery.js';

export const useSearch = defineQuery(
  'search',
  async ({ content }, /** @type {string} */ text) => ({
    text,
    ...(await searchAnything(content, text)),
  }),
  [],
  { showsLast: true },
);

/** Read when the tab opens, so that finding phrases and grammar costs a search no statement. */
export const useCourseIndex = defineQuery('courseIndex', ({ content }) => readCourseIndex(content));

/** The answer, with all that the Dictionary lists for it. @param {string} text */
export function useAnswer(text) {
  const answer = useSearch(text);
  const index = useCourseIndex(undefined);
  return useMemo(
    () => answer && { ...answer, rows: rowsOf(answer.text, answer, index) },
    [answer, index],
  );
}
