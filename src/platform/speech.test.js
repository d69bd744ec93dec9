import Tts from 'react-native-tts';
import { device, ENGLISH_VOICE, JAPANESE_VOICE } from '../../testing/native/device.js';
import { hasJapaneseVoice, speak, stopSpeaking } from './speech';

const settled = () => new Promise(setImmediate);

/** Starts speaking, and gives a function that was called if the speech has ended. */
async function say(text, rate = 1) {
  const ended = jest.fn();
  speak(text, rate).then(ended);
  await settled();
  return ended;
}

afterEach(() => jest.restoreAllMocks());

describe.each(['android', 'ios'])('on %s', (os) => {
  beforeEach(() => device.reset(os));

  test('a Japanese voice is found when it is installed later', async () => {
    device.setVoices([ENGLISH_VOICE, { id: 'javanese', language: 'jav-ID' }]);
    expect(await hasJapaneseVoice()).toBe(false);
    device.setVoices([JAPANESE_VOICE]);
    expect(await hasJapaneseVoice()).toBe(true);
  });

  test.each([0.5, 1, 1.5])('rate %d is that multiple of normal speed', async (rate) => {
    await say('ねこ', rate);
    expect(device.spoken).toEqual([{ text: 'ねこ', language: 'ja-JP', speed: rate, pitch: 1 }]);
  });

  test.each([
    ['finishes', true, () => device.finishSpeech()],
    ['fails mid-word', false, () => device.failSpeech()],
    ['is stopped', false, stopSpeaking],
  ])('when the speech %s, and no sooner, speak resolves with %s', async (_, finished, end) => {
    const ended = await say('ねこ');
    expect(ended).not.toHaveBeenCalled();
    end();
    await settled();
    expect(ended).toHaveBeenCalledWith(finished);
    expect(device.speaking).toEqual([]);
  });

  test('saying a word again ends the first utterance only', async () => {
    const first = await say('ねこ');
    const second = await say('ねこ');
    expect(first).toHaveBeenCalled();
    expect(second).not.toHaveBeenCalled();
    expect(device.speaking).toEqual(['ねこ']);
  });

  test('of two quick taps only the last is spoken', async () => {
    await Promise.all([speak('ねこ', 1), say('いぬ')]);
    expect(device.spoken.map(({ text }) => text)).toEqual(['いぬ']);
  });

  test('a stop that comes before the engine is set up prevents the speech', async () => {
    speak('ねこ', 1);
    stopSpeaking();
    await settled();
    expect(device.spoken).toEqual([]);
  });

  test('a failure reported before the id is known still ends the speech', async () => {
    const realSpeak = Tts.speak;
    jest.spyOn(Tts, 'speak').mockImplementation(async (text) => {
      const id = await realSpeak(text);
      device.failSpeech();
      await Promise.resolve();
      return id;
    });
    expect(await say('ねこ')).toHaveBeenCalledWith(false);
  });

  test('with no Japanese voice nothing is read out in another language', async () => {
    device.setVoices([ENGLISH_VOICE]);
    await speak('ねこ', 1);
    expect(device.spoken).toEqual([]);
  });
});

describe('only on Android', () => {
  beforeEach(() => device.reset('android'));

  test.each(['notInstalled', 'networkConnectionRequired'])(
    'a voice marked %s does not count',
    async (mark) => {
      device.setVoices([{ ...JAPANESE_VOICE, [mark]: true }]);
      expect(await hasJapaneseVoice()).toBe(false);
    },
  );

  test('a voice tagged with no country counts', async () => {
    device.setVoices([{ ...JAPANESE_VOICE, language: 'ja' }]);
    expect(await hasJapaneseVoice()).toBe(true);
  });

  test('an engine that lists no voices is asked for the language', async () => {
    device.setSpeechEngine('unlisted');
    expect(await hasJapaneseVoice()).toBe(true);
  });

  test('with no engine there is no voice, and speaking ends silently', async () => {
    device.setSpeechEngine('missing');
    expect(await hasJapaneseVoice()).toBe(false);
    await speak('ねこ', 1);
    expect(device.spoken).toEqual([]);
  });
});

test('on iOS the natural voice speaks, though robotic ones are listed first', async () => {
  device.reset('ios');
  const kyoko = 'com.apple.voice.compact.ja-JP.Kyoko';
  const ids = ['com.apple.eloquence.ja-JP.Eddy', 'com.apple.eloquence.ja-JP.Flo', kyoko];
  device.setVoices([
    { id: 'com.apple.voice.premium.en-US.Ava', language: 'en-US' },
    ...ids.map((id) => ({ id, language: 'ja-JP' })),
  ]);
  const setVoice = jest.spyOn(Tts, 'setDefaultVoice');
  await say('ねこ');
  expect(setVoice.mock.calls).toEqual([[kyoko]]);
  expect(device.spoken).toEqual([{ text: 'ねこ', language: 'ja-JP', speed: 1, pitch: 1 }]);
});
