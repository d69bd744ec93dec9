import { ItemScreen } from '../../components/deck/ItemScreen.js';
import { GrammarPage } from '../../components/grammar/GrammarPage.js';

/** @param {import('../../navigations/routes.js').StackProps<'Grammar'>} props */
export const GrammarScreen = ({ navigation, route }) => (
  <ItemScreen
    title="Grammar"
    item={{ kind: 'grammar', key: route.params.id }}
    onBack={navigation.goBack}
  >
    {({ point }) => <GrammarPage point={point} />}
  </ItemScreen>
);
