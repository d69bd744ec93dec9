/**
 * The larger of the pages read and the share already in the deck, so that progress outlives a change
 * to the course. Reading alone stops short of 100%, which takes "Finish".
 * @param {{ size: number, furthest: number, inDeck: number }} unfinished `furthest` is a page, from 0.
 */
export function percentDone({ size, furthest, inDeck }) {
  const read = Math.min(furthest, size - 1);
  return Math.floor((100 * Math.max(read, inDeck)) / size);
}
