// Runs the JavaScript of react-native-voicekit on a stand-in for its native modules.
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { requestMultiple } from 'react-native-permissions';

jest.mock('react-native-localize', () => ({
  findBestLanguageTag: () => ({ languageTag: 'en-GB' }),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const PAUSE_MS = 2000;

NativeModules.VoiceKitEventEmitter = { addListener: jest.fn(), removeListeners: jest.fn() };
NativeModules.VoiceKit = {
  isSpeechRecognitionAvailable: jest.fn(async () => true),
  startListening: jest.fn(async () => true),
  stopListening: jest.fn(async () => true),
};

// Not an import: the library reads NativeModules as it loads.
const { speechRecognition } = require('./speechRecognition');

const emitEvent = (name, payload) => DeviceEventEmitter.emit(`RNVoiceKit.${name}`, payload);

async function startRecognition() {
  const callbacks = { onPartialText: jest.fn(), onText: jest.fn(), onError: jest.fn() };
  speechRecognition
    .recognizeUtterance(callbacks.onPartialText)
    .then(callbacks.onText, callbacks.onError);
  await jest.advanceTimersByTimeAsync(PAUSE_MS);
  return callbacks;
}

afterEach(async () => {
  speechRecognition.stop();
  await jest.advanceTimersByTimeAsync(0);
  jest.clearAllMocks();
});

test('listens in the phone’s variety of English', async () => {
  await startRecognition();

  expect(NativeModules.VoiceKit.startListening.mock.lastCall[0].locale).toBe('en-GB');
});

test('resolves to the latest partial result after a pause', async () => {
  const { onText } = await startRecognition();

  emitEvent('partial-result', 'Skip');
  emitEvent('partial-result', 'Skip Thursday');
  await jest.advanceTimersByTimeAsync(PAUSE_MS);

  expect(onText).toHaveBeenCalledWith('Skip Thursday');
  expect(NativeModules.VoiceKit.stopListening).toHaveBeenCalled();
});

test('never opens the microphone when it is stopped at once', async () => {
  speechRecognition.recognizeUtterance(jest.fn());

  speechRecognition.stop();
  await jest.advanceTimersByTimeAsync(PAUSE_MS);

  expect(NativeModules.VoiceKit.startListening).not.toHaveBeenCalled();
});

test.each([
  ['listening-state-change', false],
  ['error', { code: 'ERR_INVALID_STATE', message: 'Invalid state' }],
  ['error', { code: 'ERR_UNKNOWN', message: 'No speech input' }],
])('treats the event %s with %j as silence', async (name, payload) => {
  const { onText } = await startRecognition();

  emitEvent(name, payload);
  await jest.advanceTimersByTimeAsync(PAUSE_MS);

  expect(onText).toHaveBeenCalledWith('');
});

test('rejects when recognition stops with an error', async () => {
  const { onError } = await startRecognition();

  emitEvent('listening-state-change', false);
  emitEvent('error', { code: 'ERR_UNKNOWN', message: 'Siri and Dictation are disabled' });
  await jest.advanceTimersByTimeAsync(0);

  expect(onError).toHaveBeenCalled();
});

test.each([
  ['granted', 'granted', true],
  ['denied', 'blocked', true],
  ['unavailable', 'granted', false],
])(
  'access is %s for a %s permission and availability %s',
  async (expected, status, isAvailable) => {
    requestMultiple.mockResolvedValue({ microphone: 'granted', recognition: status });
    NativeModules.VoiceKit.isSpeechRecognitionAvailable.mockResolvedValue(isAvailable);

    expect(await speechRecognition.requestAccess()).toBe(expected);
  },
);
