import { Message } from '../../components/ui/Message.js';
import { Page, Screen } from '../../components/ui/Screen.js';

/**
 * The frame while a text is being read from storage, or once it has proved to be gone.
 * @param {{ title: string, onBack: () => void, isGone: boolean }} props
 */
export const NoArticle = ({ title, onBack, isGone }) => (
  <Screen title={title} onBack={onBack}>
    {isGone && (
      <Page>
        <Message title="This text is no longer here" text="Go back to choose another." />
      </Page>
    )}
  </Screen>
);
