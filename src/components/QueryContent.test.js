import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { advanceTime, buildErrorResponse, NO_RESPONSE, renderScreen } from '../../testing';
import { api } from '../data/api';
import { navigationRef } from '../navigation/navigationRef';
import { QueryContent } from './QueryContent';

const { useGetNoteQuery } = api.injectEndpoints({
  endpoints: build => ({
    getNote: build.query({ query: () => ({ url: '/note' }), providesTags: ['plan'] }),
  }),
});

function Note() {
  return (
    <QueryContent query={useGetNoteQuery()} errorTitle="No note" skeleton={<Text>Loading</Text>}>
      {note => <Text>{note.text}</Text>}
    </QueryContent>
  );
}

function renderNote(result, options) {
  return renderScreen(<Note />, { routes: { 'GET /note': result }, ...options });
}

async function refetchNote(server, result) {
  server.setRoutes({ 'GET /note': result });
  await act(async () => server.publishUpdate({ topics: ['plan'] }));
  await advanceTime();
}

test('shows the skeleton until the first response', async () => {
  await renderNote(new Promise(() => {}));

  expect(screen.getByText('Loading')).toBeOnTheScreen();
});

test('loads the content when the rider retries after an error', async () => {
  const { server, user } = await renderNote(buildErrorResponse(500, 'internal_error'));
  server.setRoutes({ 'GET /note': { text: 'Ride easy' } });

  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Ride easy')).toBeOnTheScreen();
});

test('loads the content when the network returns', async () => {
  const { services } = await renderNote({ text: 'Ride easy' }, { isOnline: false });

  await act(async () => services.network.setOffline(false));

  expect(await screen.findByText('Ride easy')).toBeOnTheScreen();
});

test('shows new content after a live update', async () => {
  const { server } = await renderNote({ text: 'Ride easy' });

  await refetchNote(server, { text: 'Rest' });

  expect(screen.getByText('Rest')).toBeOnTheScreen();
});

test('keeps cached content when a refetch fails', async () => {
  const { server } = await renderNote({ text: 'Ride easy' });

  await refetchNote(server, NO_RESPONSE);

  expect(screen.getByText('Ride easy')).toBeOnTheScreen();
});

test('replaces cached content with the reason when the resource is deleted', async () => {
  const { server } = await renderNote({ text: 'Ride easy' });

  await refetchNote(server, buildErrorResponse(404, 'not_found', 'That note was deleted.'));

  expect(screen.getByText('That note was deleted.')).toBeOnTheScreen();
});

test('offers Premium again after the rider closes the Paywall of a 402 response', async () => {
  const { getCurrentRoute, user } = await renderNote(buildErrorResponse(402, 'full_plan'));
  await act(async () => navigationRef.goBack());

  await user.press(screen.getByRole('button', { name: 'See Premium' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { reason: 'full_plan' } });
});

test('opens the Paywall with the code of a 402 response', async () => {
  const { getCurrentRoute } = await renderNote(buildErrorResponse(402, 'full_plan'));

  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { reason: 'full_plan' } });
});
