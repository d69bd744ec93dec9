import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { List } from '../../components/ui/List.js';
import { RuledRow } from '../../components/ui/RuledRow.js';
import { Screen } from '../../components/ui/Screen.js';
import { useChapters } from '../../context/news/newsQueries.js';
import { SPACE } from '../../context/theme/theme.js';
import { lengthOf, sectionName } from '../../core/documents/document.js';
import { countOf } from '../../core/text/wording.js';
import { DeleteText } from './DeleteText.js';
import { NoArticle } from './NoArticle.js';

/** @param {import('../../navigations/routes.js').StackProps<'Chapters'>} props */
export function ChaptersScreen({ navigation, route: { params } }) {
  const key = /** @type {const} */ ({ source: 'document', id: params.id });
  const chapters = useChapters(params.id);
  const frame = { title: 'Chapters', onBack: navigation.goBack };
  if (!chapters) return <NoArticle {...frame} isGone={chapters === null} />;

  const { document, section: current } = chapters;
  const toShelf = () => navigation.popTo('Tabs', { screen: 'News', params: { shelf: 'own' } });
  return (
    <Screen {...frame} action={<DeleteText text={key} onDeleted={toShelf} />}>
      <List
        data={document.sections}
        initialNumToRender={12}
        ListHeaderComponent={
          <View style={styles.book}>
            <AppText variant="listWord">{document.title}</AppText>
            <AppText variant="small" color="muted">
              {[document.author, countOf(lengthOf(document), 'character')]
                .filter(Boolean)
                .join(' · ')}
            </AppText>
          </View>
        }
        renderItem={({ item, index: section }) => (
          <RuledRow
            onPress={() => navigation.popTo('Article', { ...key, section })}
            style={styles.row}
          >
            <AppText color={section === current ? 'primary' : 'text'} style={styles.name}>
              {sectionName(document, section)}
            </AppText>
            <AppText variant="small" color={section === current ? 'primary' : 'muted'}>
              {section === current ? 'You are here' : countOf(item.characters, 'character')}
            </AppText>
          </RuledRow>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  book: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  row: { flexWrap: 'wrap', rowGap: 0, alignContent: 'center', paddingVertical: SPACE.sm },
  name: { flexGrow: 1, flexShrink: 1 },
});
