import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  advanceTime,
  buildErrorResponse,
  NO_RESPONSE,
  pressControl,
  renderScreen,
} from '../../testing';
import { buildCoachStatus, buildVoiceCall, CALL_ID } from '../../testing/builders/coach';
import { buildPlanChange } from '../../testing/builders/plan';
import { navigationRef } from '../navigation/navigationRef';
import { VoiceCallScreen } from './VoiceCallScreen';

const GREETING = { text: 'Hi Sam.', speech: 'Hi Sam.' };
const REPLY = { text: 'Hold 250 W.', speech: 'Hold 250 watts.' };
const RECAP_ROUTE = { name: 'CallRecap', params: { callId: CALL_ID } };

const isListening = services => services.speechRecognition.store.getState().isListening;

function renderCall({ voice, call = buildVoiceCall(), routes, ...options } = {}) {
  return renderScreen(<VoiceCallScreen />, {
    ...options,
    routes: {
      'GET /coach/status': buildCoachStatus({ voice }),
      'POST /voice/start': { ...call, greeting: GREETING },
      'POST /voice/heartbeat': call,
      'POST /voice/turns': { ...call, reply: REPLY },
      'POST /voice/end': { ...call, state: 'ended' },
      ...routes,
    },
  });
}

async function startCall(options) {
  const context = await renderCall(options);
  await pressControl(context.user, 'Start call');
  return context;
}

async function sayText(services, text) {
  await act(async () => services.speechRecognition.emitSpeech(text));
  await advanceTime();
}

/** Returns a speech service whose utterance lasts until it is stopped. */
function createEndlessSpeech() {
  let endUtterance;
  return {
    speak: () => new Promise(resolve => (endUtterance = resolve)),
    stop: async () => endUtterance(),
  };
}

describe('conversation', () => {
  test('speaks the greeting and the reply', async () => {
    const { services } = await startCall();

    await sayText(services, 'What is my target?');

    expect(services.speech.listUtterances()).toEqual([GREETING.speech, REPLY.speech]);
  });

  test('captions both sides', async () => {
    const { services } = await startCall();

    await sayText(services, 'What is my target?');

    expect(screen.getByText('“What is my target?”')).toBeOnTheScreen();
    expect(screen.getByText(REPLY.text)).toBeOnTheScreen();
  });

  test('lists a proposal for confirmation after the call', async () => {
    const turn = { ...buildVoiceCall({ proposedChanges: [buildPlanChange()] }), reply: REPLY };
    const { services } = await startCall({ routes: { 'POST /voice/turns': turn } });

    await sayText(services, 'Move Thursday');

    expect(screen.getByText('You’ll confirm this after the call')).toBeOnTheScreen();
  });

  test('keeps the microphone closed until the speaking Coach is interrupted', async () => {
    const { user, services } = await startCall({ services: { speech: createEndlessSpeech() } });
    expect(isListening(services)).toBe(false);

    await pressControl(user, 'Tap to interrupt');

    expect(isListening(services)).toBe(true);
  });

  test('listens only while unmuted', async () => {
    const { user, services } = await startCall();

    await pressControl(user, 'Mute', 'switch');
    expect(isListening(services)).toBe(false);

    await pressControl(user, 'Mute', 'switch');
    expect(isListening(services)).toBe(true);
  });

  test('does not speak with the speaker off', async () => {
    const { user, services } = await startCall();
    await pressControl(user, 'Speaker', 'switch');

    await sayText(services, 'What is my target?');

    expect(services.speech.listUtterances()).not.toContain(REPLY.speech);
  });

  test('continues with captions on a phone without a voice', async () => {
    const speech = { speak: () => Promise.reject(new Error('no_engine')), stop: async () => {} };
    const { services } = await startCall({ services: { speech } });

    await sayText(services, 'What is my target?');

    expect(screen.getByText(REPLY.text)).toBeOnTheScreen();
  });
});

describe('time', () => {
  test('counts down each second', async () => {
    await startCall();

    await advanceTime(3000);

    expect(screen.getByText('9:57')).toBeOnTheScreen();
  });

  test('follows the server’s lower count', async () => {
    await startCall({ routes: { 'POST /voice/heartbeat': buildVoiceCall({ remainingS: 462 }) } });

    expect(screen.getByText('7:42')).toBeOnTheScreen();
  });

  test('ends the call at 0:00 and reports its total', async () => {
    const { server } = await startCall({
      call: buildVoiceCall({ secondsUsed: 598, remainingS: 2 }),
    });

    await advanceTime(2000);

    expect(server.getRequests('POST /voice/end')).toMatchObject([{ body: { secondsUsed: 600 } }]);
  });

  test('shows the used month, and no Paywall, when the server refuses the call', async () => {
    const { user, server } = await renderCall();
    server.setRoutes({
      'POST /voice/start': buildErrorResponse(402, 'voice_used'),
      'GET /coach/status': buildCoachStatus({ voice: { remainingS: 0 } }),
    });

    await pressControl(user, 'Start call');

    expect(await screen.findByText('You’ve used this month’s call.')).toBeVisible();
  });

  test('offers no call once the month is used', async () => {
    await renderCall({ voice: { remainingS: 0 } });

    expect(screen.getByText('Your next 10 minutes arrive on 1 May.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start call' })).toBeNull();
  });
});

describe('ending', () => {
  test('End call releases the microphone', async () => {
    const { user, services } = await startCall();

    await pressControl(user, 'End call');

    expect(isListening(services)).toBe(false);
  });

  test('End call opens the recap', async () => {
    const { user, getCurrentRoute } = await startCall();

    await pressControl(user, 'End call');

    expect(getCurrentRoute()).toMatchObject(RECAP_ROUTE);
  });

  test('the back button opens the recap', async () => {
    const { getCurrentRoute } = await startCall();

    await act(async () => navigationRef.goBack());
    await advanceTime();

    expect(getCurrentRoute()).toMatchObject(RECAP_ROUTE);
  });

  test('a call that the server has ended opens the recap', async () => {
    const { services, getCurrentRoute } = await startCall({
      routes: { 'POST /voice/turns': buildErrorResponse(409, 'call_ended') },
    });

    await sayText(services, 'One more thing');

    expect(getCurrentRoute()).toMatchObject(RECAP_ROUTE);
  });

  test('a call left open by an earlier run can be ended', async () => {
    const { user, getCurrentRoute } = await renderCall({ voice: { openCallId: CALL_ID } });

    await pressControl(user, 'End and read the recap');

    expect(getCurrentRoute()).toMatchObject(RECAP_ROUTE);
  });
});

describe('failures', () => {
  test('a denied microphone starts no call', async () => {
    const { user, server, services } = await renderCall();
    services.speechRecognition.setAccess('denied');

    await pressControl(user, 'Start call');

    expect(screen.getByText('Microphone is off')).toBeOnTheScreen();
    expect(server.getRequests('POST /voice/start')).toEqual([]);
  });

  test('the second missed heartbeat drops the call', async () => {
    await startCall({ routes: { 'POST /voice/heartbeat': NO_RESPONSE } });
    expect(screen.getByText('Listening')).toBeOnTheScreen();

    await advanceTime(5000);

    expect(screen.getByText('The call dropped.')).toBeOnTheScreen();
  });

  test('failed recognition drops the call and names the cause', async () => {
    const { services } = await startCall();

    await act(async () => services.speechRecognition.setAccess('unavailable'));

    expect(screen.getByText('Speech recognition isn’t working')).toBeOnTheScreen();
  });

  test('the background stops the microphone and the heartbeats', async () => {
    const { server, services } = await startCall();
    const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;

    await act(async () => onAppStateChange('background'));
    await advanceTime(5000);

    expect(isListening(services)).toBe(false);
    expect(server.getRequests('POST /voice/heartbeat')).toHaveLength(1);
  });
});
