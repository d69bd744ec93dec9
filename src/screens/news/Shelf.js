import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { List } from '../../components/ui/List.js';
import { useListings } from '../../context/news/newsQueries.js';
import { SPACE } from '../../context/theme/theme.js';
import { ArticleRow } from './ArticleRow.js';

/** @import { Listing, ArticleSource } from '../../core/news/article.js' */

/**
 * The articles of one source.
 * @param {object} props
 * @param {ArticleSource} props.source
 * @param {(listings: Listing[]) => Listing[]} [props.arrange]
 * @param {React.ReactElement} [props.header]
 * @param {React.ReactElement} [props.empty]
 * @param {React.ReactElement<any>} [props.refreshControl]
 */
export function Shelf({ source, arrange, header, empty, refreshControl }) {
  /** @type {import('../../navigations/routes.js').TabProps<'News'>['navigation']} */
  const navigation = useNavigation();
  const listings = useListings(source);
  if (!listings) return null;
  return (
    <List
      data={arrange?.(listings) ?? listings}
      renderItem={({ item }) => (
        <ArticleRow
          listing={item}
          onOpen={() => navigation.navigate('Article', { source, id: item.id })}
        />
      )}
      windowSize={7}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
