import { joinDetails } from '../../../format';
import { i18n } from '../../../i18n';

const t = i18n.getFixedT(null, 'player');

export const getSensorName = ({ name, kind }) => name || t(`kinds.${kind}.name`);

export function formatConnection(connection) {
  if (!connection) return t('sensors.statuses.unavailable');
  const { status, supportsErg, batteryPct } = connection;
  const isConnected = status === 'connected';
  return joinDetails([
    t(`sensors.statuses.${status}`),
    isConnected && supportsErg && t('ride.erg'),
    isConnected && batteryPct !== null && t('sensors.battery', { batteryPct }),
  ]);
}

export function describeHeartRateLoss({ silentKind, fallbackKind }) {
  return {
    title: t('alerts.heartRateLost.title', { kind: silentKind }),
    message: fallbackKind
      ? t('alerts.heartRateLost.fallback', { kind: fallbackKind })
      : t('alerts.heartRateLost.noFallback'),
  };
}
