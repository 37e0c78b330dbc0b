import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingPlaceholder, OfflineBanner, QueryContent, Screen } from '../components';
import { ExpiredConnectionBanner } from '../components/connections/ExpiredConnectionBanner';
import { useGetPlanOverviewQuery } from '../data/plan';
import { useStyles } from '../theme';
import { ActivePlan } from './Plan/ActivePlan';
import { NoPlanPlaceholder } from './Plan/NoPlanPlaceholder';
import { PlanHeader } from './Plan/PlanHeader';

export function PlanScreen() {
  const { t } = useTranslation('plan');
  const styles = useStyles(createStyles);
  const query = useGetPlanOverviewQuery();
  const { refetch } = query;

  // The request is also what makes the server look for missed workouts.
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  return (
    <Screen onRefresh={refetch} contentStyle={styles.content}>
      {query.data && <OfflineBanner />}
      <ExpiredConnectionBanner />
      <PlanHeader plan={query.data?.plan} />
      <QueryContent
        query={query}
        errorTitle={t('errorTitle')}
        skeleton={<LoadingPlaceholder variant="dashboard" />}
      >
        {overview =>
          overview.plan ? (
            <ActivePlan overview={overview} />
          ) : (
            <NoPlanPlaceholder nextGoalPrompt={overview.nextGoalPrompt} />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  content: { gap: spacing[14] },
});
