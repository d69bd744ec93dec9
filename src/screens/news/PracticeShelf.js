import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { Choice } from '../../components/ui/Choice.js';
import { useListings, usePracticeShares } from '../../context/news/newsQueries.js';
import { hasFeed } from '../../context/news/useFeed.js';
import { useSettings } from '../../context/store/storeHooks.js';
import { SPACE } from '../../context/theme/theme.js';
import { LEVELS } from '../../core/levels.js';
import { suggestNext } from '../../core/news/suggestion.js';
import { ListingList } from './ListingList.js';

/** The bundled texts of one level, which is at first the learner's target. The one to read next leads. */
export function PracticeShelf() {
  const { targetLevel } = useSettings();
  const [chosen, setChosen] = useState(/** @type {(typeof LEVELS)[number] | null} */ (null));
  const level = chosen ?? LEVELS.find((one) => one === targetLevel) ?? LEVELS[0];
  const all = useListings('practice');
  const shares = usePracticeShares(level);
  const listings = (shares && all?.filter((listing) => listing.level === level)) ?? [];
  const next = shares && suggestNext(listings, shares);
  return (
    <ListingList
      listings={next ? [next, ...listings.filter((listing) => listing !== next)] : listings}
      shares={shares}
      next={next}
      header={
        <View style={styles.notes}>
          <Choice label="Level" options={LEVELS} value={level} onChange={setChosen} />
          <AppText variant="small" color="muted">
            Practice texts are not news: a language model wrote them for learners.
          </AppText>
        </View>
      }
      footer={
        listings.length > 0 && !hasFeed() ? (
          <AppText variant="small" color="muted" style={styles.last}>
            This copy of the app gets no news. For more to read, open a book or subtitles under Your
            texts.
          </AppText>
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  notes: { gap: SPACE.sm, paddingBottom: SPACE.xs },
  last: { paddingTop: SPACE.lg },
});
