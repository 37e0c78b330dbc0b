import { useNavigation } from '@react-navigation/native';
import { find } from 'lodash-es';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '../..';
import { useCachedCalendar } from '../../../data/planCalendar';
import { useToday } from '../../../data/useToday';
import { formatRelativeDate } from '../../../format';
import { OverrideSheet } from '../OverrideSheet';
import { EVENT_ICONS, UNAVAILABLE_ICONS } from '../planIcons';
import { UnavailablePeriodSheet } from '../UnavailablePeriodSheet';

/** Offers what a rider can add to the calendar. The optional `date` presets each form. */
export function AddToPlanMenu({ isOpen, date, onClose }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const today = useToday();
  const { days } = useCachedCalendar();
  const [override, setOverride] = useState(null);
  const [period, setPeriod] = useState(null);

  const overriddenDay = date && find(days, { date, hasOverride: true });
  const buildItem = (key, icon, onPress) => ({
    label: t(`add.${key}.label`),
    description: t(`add.${key}.description`),
    icon,
    onPress,
  });
  const items = [
    buildItem('event', EVENT_ICONS.event, () => navigation.navigate('EventEditor', { date })),
    buildItem('club', EVENT_ICONS.club, () =>
      navigation.navigate('EventEditor', { date, kind: 'club' }),
    ),
    buildItem('period', UNAVAILABLE_ICONS.ill, () => setPeriod({ startDate: date ?? today })),
    buildItem('override', Clock, () =>
      setOverride({ date: date ?? today, maxMinutes: overriddenDay?.availableMinutes }),
    ),
  ];

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        onClose={onClose}
        overline={date ? formatRelativeDate(date, today) : t('add.overline')}
        title={t('add.title')}
        items={items}
      />
      <UnavailablePeriodSheet period={period} onClose={() => setPeriod(null)} />
      <OverrideSheet override={override} onClose={() => setOverride(null)} />
    </>
  );
}
