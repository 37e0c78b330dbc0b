import { secondsInMinute } from 'date-fns/constants';

import { formatDuration } from '../../format';
import { i18n } from '../../i18n';

export function formatAvailableMinutes(minutes) {
  return minutes === 0 ? i18n.t('availability.rest') : formatDuration(minutes * secondsInMinute);
}
