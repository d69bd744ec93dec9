import { ItemScreen } from '../components/deck/ItemScreen.js';
import { KanjiPage } from '../components/kanji/KanjiPage.js';

/** @param {import('../navigations/routes.js').StackProps<'Kanji'>} props */
export const KanjiScreen = ({ navigation, route }) => (
  <ItemScreen
    title="Kanji"
    item={{ kind: 'kanji', key: route.params.character }}
    onBack={navigation.goBack}
  >
    {({ kanji }) => <KanjiPage kanji={kanji} />}
  </ItemScreen>
);
