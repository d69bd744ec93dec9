import { ErrorDetails } from '../components/ui/ErrorDetails.js';
import { Button } from '../components/ui/Button.js';
import { FullPage } from '../components/ui/FullPage.js';
import { Message } from '../components/ui/Message.js';
import { catchUpWithClock } from '../context/launch/launchActions.js';
import { useAppDispatch } from '../context/store/storeHooks.js';
import { messageOf } from '../core/faults.js';

/** @param {{ error: unknown, onRetry: () => void, onBack?: () => void }} props */
export function ErrorScreen({ error, onRetry, onBack }) {
  const dispatch = useAppDispatch();
  const retry = () => dispatch(catchUpWithClock()).then(() => onRetry());
  return (
    <FullPage>
      <Message title="Something went wrong" text="Nothing that you had saved is lost.">
        <Button label="Try again" onPress={retry} />
        {onBack && <Button kind="secondary" label="Go back" onPress={() => onBack()} />}
        <ErrorDetails message={messageOf(error)} />
      </Message>
    </FullPage>
  );
}
