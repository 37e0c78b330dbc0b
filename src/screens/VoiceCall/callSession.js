import { createObservableState } from '../../observableState';
import { startCallMeter } from './callMeter';
import { startConversation } from './conversation';

const INITIAL_STATE = {
  /** idle, connecting, active, ending or ended. An idle session with a `call` has dropped. */
  phase: 'idle',
  /** speaking, listening, thinking or muted. */
  activity: null,
  /** granted, denied or unavailable, once it has been requested. */
  microphoneAccess: null,
  call: null,
  error: null,
  remainingS: null,
  isMuted: false,
  isSpeakerOn: true,
  riderText: '',
  coachText: '',
  proposedChanges: [],
};

/** Runs one voice call, including its drops and resumptions. `client` is from createCallClient. */
export function createCallSession({ client, services }) {
  const { keepAwake, speechRecognition } = services;
  const store = createObservableState(INITIAL_STATE);
  let conversation = null;
  let meter = null;

  const isInPhase = phase => store.getState().phase === phase;

  function connect(call) {
    keepAwake.activate();
    store.updateState({ phase: 'active', call });
    meter = startCallMeter({
      call,
      client,
      store,
      onTimeUp: () => endCall(call.id),
      onConnectionLost: dropCall,
    });
    conversation = startConversation({
      call,
      client,
      services,
      store,
      onFailure: cause => (cause.error?.code === 'call_ended' ? endCall(call.id) : dropCall(cause)),
    });
  }

  function disconnect() {
    if (isInPhase('active')) {
      meter.stop();
      conversation.stop();
      keepAwake.deactivate();
    }
  }

  /** Starts a call, or resumes the one that the server has open. */
  async function startCall() {
    store.updateState({ phase: 'connecting', error: null, microphoneAccess: null });
    const microphoneAccess = await speechRecognition.requestAccess();
    if (microphoneAccess !== 'granted') dropCall({ microphoneAccess });
    if (!isInPhase('connecting')) return;

    const { data: call, error } = await client.startCall();
    if (error) dropCall({ error });
    if (isInPhase('connecting')) connect(call);
  }

  /** Releases the audio and stops the heartbeats, and leaves the call open for `startCall`. */
  function dropCall(cause) {
    if (isInPhase('active') || isInPhase('connecting')) {
      disconnect();
      store.updateState({ phase: 'idle', ...cause });
    }
  }

  async function endCall(id) {
    const { call, remainingS } = store.getState();
    const secondsUsed = call ? call.secondsUsed + call.remainingS - remainingS : 0;
    disconnect();
    store.updateState({ phase: 'ending', error: null });
    const { data: endedCall, error } = await client.endCall({ id, secondsUsed });
    store.updateState(error ? { phase: 'idle', error } : { phase: 'ended', call: endedCall });
  }

  return {
    store,
    startCall,
    dropCall,
    endCall,
    setMuted: isMuted => conversation.setMuted(isMuted),
    setSpeakerOn: isSpeakerOn => conversation.setSpeakerOn(isSpeakerOn),
  };
}
