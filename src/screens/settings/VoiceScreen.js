import { VoiceHelp } from '../../components/speech/VoiceHelp.js';
import { Message } from '../../components/ui/Message.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { useSpeech } from '../../context/speech/SpeechProvider.js';

/** @param {import('../../navigations/routes.js').StackProps<'Voice'>} props */
export const VoiceScreen = ({ navigation }) => (
  <Screen title="Japanese voice" onBack={navigation.goBack}>
    <Page>
      {useSpeech().hasVoice ? <Message title="A Japanese voice is ready" /> : <VoiceHelp />}
    </Page>
  </Screen>
);
