import { joinDetails } from '../../../format';
import { i18n } from '../../../i18n';

const t = i18n.getFixedT(null, 'player');

export const getSensorName = ({ name, kind }) => name || t(`kinds.${kind}.name`);

export function formatConnection(connection, valueText) {
  const { status = 'unavailable', supportsErg, batteryPct } = connection ?? {};
  const statusText = t(`sensors.statuses.${status}`);
  if (status !== 'connected') return statusText;
  return joinDetails([
    statusText,
    valueText,
    supportsErg && t('ride.erg'),
    batteryPct !== null && t('sensors.battery', { batteryPct }),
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
