import { createNavigationContainerRef } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

export const LINK_PREFIX = 'leadout://';

const UNINTERRUPTIBLE_ROUTES = ['Player', 'VoiceCall'];

export const navigationRef = createNavigationContainerRef();

const getTopRoute = () => navigationRef.getRootState()?.routes.at(-1);
const subscribeToReadiness = onChange => navigationRef.addListener('ready', onChange);

export function useIsNavigationReady() {
  return useSyncExternalStore(subscribeToReadiness, () => navigationRef.isReady());
}

/** Returns false during a workout or a call, which a background event must not cover or close. */
export function canInterruptRider() {
  return !UNINTERRUPTIBLE_ROUTES.includes(getTopRoute()?.name);
}

/** Returns undefined while another screen covers the tabs. */
export function getVisibleTabName() {
  const tabState = getTopRoute()?.state;
  return tabState?.routes[tabState.index].name;
}
