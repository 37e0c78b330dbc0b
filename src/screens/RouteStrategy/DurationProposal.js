import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useTranslation } from 'react-i18next';

import { ActionButton, RichText, StatusBanner, TintedCard } from '../../components';
import { PlanChangeSheet } from '../../components/plan/changes/PlanChangeSheet';
import { useProposal } from '../../components/plan/changes/useProposal';
import { planEdits } from '../../data/planEdits';
import { formatDuration } from '../../format';
import { useStyles } from '../../theme';

/** Offers to plan for the route's finish time. `suggestedDurationS` is null once the plan does. */
export function DurationProposal({ event, suggestedDurationS }) {
  const { t } = useTranslation('fitness', { keyPrefix: 'route.plan' });
  const styles = useStyles(createStyles);
  const proposal = useProposal();

  const edit = planEdits.adoptRouteDuration(event.id);

  return (
    <>
      {suggestedDurationS !== null && (
        <TintedCard icon={CalendarSync} overline={t('overline')}>
          <RichText>
            {t('message', {
              planned: formatDuration(event.durationS),
              estimated: formatDuration(suggestedDurationS),
            })}
          </RichText>
          {proposal.error && <StatusBanner tone="error" title={proposal.error.message} />}
          <ActionButton
            size="medium"
            label={t('action')}
            isLoading={proposal.isProposing(edit)}
            onPress={() => proposal.proposeEdit(edit)}
            style={styles.action}
          />
        </TintedCard>
      )}
      <PlanChangeSheet {...proposal.sheetProps} />
    </>
  );
}

const createStyles = ({ spacing }) => ({
  action: { marginTop: spacing[6] },
});
