import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'lodash-es';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AvailabilityEditor,
  DiscardChangesGuard,
  ListGroup,
  ListRow,
  OfflineBanner,
  Screen,
  StackHeader,
  StatusBanner,
} from '../components';
import { formatAvailableMinutes } from '../components/availability/formatAvailableMinutes';
import { PlanChangeSheet } from '../components/plan/changes/PlanChangeSheet';
import { ProposalButtons } from '../components/plan/changes/ProposalButtons';
import { useProposal } from '../components/plan/changes/useProposal';
import { OverrideSheet } from '../components/plan/OverrideSheet';
import { useListOverridesQuery } from '../data/plan';
import { planEdits } from '../data/planEdits';
import { useRider } from '../data/rider';
import { useToday } from '../data/useToday';
import { formatRelativeDate } from '../format';

function OverrideList() {
  const { t } = useTranslation('plan');
  const today = useToday();
  const { data, error } = useListOverridesQuery();
  const [editedOverride, setEditedOverride] = useState(null);

  return (
    <>
      <ListGroup
        title={t('availability.overrides')}
        footnote={error && !data ? error.message : t('availability.overridesFootnote')}
      >
        {data?.items.map(override => (
          <ListRow
            key={override.date}
            title={formatRelativeDate(override.date, today)}
            value={formatAvailableMinutes(override.maxMinutes)}
            onPress={() => setEditedOverride(override)}
          />
        ))}
        <ListRow
          icon={Plus}
          tone="brand"
          title={t('availability.addOverride')}
          onPress={() => setEditedOverride({ date: today })}
        />
      </ListGroup>
      <OverrideSheet override={editedOverride} onClose={() => setEditedOverride(null)} />
    </>
  );
}

export function AvailabilityScreen() {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { availability } = useRider();
  const [draft, setDraft] = useState(null);
  const proposal = useProposal({ onApplied: () => setDraft(null) });

  const isDirty = draft !== null && !isEqual(draft, availability);

  return (
    <Screen
      header={<StackHeader title={t('menu.availability.label')} />}
      footer={
        isDirty && (
          <>
            {proposal.error && <StatusBanner tone="error" title={proposal.error.message} />}
            <ProposalButtons proposal={proposal} edit={planEdits.setAvailability(draft)} />
          </>
        )
      }
    >
      <OfflineBanner message={t('offlineEdit')} />
      <AvailabilityEditor
        value={draft ?? availability}
        error={draft?.every(day => day.maxMinutes === 0) && t('availability.empty')}
        onChange={setDraft}
      />
      <OverrideList />
      <ListGroup>
        <ListRow
          icon={CalendarOff}
          title={t('menu.periods.label')}
          subtitle={t('menu.periods.description')}
          onPress={() => navigation.navigate('UnavailablePeriods')}
        />
      </ListGroup>
      <PlanChangeSheet {...proposal.sheetProps} />
      <DiscardChangesGuard isDirty={isDirty} />
    </Screen>
  );
}
