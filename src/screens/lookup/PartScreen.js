import partition from 'lodash/partition.js';
import { StyleSheet, View } from 'react-native';
import { Headword } from '../../components/japanese/Headword.js';
import { FullDictionaryOnly } from '../../components/lookup/FullDictionaryOnly.js';
import { ShapeGrid } from '../../components/lookup/ShapeGrid.js';
import { NAMED_KEY_WIDTH, ShapeKey } from '../../components/lookup/ShapeKey.js';
import { AppText } from '../../components/ui/AppText.js';
import { Button } from '../../components/ui/Button.js';
import { Message } from '../../components/ui/Message.js';
import { Panel } from '../../components/ui/Panel.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { useOpenItem } from '../../context/host/useOpenItem.js';
import { usePartPage } from '../../context/lookup/lookupQueries.js';
import { SPACE } from '../../context/theme/theme.js';
import { useTheme } from '../../context/theme/ThemeProvider.js';
import { countOf } from '../../core/text/wording.js';

/** A keyword is often longer than a part's name. */
const LEAST_KEY_SCALE = 1.25;

/** @param {{ shape: string }} props */
function PartPage({ shape }) {
  const { textScale } = useTheme();
  const openItem = useOpenItem();
  const page = usePartPage(shape);
  if (page === undefined) return null;
  if (page === null) {
    return (
      <Page>
        <Message title="This part is not in the dictionary" />
      </Page>
    );
  }

  const { name, kanji, strokeCount } = page.part;
  const [taught, others] = partition(page.holders, 'level');
  const openKanji = (/** @type {string} */ key) => openItem({ kind: 'kanji', key });
  const facts = [
    strokeCount > 0 && countOf(strokeCount, 'stroke'),
    kanji && kanji !== shape && `a form of ${kanji}`,
  ].filter(Boolean);
  return (
    <ShapeGrid
      testID="holders"
      groups={[
        { title: `In ${countOf(taught.length, 'kanji', 'kanji')} of the course`, cells: taught },
        { title: `In ${countOf(others.length, 'rarer kanji', 'rarer kanji')}`, cells: others },
      ]}
      cellWidth={NAMED_KEY_WIDTH * Math.max(textScale, LEAST_KEY_SCALE)}
      contentContainerStyle={styles.page}
      renderCell={({ character, meanings }) => (
        <ShapeKey shape={character} name={meanings[0] ?? ''} onPress={() => openKanji(character)} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <Panel>
            <Headword text={shape} />
            <View>
              <AppText variant="lead" bold centered>
                {name}
              </AppText>
              <AppText variant="small" color="muted" centered>
                {facts.join(', ')}
              </AppText>
            </View>
            {kanji && (
              <Button
                kind="secondary"
                label={`The kanji ${kanji}`}
                onPress={() => openKanji(kanji)}
              />
            )}
          </Panel>
        </View>
      }
    />
  );
}

/** @param {import('../../navigations/routes.js').StackProps<'Part'>} props */
export const PartScreen = ({ navigation, route }) => (
  <Screen title="Part" onBack={navigation.goBack}>
    <FullDictionaryOnly lacks="A part’s list of kanji">
      <PartPage shape={route.params.shape} />
    </FullDictionaryOnly>
  </Screen>
);

const styles = StyleSheet.create({
  page: { paddingBottom: SPACE.lg },
  header: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
});
