/** @import { ArticleKey, Listing } from './article.js' */
import maxBy from 'lodash/maxBy.js';

/** A story in parts has ids that end in their numbers. */
const PART = /-(\d)$/;

/** A document's id may be that of a pasted text too. @param {ArticleKey} key */
export const listingId = ({ source, id }) => `${source} ${id}`;

/**
 * What to read next: of the texts not yet read, the one with the largest share of known words, and
 * of equals the first. A part of a story waits for the one before it.
 * @param {Listing[]} listings @param {Record<string, number | undefined>} shares By `listingId`.
 */
export function suggestNext(listings, shares) {
  const unread = listings.filter(({ read }) => !read);
  const unreadIds = new Set(unread.map(({ id }) => id));
  /** @param {Listing} listing */
  const waits = ({ source, id }) =>
    source === 'practice' &&
    PART.test(id) &&
    unreadIds.has(id.replace(PART, (_, part) => `-${part - 1}`));
  return maxBy(
    unread.filter((listing) => !waits(listing)),
    (listing) => shares[listingId(listing)],
  );
}
