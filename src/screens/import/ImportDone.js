import { useState } from 'react';
import { ListPicker } from '../../components/lists/ListPicker.js';
import { Button } from '../../components/ui/Button.js';
import { Message } from '../../components/ui/Message.js';
import { Page, Screen } from '../../components/ui/Screen.js';

/**
 * @param {object} props
 * @param {string} props.title
 * @param {{ title: string, text: string }} props.report
 * @param {import('../../core/review/card.js').NewCard[]} props.cards None where they are in lists already.
 * @param {string} props.fileName
 * @param {() => void} props.onUndo
 * @param {() => void} props.onLeave
 */
export function ImportDone({ title, report, cards, fileName, onUndo, onLeave }) {
  const [isListing, setListing] = useState(false);
  return (
    <Screen title={title} onBack={onLeave} footer={<Button label="Done" onPress={onLeave} />}>
      <Page>
        <Message {...report}>
          {cards.length > 0 && (
            <Button kind="secondary" label="Keep them as a list" onPress={() => setListing(true)} />
          )}
          <Button kind="plain" label="Undo the import" onPress={onUndo} />
        </Message>
      </Page>
      <ListPicker
        listed={isListing ? { cards } : null}
        suggestion={fileName.replace(/\.\w+$/, '')}
        onClose={() => setListing(false)}
      />
    </Screen>
  );
}
