import { rejection } from './bridge.js';

/** Follows TextToSpeechModule.java of react-native-tts, as patched. */
export class AndroidTts {
  #speaker;
  #started = false;
  #language = 'en-US';
  #speed = 1;
  #pitch = 1;
  #utteranceCount = 0;

  constructor(speaker) {
    this.#speaker = speaker;
  }

  /** The engine takes a while to start. Here it takes as long as it may: until it is awaited. */
  async getInitStatus() {
    await Promise.resolve();
    this.#started = true;
    this.#requireEngine();
    return 'success';
  }

  async voices() {
    this.#requireEngine();
    if (this.#speaker.engine === 'unlisted') return [];
    return this.#speaker.voices.map((voice) => ({
      name: voice.id,
      notInstalled: false,
      networkConnectionRequired: false,
      ...voice,
    }));
  }

  async setDefaultLanguage(language) {
    this.#requireEngine();
    const voices = this.#speaker.voices.filter((voice) => language.startsWith(voice.language));
    if (voices.length === 0) throw rejection('lang_not_supported', 'Language is not supported');
    if (voices.every((voice) => voice.notInstalled)) {
      throw rejection('lang_missing_data', 'Language data is missing');
    }
    this.#language = language;
    return 'lang_country_available';
  }

  async setDefaultRate(rate, skipTransform) {
    this.#requireEngine();
    const transformed = rate < 0.5 ? rate * 2 : rate * 4 - 1;
    this.#speed = skipTransform ? rate : transformed;
    return 'success';
  }

  async setDefaultPitch(pitch) {
    this.#requireEngine();
    if (!(pitch > 0)) throw rejection('error', 'Generic error');
    this.#pitch = pitch;
    return 'success';
  }

  async speak(text) {
    this.#requireEngine();
    const utterance = { text, language: this.#language, speed: this.#speed, pitch: this.#pitch };
    return this.#speaker.play(String(++this.#utteranceCount), utterance);
  }

  async stop() {
    this.#requireEngine();
    this.#speaker.stop();
    return true;
  }

  addListener() {}

  removeListeners() {}

  #requireEngine() {
    if (!this.#started) throw rejection('not_ready', 'TTS is not ready');
    if (this.#speaker.engine === 'missing') throw rejection('no_engine', 'No TTS engine installed');
  }
}
