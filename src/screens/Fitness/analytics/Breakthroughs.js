import { useNavigation } from '@react-navigation/native';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListGroup, ListRow } from '../../../components';
import { EmptyCard } from '../../../components/fitness/EmptyCard';
import { formatEffort } from '../../../components/fitness/powerText';
import { formatDate, formatNumber } from '../../../format';
import { FitnessSection } from '../FitnessSection';

const COLLAPSED_COUNT = 3;

export function Breakthroughs({ breakthroughs, hasModel }) {
  const { t } = useTranslation('fitness');
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);

  const visibleBreakthroughs = isExpanded ? breakthroughs : breakthroughs.slice(0, COLLAPSED_COUNT);
  const hasMore = visibleBreakthroughs.length < breakthroughs.length;

  if (breakthroughs.length === 0) {
    return (
      <FitnessSection title={t('breakthroughs.title')}>
        {hasModel ? (
          <EmptyCard
            icon={Zap}
            title={t('breakthroughs.emptyTitle')}
            message={t('breakthroughs.empty')}
          />
        ) : (
          <EmptyCard
            icon={Zap}
            title={t('breakthroughs.noModelTitle')}
            message={t('breakthroughs.noModel')}
          />
        )}
      </FitnessSection>
    );
  }
  return (
    <FitnessSection
      title={t('breakthroughs.title')}
      actionLabel={hasMore && t('common:actions.seeAll')}
      onActionPress={() => setIsExpanded(true)}
    >
      <ListGroup footnote={t('breakthroughs.explanation')}>
        {visibleBreakthroughs.map(breakthrough => (
          <ListRow
            key={breakthrough.rideId}
            leading={<IconTile icon={Zap} tone="success" />}
            title={formatEffort(breakthrough)}
            subtitle={t('breakthroughs.detail', {
              date: formatDate(breakthrough.date, 'dayMonthShort'),
              predicted: formatNumber(breakthrough.predictedWatts),
            })}
            onPress={() => navigation.navigate('RideDetail', { rideId: breakthrough.rideId })}
          />
        ))}
      </ListGroup>
    </FitnessSection>
  );
}
