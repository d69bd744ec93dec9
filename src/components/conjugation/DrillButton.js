import { StackActions, useNavigation } from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { Button } from '../ui/Button.js';

/** Opens the drill, on one point's forms or on all. @param {{ point?: string }} props */
export function DrillButton({ point }) {
  const navigation = useNavigation();
  return (
    <Button
      kind="plain"
      icon={Keyboard}
      label={point ? 'Drill this form' : 'Drill the forms of your words'}
      onPress={() => navigation.dispatch(StackActions.push('Conjugation', point ? { point } : {}))}
    />
  );
}
