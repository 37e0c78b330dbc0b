import { millisecondsInHour } from 'date-fns/constants';

import {
  advanceTime,
  buildErrorResponse,
  buildRider,
  NO_RESPONSE,
  startStore,
} from '../../../testing';
import { signOut } from '../session/auth';
import { startSession } from '../session/session';
import { discardItem, enqueueWrite, waitForAttempt } from './commands';
import { itemRetried, selectOutboxItem, selectOutboxItems, selectUnsentItems } from './outboxState';

const OTHER_RIDER = buildRider({ id: '00000000-0000-4000-8000-000000000002' });
const FILE = { uri: 'file:///ride.fit', name: 'ride.fit' };

const storeRide = ({ body }) => ({ id: `id-of-${body.name}` });
const rejectFirstRide = request =>
  request.body.name === 'first' ? buildErrorResponse(422, 'empty_ride') : storeRide(request);

async function startOutbox({ rideRoute = storeRide, fileRoute = {}, ...options } = {}) {
  const context = await startStore({
    routes: { 'POST /rides': rideRoute, 'POST /rides/import': fileRoute },
    ...options,
  });
  const { server, store } = context;
  async function enqueue(request, fields) {
    const write = { kind: 'ride', title: 'Ride', request, ...fields };
    return (await store.dispatch(enqueueWrite(write))).id;
  }
  return {
    ...context,
    enqueueRide: (name, fields) =>
      enqueue({ method: 'POST', url: '/rides', body: { name } }, fields),
    enqueueFile: () => enqueue({ method: 'POST', url: '/rides/import', file: FILE }),
    enqueueRating: parentId =>
      enqueue({ method: 'PATCH', url: '/rides/:parentId', body: { rpe: 7 } }, { parentId }),
    getItem: id => selectOutboxItem(store.getState(), id),
    listPostedNames: () => server.getRequests('POST /rides').map(request => request.body.name),
  };
}

describe('delivery', () => {
  test('sends nothing while offline', async () => {
    const { enqueueRide, listPostedNames } = await startOutbox({ isOnline: false });

    await enqueueRide('first');
    await advanceTime(millisecondsInHour);

    expect(listPostedNames()).toEqual([]);
  });

  test('sends the items in order when the network returns', async () => {
    const { enqueueRide, listPostedNames, services } = await startOutbox({ isOnline: false });
    await enqueueRide('first');
    await enqueueRide('second');

    services.network.setOffline(false);
    await advanceTime();

    expect(listPostedNames()).toEqual(['first', 'second']);
  });

  test('keeps the response of a sent item', async () => {
    const { enqueueRide, store } = await startOutbox();

    const item = await store.dispatch(waitForAttempt(await enqueueRide('first')));

    expect(item).toMatchObject({ status: 'sent', response: { id: 'id-of-first' } });
  });

  test('ends the wait for an attempt when the server is unreachable', async () => {
    const { enqueueRide, store } = await startOutbox({ rideRoute: NO_RESPONSE });
    await enqueueRide('first');

    const item = await store.dispatch(waitForAttempt(await enqueueRide('second')));

    expect(item.status).toBe('queued');
  });

  test('ignores a second write with the same id', async () => {
    const { enqueueRide, listPostedNames } = await startOutbox();

    await Promise.all([enqueueRide('first', { id: 'a' }), enqueueRide('first', { id: 'a' })]);
    await advanceTime();

    expect(listPostedNames()).toEqual(['first']);
  });

  test('sends a rating to the id that its queued ride receives', async () => {
    const { enqueueRating, enqueueRide, server, services } = await startOutbox({ isOnline: false });
    await enqueueRating(await enqueueRide('first'));

    services.network.setOffline(false);
    await advanceTime();

    expect(server.getRequests('PATCH /rides/id-of-first')).toMatchObject([{ body: { rpe: 7 } }]);
  });
});

describe('an upload in progress', () => {
  async function startUpload() {
    const context = await startOutbox({ fileRoute: new Promise(() => {}) });
    const uploadId = await context.enqueueFile();
    await advanceTime();
    return { ...context, uploadId };
  }

  test('does not delay a later ride', async () => {
    const { enqueueRide, listPostedNames } = await startUpload();

    await enqueueRide('first');
    await advanceTime();

    expect(listPostedNames()).toEqual(['first']);
  });

  test('is aborted when it is discarded', async () => {
    const { server, store, uploadId } = await startUpload();

    await store.dispatch(discardItem(uploadId));

    expect(server.getRequests('POST /rides/import')[0].signal.aborted).toBe(true);
  });

  test('is followed by the next file when it is discarded', async () => {
    const { enqueueFile, server, store, uploadId } = await startUpload();
    await enqueueFile();

    await store.dispatch(discardItem(uploadId));
    await advanceTime();

    expect(server.getRequests('POST /rides/import')).toHaveLength(2);
  });

  test('continues when a later file is discarded', async () => {
    const { enqueueFile, server, store } = await startUpload();

    await store.dispatch(discardItem(await enqueueFile()));

    expect(server.getRequests('POST /rides/import')[0].signal.aborted).toBe(false);
  });
});

describe('retries', () => {
  test('repeats the idempotency key', async () => {
    const { enqueueRide, server } = await startOutbox({ rideRoute: NO_RESPONSE });

    const id = await enqueueRide('first');
    await advanceTime(2000);

    const keys = server.getRequests('POST /rides').map(({ headers }) => headers['Idempotency-Key']);
    expect(keys).toEqual([id, id]);
  });

  test('backs off during an outage of an hour', async () => {
    const { enqueueRide, listPostedNames } = await startOutbox({ rideRoute: NO_RESPONSE });

    await enqueueRide('first');
    await advanceTime(millisecondsInHour);

    expect(listPostedNames().length).toBeLessThan(35);
  });

  test.each([408, 429, 502, 503])('holds later items behind one that receives %i', async status => {
    const { enqueueRide, listPostedNames } = await startOutbox({
      rideRoute: buildErrorResponse(status, 'unavailable'),
    });

    await enqueueRide('first');
    await enqueueRide('second');
    await advanceTime(millisecondsInHour);

    expect(new Set(listPostedNames())).toEqual(new Set(['first']));
  });

  test('retries the first 500 after a long outage', async () => {
    const rideRoute = jest.fn(() => NO_RESPONSE);
    const { enqueueRide, getItem } = await startOutbox({ rideRoute });
    const id = await enqueueRide('first');
    await advanceTime(millisecondsInHour);

    rideRoute
      .mockReturnValueOnce(buildErrorResponse(500, 'internal_error'))
      .mockImplementation(storeRide);
    await advanceTime(millisecondsInHour);

    expect(getItem(id).status).toBe('sent');
  });

  test('rejects an item that always receives 500', async () => {
    const { enqueueRide, getItem } = await startOutbox({
      rideRoute: buildErrorResponse(500, 'internal_error'),
    });

    const id = await enqueueRide('first');
    await advanceTime(millisecondsInHour);

    expect(getItem(id).status).toBe('rejected');
  });
});

describe('a rejected item', () => {
  test('does not block the next item', async () => {
    const { enqueueRide, store } = await startOutbox({ rideRoute: rejectFirstRide });

    await enqueueRide('first');
    await enqueueRide('second');
    await advanceTime();

    expect(selectOutboxItems(store.getState())).toMatchObject([
      { status: 'rejected', error: { code: 'empty_ride' } },
      { status: 'sent' },
    ]);
  });

  test('is sent with its dependent item on retry', async () => {
    const { enqueueRating, enqueueRide, server, store } = await startOutbox({
      rideRoute: rejectFirstRide,
    });
    const id = await enqueueRide('first');
    await enqueueRating(id);
    await advanceTime();
    server.setRoutes({ 'POST /rides': storeRide, 'PATCH /rides/id-of-first': {} });

    store.dispatch(itemRetried(id));
    await advanceTime();

    expect(selectUnsentItems(store.getState())).toEqual([]);
  });

  test('is discarded with its dependent item', async () => {
    const { enqueueRating, enqueueRide, store } = await startOutbox({ rideRoute: rejectFirstRide });
    const id = await enqueueRide('first');
    await enqueueRating(id);

    await store.dispatch(discardItem(id));

    expect(selectOutboxItems(store.getState())).toEqual([]);
  });
});

describe('storage', () => {
  test('keeps the request body out of the redux state', async () => {
    const { enqueueRide, store } = await startOutbox({ isOnline: false });

    await enqueueRide('large-payload');

    expect(JSON.stringify(store.getState())).not.toContain('large-payload');
  });

  test('does not queue an item that cannot be stored', async () => {
    const { enqueueFile, services, store } = await startOutbox({ isOnline: false });
    services.storage.setItem = () => Promise.reject(new Error('Disk full.'));
    // redux-persist logs a failed write.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});

    await enqueueFile();

    expect(selectOutboxItems(store.getState())).toEqual([]);
  });

  test('deletes an uploaded file', async () => {
    const { enqueueFile, services } = await startOutbox();

    await enqueueFile();
    await advanceTime();

    expect(services.files.deleteFile).toHaveBeenCalledWith(FILE);
  });

  test('rejects an upload whose file is missing', async () => {
    const { enqueueFile, services, store } = await startOutbox();
    services.files.getUploadPart.mockRejectedValue(new Error('ENOENT'));

    const item = await store.dispatch(waitForAttempt(await enqueueFile()));

    expect(item).toMatchObject({ status: 'rejected', error: { code: 'unreadable_data' } });
  });

  test('limits the number of sent items that it retains', async () => {
    const { enqueueRide, store } = await startOutbox();

    for (let index = 0; index < 30; index += 1) {
      await store.dispatch(waitForAttempt(await enqueueRide(`ride-${index}`)));
    }

    expect(selectOutboxItems(store.getState())).toHaveLength(11);
  });
});

describe('across sessions', () => {
  test('sends an item after a restart', async () => {
    const firstRun = await startOutbox({ isOnline: false });
    await firstRun.enqueueRide('first');

    const secondRun = await startOutbox({
      rider: null,
      services: { storage: firstRun.services.storage },
    });
    await advanceTime();

    expect(secondRun.listPostedNames()).toEqual(['first']);
  });

  test('sends an item that received 401 once its rider signs in again', async () => {
    const { enqueueRide, getItem, server, store } = await startOutbox({
      rideRoute: buildErrorResponse(401, 'unauthorized'),
    });
    const id = await enqueueRide('first');
    await advanceTime();
    server.setRoutes({ 'POST /rides': storeRide });

    await store.dispatch(startSession({ token: 'new-token', rider: buildRider() }));
    await advanceTime();

    expect(getItem(id).status).toBe('sent');
  });

  test('sends nothing of an expired session for another rider', async () => {
    const { enqueueRide, server, store } = await startOutbox({
      rideRoute: buildErrorResponse(401, 'unauthorized'),
    });
    await enqueueRide('first');
    await advanceTime();

    await store.dispatch(startSession({ token: 'other-token', rider: OTHER_RIDER }));
    await advanceTime(millisecondsInHour);

    expect(server.getRequests('POST /rides')).toMatchObject([
      { headers: { Authorization: 'Bearer test-token' } },
    ]);
  });

  test('deletes a queued file at sign-out', async () => {
    const { enqueueFile, services, store } = await startOutbox({ isOnline: false });
    await enqueueFile();

    await store.dispatch(signOut());

    expect(services.files.deleteFile).toHaveBeenCalledWith(FILE);
  });
});
