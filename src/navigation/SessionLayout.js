import { useGetRiderQuery } from '../data/rider';
import { sessionComponents } from './features';
import { usePaywallRedirect } from './usePaywallRedirect';

/** Wraps the tabs, which are mounted for as long as an onboarded rider is signed in. */
export function SessionLayout({ children }) {
  // The subscription keeps useRider() current.
  useGetRiderQuery();
  usePaywallRedirect();

  return (
    <>
      {children}
      {sessionComponents.map((SessionComponent, index) => (
        <SessionComponent key={index} />
      ))}
    </>
  );
}
