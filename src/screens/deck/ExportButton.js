import { useState } from 'react';
import { Button } from '../../components/ui/Button.js';
import { exportDeck } from '../../context/import/importActions.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';

export function ExportButton() {
  const dispatch = useAppDispatch();
  const [isBusy, setBusy] = useState(false);
  async function save() {
    setBusy(true);
    await dispatch(exportDeck());
    setBusy(false);
  }
  return <Button kind="secondary" label="Export deck" disabled={isBusy} onPress={save} />;
}
