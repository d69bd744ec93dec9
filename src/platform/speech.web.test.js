/** The name of the voice that speaks in a browser with these Japanese voices. */
async function speakerAmong(voices) {
  let speaker;
  globalThis.SpeechSynthesisUtterance = class {};
  globalThis.speechSynthesis = {
    getVoices: () =>
      voices.map((voice) => ({ lang: 'ja-JP', localService: true, voiceURI: '', ...voice })),
    cancel() {},
    speak(utterance) {
      speaker = utterance.voice.name;
      utterance.onend();
    },
  };
  let speech;
  jest.isolateModules(() => (speech = require('./speech.web.js')));
  await speech.speak('ねこ', 1);
  return speaker;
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
  expect(await speakerAmong(voices)).toBe(name);
});
