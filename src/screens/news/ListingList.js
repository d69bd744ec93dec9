import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { List } from '../../components/ui/List.js';
import { SPACE } from '../../context/theme/theme.js';
import { listingId } from '../../core/news/suggestion.js';
import { ArticleRow } from './ArticleRow.js';

/** @import { Listing } from '../../core/news/article.js' */

/**
 * @param {object} props
 * @param {Listing[]} props.listings
 * @param {Record<string, number | undefined>} [props.shares] The percentage known, by `listingId`.
 * @param {Listing} [props.next] The one that is suggested.
 * @param {React.ReactElement} [props.header]
 * @param {React.ReactElement} [props.footer]
 * @param {React.ReactElement} [props.empty]
 * @param {React.ReactElement<any>} [props.refreshControl]
 */
export function ListingList({ listings, shares, next, header, footer, empty, refreshControl }) {
  /** @type {import('../../navigations/routes.js').TabProps<'News'>['navigation']} */
  const navigation = useNavigation();
  return (
    <List
      data={listings}
      keyExtractor={listingId}
      renderItem={({ item }) => (
        <ArticleRow
          listing={item}
          share={shares?.[listingId(item)]}
          isNext={item === next}
          onOpen={() => navigation.navigate('Article', { source: item.source, id: item.id })}
        />
      )}
      windowSize={7}
      // With no row to take focus, a keyboard could not scroll it.
      tabIndex={listings.length ? undefined : 0}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
