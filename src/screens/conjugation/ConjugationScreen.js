import { useDrill } from '../../context/conjugation/conjugationQueries.js';
import { useSettings } from '../../context/store/storeHooks.js';
import { RoundFlow } from '../tests/RoundFlow.js';

/** @param {import('../../navigations/routes.js').StackProps<'Conjugation'>} props */
export const ConjugationScreen = ({ navigation, route }) => (
  <RoundFlow
    title="Conjugation"
    questions={useDrill({ target: useSettings().targetLevel, point: route.params?.point })}
    whenEmpty="The drill asks the forms of your own words. Add verbs and adjectives to your flashcards, or finish a lesson that teaches some."
    onLeave={navigation.goBack}
  />
);
