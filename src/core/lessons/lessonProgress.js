/**
 * @typedef {object} LessonProgress
 * @property {number} position The page to resume at, from 0.
 * @property {number} furthest The furthest page reached.
 * @property {number | null} completedAt
 */

/**
 * The larger of the pages read and the share already in the deck, so that progress outlives a change
 * to the course. Reading alone stops short of 100%, which takes "Finish".
 * @param {LessonProgress | undefined} progress
 * @param {{ size: number, inDeck: number }} items
 */
export function percentDone(progress, { size, inDeck }) {
  if (progress && progress.completedAt !== null) return 100;
  const read = Math.min(progress?.furthest ?? 0, size - 1);
  return Math.floor((100 * Math.max(read, inDeck)) / size);
}
