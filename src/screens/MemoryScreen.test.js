import { screen } from '@testing-library/react-native';

import { advanceTime, buildErrorResponse, buildRider, renderScreen } from '../../testing';
import { buildCoachStatus, buildMemoryItem } from '../../testing/builders/coach';
import { MemoryScreen } from './MemoryScreen';

const ITEM = buildMemoryItem();
const DELETE_ROUTE = `DELETE /memory/${ITEM.id}`;

function renderMemory(routes, rider) {
  return renderScreen(<MemoryScreen />, {
    rider,
    routes: {
      'GET /memory': { items: [ITEM] },
      'GET /coach/status': buildCoachStatus(),
      ...routes,
    },
  });
}

async function deleteItem(user) {
  await user.press(screen.getByRole('button', { name: `Delete “${ITEM.text}”` }));
  await user.press(await screen.findByRole('button', { name: 'Delete' }));
  await advanceTime();
}

test('has a group only for the categories with notes', async () => {
  await renderMemory();

  expect(screen.getByText('Injuries')).toBeOnTheScreen();
  expect(screen.queryByText('Goals')).toBeNull();
});

test('deletes a note after confirmation', async () => {
  const { user, server } = await renderMemory({ [DELETE_ROUTE]: null });

  await deleteItem(user);

  expect(server.getRequests(DELETE_ROUTE)).toHaveLength(1);
});

test('explains a failed deletion', async () => {
  const { user } = await renderMemory({
    [DELETE_ROUTE]: buildErrorResponse(503, 'unavailable', 'Try later.'),
  });

  await deleteItem(user);

  expect(screen.getByText('Try later.')).toBeOnTheScreen();
});

test('invites a message when there are no notes', async () => {
  await renderMemory({ 'GET /memory': { items: [] } });

  expect(screen.getByRole('button', { name: 'Message your Coach' })).toBeOnTheScreen();
});

test('withdraws consent to the language model', async () => {
  const { user, server } = await renderMemory(
    {
      'GET /coach/status': buildCoachStatus({ isLanguageModelAvailable: true }),
      'PUT /me': buildRider(),
    },
    buildRider({ languageModelConsent: true }),
  );

  await user.press(screen.getByRole('switch', { name: 'Conversational replies' }));
  await advanceTime();

  expect(server.getRequests('PUT /me')[0].body).toEqual({ languageModelConsent: false });
});
