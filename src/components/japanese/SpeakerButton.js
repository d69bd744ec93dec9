import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useSpeech } from '../../context/speech/SpeechProvider.js';
import { IconButton } from '../ui/IconButton.js';

/**
 * Without a voice it is dimmed but still answers a tap, to say how to get one.
 * @param {{ text: string, label: string }} props
 */
export function SpeakerButton({ text, label }) {
  const { hasVoice, say } = useSpeech();
  return (
    <IconButton
      label={label}
      icon={hasVoice ? Volume2 : VolumeOff}
      color={hasVoice ? 'primary' : 'outline'}
      onPress={() => say(text)}
    />
  );
}
