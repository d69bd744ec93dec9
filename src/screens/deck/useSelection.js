import isEqual from 'lodash/isEqual.js';
import { useCallback, useState } from 'react';

/**
 * @import { DeckFilter } from '../../core/deck/filter.js'
 * @typedef {Pick<import('../../core/review/card.js').Card, 'deckId' | 'suspended'>} Chosen
 * @typedef {{ from?: DeckFilter, cards: Map<number, Chosen> }} Selection
 */

/** @type {Selection} */
const NONE = { cards: new Map() };

/** @param {Selection | null} selection @param {DeckFilter} [listed] */
const cardsIn = (selection, listed) =>
  selection && (isEqual(selection.from, listed) ? selection : NONE).cards;

/**
 * The cards that are ticked in the list, by id. `chosen` is null outside of selecting.
 * @param {DeckFilter} [listed] A list stays until the next is read, and what is ticked in it goes with it.
 */
export function useSelection(listed) {
  const [selection, setSelection] = useState(/** @type {Selection | null} */ (null));
  const toggle = useCallback(
    (/** @type {Chosen} */ card) =>
      setSelection((before) => {
        const cards = new Map(cardsIn(before, listed));
        if (!cards.delete(card.deckId)) cards.set(card.deckId, card);
        return { from: listed, cards };
      }),
    [listed],
  );
  return {
    chosen: cardsIn(selection, listed),
    toggle,
    clear: useCallback(() => setSelection((before) => before && NONE), []),
    choose: (/** @type {Chosen[]} */ cards) =>
      setSelection({ from: listed, cards: new Map(cards.map((card) => [card.deckId, card])) }),
    end: () => setSelection(null),
  };
}
