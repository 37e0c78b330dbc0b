import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../ServicesContext';

/** Keeps the ride recording during a call or while the screen is locked. */
export function useForegroundService(workoutName) {
  const { t } = useTranslation('player');
  const { crashReporter, foregroundService } = useServices();

  useEffect(() => {
    const started = foregroundService
      .start({
        channelName: t('notification.channel'),
        title: workoutName,
        body: t('notification.body'),
      })
      .catch(crashReporter.recordError);
    return () => {
      started.then(foregroundService.stop).catch(crashReporter.recordError);
    };
  }, [crashReporter, foregroundService, t, workoutName]);
}
