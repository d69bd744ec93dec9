import { Button } from '../../components/ui/Button.js';
import { ButtonRow } from '../../components/ui/ButtonRow.js';
import { Message } from '../../components/ui/Message.js';
import { Page, Screen } from '../../components/ui/Screen.js';
import { useQueueCounts } from '../../context/store/storeHooks.js';
import { isDeckEmpty } from '../../core/review/queue.js';
import { CardBrowser } from './CardBrowser.js';
import { ExportButton } from './ExportButton.js';

/** @param {import('../../navigations/routes.js').StackProps<'Deck'>} props */
export function DeckScreen({ navigation }) {
  const importWords = () => navigation.navigate('Import');
  if (isDeckEmpty(useQueueCounts())) {
    return (
      <Screen title="Deck" onBack={navigation.goBack}>
        <Page>
          <Message
            title="No cards yet"
            text="Finish a lesson, add words from the dictionary, or bring a list from Anki or a spreadsheet."
          >
            <Button label="Import words" onPress={importWords} />
          </Message>
        </Page>
      </Screen>
    );
  }
  return (
    <CardBrowser
      title="Deck"
      action={
        <Button kind="plain" label="Progress" onPress={() => navigation.navigate('Progress')} />
      }
      footer={
        <ButtonRow>
          <Button kind="secondary" label="Lists" onPress={() => navigation.navigate('Lists')} />
          <Button kind="secondary" label="Import" aria-label="Import words" onPress={importWords} />
          <ExportButton />
        </ButtonRow>
      }
    />
  );
}
