import { useGetRiderQuery } from '../data/rider';
import { ReminderScheduler } from '../screens/Notifications/ReminderScheduler';
import { RejectionNotifier } from '../screens/Outbox/RejectionNotifier';
import { BillingPrefetch } from '../screens/Paywall/BillingPrefetch';
import { PlanPrefetch } from '../screens/Plan/PlanPrefetch';
import { RecoveryPrompt } from '../screens/Player/RecoveryPrompt';
import { ThresholdTestPrefetch } from '../screens/Player/ThresholdTestPrefetch';
import { PushMessageHandler } from './PushMessageHandler';
import { usePaywallRedirect } from './usePaywallRedirect';

/** Wraps the tabs, which are mounted for as long as an onboarded rider is signed in. */
export function SessionLayout({ children }) {
  // The subscription keeps useRider() current.
  useGetRiderQuery();
  usePaywallRedirect();

  return (
    <>
      {children}
      <PlanPrefetch />
      <BillingPrefetch />
      <ThresholdTestPrefetch />
      <PushMessageHandler />
      <RejectionNotifier />
      <ReminderScheduler />
      <RecoveryPrompt />
    </>
  );
}
