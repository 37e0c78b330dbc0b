import axios from 'axios';

import { api, TAGS } from '../src/data/api';
import { enqueueWrite } from '../src/data/outbox/commands';
import { signIn } from '../src/data/session/auth';
import { createStore } from '../src/data/store';
import { navigationRef } from '../src/navigation/navigationRef';
import { createFakes } from './fakes';
import { createFakeClock } from './fakes/clock';
import { createFakeNetwork } from './fakes/network';

const OFFLINE_KEY = 'dev/isOffline';

/** Resolves to a fake network whose offline switch survives a restart. */
async function createDevNetwork({ clock, storage }) {
  const sendRequest = axios.getAdapter('xhr');
  const transport = {
    // The app must not draw a response with a clock that is behind the server's.
    async httpAdapter(request) {
      const response = sendRequest(request);
      await Promise.allSettled([response, clock.syncOffset()]);
      return response;
    },
    openSocket: url => new WebSocket(url),
  };
  const isOffline = (await storage.getItem(OFFLINE_KEY)) === 'true';
  const network = createFakeNetwork(transport, { isOffline });
  network.onStatusChange(isOnline => storage.setItem(OFFLINE_KEY, String(!isOnline)));
  return network;
}

/** Combines `platformServices` with the fakes. The dev controls and browser tests use the result. */
export async function createDevApp(platformServices) {
  const { config, storage } = platformServices;
  const devServer = axios.create({ baseURL: config.apiUrl });
  const clock = await createFakeClock({ devServer, storage });
  const services = {
    ...platformServices,
    ...createFakes({ devServer, storage }),
    clock,
    crashReporter: { recordError: error => console.error(error), setUserId() {} },
    network: await createDevNetwork({ clock, storage }),
  };
  const store = createStore(services);

  return {
    devServer,
    navigationRef,
    services,
    store,
    enqueueWrite: write => store.dispatch(enqueueWrite(write)),
    flushState: () => store.dispatch((dispatch, getState, extra) => extra.flushState()),
    signIn: token => store.dispatch(signIn(token)),
    refetchQueries: () => store.dispatch(api.util.invalidateTags(TAGS)),
  };
}
