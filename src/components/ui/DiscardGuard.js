import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from './ConfirmDialog.js';

/**
 * Asks before its screen is left, by any means, while there is typed text to lose.
 * @param {{ isOn: boolean, what: string }} props `what` is such as "text".
 */
export function DiscardGuard({ isOn, what }) {
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState(
    /** @type {import('@react-navigation/native').NavigationAction | null} */ (null),
  );
  usePreventRemove(isOn, ({ data }) => setWayOut(data.action));
  return (
    <ConfirmDialog
      isOpen={wayOut !== null}
      title={`Discard this ${what}?`}
      text="It has not been saved."
      confirmLabel={`Discard ${what}`}
      onConfirm={() => wayOut && navigation.dispatch(wayOut)}
      onClose={() => setWayOut(null)}
    />
  );
}
