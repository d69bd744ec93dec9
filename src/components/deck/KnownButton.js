import { useState } from 'react';
import { useTally } from '../../context/deck/deckQueries.js';
import { markKnown, unmarkKnown } from '../../context/deck/knownActions.js';
import { notify } from '../../context/host/notices.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { isMarkable, whenKnownReturn } from '../../core/deck/known.js';
import { countOf } from '../../core/text/wording.js';
import { Button } from '../ui/Button.js';
import { ConfirmDialog } from '../ui/ConfirmDialog.js';

/**
 * @import { Item } from '../../core/item.js'
 *
 * @typedef {object} Props
 * @property {import('../../core/review/card.js').NewCard[] | import('../../core/lessons/tracks.js').Track} scope
 * @property {string} [label]
 * @property {import('react-native').ViewProps['style']} [style]
 *
 * @typedef {Pick<NonNullable<ReturnType<typeof useTally>>, 'size' | 'markable' | 'known'>} Tally
 */

/**
 * "I know this", and then its undo. It asks first where more than one card would change, and is not
 * there once every card has been graded or suspended. Give it a `key` where its scope can change.
 * @param {Props} props
 */
export function KnownButton(props) {
  const { scope } = props;
  const tally = useTally(
    typeof scope === 'string' ? scope : scope.map(({ kind, key }) => ({ kind, key })),
  );
  return tally && <TalliedKnownButton {...props} tally={tally} />;
}

/** For one item, whose card has been read. @param {Props & { card: import('./DeckToggle.js').StoredCard }} props */
export const CardKnownButton = ({ card, ...props }) => (
  <TalliedKnownButton
    {...props}
    tally={{ size: 1, markable: Number(isMarkable(card)), known: card?.isKnown ?? 0 }}
  />
);

/** For a screen that has read the tally with the rest, so that nothing moves for the button. @param {Props & { tally: Tally }} props */
export function TalliedKnownButton({ scope, tally, label = 'I know this', style }) {
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  const [isBusy, setBusy] = useState(false);
  // What this button marked. Undo leaves alone what was known before, for as long as it is here.
  const [marked, setMarked] = useState(/** @type {Item[] | null} */ (null));
  if (tally.markable + tally.known === 0) return null;

  const isUndo = tally.markable === 0;
  const count = isUndo ? Math.min(marked?.length ?? Infinity, tally.known) : tally.markable;
  const cards = countOf(count, 'card');

  async function mark() {
    const changed = await dispatch(markKnown(scope));
    if (!changed) return;
    setMarked(changed);
    const one = changed.length === 1;
    notify(
      `${one ? 'Marked as known. It comes' : `${countOf(changed.length, 'card')} marked as known. They come`} back ${whenKnownReturn(changed.length)}.`,
    );
  }
  async function undo() {
    if (await dispatch(unmarkKnown(marked ?? scope))) setMarked(null);
  }
  async function act() {
    setBusy(true);
    await (isUndo ? undo() : mark());
    setBusy(false);
  }

  const question = isUndo
    ? {
        title: `Undo for ${cards}?`,
        text: 'They will be unlearnt again, as before they were marked as known.',
        confirmLabel: 'Undo',
      }
    : {
        title: `Mark ${cards} as known?`,
        text: `They skip the new cards, and come back for a check, ${whenKnownReturn(count)}. Cards that you have begun or suspended stay as they are. You can undo this.`,
        confirmLabel: 'Mark as known',
      };
  const asksFirst = count > 1 && !(isUndo && marked);
  return (
    <>
      <Button
        kind="plain"
        label={isUndo ? `${tally.size > 1 ? `${cards} known` : 'Known'} · Undo` : label}
        disabled={isBusy}
        onPress={asksFirst ? () => setAsking(true) : act}
        style={style}
      />
      {tally.size > 1 && (
        <ConfirmDialog
          isOpen={isAsking}
          {...question}
          confirmKind="primary"
          onConfirm={act}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
