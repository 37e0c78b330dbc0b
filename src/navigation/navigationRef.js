import { createNavigationContainerRef } from '@react-navigation/native';

export const LINK_PREFIX = 'leadout://';

const UNINTERRUPTIBLE_ROUTES = ['Player', 'VoiceCall'];

export const navigationRef = createNavigationContainerRef();

/** Returns false during a workout or a call, which a background event must not cover or close. */
export function canInterruptRider() {
  return !UNINTERRUPTIBLE_ROUTES.includes(navigationRef.getCurrentRoute()?.name);
}
