import { Button } from '../ui/Button.js';
import { Message } from '../ui/Message.js';
import { Page } from '../ui/Screen.js';

/**
 * Takes the place of a listening question that could not be heard, so that it is never scored.
 * @param {{ onRetry: () => void, onLeaveOut: () => void }} props
 */
export const VoiceFailure = ({ onRetry, onLeaveOut }) => (
  <Page>
    <Message
      title="The voice did not play"
      text="This does not count against you. Check that this device has a Japanese voice, or go on without the listening questions."
    >
      <Button label="Try the voice again" onPress={onRetry} />
      <Button kind="secondary" label="Leave listening out" onPress={onLeaveOut} />
    </Message>
  </Page>
);
