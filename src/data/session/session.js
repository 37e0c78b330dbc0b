import { api } from '../api';
import { selectOutboxItems } from '../outbox/outboxState';
import { deletePayload } from '../outbox/payloadStorage';
import { accountLoaded, selectRider } from '../rider';
import { clearRiderStorage } from '../storage/riderStorage';
import { accountCleared, sessionEnded, sessionStarted } from './sessionState';

const clearAccount = () => async (dispatch, getState, services) => {
  const outboxItems = selectOutboxItems(getState());
  dispatch(accountCleared());
  dispatch(api.util.resetApiState());
  await Promise.all([
    services.flushState(),
    services.push.clear().catch(services.crashReporter.recordError),
    clearRiderStorage(services.storage),
    ...outboxItems.map(item => deletePayload(services, item)),
  ]);
};

/** Resumes the stored session, if any. Dispatch it once the persisted state is loaded. */
export const restoreSession =
  () =>
  async (dispatch, getState, { crashReporter, tokenStore }) => {
    const token = await tokenStore.getToken().catch(crashReporter.recordError);
    // The iOS keychain survives a reinstall, so a token can exist without its rider.
    dispatch(token && selectRider(getState()) ? sessionStarted(token) : sessionEnded());
  };

/** Signs `rider` in. Data left by an expired session is kept only if it is this rider's. */
export const startSession =
  ({ token, rider }) =>
  async (dispatch, getState, { clock, flushState, tokenStore }) => {
    if (rider.id !== selectRider(getState())?.id) {
      await dispatch(endSession());
    }
    dispatch(accountLoaded({ rider, tokenIssuedAt: clock.now() }));
    await flushState();
    await tokenStore.setToken(token);
    dispatch(sessionStarted(token));
  };

/** Returns to sign-in and deletes everything that the phone stores about the rider. */
export const endSession =
  () =>
  async (dispatch, getState, { tokenStore }) => {
    dispatch(sessionEnded());
    await tokenStore.deleteToken();
    await dispatch(clearAccount());
  };
