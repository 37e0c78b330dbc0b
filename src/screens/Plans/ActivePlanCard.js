import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, ButtonRow, HeroCard, Overline, ProgressBar, Text } from '../../components';
import { planEdits } from '../../data/planEdits';
import { useToday } from '../../data/useToday';
import { countDaysBetween, formatDate } from '../../format';
import { useStyles } from '../../theme';

function GoalProgress({ plan: { startDate, goalEvent }, today }) {
  const { t } = useTranslation('plan');
  const styles = useStyles(createStyles);

  const dayCount = Math.max(1, countDaysBetween(startDate, goalEvent.date));

  return (
    <View style={styles.group}>
      <ProgressBar
        progress={countDaysBetween(startDate, today) / dayCount}
        accessibilityLabel={t('plans.progress')}
      />
      <View style={styles.dates}>
        <Text variant="caption" tone="muted">
          {formatDate(startDate)}
        </Text>
        <Text variant="caption" weight="bold">
          {formatDate(goalEvent.date)}
        </Text>
      </View>
    </View>
  );
}

/** `proposal` is the result of useProposal, which receives the request to archive. */
export function ActivePlanCard({ plan, proposal }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const today = useToday();
  const styles = useStyles(createStyles);

  const { goalEvent, startDate } = plan;
  const archiving = planEdits.archivePlan(plan.id);

  return (
    <HeroCard style={styles.card}>
      <View style={styles.group}>
        <Overline tone="brand">
          {startDate > today ? t('plans.upcoming') : t('plans.active')}
        </Overline>
        <Text role="heading" variant="numericMedium">
          {goalEvent?.name ?? t('generalFitness.name')}
        </Text>
      </View>
      {goalEvent ? (
        <GoalProgress plan={plan} today={today} />
      ) : (
        <Text tone="muted">{t('plans.since', { date: formatDate(startDate, 'full') })}</Text>
      )}
      <ButtonRow>
        {goalEvent && (
          <ActionButton
            variant="translucent"
            size="medium"
            label={t('plans.editGoal')}
            onPress={() => navigation.navigate('EventEditor', { eventId: goalEvent.id })}
          />
        )}
        <ActionButton
          variant="translucent"
          size="medium"
          label={t('plans.archive')}
          isLoading={proposal.isProposing(archiving)}
          onPress={() => proposal.proposeEdit(archiving)}
        />
      </ButtonRow>
    </HeroCard>
  );
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing[14] },
  group: { gap: spacing[6] },
  dates: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
