import { useNavigation, useRoute } from '@react-navigation/native';

import { TierComparison } from '../components/billing/TierComparison';
import { useGetRiderQuery, useRider } from '../data/rider';
import { DarkScope } from '../theme';
import { Checkout } from './Paywall/Checkout';
import { FeatureHero } from './Paywall/FeatureHero';
import { getLeadingFeature } from './Paywall/features';
import { FooterLinks } from './Paywall/FooterLinks';
import { PaywallLayout } from './Paywall/PaywallLayout';
import { PremiumWelcome } from './Paywall/PremiumWelcome';
import { usePurchaseFlow } from './Paywall/usePurchaseFlow';

export function PaywallScreen() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { tier } = useRider();
  const flow = usePurchaseFlow();
  // A 402 can be the first sign that Premium has lapsed, so the cached tier is refetched.
  useGetRiderQuery();

  const feature = getLeadingFeature(params?.reason);
  const isPremium = tier === 'premium' || flow.outcome?.status === 'verified';

  const closePaywall = () => navigation.goBack();

  return (
    <DarkScope>
      {isPremium ? (
        <PremiumWelcome onContinue={closePaywall} />
      ) : (
        <PaywallLayout
          footer={
            <>
              <Checkout flow={flow} onClose={closePaywall} />
              <FooterLinks flow={flow} />
            </>
          }
        >
          <FeatureHero feature={feature} />
          <TierComparison highlightedRowKey={feature.rowKey} />
        </PaywallLayout>
      )}
    </DarkScope>
  );
}
