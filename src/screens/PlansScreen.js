import { useNavigation } from '@react-navigation/native';
import { partition } from 'lodash-es';
import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  EmptyPlaceholder,
  ListGroup,
  ListRow,
  PremiumCard,
  QueryContent,
  Screen,
  StackHeader,
  StatusBanner,
} from '../components';
import { PlanChangeSheet } from '../components/plan/changes/PlanChangeSheet';
import { useProposal } from '../components/plan/changes/useProposal';
import { useListPlansQuery } from '../data/plan';
import { useRider } from '../data/rider';
import { formatDate } from '../format';
import { ActivePlanCard } from './Plans/ActivePlanCard';

function PlanList({ plans, proposal, onCreatePress }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { tier } = useRider();

  const [activePlans, archivedPlans] = partition(plans, { status: 'active' });

  return (
    <>
      {activePlans.map(plan => (
        <ActivePlanCard key={plan.id} plan={plan} proposal={proposal} />
      ))}
      {tier === 'free' && activePlans.length > 0 ? (
        <PremiumCard
          title={t('plans.premiumTitle')}
          message={t('plans.premiumMessage')}
          onPress={() => navigation.navigate('Paywall', { reason: 'plan_limit' })}
        />
      ) : (
        <ActionButton icon={Plus} label={t('create.action')} onPress={onCreatePress} />
      )}
      {archivedPlans.length > 0 && (
        <ListGroup title={t('plans.archived')}>
          {archivedPlans.map(plan => (
            <ListRow
              key={plan.id}
              icon={Archive}
              title={plan.goalEvent?.name ?? t('generalFitness.name')}
              subtitle={t('plans.started', { date: formatDate(plan.startDate, 'full') })}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

export function PlansScreen() {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const query = useListPlansQuery();
  const proposal = useProposal();

  const createPlan = () => navigation.navigate('CreatePlan');

  return (
    <Screen
      header={<StackHeader title={t('menu.plans.label')} />}
      footer={proposal.error && <StatusBanner tone="error" title={proposal.error.message} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} errorTitle={t('plans.errorTitle')}>
        {({ items }) =>
          items.length > 0 ? (
            <PlanList plans={items} proposal={proposal} onCreatePress={createPlan} />
          ) : (
            <EmptyPlaceholder
              title={t('empty.title')}
              message={t('empty.message')}
              actionLabel={t('create.action')}
              onActionPress={createPlan}
            />
          )
        }
      </QueryContent>
      <PlanChangeSheet {...proposal.sheetProps} />
    </Screen>
  );
}
