import { AppText } from '../components/AppText.js';
import { Button } from '../components/Button.js';
import { FullPage } from '../components/FullPage.js';
import { Message } from '../components/Message.js';
import { catchUpWithClock } from '../context/launchActions.js';
import { useAppDispatch } from '../context/storeHooks.js';

/** @param {{ error: unknown, onRetry: () => void, onBack?: () => void }} props */
export function ErrorScreen({ error, onRetry, onBack }) {
  const dispatch = useAppDispatch();
  const retry = () => dispatch(catchUpWithClock()).then(() => onRetry());
  return (
    <FullPage>
      <Message title="Something went wrong" text="Nothing that you had saved is lost.">
        <Button label="Try again" onPress={retry} />
        {onBack && <Button kind="secondary" label="Go back" onPress={() => onBack()} />}
        <AppText variant="small" color="muted" centered selectable>
          {error instanceof Error ? error.message : String(error)}
        </AppText>
      </Message>
    </FullPage>
  );
}
