import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Headline, Text } from '../../components';
import { PremiumBenefits } from '../../components/billing/PremiumBenefits';
import { useServices } from '../../ServicesContext';
import { PaywallLayout } from './PaywallLayout';

export function PremiumWelcome({ onContinue }) {
  const { t } = useTranslation('billing');
  const { haptics } = useServices();

  useEffect(() => {
    haptics.trigger('success');
  }, [haptics]);

  return (
    <PaywallLayout
      footer={<ActionButton label={t('common:actions.continue')} onPress={onContinue} />}
    >
      <Headline variant="display" aria-live="polite">
        {t('welcome.title')}
      </Headline>
      <Text tone="muted">{t('welcome.message')}</Text>
      <PremiumBenefits />
    </PaywallLayout>
  );
}
