import { BillingPrefetch } from '../../screens/Paywall/BillingPrefetch';
import { PaywallScreen } from '../../screens/PaywallScreen';
import { PrivacyScreen } from '../../screens/PrivacyScreen';
import { SubscriptionScreen } from '../../screens/SubscriptionScreen';
import { TermsScreen } from '../../screens/TermsScreen';

export const billingNavigation = {
  screens: {
    Paywall: {
      screen: PaywallScreen,
      linking: 'premium',
      options: { animation: 'slide_from_bottom' },
    },
    Subscription: { screen: SubscriptionScreen, linking: 'subscription' },
    Terms: { screen: TermsScreen, linking: 'terms' },
    Privacy: { screen: PrivacyScreen, linking: 'privacy' },
  },
  sessionComponents: [BillingPrefetch],
};
