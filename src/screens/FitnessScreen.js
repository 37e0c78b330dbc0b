import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Glow, IconButton, OfflineBanner, QueryContent, Screen, TabHeader } from '../components';
import { api } from '../data/api';
import { useGetFitnessQuery } from '../data/fitness';
import { useRider } from '../data/rider';
import { LockedAnalytics } from './Fitness/analytics/LockedAnalytics';
import { PremiumAnalytics } from './Fitness/analytics/PremiumAnalytics';
import { BestsSection } from './Fitness/BestsSection';
import { FitnessGuideSheet } from './Fitness/FitnessGuideSheet';
import { FitnessOverview } from './Fitness/FitnessOverview';
import { FitnessSkeleton } from './Fitness/FitnessSkeleton';
import { RecentRides } from './Fitness/RecentRides';
import { WeeklyTrends } from './Fitness/trends/WeeklyTrends';

export function FitnessScreen() {
  const { t } = useTranslation('fitness');
  const dispatch = useDispatch();
  const { tier } = useRider();
  const query = useGetFitnessQuery();
  const [isGuideOpen, setIsGuideOpen] = useState(false);

  const handleRefresh = () => {
    dispatch(api.util.invalidateTags(['rides']));
    return query.refetch();
  };

  return (
    <Screen background={<Glow />} onRefresh={handleRefresh}>
      {query.data && <OfflineBanner message={t('offlineMessage')} />}
      <TabHeader
        title={t('title')}
        actions={
          <IconButton
            icon={Info}
            accessibilityLabel={t('guide.open')}
            onPress={() => setIsGuideOpen(true)}
          />
        }
      />
      <QueryContent query={query} errorTitle={t('errorTitle')} skeleton={<FitnessSkeleton />}>
        {fitness => (
          <>
            <FitnessOverview fitness={fitness} />
            <RecentRides />
            {tier === 'premium' ? <PremiumAnalytics /> : <BestsSection title={t('bests.title')} />}
            <WeeklyTrends />
            {tier === 'free' && <LockedAnalytics />}
          </>
        )}
      </QueryContent>
      <FitnessGuideSheet
        isOpen={isGuideOpen}
        form={query.data?.history.at(-1).form}
        onClose={() => setIsGuideOpen(false)}
      />
    </Screen>
  );
}
