import { Platform } from 'react-native';
import Tts from 'react-native-tts';
import { logError } from './log.js';
import { mostNatural } from './speechVoices.js';

const LANGUAGE = 'ja-JP';
const IOS_NORMAL_RATE = 0.5;

/**
 * @typedef {object} Utterance
 * @property {(finished: boolean) => void} end
 * @property {string | number} [id] Known once the engine has taken the text.
 * @property {Map<string | number, boolean>} [endings] An engine can report the end before the id.
 */

/** @type {Utterance | null} */
let current = null;

for (const event of ['tts-finish', 'tts-cancel', 'tts-error']) {
  Tts.addListener(event, (/** @type {any} */ { utteranceId }) => {
    const finished = event === 'tts-finish';
    current?.endings?.set(utteranceId, finished);
    if (current?.id === utteranceId) current?.end(finished);
  });
}

const japaneseVoices = async () =>
  (await Tts.voices()).filter(({ language }) => /^ja($|[-_])/.test(language));

/** Whether the phone can speak Japanese with no network. */
export async function hasJapaneseVoice() {
  try {
    await Tts.getInitStatus();
    const japanese = await japaneseVoices();
    if (japanese.length > 0) {
      return japanese.some((voice) => !voice.notInstalled && !voice.networkConnectionRequired);
    }
    // Some Android engines speak a language without listing their voices.
    await Tts.setDefaultLanguage(LANGUAGE);
    return true;
  } catch {
    return false;
  }
}

/**
 * Stops what is playing and speaks. Resolves when the speech ends: with true if it was all said.
 * @param {string} text
 * @param {number} rate A multiple of normal speed.
 * @param {number} pitch A multiple of the voice's own, between 0.5 and 2.
 * @returns {Promise<boolean>}
 */
export function speak(text, rate, pitch = 1) {
  stopSpeaking();
  return new Promise((end) => {
    current = { end };
    start(current, text, rate, pitch).catch((error) => {
      logError('speaking', error);
      end(false);
    });
  });
}

export function stopSpeaking() {
  current?.end(false);
  current = null;
  // Android refuses the call while it has no engine, and then nothing is playing.
  Tts.stop(false).catch(() => {});
}

async function chooseVoice() {
  // Android's engine has one voice a language, which the learner picks in the system's settings.
  const voice = Platform.OS === 'ios' && mostNatural(await japaneseVoices(), ({ id }) => id);
  await (voice ? Tts.setDefaultVoice(voice.id) : Tts.setDefaultLanguage(LANGUAGE));
}

/**
 * @param {Utterance} utterance
 * @param {string} text
 * @param {number} rate
 * @param {number} pitch
 */
async function start(utterance, text, rate, pitch) {
  await Tts.getInitStatus();
  await Promise.all([
    chooseVoice(),
    Tts.setDefaultRate(Platform.OS === 'ios' ? rate * IOS_NORMAL_RATE : rate, true),
    Tts.setDefaultPitch(pitch),
    Tts.setIgnoreSilentSwitch('ignore'),
  ]);
  if (utterance !== current) return;
  utterance.endings = new Map();
  utterance.id = await Tts.speak(text);
  const finished = utterance.endings.get(utterance.id);
  if (finished !== undefined) utterance.end(finished);
}
