import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, StatusBanner, SwitchRow, TimeField } from '..';
import { appForegrounded } from '../../data/connectivity';
import { useReminderPreference } from '../../data/preferences';
import { useActionListener } from '../../data/useActionListener';
import { useServices } from '../../ServicesContext';

/** The reminder switch and time. Turning it on is what asks for the notification permission. */
export function ReminderSettings() {
  const { t } = useTranslation('account');
  const { push } = useServices();
  const [preference, setPreference] = useReminderPreference();
  const [hasPermission, setHasPermission] = useState(true);

  useEffect(() => {
    push.hasPermission().then(setHasPermission);
  }, [push]);
  // The rider may be returning from the system's settings.
  useActionListener(appForegrounded, () => push.hasPermission().then(setHasPermission));

  const handleToggle = async isEnabled => {
    if (isEnabled) {
      setHasPermission(await push.register());
    }
    setPreference({ ...preference, isEnabled });
  };

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={AlarmClock}
          title={t('notifications.reminders')}
          subtitle={t('notifications.remindersDescription')}
          value={preference.isEnabled}
          onChange={handleToggle}
        />
      </ListGroup>
      {preference.isEnabled && !hasPermission && (
        <StatusBanner
          icon={BellOff}
          title={t('notifications.deniedTitle')}
          message={t('notifications.deniedMessage')}
          actionLabel={t('notifications.openSettings')}
          onActionPress={() => push.openSettings()}
        />
      )}
      {preference.isEnabled && (
        <TimeField
          label={t('notifications.time')}
          value={preference.time}
          onChange={time => setPreference({ ...preference, time })}
        />
      )}
    </>
  );
}
