import { AppText } from '../ui/AppText.js';
import { Message } from '../ui/Message.js';
import { Section } from '../ui/Section.js';

const STEPS = {
  Android:
    'In Settings, search for “Text-to-speech”. Tap the gear beside the preferred engine, then Install voice data, and choose Japanese.',
  'iPhone and iPad':
    'In Settings, open Accessibility, then Read & Speak (or Spoken Content), then Voices. Download one under Japanese.',
  Mac: 'In System Settings, open Accessibility, then Read & Speak (or Spoken Content). Beside System voice, add one under Japanese.',
  Windows:
    'In Settings, open Time & language, then Speech. Choose Add voices, and then Japanese. Restart the browser.',
  Chromebook:
    'In Settings, open Accessibility, then Text-to-Speech, then the voice settings. Install Japanese in the built-in engine.',
  Linux:
    'Install Speech Dispatcher with a Japanese voice, such as Open JTalk, and restart the browser.',
};

export const VoiceHelp = () => (
  <>
    <Message
      title="This device has no Japanese voice"
      text="The app speaks with the device’s own voice, which is free and works offline. Install one and come back. The names of the menus vary a little."
    />
    {Object.entries(STEPS).map(([system, steps]) => (
      <Section key={system} title={system}>
        <AppText>{steps}</AppText>
      </Section>
    ))}
  </>
);
