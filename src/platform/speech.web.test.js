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
