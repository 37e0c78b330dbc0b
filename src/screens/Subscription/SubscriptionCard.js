import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, Badge, Headline, HeroCard, Logo, Text } from '../../components';
import { useManageSubscription } from '../../components/billing/useManageSubscription';
import { formatDate } from '../../format';
import { useStyles } from '../../theme';
import { getDisplayState } from './getDisplayState';

// `destination` is what the card's button opens.
const APPEARANCE_BY_STATE = {
  free: { tone: 'muted', destination: 'paywall' },
  granted: { tone: 'success' },
  pending: { tone: 'warning' },
  active: { tone: 'success', destination: 'store', buttonVariant: 'translucent' },
  cancelled: { tone: 'warning', destination: 'store' },
  grace: { tone: 'warning', destination: 'store' },
  on_hold: { tone: 'error', destination: 'store' },
  expired: { tone: 'muted', destination: 'paywall' },
  refunded: { tone: 'muted', destination: 'paywall' },
};

export function SubscriptionCard({ entitlement }) {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const manageSubscription = useManageSubscription();

  const state = getDisplayState(entitlement);
  const { tone, destination, buttonVariant } = APPEARANCE_BY_STATE[state];
  const { store, expiresAt } = entitlement.subscription ?? {};
  const textOptions = {
    store: store && t(`stores.${store}`),
    date: expiresAt && formatDate(expiresAt, 'full'),
  };

  const openDestination = () =>
    destination === 'store' ? manageSubscription(store) : navigation.navigate('Paywall');

  return (
    <HeroCard style={styles.card}>
      <View style={styles.header}>
        <Logo />
        <Badge tone={tone} label={t(`states.${state}.badge`)} />
      </View>
      <View style={styles.labels}>
        <Headline>{t(`states.${state}.title`)}</Headline>
        <Text tone="muted">{t(`states.${state}.message`, textOptions)}</Text>
      </View>
      {destination && (
        <ActionButton
          variant={buttonVariant}
          label={t(`states.${state}.action`)}
          onPress={openDestination}
        />
      )}
    </HeroCard>
  );
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing[16] },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  labels: { gap: spacing[6] },
});
