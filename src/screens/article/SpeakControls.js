import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { SPACE } from '../../context/theme/theme.js';

/** @param {{ aloud: ReturnType<typeof import('../../context/reading/useReadAloud.js').useReadAloud> }} props */
export function SpeakControls({ aloud: { hasVoice, isSpeaking, sentence, speak, restart, stop } }) {
  const idle = {
    label: sentence ? 'Resume' : 'Speak',
    icon: hasVoice ? Volume2 : VolumeOff,
    onPress: speak,
  };
  return (
    <View style={styles.row}>
      <Button
        kind={hasVoice ? 'primary' : 'secondary'}
        style={styles.fill}
        {...(isSpeaking ? { label: 'Stop', icon: Square, onPress: stop } : idle)}
      />
      {sentence && <IconButton label="Speak from the start" icon={RotateCcw} onPress={restart} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  fill: { flex: 1 },
});
