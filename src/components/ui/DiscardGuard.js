import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ConfirmDialog } from './ConfirmDialog.js';

/**
 * Asks before its screen is left, by any means, while there is typed text to lose.
 * @param {object} props
 * @param {boolean} props.isOn
 * @param {string} props.what Such as "text".
 * @param {() => Promise<boolean>} [props.save] Tried first. If it works, nothing is asked.
 * @param {() => void} [props.onDiscard]
 */
export function DiscardGuard({ isOn, what, save, onDiscard }) {
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState(
    /** @type {import('@react-navigation/native').NavigationAction | null} */ (null),
  );
  const isSaving = useRef(false);
  usePreventRemove(isOn, async ({ data: { action } }) => {
    // A second Back during the save would close the screen behind too.
    if (isSaving.current) return;
    isSaving.current = true;
    const isSaved = await save?.();
    isSaving.current = false;
    if (isSaved) navigation.dispatch(action);
    else setWayOut(action);
  });
  function discard() {
    onDiscard?.();
    if (wayOut) navigation.dispatch(wayOut);
  }
  return (
    <ConfirmDialog
      isOpen={wayOut !== null}
      title={`Discard this ${what}?`}
      text="It has not been saved."
      confirmLabel={`Discard ${what}`}
      onConfirm={discard}
      onClose={() => setWayOut(null)}
    />
  );
}
