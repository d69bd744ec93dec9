import { useListings } from '../../context/news/newsQueries.js';
import { useShelfShares } from '../../context/news/useShelfShares.js';
import { suggestNext } from '../../core/news/suggestion.js';
import { ListingList } from './ListingList.js';

/** Each has to be split, so only the newest are weighed. */
const MOST_WEIGHED = 8;

/**
 * The feed's articles, or the learner's own texts, newest first.
 * @param {{ name: 'feed' | 'own' } & Pick<React.ComponentProps<typeof ListingList>, 'header' | 'empty' | 'refreshControl'>} props
 */
export function Shelf({ name, ...rest }) {
  // A pasted text is opened as it is added, so its mark says nothing.
  const listings = useListings(name)?.map((listing) =>
    listing.source === 'own' ? { ...listing, read: false } : listing,
  );
  const weighed = listings?.filter(({ read }) => !read).slice(0, MOST_WEIGHED) ?? [];
  const shares = useShelfShares(weighed);
  if (!listings) return null;
  const isChoice = weighed.length > 1 && Object.values(shares).some(Boolean);
  const next = isChoice ? suggestNext(weighed, shares) : undefined;
  return <ListingList listings={listings} shares={shares} next={next} {...rest} />;
}
