import { createObservableState } from '../../src/observableState';

/** Hears typed text in place of the microphone. */
export function createFakeSpeechRecognition() {
  const store = createObservableState({ access: 'granted', isListening: false });
  let utterance = null;

  function takeUtterance() {
    const currentUtterance = utterance;
    utterance = null;
    store.updateState({ isListening: false });
    return currentUtterance;
  }

  return {
    requestAccess: async () => store.getState().access,
    openSettings: async () => store.updateState({ access: 'granted' }),
    stop: () => takeUtterance()?.resolve(''),
    recognizeUtterance: onPartialText =>
      new Promise((resolve, reject) => {
        utterance = { onPartialText, resolve, reject };
        store.updateState({ isListening: true });
      }),

    // Controls
    store,
    /** Like real speech, `text` is lost unless the app is listening. */
    emitSpeech(text) {
      utterance?.onPartialText(text);
      takeUtterance()?.resolve(text);
    },
    /** `access` is 'granted', 'denied' or 'unavailable'. */
    setAccess(access) {
      store.updateState({ access });
      if (access !== 'granted') {
        takeUtterance()?.reject(new Error(`Speech recognition access is ${access}.`));
      }
    },
  };
}
