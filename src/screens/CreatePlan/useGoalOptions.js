import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';

import { EVENT_ICONS } from '../../components/plan/planIcons';
import { useListEventsQuery } from '../../data/plan';
import { useTargetEventIds } from '../../data/planCalendar';
import { FITNESS_CHOICE, NEW_EVENT_CHOICE } from '../../data/planGoal';
import { useToday } from '../../data/useToday';
import { formatDate } from '../../format';

/** Offers a new event, general fitness, and each event on the calendar that has no plan. */
export function useGoalOptions() {
  const { t } = useTranslation('plan');
  const today = useToday();
  const events = useListEventsQuery().data?.items ?? [];
  const targetEventIds = useTargetEventIds();

  const buildOption = (value, icon) => ({
    value,
    icon,
    label: t(`create.goals.${value}.label`),
    description: t(`create.goals.${value}.description`),
  });
  const eventOptions = events
    .filter(({ id, kind, date }) => kind !== 'club' && date > today && !targetEventIds.includes(id))
    .map(event => ({
      value: event.id,
      icon: EVENT_ICONS[event.kind],
      label: event.name,
      description: t('create.savedEvent', { date: formatDate(event.date) }),
    }));

  return [
    buildOption(NEW_EVENT_CHOICE, EVENT_ICONS.event),
    buildOption(FITNESS_CHOICE, TrendingUp),
    ...eventOptions,
  ];
}
