import { useTranslation } from 'react-i18next';

import { useConnectedCount, useConnections } from '../../data/connections';
import { Badge } from '..';
import { STATUS_APPEARANCES } from './statusAppearance';

const PROBLEM_STATUSES = ['expired', 'error'];

/** Shows the most serious problem, or else the number of connected platforms. */
export function ConnectionsBadge() {
  const { t } = useTranslation('connections');
  const statuses = useConnections().map(connection => connection.status);
  const count = useConnectedCount();

  const problem = PROBLEM_STATUSES.find(status => statuses.includes(status));

  if (problem) {
    return <Badge label={t(`statuses.${problem}`)} {...STATUS_APPEARANCES[problem]} />;
  }
  if (count === 0) {
    return null;
  }
  return <Badge label={t('connectedCount', { count })} {...STATUS_APPEARANCES.connected} />;
}
