import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useRef,
  useState,
} from 'react';
import { hasJapaneseVoice, speak, stopSpeaking } from '../../platform/speech';
import { notify } from '../host/notices.js';
import { useOnReturn } from '../host/useOnReturn.js';
import { useAppSelector } from '../store/storeHooks.js';

/**
 * @typedef {object} Voice
 * @property {boolean} hasVoice
 * @property {(speakerId: string, text: string, manner: { pace: number, pitch: number }, onSilence?: () => void) => Promise<boolean>} sayFor
 * @property {(speakerId: string) => void} stopFor
 */

const SpeechContext = createContext(/** @type {Voice} */ ({}));

/**
 * Speech that stops when the component goes or its screen is left. `say` resolves once it has ended:
 * with true, unless it failed, was stopped or cut off by other speech, or had no voice. The learner is told
 * of a failed or missing voice, unless `onSilence` is given to deal with it.
 * @param {number} pace A multiple of the learner's own speed.
 */
export function useSpeech(pace = 1) {
  const { hasVoice, sayFor, stopFor } = useContext(SpeechContext);
  const id = useId();
  const say = useCallback(
    (
      /** @type {string} */ text,
      /** @type {(() => void) | undefined} */ onSilence = undefined,
      pitch = 1,
    ) => sayFor(id, text, { pace, pitch }, onSilence),
    [id, pace, sayFor],
  );
  const stop = useCallback(() => stopFor(id), [id, stopFor]);
  useFocusEffect(useCallback(() => stop, [stop]));
  return { hasVoice, say, stop };
}

/** @param {{ children: React.ReactNode }} props */
export function SpeechProvider({ children }) {
  const rate = useAppSelector((state) => state.settings.values.speechRate);
  const [hasVoice, setHasVoice] = useState(false);
  const playing = useRef(/** @type {{ speakerId: string } | null} */ (null));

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

  const stopFor = useCallback((/** @type {string} */ speakerId) => {
    if (playing.current?.speakerId !== speakerId) return;
    playing.current = null;
    stopSpeaking();
  }, []);

  const voice = useMemo(() => {
    /** @type {Voice['sayFor']} */
    async function sayFor(speakerId, text, { pace, pitch }, onSilence) {
      const speech = (playing.current = { speakerId });
      const isWanted = () => playing.current === speech;
      const canSpeak = hasVoice || (await lookForVoice());
      const finished = canSpeak && isWanted() && (await speak(text, rate * pace, pitch));
      if (finished || !isWanted()) return finished && isWanted();
      if (onSilence) onSilence();
      else if (canSpeak) notify('The voice failed or was interrupted. Try it again.');
      else notify('Install a Japanese voice in system settings');
      return false;
    }
    return { hasVoice, sayFor, stopFor };
  }, [hasVoice, lookForVoice, rate, stopFor]);

  return <SpeechContext value={voice}>{children}</SpeechContext>;
}
