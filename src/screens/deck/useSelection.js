import { useCallback, useState } from 'react';

/** @typedef {Pick<import('../../core/review/card.js').Card, 'id' | 'suspended'>} Chosen */

/** The cards that are ticked in the list, by id. `chosen` is null outside of selecting. */
export function useSelection() {
  const [chosen, setChosen] = useState(/** @type {Map<number, Chosen> | null} */ (null));
  const toggle = useCallback(
    (/** @type {Chosen} */ card) =>
      setChosen((before) => {
        const after = new Map(before);
        return after.delete(card.id) ? after : after.set(card.id, card);
      }),
    [],
  );
  return {
    chosen,
    toggle,
    clear: useCallback(() => setChosen((before) => before && new Map()), []),
    choose: (/** @type {Chosen[]} */ cards) =>
      setChosen(new Map(cards.map((card) => [card.id, card]))),
    end: () => setChosen(null),
  };
}
