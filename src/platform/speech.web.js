import { mostNatural } from './speechVoices.js';

const VOICE_LIST_WAIT_MS = 1000;
/** A browser may drop speech with no event at all. A voice that works has begun by then. */
const START_WAIT_MS = 4000;

const synthesis = /** @type {SpeechSynthesis | undefined} */ (window.speechSynthesis);

/**
 * On iOS a page's speech is dropped until some has been asked for within a tap. Much of ours comes later:
 * after a read, a stroke or a time-out. So the first tap asks for a silence.
 */
function allowSpeech() {
  if (synthesis?.speaking) return;
  synthesis?.speak(Object.assign(new SpeechSynthesisUtterance(''), { volume: 0 }));
  stopSpeaking();
}
// Only WebKit has this event.
if (synthesis && 'GestureEvent' in window) {
  for (const type of ['click', 'keydown'])
    addEventListener(type, allowSpeech, { capture: true, once: true });
}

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
 * @param {number} pitch A multiple of the voice's own.
 * @returns {Promise<boolean>}
 */
export async function speak(text, rate, pitch = 1) {
  const voice = findVoice();
  if (!synthesis || !voice) return false;
  stopSpeaking();
  const utterance = Object.assign(new SpeechSynthesisUtterance(text), {
    voice,
    rate,
    pitch,
    lang: 'ja-JP',
  });
  return new Promise((resolve) => {
    const giveUp = setTimeout(() => end(false), START_WAIT_MS);
    /** @param {boolean} finished */
    function end(finished) {
      clearTimeout(giveUp);
      resolve(finished);
    }
    utterance.onstart = () => clearTimeout(giveUp);
    utterance.onend = () => end(true);
    utterance.onerror = () => end(false);
    synthesis.speak(utterance);
  });
}
