import { useEffect } from 'react';
import { hasJapaneseVoice } from '../../platform/speech';
import { notify } from '../host/notices.js';
import { changeSettings } from '../settings/settingsActions.js';
import { useSpeech } from '../speech/SpeechProvider.js';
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

/** The same for a component. */
export function useListening() {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(checkListening()), [dispatch]);
  return useSpeech().hasVoice;
}
