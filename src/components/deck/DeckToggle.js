import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { addToDeck, removeFromDeck } from '../../context/deck/deckActions.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { countOf } from '../../core/text/wording.js';
import { Button } from '../ui/Button.js';
import { ConfirmDialog } from '../ui/ConfirmDialog.js';

/** @typedef {ReturnType<typeof import('../../context/deck/deckQueries.js').useCard>} StoredCard */

/**
 * Adds an item's card, or removes it. It asks first where more than the card would go.
 * @param {object} props
 * @param {import('../../core/review/card.js').NewCard} props.newCard
 * @param {StoredCard} props.card The item's card, if it has one.
 */
export function DeckToggle({ newCard, card }) {
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  const remove = () => card && dispatch(removeFromDeck([card.deckId]));
  const losses = [
    card?.reviews &&
      `Its schedule and its ${countOf(card.reviews, 'review')} will be deleted, so your accuracy chart changes too.`,
    !card?.reviews && card?.intervalDays && 'Its schedule will be deleted.',
    card?.note && 'Your note on it will be deleted.',
  ].filter(Boolean);
  return (
    <>
      {card ? (
        <Button
          kind="secondary"
          icon={Check}
          label="In deck"
          accessibilityHint="Removes the card"
          onPress={losses.length ? () => setAsking(true) : remove}
        />
      ) : (
        <Button
          icon={Plus}
          label="Add to flashcards"
          onPress={() => dispatch(addToDeck([newCard]))}
        />
      )}
      <ConfirmDialog
        isOpen={isAsking}
        title="Remove this card?"
        text={losses.join(' ')}
        confirmLabel="Remove card"
        onConfirm={remove}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
