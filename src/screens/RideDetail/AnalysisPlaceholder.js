import { useTranslation } from 'react-i18next';

import { OfflineBanner, Skeleton, SkeletonGroup, StatusBanner } from '../../components';
import { useIsOnline } from '../../data/connectivity';
import { EFFORT_CHART_HEIGHT } from './EffortChart';

/** Stands in for the charts while their `query` has no data. */
export function AnalysisPlaceholder({ ride, query }) {
  const { t } = useTranslation('rides');
  const isOnline = useIsOnline();

  if (ride.avgPower === null && ride.avgHr === null) {
    return null;
  }
  if (!isOnline) {
    return <OfflineBanner message={t('charts.offline')} />;
  }
  if (query.error) {
    return (
      <StatusBanner
        tone="error"
        title={t('charts.errorTitle')}
        actionLabel={t('common:actions.retry')}
        onActionPress={() => query.refetch()}
      />
    );
  }

  return (
    <SkeletonGroup>
      <Skeleton height={EFFORT_CHART_HEIGHT} />
    </SkeletonGroup>
  );
}
