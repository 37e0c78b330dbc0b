import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '../../data/useToday';
import { formatDate, toIsoDate } from '../../format';
import { useStyles } from '../../theme';
import { Badge, ProgressBar, Text } from '..';
import { STATUS_APPEARANCES } from './statusAppearance';

function LastSyncText({ syncedAt }) {
  const { t } = useTranslation('connections');
  const isToday = useToday() === toIsoDate(syncedAt);

  return (
    <Text variant="caption" tone="muted">
      {isToday
        ? t('lastSync.today', { time: formatDate(syncedAt, 'time') })
        : t('lastSync.earlier', { date: formatDate(syncedAt) })}
    </Text>
  );
}

function ImportProgress({ doneCount, totalCount }) {
  const { t } = useTranslation('connections');
  const styles = useStyles(createStyles);

  return (
    <View style={styles.progress}>
      <View style={styles.row}>
        <Text variant="caption">{t('importing.label')}</Text>
        <Text variant="caption" tone="muted" isTabular>
          {t('importing.count', { doneCount, totalCount })}
        </Text>
      </View>
      <ProgressBar progress={doneCount / totalCount} accessibilityLabel={t('importing.label')} />
    </View>
  );
}

export function ConnectionDetails({ connection }) {
  const { t } = useTranslation('connections');
  const styles = useStyles(createStyles);

  const { provider, status, errorCode, lastSyncAt, importProgress, pausedUntil } = connection;
  const name = t(`names.${provider}`);
  const problemKey = status === 'expired' ? 'expired' : errorCode;

  return (
    <>
      <View style={styles.row}>
        <Badge label={t(`statuses.${status}`)} {...STATUS_APPEARANCES[status]} />
        {lastSyncAt && <LastSyncText syncedAt={lastSyncAt} />}
      </View>
      {problemKey && <Text variant="caption">{t(`problems.${problemKey}`, { name })}</Text>}
      {importProgress && <ImportProgress {...importProgress} />}
      {pausedUntil && (
        <Text variant="caption" tone="muted">
          {t('importing.paused', { name, time: formatDate(pausedUntil, 'time') })}
        </Text>
      )}
    </>
  );
}

const createStyles = ({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing[8],
  },
  progress: { gap: spacing[6] },
});
