import { useState } from 'react';
import { useItemCounts } from '../../context/deck/deckQueries.js';
import { markKnown, unmarkKnown } from '../../context/deck/knownActions.js';
import { notify } from '../../context/host/notices.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';
import { whenKnownReturn } from '../../core/deck/known.js';
import { countOf } from '../../core/text/wording.js';
import { Button } from '../ui/Button.js';
import { ConfirmDialog } from '../ui/ConfirmDialog.js';

/**
 * @typedef {object} Props
 * @property {import('../../core/review/card.js').NewCard[] | import('../../core/lessons/tracks.js').Track} scope
 * @property {string} [label]
 * @property {'plain' | 'secondary'} [kind]
 * @property {import('react-native').ViewProps['style']} [style]
 *
 * @typedef {Pick<NonNullable<ReturnType<typeof useItemCounts>>, 'size' | 'markable' | 'undoable'>} Counts
 */

/**
 * "I know this", and then its undo. It asks first where more than one card would change, and is not
 * there once every card has been graded or suspended. Undo takes back the latest marking in its scope.
 * @param {Props} props
 */
export function KnownButton(props) {
  const { scope } = props;
  const counts = useItemCounts(
    typeof scope === 'string' ? scope : scope.map(({ kind, key }) => ({ kind, key })),
  );
  return counts && <CountedKnownButton {...props} counts={counts} />;
}

/** For one item, whose card has been read. @param {Props & { card: import('./DeckToggle.js').StoredCard }} props */
export const CardKnownButton = ({ card, ...props }) => (
  <CountedKnownButton
    {...props}
    counts={{ size: 1, markable: card?.isMarkable ?? 1, undoable: card?.isKnown ?? 0 }}
  />
);

/** For a screen that has read the counts with the rest, so that nothing moves for the button. @param {Props & { counts: Counts }} props */
export function CountedKnownButton({
  scope,
  counts,
  label = 'I know this',
  kind = 'plain',
  style,
}) {
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  const [isBusy, setBusy] = useState(false);
  const [hasJustMarked, setJustMarked] = useState(false);
  if (counts.markable + counts.undoable === 0) return null;

  const isUndo = counts.markable === 0;
  const count = isUndo ? counts.undoable : counts.markable;
  const cards = countOf(count, 'card');

  async function mark() {
    const changed = await dispatch(markKnown(scope));
    if (!changed) return;
    setJustMarked(true);
    const one = changed.length === 1;
    notify(
      `${one ? 'Marked as known. It comes' : `${countOf(changed.length, 'card')} marked as known. They come`} back ${whenKnownReturn(changed.length)}.`,
    );
  }
  async function undo() {
    if (await dispatch(unmarkKnown(scope))) setJustMarked(false);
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
  const asksFirst = count > 1 && !(isUndo && hasJustMarked);
  return (
    <>
      <Button
        kind={kind}
        label={isUndo ? `${counts.size > 1 ? `${cards} known` : 'Known'} · Undo` : label}
        disabled={isBusy}
        onPress={asksFirst ? () => setAsking(true) : act}
        style={style}
      />
      {counts.size > 1 && (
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
