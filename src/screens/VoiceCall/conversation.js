/**
 * Alternates the Coach's speech and the rider's, from the greeting of `call` until `stop()`.
 * The microphone is closed while the Coach speaks, or the Coach would answer itself.
 *
 * It writes `activity`, the captions and `proposedChanges` to `store`. `onFailure` receives
 * `{ error }` for a failed request, and `{ microphoneAccess }` for failed recognition.
 */
export function startConversation({ call, client, services, store, onFailure }) {
  const { crashReporter, speech, speechRecognition } = services;
  let isStopped = false;

  async function speakUtterance(utterance) {
    store.updateState({ activity: 'speaking', coachText: utterance.text });
    if (store.getState().isSpeakerOn) {
      // A phone without a voice continues with captions only.
      await speech.speak(utterance.speech).catch(() => store.updateState({ isSpeakerOn: false }));
    }
    listenToRider();
  }

  function listenToRider() {
    if (isStopped) return;
    if (store.getState().isMuted) {
      store.updateState({ activity: 'muted' });
      return;
    }
    store.updateState({ activity: 'listening' });
    speechRecognition
      .recognizeUtterance(showRiderText)
      .then(text => (text ? sendTurn(text) : listenToRider()), handleRecognitionError);
  }

  function showRiderText(text) {
    store.updateState({ riderText: text, coachText: '' });
  }

  function handleRecognitionError(error) {
    if (isStopped) return;
    crashReporter.recordError(error);
    onFailure({ microphoneAccess: 'unavailable' });
  }

  async function sendTurn(text) {
    if (isStopped) return;
    showRiderText(text);
    store.updateState({ activity: 'thinking' });
    const { data: turn, error } = await client.sendTurn({ id: call.id, text });
    if (isStopped) return;
    if (error) {
      onFailure({ error });
      return;
    }
    store.updateState({ proposedChanges: turn.proposedChanges });
    speakUtterance(turn.reply);
  }

  store.updateState({ riderText: '', proposedChanges: call.proposedChanges });
  speakUtterance(call.greeting);

  return {
    /** Muting sends the words that were already heard. */
    setMuted(isMuted) {
      store.updateState({ isMuted });
      if (isMuted) {
        speechRecognition.stop();
      } else if (store.getState().activity === 'muted') {
        listenToRider();
      }
    },
    setSpeakerOn(isSpeakerOn) {
      store.updateState({ isSpeakerOn });
      speech.stop();
    },
    stop() {
      isStopped = true;
      speechRecognition.stop();
      speech.stop();
    },
  };
}
