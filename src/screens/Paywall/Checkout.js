import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionButton,
  OfflineBanner,
  Skeleton,
  SkeletonGroup,
  StatusBanner,
  Text,
  ValueText,
} from '../../components';
import { PurchaseBanner } from '../../components/billing/PurchaseBanner';
import { useManageSubscription } from '../../components/billing/useManageSubscription';
import { useIsOnline } from '../../data/connectivity';
import { useStyles, useTheme } from '../../theme';
import { useOffer } from './useOffer';

const PRICE_SKELETON_WIDTH = 130;

function Price({ offer }) {
  const { t } = useTranslation('billing');
  const { typography } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.price}>
      {offer ? (
        <ValueText variant="title1" value={offer.price} unit={t('paywall.period')} />
      ) : (
        <SkeletonGroup>
          <Skeleton width={PRICE_SKELETON_WIDTH} height={typography.title1.lineHeight} />
        </SkeletonGroup>
      )}
      <Text variant="captionSmall" tone="muted" align="right" style={styles.renewal}>
        {t('paywall.renewal')}
      </Text>
    </View>
  );
}

/** The Paywall's main action, or the reason why the rider cannot or need not buy. */
export function Checkout({ flow, onClose }) {
  const { t } = useTranslation('billing');
  const isOnline = useIsOnline();
  const { offer, subscription, error, isFetching, refetch } = useOffer();
  const manageSubscription = useManageSubscription();

  if (['pending', 'unverified'].includes(flow.outcome?.status)) {
    return (
      <>
        <PurchaseBanner outcome={flow.outcome} />
        <ActionButton variant="secondary" label={t('common:actions.continue')} onPress={onClose} />
      </>
    );
  }
  if (!isOnline) {
    return (
      <>
        <OfflineBanner message={t('paywall.offline')} />
        <ActionButton label={t('paywall.purchase')} isDisabled />
      </>
    );
  }
  if (subscription?.state === 'on_hold') {
    return (
      <>
        <StatusBanner
          title={t('states.on_hold.title')}
          message={t('states.on_hold.message', { store: t(`stores.${subscription.store}`) })}
        />
        <ActionButton
          label={t('subscription.manage')}
          onPress={() => manageSubscription(subscription.store)}
        />
      </>
    );
  }
  if (error) {
    return (
      <>
        <StatusBanner tone="error" title={t('paywall.priceError')} message={error.message} />
        <ActionButton
          label={t('common:actions.retry')}
          isLoading={isFetching}
          onPress={() => refetch()}
        />
      </>
    );
  }
  return (
    <>
      <PurchaseBanner outcome={flow.outcome} error={flow.error} />
      <Price offer={offer} />
      <ActionButton
        label={t('paywall.purchase')}
        isLoading={flow.isPurchasing}
        isDisabled={!offer || flow.isRestoring}
        onPress={() => flow.startPurchase(offer)}
      />
    </>
  );
}

const createStyles = ({ spacing }) => ({
  price: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing[8],
    marginBottom: spacing[4],
  },
  renewal: { flexGrow: 1 },
});
