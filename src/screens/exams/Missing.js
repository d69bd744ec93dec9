import { StarterNotice } from '../../components/dictionary/StarterNotice.js';
import { Message } from '../../components/ui/Message.js';
import { Page, Screen } from '../../components/ui/Screen.js';

/**
 * An exam's screen while it has nothing to show.
 * @param {{ title: string, onBack: () => void, lacks?: 'papers' | 'address' }} props
 */
export const Missing = ({ title, onBack, lacks }) => (
  <Screen title={title} onBack={onBack}>
    <Page>
      {lacks === 'papers' && <StarterNotice lacks="This paper" />}
      {lacks === 'address' && (
        <Message title="There is no such exam" text="Go back, and choose another." />
      )}
    </Page>
  </Screen>
);
