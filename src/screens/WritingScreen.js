import { Screen } from '../components/ui/Screen.js';
import { WritingPractice } from '../components/writing/WritingPractice.js';
import { useExercise } from '../context/writing/writingQueries.js';

/** @param {import('../navigations/routes.js').StackProps<'Writing'>} props */
export function WritingScreen({ navigation, route }) {
  const exercise = useExercise(route.params.target);
  if (!exercise) return <Screen title="Writing practice" onBack={navigation.goBack} />;
  const next = route.params.alone ? null : exercise.next;
  return (
    <WritingPractice
      key={exercise.target}
      exercise={exercise}
      nextLabel={next ? 'Next character' : 'Done'}
      onNext={() => (next ? navigation.setParams({ target: next }) : navigation.goBack())}
      onBack={navigation.goBack}
    />
  );
}
