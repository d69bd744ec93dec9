import { useEffect, useEffectEvent } from 'react';
import { useSettings } from '../store/storeHooks.js';
import { useSpeech } from './SpeechProvider.js';

/** Says each new text, if the learner has asked for sound by itself. @param {string} text Empty for silence. */
export function useAutoSpeech(text) {
  const { speaksByItself } = useSettings();
  const { hasVoice, say, stop } = useSpeech();
  const speak = useEffectEvent((/** @type {string} */ said) =>
    said && speaksByItself && hasVoice ? say(said) : stop(),
  );
  useEffect(() => void speak(text), [text]);
}
