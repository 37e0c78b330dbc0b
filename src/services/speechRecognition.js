import { debounce, noop } from 'lodash-es';
import { Linking, Platform } from 'react-native';
import { findBestLanguageTag } from 'react-native-localize';
import { PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';
import { VoiceErrorCode, VoiceEvent, VoiceKit, VoiceMode } from 'react-native-voicekit';

// On iOS, cancelled speech and cancelled recognition both release the audio session late.
const START_DELAY_MS = 300;
const SILENCE_TIMEOUT_MS = 1500;
const DEFAULT_LOCALE = 'en-US';
const LOCALES = [DEFAULT_LOCALE, 'en-AU', 'en-CA', 'en-GB', 'en-IE', 'en-IN', 'en-NZ', 'en-ZA'];
const REQUIRED_PERMISSIONS = Platform.select({
  ios: [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION],
  android: [PERMISSIONS.ANDROID.RECORD_AUDIO],
});

let finishUtterance = noop;

// On Android the library reports silence as a failed restart, or as a timeout without a code.
function isSilenceError({ code, message }) {
  return code === VoiceErrorCode.INVALID_STATE || message.includes('No speech input');
}

/**
 * Resolves to the text heard before a pause or `stop()`, which is empty after silence.
 * The pause is timed here, because on Android the library can cancel its own timer with no result.
 */
async function recognizeUtterance(onPartialText) {
  const finishAfterPause = debounce(() => finishUtterance(), SILENCE_TIMEOUT_MS);
  let failUtterance;
  let text = '';

  const listeners = Object.entries({
    [VoiceEvent.PartialResult](partialText) {
      text = partialText;
      onPartialText(text);
      finishAfterPause();
    },
    [VoiceEvent.ListeningStateChange](isListening) {
      // iOS stops before it sends the error, if there is one.
      if (!isListening) finishAfterPause();
    },
    [VoiceEvent.Error]: error =>
      text || isSilenceError(error) ? finishUtterance() : failUtterance(error),
  });

  const startTimer = setTimeout(() => {
    const locale = findBestLanguageTag(LOCALES)?.languageTag ?? DEFAULT_LOCALE;
    listeners.forEach(([event, listener]) => VoiceKit.addListener(event, listener));
    VoiceKit.startListening({ locale, mode: VoiceMode.Continuous }).catch(failUtterance);
  }, START_DELAY_MS);

  try {
    await new Promise((resolve, reject) => {
      finishUtterance = resolve;
      failUtterance = reject;
    });
    return text;
  } finally {
    clearTimeout(startTimer);
    finishAfterPause.cancel();
    listeners.forEach(([event, listener]) => VoiceKit.removeListener(event, listener));
    await VoiceKit.stopListening();
  }
}

/** Resolves to 'granted', 'denied' or 'unavailable'. */
async function requestAccess() {
  const statuses = Object.values(await requestMultiple(REQUIRED_PERMISSIONS));
  if (statuses.some(status => status !== RESULTS.GRANTED)) {
    return 'denied';
  }
  return (await VoiceKit.isAvailable()) ? 'granted' : 'unavailable';
}

export const speechRecognition = {
  recognizeUtterance,
  requestAccess,
  stop: () => finishUtterance(),
  openSettings: () => Linking.openSettings(),
};
