import { useEffect, useState } from 'react';
import { hasJapaneseVoice } from '../../platform/speech';
import { notify } from '../host/notices.js';
import { changeSettings } from '../settings/settingsActions.js';
import { useAppDispatch } from '../store/storeHooks.js';

/**
 * Whether there is a voice for listening questions. The first time that there is none, says so.
 * @returns {import('../store/store.js').Thunk<boolean>}
 */
export const checkListening = () => async (dispatch, getState) => {
  if (await hasJapaneseVoice()) return true;
  if (!getState().settings.values.toldOfNoVoice) {
    notify('Listening questions are left out, since this device has no Japanese voice.');
    await dispatch(changeSettings({ toldOfNoVoice: true }));
  }
  return false;
};

/** The same for a component. Undefined until it is known. */
export function useListening() {
  const dispatch = useAppDispatch();
  const [canListen, setCanListen] = useState(/** @type {boolean | undefined} */ (undefined));
  useEffect(() => void dispatch(checkListening()).then(setCanListen), [dispatch]);
  return canListen;
}
