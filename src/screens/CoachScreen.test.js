import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildErrorResponse,
  buildRider,
  getButton,
  pressControl,
  renderScreen,
} from '../../testing';
import {
  buildCoachStatus,
  buildMemoryItem,
  buildMessage,
  buildVoiceCall,
  CALL_ID,
} from '../../testing/builders/coach';
import { buildDecisionRoutes, buildPlanChange } from '../../testing/builders/plan';
import { CoachScreen } from './CoachScreen';

const SEND_ROUTE = 'POST /coach/messages';
const REPLY_TEXT = 'Your Form is fine.';

const getComposer = () => screen.getByLabelText('Message your Coach');
const listSentTexts = server => server.getRequests(SEND_ROUTE).map(({ body }) => body.text);

/** `messages` is newest first. */
function renderCoach({ messages = [], status, routes, ...options } = {}) {
  let items = messages;
  return renderScreen(<CoachScreen />, {
    ...options,
    routes: {
      'GET /coach/status': buildCoachStatus(status),
      'GET /coach/suggestions': { items: ['How fresh am I?'] },
      'GET /coach/messages': () => ({ items, nextCursor: null }),
      'POST /coach/read': null,
      [SEND_ROUTE]: ({ body }) => {
        const message = buildMessage({ role: 'user', text: body.text });
        const reply = buildMessage({ text: REPLY_TEXT });
        items = [reply, message, ...items];
        return { message, reply, remainingCount: 2 };
      },
      ...routes,
    },
  });
}

async function sendText(user, text) {
  await user.paste(getComposer(), text);
  await pressControl(user, 'Send');
}

describe('sending', () => {
  test('shows the reply', async () => {
    const { user } = await renderCoach();

    await sendText(user, 'Am I tired?');

    expect(screen.getByText(REPLY_TEXT)).toBeOnTheScreen();
  });

  test('clears the composer', async () => {
    const { user } = await renderCoach();

    await sendText(user, 'Am I tired?');

    expect(getComposer()).toHaveDisplayValue('');
  });

  test('returns a message that the phone cannot store to the composer', async () => {
    const { services, user } = await renderCoach();
    await user.paste(getComposer(), 'Am I tired?');
    await advanceTime(1000);
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full.'));

    await pressControl(user, 'Send');

    expect(screen.getByText(/free space/)).toBeOnTheScreen();
    expect(getComposer()).toHaveDisplayValue('Am I tired?');
  });

  test('keeps the reply when the thread cannot be refetched', async () => {
    const { user, server } = await renderCoach();
    server.setRoutes({ 'GET /coach/messages': buildErrorResponse(503, 'unavailable') });

    await sendText(user, 'Am I tired?');

    expect(screen.getByText(REPLY_TEXT)).toBeOnTheScreen();
  });

  test('shows that the Coach is thinking until the reply arrives', async () => {
    const { user } = await renderCoach({ routes: { [SEND_ROUTE]: new Promise(() => {}) } });

    await sendText(user, 'Am I tired?');

    expect(screen.getByText('Thinking…')).toBeOnTheScreen();
  });

  test('disables Send for a blank draft', async () => {
    const { user } = await renderCoach();

    await user.paste(getComposer(), ' \n ');

    expect(getButton('Send')).toBeDisabled();
  });

  test('sends a suggestion of the empty thread', async () => {
    const { user, server } = await renderCoach();

    await pressControl(user, 'How fresh am I?');

    expect(listSentTexts(server)).toEqual(['How fresh am I?']);
  });

  test('says not to wait for a reply in an emergency while offline', async () => {
    const { user } = await renderCoach({ isOnline: false });

    await sendText(user, 'I have chest pain');

    expect(screen.getByText(/see a doctor or call emergency services/)).toBeOnTheScreen();
  });

  test('queues a message offline and sends it on reconnection', async () => {
    const { user, services } = await renderCoach({ isOnline: false });
    await sendText(user, 'Am I tired?');
    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();

    await act(async () => services.network.setOffline(false));
    await advanceTime();

    expect(screen.getByText(REPLY_TEXT)).toBeOnTheScreen();
  });

  test('returns a rejected message to the composer on Edit', async () => {
    const { user } = await renderCoach({
      routes: { [SEND_ROUTE]: buildErrorResponse(422, 'invalid_request') },
    });
    await sendText(user, 'Am I tired?');

    await pressControl(user, 'Edit');

    expect(getComposer()).toHaveDisplayValue('Am I tired?');
    expect(screen.queryByText('Not sent')).toBeNull();
  });
});

describe('quota', () => {
  test('counts a free rider’s remaining messages', async () => {
    await renderCoach();

    expect(screen.getByLabelText('3 of 5 messages left this week')).toBeOnTheScreen();
  });

  test('has no counter when messages are unlimited', async () => {
    await renderCoach({ status: { quota: { weeklyCount: null, remainingCount: null } } });

    expect(screen.queryByLabelText(/messages left/)).toBeNull();
  });

  describe('a refused message', () => {
    const routes = { [SEND_ROUTE]: buildErrorResponse(402, 'message_limit') };

    test('opens the Paywall', async () => {
      const { user, getCurrentRoute } = await renderCoach({ routes });

      await sendText(user, 'One more question');

      expect(getCurrentRoute()).toMatchObject({
        name: 'Paywall',
        params: { reason: 'message_limit' },
      });
    });

    test('returns to the composer', async () => {
      const { user } = await renderCoach({ routes });
      const composer = getComposer();

      await sendText(user, 'One more question');

      expect(composer).toHaveDisplayValue('One more question');
    });
  });

  test('still sends a message when none remain', async () => {
    const { user, server } = await renderCoach({ status: { quota: { remainingCount: 0 } } });

    await sendText(user, 'I have chest pain');

    expect(listSentTexts(server)).toEqual(['I have chest pain']);
  });
});

describe('action card', () => {
  function renderProposal(overrides) {
    const proposedChange = buildPlanChange({ origin: 'coach', ...overrides });
    const formEffect = { date: '2027-04-18', before: -6, after: -2 };
    return renderCoach({
      messages: [buildMessage({ proposedChange, formEffect })],
      routes: buildDecisionRoutes(proposedChange),
    });
  }

  test('shows the effect on Form', async () => {
    await renderProposal();

    expect(screen.getByLabelText('Form on Sunday goes from −6 to −2')).toBeOnTheScreen();
  });

  test.each([
    ['proposed', 'Accept', 'Applied'],
    ['proposed', 'Decline', 'Declined'],
    ['applied', 'Undo', 'Undone'],
  ])('in state %s, %s leads to %s', async (state, buttonName, expectedOutcome) => {
    const { user } = await renderProposal({ state });

    await pressControl(user, buttonName);

    expect(screen.getByText(expectedOutcome)).toBeOnTheScreen();
  });

  test('stays open and explains a failed Accept', async () => {
    const { id } = buildPlanChange();
    const { user, server } = await renderProposal({ id });
    server.setRoutes({
      [`POST /plan-changes/${id}/apply`]: buildErrorResponse(503, 'unavailable', 'Try later.'),
    });

    await pressControl(user, 'Accept');

    expect(screen.getByText('Try later.')).toBeOnTheScreen();
    expect(getButton('Accept')).toBeEnabled();
  });

  test('follows the recap of a call', async () => {
    await renderCoach({
      messages: [buildMessage({ kind: 'recap', voiceCallId: CALL_ID })],
      routes: {
        [`GET /voice/calls/${CALL_ID}`]: buildVoiceCall({ proposedChanges: [buildPlanChange()] }),
      },
    });

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });
});

describe('thread', () => {
  test('offers only the newest message’s options', async () => {
    await renderCoach({
      messages: [buildMessage({ options: ['Skip it'] }), buildMessage({ options: ['Move it'] })],
    });

    expect(getButton('Skip it')).toBeOnTheScreen();
    expect(screen.queryByText('Move it')).toBeNull();
  });

  test('shows markup in a reply as text', async () => {
    await renderCoach({ messages: [buildMessage({ text: 'You told me <strong>no</strong>' })] });

    expect(screen.getByText('You told me <strong>no</strong>')).toBeOnTheScreen();
  });

  test('opens the source of an article', async () => {
    const source = { title: 'Effects of tapering', url: 'https://example.com/tapering' };
    const { user, services } = await renderCoach({
      messages: [buildMessage({ sources: [source] })],
    });

    await user.press(screen.getByRole('link', { name: source.title }));

    expect(services.links.openUrl).toHaveBeenCalledWith(source.url);
  });

  test('links a saved memory to Memory', async () => {
    const { user, getCurrentRoute } = await renderCoach({
      messages: [buildMessage({ savedMemories: [buildMemoryItem()] })],
    });

    await pressControl(user, 'Injury saved to Memory');

    expect(getCurrentRoute().name).toBe('Memory');
  });

  test('loads earlier messages by cursor', async () => {
    const newestPage = { items: [buildMessage()], nextCursor: '7' };
    const earlierPage = { items: [buildMessage({ text: 'Welcome.' })], nextCursor: null };
    const { user } = await renderCoach({
      routes: { 'GET /coach/messages': ({ params }) => (params.cursor ? earlierPage : newestPage) },
    });

    await pressControl(user, 'Show more');

    expect(screen.getByText('Welcome.')).toBeOnTheScreen();
  });

  test('shows a message announced by a live update', async () => {
    const { server } = await renderCoach();
    const items = [buildMessage({ text: 'A new best!' })];
    server.setRoutes({ 'GET /coach/messages': { items, nextCursor: null } });

    await act(async () => server.publishUpdate({ topics: ['coach'] }));

    expect(await screen.findByText('A new best!')).toBeOnTheScreen();
  });

  test('marks unread messages as read', async () => {
    const { server } = await renderCoach({ status: { unreadCount: 2 } });

    expect(server.getRequests('POST /coach/read')).toHaveLength(1);
  });
});

describe('language model', () => {
  test('is not offered by a server without one', async () => {
    await renderCoach();

    expect(screen.queryByText('Language model')).toBeNull();
  });

  test.each([
    ['Allow', true],
    ['No thanks', false],
  ])('%s saves the answer and ends the offer', async (buttonName, languageModelConsent) => {
    const { user, server } = await renderCoach({
      status: { isLanguageModelAvailable: true },
      routes: { 'PUT /me': ({ body }) => buildRider(body) },
    });

    await pressControl(user, buttonName);

    expect(server.getRequests('PUT /me')[0].body).toEqual({ languageModelConsent });
    expect(screen.queryByText('Language model')).toBeNull();
  });
});

test.each([
  ['free', 'Paywall'],
  ['premium', 'VoiceCall'],
])('the call button of a %s rider opens %s', async (tier, expectedRouteName) => {
  const { user, getCurrentRoute } = await renderCoach({ rider: buildRider({ tier }) });

  await pressControl(user, 'Voice call');

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});
