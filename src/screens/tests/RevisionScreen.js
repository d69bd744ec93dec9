import { useRevision } from '../../context/tests/testQueries.js';
import { useListening } from '../../context/tests/useListening.js';
import { RoundFlow } from './RoundFlow.js';

/** @param {import('../../navigations/routes.js').StackProps<'Revision'>} props */
export const RevisionScreen = ({ navigation }) => (
  <RoundFlow
    title="Daily revision"
    questions={useRevision(useListening())}
    whenEmpty="Cards that you forget in Review or miss in a test come here, once your deck has enough for a choice of four answers."
    step="revision"
    onLeave={navigation.goBack}
  />
);
