import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { AppText } from '../components/AppText.js';
import { Button } from '../components/Button.js';
import { ConfirmDialog } from '../components/ConfirmDialog.js';
import { Message } from '../components/Message.js';
import { Page, Screen } from '../components/Screen.js';
import { StarterNotice } from '../components/StarterNotice.js';
import { WordPage } from '../components/WordPage.js';
import { addToDeck, removeFromDeck } from '../context/deckActions.js';
import { readWord } from '../context/reads.js';
import { useAppDispatch, useQueueCounts } from '../context/storeHooks.js';
import { useRead } from '../context/useRead.js';
import { countOf } from '../core/phrases.js';

/** @param {{ word: import('../core/entry.js').Word, card: import('../core/scheduler.js').Card | null }} props */
function DeckToggle({ word, card }) {
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  const remove = () => dispatch(removeFromDeck(word.id));
  return (
    <>
      {card ? (
        <Button
          kind="secondary"
          icon={Check}
          label="In deck"
          accessibilityHint="Removes the card"
          onPress={card.reps > 0 ? () => setAsking(true) : remove}
        />
      ) : (
        <Button icon={Plus} label="Add to flashcards" onPress={() => dispatch(addToDeck(word))} />
      )}
      <ConfirmDialog
        isOpen={isAsking}
        title="Remove this card?"
        text={`Its schedule and its ${card ? countOf(card.reps, 'review') : 'reviews'} will be deleted.`}
        confirmLabel="Remove card"
        onConfirm={remove}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

/** @param {import('../navigations/routes.js').StackProps<'Word'>} props */
export function WordScreen({ navigation, route }) {
  const found = useRead(readWord, [route.params.id], useQueueCounts());
  return (
    <Screen
      title="Word"
      onBack={navigation.goBack}
      footer={found?.word && <DeckToggle word={found.word} card={found.card} />}
    >
      {found && (
        <Page>
          {found.word ? (
            <WordPage word={found.word} />
          ) : (
            <Message title="This word is not in the dictionary" />
          )}
          {found.word && !found.isInDictionary && (
            <AppText color="muted">
              The dictionary no longer has this word, so this is what your card remembers of it.
            </AppText>
          )}
          {!found.isInDictionary && <StarterNotice />}
        </Page>
      )}
    </Screen>
  );
}
