import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { hasJapaneseVoice, speak } from '../platform/speech';
import { notify } from './notices.js';
import { useAppSelector } from './storeHooks.js';
import { useOnReturn } from './useOnReturn.js';

/** @typedef {{ hasVoice: boolean, say: (text: string) => Promise<void> }} Speech */

const SpeechContext = createContext(/** @type {Speech} */ ({}));

export const useSpeech = () => useContext(SpeechContext);

/** @param {{ children: React.ReactNode }} props */
export function SpeechProvider({ children }) {
  const rate = useAppSelector((state) => state.settings.values.speechRate);
  const [hasVoice, setHasVoice] = useState(false);

  const lookForVoice = useCallback(
    () =>
      hasJapaneseVoice().then((found) => {
        setHasVoice(found);
        return found;
      }),
    [],
  );
  useEffect(() => {
    lookForVoice();
  }, [lookForVoice]);
  useOnReturn(lookForVoice);

  const speech = useMemo(() => {
    /** @param {string} text */
    async function say(text) {
      if (hasVoice || (await lookForVoice())) await speak(text, rate);
      else notify('Install a Japanese voice in system settings');
    }
    return { hasVoice, say };
  }, [hasVoice, lookForVoice, rate]);

  return <SpeechContext value={speech}>{children}</SpeechContext>;
}
