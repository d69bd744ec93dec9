import { ItemScreen } from '../components/deck/ItemScreen.js';
import { PhrasePage } from '../components/lessons/PhrasePage.js';

/** @param {import('../navigations/routes.js').StackProps<'Phrase'>} props */
export const PhraseScreen = ({ navigation, route }) => (
  <ItemScreen
    title="Phrase"
    item={{ kind: 'phrase', key: route.params.id }}
    onBack={navigation.goBack}
  >
    {({ phrase }) => <PhrasePage phrase={phrase} />}
  </ItemScreen>
);
