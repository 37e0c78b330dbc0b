import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  EmptyPlaceholder,
  IconButton,
  IconTile,
  ListGroup,
  ListRow,
  QueryContent,
  Screen,
  StackHeader,
} from '../components';
import { UNAVAILABLE_ICONS } from '../components/plan/planIcons';
import { UnavailablePeriodSheet } from '../components/plan/UnavailablePeriodSheet';
import { useListUnavailablePeriodsQuery } from '../data/plan';
import { useToday } from '../data/useToday';
import { countDaysBetween, formatDateRange, joinDetails } from '../format';

function PeriodRow({ period: { startDate, endDate, reason }, today, onPress }) {
  const { t } = useTranslation('plan');

  return (
    <ListRow
      leading={<IconTile icon={UNAVAILABLE_ICONS[reason]} tone="warning" />}
      title={formatDateRange(startDate, endDate)}
      subtitle={joinDetails([
        t(`period.reasons.${reason}`),
        t('period.dayCount', { count: countDaysBetween(startDate, endDate) + 1 }),
      ])}
      trailing={startDate <= today && <Badge tone="warning" label={t('period.current')} />}
      onPress={onPress}
    />
  );
}

export function UnavailablePeriodsScreen() {
  const { t } = useTranslation('plan');
  const today = useToday();
  const query = useListUnavailablePeriodsQuery();
  const [editedPeriod, setEditedPeriod] = useState(null);

  const addPeriod = () => setEditedPeriod({ startDate: today });

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <StackHeader
          title={t('menu.periods.label')}
          actions={
            <IconButton icon={Plus} accessibilityLabel={t('period.add')} onPress={addPeriod} />
          }
        />
      }
    >
      <QueryContent query={query} errorTitle={t('period.errorTitle')}>
        {({ items }) =>
          items.length > 0 ? (
            <ListGroup footnote={t('period.explanation')}>
              {items.map(period => (
                <PeriodRow
                  key={period.id}
                  period={period}
                  today={today}
                  onPress={() => setEditedPeriod(period)}
                />
              ))}
            </ListGroup>
          ) : (
            <EmptyPlaceholder
              icon={CalendarOff}
              title={t('period.emptyTitle')}
              message={t('period.explanation')}
              actionLabel={t('period.add')}
              onActionPress={addPeriod}
            />
          )
        }
      </QueryContent>
      <UnavailablePeriodSheet period={editedPeriod} onClose={() => setEditedPeriod(null)} />
    </Screen>
  );
}
