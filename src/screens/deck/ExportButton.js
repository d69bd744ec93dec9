import { useState } from 'react';
import { Button } from '../../components/ui/Button.js';
import { exportDeck } from '../../context/import/importActions.js';
import { useAppDispatch } from '../../context/store/storeHooks.js';

/** @param {{ list?: { id: number, name: string } }} props Without one, it exports the whole deck. */
export function ExportButton({ list }) {
  const dispatch = useAppDispatch();
  const [isBusy, setBusy] = useState(false);
  async function save() {
    setBusy(true);
    await dispatch(exportDeck(list));
    setBusy(false);
  }
  return (
    <Button
      kind="secondary"
      label={isBusy ? 'Exporting…' : 'Export'}
      aria-label={list ? 'Export list' : 'Export deck'}
      disabled={isBusy}
      onPress={save}
    />
  );
}
