// Runs the JavaScript of react-native-tts on a stand-in for its native module.
import { DeviceEventEmitter, NativeModules } from 'react-native';

jest.mock('react-native-localize', () => ({ getLocales: () => [{ languageCode: 'de' }] }));

const UTTERANCE_ID = 7;

let voiceLanguage = 'de-DE';

NativeModules.TextToSpeech = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  setDucking: jest.fn(),
  setDefaultLanguage: async language => {
    voiceLanguage = language;
  },
  speak: async () => UTTERANCE_ID,
  stop: async () => true,
};

// Not an import: the library reads NativeModules as it loads.
const { speech } = require('./speech');

async function startSpeaking() {
  const onEnd = jest.fn();
  speech.speak('Go').then(onEnd);
  await jest.advanceTimersByTimeAsync(0);
  return onEnd;
}

test('ducks other audio', async () => {
  await startSpeaking();

  expect(NativeModules.TextToSpeech.setDucking).toHaveBeenCalledWith(true);
});

test('uses an English voice on a phone that is set to another language', async () => {
  await startSpeaking();

  expect(voiceLanguage).toBe('en-US');
});

test.each([
  ['resolves when its utterance ends', UTTERANCE_ID, 1],
  ['stays pending when another utterance ends', UTTERANCE_ID + 1, 0],
])('speak %s', async (_, utteranceId, expectedCallCount) => {
  const onEnd = await startSpeaking();

  DeviceEventEmitter.emit('tts-finish', { utteranceId });
  await jest.advanceTimersByTimeAsync(0);

  expect(onEnd).toHaveBeenCalledTimes(expectedCallCount);
});

test('stop resolves the pending utterances', async () => {
  const onEnd = await startSpeaking();

  await speech.stop();
  await jest.advanceTimersByTimeAsync(0);

  expect(onEnd).toHaveBeenCalled();
});
