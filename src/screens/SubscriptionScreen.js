import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import {
  ListGroup,
  ListRow,
  LoadingPlaceholder,
  OfflineBanner,
  QueryContent,
  Screen,
  StackHeader,
} from '../components';
import { PremiumBenefits } from '../components/billing/PremiumBenefits';
import { TierComparison } from '../components/billing/TierComparison';
import { useGetEntitlementQuery } from '../data/billing';
import { RestoreGroup } from './Subscription/RestoreGroup';
import { SubscriptionCard } from './Subscription/SubscriptionCard';

export function SubscriptionScreen() {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const query = useGetEntitlementQuery();

  return (
    <Screen header={<StackHeader title={t('subscription.title')} />} onRefresh={query.refetch}>
      <QueryContent
        query={query}
        errorTitle={t('subscription.loadError')}
        skeleton={<LoadingPlaceholder variant="detail" />}
      >
        {entitlement => (
          <>
            <OfflineBanner message={t('subscription.offline')} />
            <SubscriptionCard entitlement={entitlement} />
            {entitlement.tier === 'premium' ? (
              <PremiumBenefits title={t('subscription.benefits')} />
            ) : (
              <TierComparison />
            )}
            {/* A change of tier makes the outcome of the last restore obsolete. */}
            <RestoreGroup key={entitlement.tier} />
          </>
        )}
      </QueryContent>
      <ListGroup>
        <ListRow
          icon={FileText}
          title={t('legal:terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('legal:privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
    </Screen>
  );
}
