import { createContext, useContext } from 'react';

import { useRider } from '../../src/data/rider';
import { useSessionStage } from '../../src/data/session/useSessionStage';

export const DevAppContext = createContext(null);

/** Returns the result of createDevApp, with `rider`, which is null while signed out. */
export function useDevApp() {
  const devApp = useContext(DevAppContext);
  const rider = useRider();
  const stage = useSessionStage();

  return { ...devApp, rider: stage === 'signedOut' ? null : rider };
}
