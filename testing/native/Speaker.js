import { DeviceEventEmitter } from 'react-native';

/** A phone's speech engine. Utterances queue, and play until something ends them. */
export class Speaker {
  engine = 'ready';
  spoken = [];
  playing = [];

  constructor(voices) {
    this.voices = voices;
  }

  play(utteranceId, { text, language, speed, pitch }) {
    this.spoken.push({ text, language, speed, pitch });
    this.playing.push({ utteranceId, text });
    this.#emit('tts-start', utteranceId);
    return utteranceId;
  }

  end(event) {
    if (this.playing.length === 0) throw new Error('Nothing is being spoken');
    this.#emit(event, this.playing.shift().utteranceId);
  }

  stop() {
    while (this.playing.length > 0) this.end('tts-cancel');
  }

  #emit(event, utteranceId) {
    Promise.resolve().then(() => DeviceEventEmitter.emit(event, { utteranceId }));
  }
}
