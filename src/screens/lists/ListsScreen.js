import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText.js';
import { List } from '../../components/ui/List.js';
import { Message } from '../../components/ui/Message.js';
import { RuledRow } from '../../components/ui/RuledRow.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { useLists } from '../../context/lists/listQueries.js';
import { SPACE } from '../../context/theme/theme.js';
import { countOf } from '../../core/text/wording.js';

/** @param {import('../../navigations/routes.js').StackProps<'Lists'>} props */
export function ListsScreen({ navigation }) {
  const lists = useLists(undefined);
  return (
    <Screen title="Lists" onBack={navigation.goBack}>
      {lists?.length === 0 ? (
        <Page>
          <Message
            title="No lists yet"
            text="Make one from a word’s page, from cards that you select in your deck, from a text, or from an import."
          />
        </Page>
      ) : (
        <List
          data={lists}
          keyExtractor={({ id }) => String(id)}
          renderItem={({ item }) => (
            <RuledRow
              onPress={() => navigation.navigate('List', { id: item.id })}
              style={styles.row}
            >
              <AppText style={styles.name}>{item.name}</AppText>
              <AppText variant="small" color="muted">
                {countOf(item.size, 'card')}
              </AppText>
            </RuledRow>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.md }, name: { flex: 1 } });
