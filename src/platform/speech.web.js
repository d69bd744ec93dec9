import { mostNatural } from './speechVoices.js';

const VOICE_LIST_WAIT_MS = 1000;

const synthesis = /** @type {SpeechSynthesis | undefined} */ (window.speechSynthesis);

/** Remote voices are left out: they need the network, and send the text to another host. */
function findVoice() {
  const japanese = (synthesis?.getVoices() ?? []).filter(
    ({ lang, localService }) => localService && /^ja\b|^ja_/i.test(lang),
  );
  return mostNatural(japanese, ({ name, voiceURI }) => `${name} ${voiceURI}`);
}

export async function hasJapaneseVoice() {
  // The list is empty until the browser has loaded it, and stays so where there are no voices.
  if (synthesis?.getVoices().length === 0) {
    await new Promise((resolve) => {
      synthesis.addEventListener('voiceschanged', resolve, { once: true });
      setTimeout(resolve, VOICE_LIST_WAIT_MS);
    });
  }
  return findVoice() !== undefined;
}

export function stopSpeaking() {
  synthesis?.cancel();
}

/**
 * Resolves when the speech ends: with true if it was all said.
 * @param {string} text @param {number} rate A multiple of normal speed.
 * @returns {Promise<boolean>}
 */
export async function speak(text, rate) {
  const voice = findVoice();
  if (!synthesis || !voice) return false;
  stopSpeaking();
  const utterance = Object.assign(new SpeechSynthesisUtterance(text), {
    voice,
    rate,
    lang: 'ja-JP',
  });
  return new Promise((resolve) => {
    utterance.onend = () => resolve(true);
    utterance.onerror = () => resolve(false);
    synthesis.speak(utterance);
  });
}
