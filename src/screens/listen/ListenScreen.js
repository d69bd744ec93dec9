import { VoiceHelp } from '../../components/speech/VoiceHelp.js';
import { Message } from '../../components/ui/Message.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { usePlaylist } from '../../context/listen/listenQueries.js';
import { useSpeech } from '../../context/speech/SpeechProvider.js';
import { useQueueCounts } from '../../context/store/storeHooks.js';
import { Player } from './Player.js';

/** @param {import('../../navigations/routes.js').StackProps<'Listen'>} props */
export function ListenScreen({ navigation, route }) {
  const { hasVoice } = useSpeech();
  const { newPerDay, ways } = useQueueCounts();
  const playlist = usePlaylist({ ...route.params, newPerDay, ways });
  if (hasVoice && playlist?.lines.length) {
    return <Player key={playlist.lines.length} {...playlist} onBack={navigation.goBack} />;
  }
  return (
    <Screen title="Listen and repeat" onBack={navigation.goBack}>
      <Page>
        {!hasVoice && <VoiceHelp />}
        {hasVoice && playlist && (
          <Message
            title="Nothing to play"
            text="Open a lesson, and tap the headphones at its top."
          />
        )}
      </Page>
    </Screen>
  );
}
