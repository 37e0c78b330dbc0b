import { noop, once, remove } from 'lodash-es';
import { Platform } from 'react-native';
import { getLocales } from 'react-native-localize';
import Tts from 'react-native-tts';

// iOS refuses a listener for tts-error, which it never sends.
const END_EVENTS = [
  'tts-finish',
  'tts-cancel',
  ...(Platform.OS === 'android' ? ['tts-error'] : []),
];

const pendingUtterances = [];

function resolveUtterances(predicate) {
  remove(pendingUtterances, predicate).forEach(utterance => utterance.resolve());
}

const subscribeToEndEvents = once(() => {
  for (const eventName of END_EVENTS) {
    Tts.addEventListener(eventName, event => resolveUtterances({ id: event.utteranceId }));
  }
});

// The default voice follows the phone's language, and would mispronounce English text.
const selectEnglishVoice = once(async () => {
  if (getLocales()[0].languageCode === 'en') return;
  // Without an installed English voice, the default one is better than silence.
  await Tts.setDefaultLanguage('en-US').catch(noop);
});

export const speech = {
  /** Queues `text` and ducks other audio. Resolves when it has ended or was stopped. */
  async speak(text) {
    subscribeToEndEvents();
    await Tts.getInitStatus();
    await selectEnglishVoice();
    // On iOS this sets the audio session's category, which speech recognition changes.
    await Tts.setDucking(true);
    const id = await Tts.speak(text);
    await new Promise(resolve => pendingUtterances.push({ id, resolve }));
  },

  async stop() {
    // iOS sends no event for the queued utterances that it drops.
    resolveUtterances(() => true);
    // Android rejects while its engine is not ready, in which case nothing is being spoken.
    await Tts.stop(false).catch(noop);
  },
};
