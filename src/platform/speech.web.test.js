/** Speaks in a browser with these Japanese voices. */
async function speakAmong(voices, ending = 'onend') {
  let speaker;
  globalThis.SpeechSynthesisUtterance = class {};
  globalThis.speechSynthesis = {
    getVoices: () =>
      voices.map((voice) => ({ lang: 'ja-JP', localService: true, voiceURI: '', ...voice })),
    cancel() {},
    speak(utterance) {
      speaker = utterance.voice.name;
      utterance[ending]();
    },
  };
  let speech;
  jest.isolateModules(() => (speech = require('./speech.web.js')));
  const finished = await speech.speak('ねこ', 1);
  return { speaker, finished };
}

const EDDY = { name: 'Eddy (Japanese (Japan))' };
const FLO = { name: 'Flo (Japanese (Japan))' };
const KYOKO = { name: 'Kyoko' };

test.each([
  ['Kyoko', [EDDY, FLO, { name: 'Hattori' }, KYOKO]],
  ['O-Ren', [EDDY, { name: 'O-Ren' }]],
  ['Otoya', [KYOKO, { name: 'Otoya', voiceURI: 'com.apple.voice.enhanced.ja-JP.Otoya' }]],
  ['Microsoft Ayumi', [{ name: 'Microsoft Ayumi' }, { name: 'Microsoft Haruka' }]],
  [EDDY.name, [EDDY, { ...KYOKO, localService: false }]],
])('the most natural voice on the device speaks: %s', async (name, voices) => {
  expect(await speakAmong(voices)).toEqual({ speaker: name, finished: true });
});

test('speech that fails is not finished', async () => {
  expect((await speakAmong([KYOKO], 'onerror')).finished).toBe(false);
});

describe('in Safari on iOS, after WebKit’s SpeechSynthesis.cpp', () => {
  let speech, heard, tap;
  beforeEach(() => {
    jest.useFakeTimers();
    const page = new EventTarget();
    let [isInTap, isAllowed] = [false, false];
    heard = [];
    Object.assign(globalThis, {
      GestureEvent: class {},
      addEventListener: page.addEventListener.bind(page),
      SpeechSynthesisUtterance: class {
        constructor(text) {
          this.text = text;
        }
      },
      speechSynthesis: {
        getVoices: () => [{ ...KYOKO, lang: 'ja-JP', localService: true }],
        cancel() {},
        speak(utterance) {
          isAllowed ||= isInTap;
          if (!isAllowed || !utterance.text) return;
          heard.push(utterance.text);
          utterance.onstart();
          setTimeout(utterance.onend, 20_000);
        },
      },
    });
    tap = () => {
      isInTap = true;
      page.dispatchEvent(new Event('click'));
      isInTap = false;
    };
    jest.isolateModules(() => (speech = require('./speech.web.js')));
  });
  afterEach(() => jest.useRealTimers());

  async function speakToTheEnd() {
    const finished = speech.speak('ねこ', 1);
    jest.runAllTimers();
    return { finished: await finished, heard };
  }

  test('speech that no tap began is heard, once anything has been tapped', async () => {
    tap();
    expect(await speakToTheEnd()).toEqual({ finished: true, heard: ['ねこ'] });
  });

  test('speech that is dropped without a word counts as failed', async () => {
    expect(await speakToTheEnd()).toEqual({ finished: false, heard: [] });
  });
});
