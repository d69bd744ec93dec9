import { useListRound } from '../../context/tests/testQueries.js';
import { useListening } from '../../context/tests/useListening.js';
import { RoundFlow } from '../tests/RoundFlow.js';

/** @param {import('../../navigations/routes.js').StackProps<'ListPractice'>} props */
export const ListPracticeScreen = ({ navigation, route }) => (
  <RoundFlow
    title="Practice"
    questions={useListRound({ listId: route.params.id, canListen: useListening() })}
    whenEmpty="This list has no cards with a meaning to ask for."
    onLeave={navigation.goBack}
  />
);
