import { rejection } from './bridge.js';

const NORMAL_RATE = 0.5;
const EVENTS = ['start', 'finish', 'pause', 'resume', 'progress', 'cancel', 'error'].map(
  (name) => `tts-${name}`,
);

/** Follows TextToSpeech.m of react-native-tts, as patched. */
export class IosTts {
  #speaker;
  #language = 'en-US';
  #rate = NORMAL_RATE;
  #pitch = 1;
  #utteranceCount = 0;

  constructor(speaker) {
    this.#speaker = speaker;
  }

  async voices() {
    return this.#speaker.voices.map(({ id, language }) => ({ id, name: id, language }));
  }

  async setDefaultLanguage(language) {
    if (!this.#speaker.voices.some((voice) => voice.language === language)) {
      throw rejection('not_found', 'Language not found');
    }
    this.#language = language;
    return 'success';
  }

  async setDefaultVoice(id) {
    const voice = this.#speaker.voices.find((installed) => installed.id === id);
    if (!voice) throw rejection('not_found', 'Voice not found');
    this.#language = voice.language;
    return 'success';
  }

  async setDefaultRate(rate) {
    if (!(rate > 0 && rate < 1)) throw rejection('bad_rate', 'Wrong rate value');
    this.#rate = rate;
    return 'success';
  }

  async setDefaultPitch(pitch) {
    if (!(pitch > 0.5 && pitch < 2)) throw rejection('bad_rate', 'Wrong pitch value');
    this.#pitch = pitch;
    return 'success';
  }

  async setIgnoreSilentSwitch() {
    return 'success';
  }

  async speak(text) {
    const utterance = {
      text,
      language: this.#language,
      speed: this.#rate / NORMAL_RATE,
      pitch: this.#pitch,
    };
    return this.#speaker.play(++this.#utteranceCount, utterance);
  }

  async stop() {
    const stopped = this.#speaker.playing.length > 0;
    this.#speaker.stop();
    return stopped;
  }

  addListener(event) {
    if (!EVENTS.includes(event)) throw new Error(`\`${event}\` is not a supported event type`);
  }

  removeListeners() {}
}
