import FileUp from 'lucide-react-native/icons/file-up';
import Mountain from 'lucide-react-native/icons/mountain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, HeroScreen, IconButton, OfflineBanner, Text } from '../../components';
import { EmptyCard } from '../../components/fitness/EmptyCard';
import { toBalancePercent } from '../../components/fitness/powerText';
import { useRider } from '../../data/rider';
import { DurationProposal } from './DurationProposal';
import { FuelSection } from './FuelSection';
import { PacingSection } from './PacingSection';
import { RouteHero } from './RouteHero';
import { RouteMenu } from './RouteMenu';

export function Strategy({ event, strategy, isUploading, onReplace }) {
  const { t } = useTranslation('fitness', { keyPrefix: 'route' });
  const { weightKg } = useRider();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const assumptions = [
    t('movingTime'),
    strategy.isFtpEstimated
      ? t('noFtp')
      : t('reserve', { percent: toBalancePercent(strategy.minWPrimeFraction) }),
    !weightKg && t('noWeight'),
  ];

  return (
    <HeroScreen
      title={t('title')}
      actions={
        <IconButton
          icon={FileUp}
          variant="translucent"
          accessibilityLabel={t('menu')}
          isLoading={isUploading}
          onPress={() => setIsMenuOpen(true)}
        />
      }
      hero={<RouteHero event={event} strategy={strategy} />}
    >
      <OfflineBanner />
      {strategy.elevationGainM === null && (
        <EmptyCard icon={Mountain} title={t('noElevationTitle')} message={t('noElevation')}>
          <ActionButton
            size="medium"
            label={t('choose')}
            isLoading={isUploading}
            onPress={onReplace}
          />
        </EmptyCard>
      )}
      <DurationProposal event={event} suggestedDurationS={strategy.suggestedDurationS} />
      <PacingSection event={event} strategy={strategy} />
      <FuelSection fuel={strategy.fuel} />
      <Text variant="caption" tone="muted">
        {assumptions.filter(Boolean).join(' ')}
      </Text>
      <RouteMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        eventId={event.id}
        fileName={strategy.fileName}
        onReplace={onReplace}
      />
    </HeroScreen>
  );
}
