import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber } from '../../../format';
import { useStyles } from '../../../theme';
import { ProgressBar, Text } from '../..';
import { joinUnbrokenDetails } from '../rideText';

/** A progress bar while the archive imports, then its counts or the reason that it failed. */
export function ArchiveProgress({ archive }) {
  const { t } = useTranslation('rides');
  const styles = useStyles(createStyles);

  const { status, fileCount, processedCount, outcomeCounts, errorMessage } = archive;
  const progressText = fileCount
    ? t('archive.progress', {
        processed: formatNumber(processedCount),
        total: formatNumber(fileCount),
      })
    : t('archive.opening');
  const countsText = joinUnbrokenDetails(
    Object.entries(outcomeCounts).map(
      ([outcome, count]) =>
        count > 0 && t(`archive.counts.${outcome}`, { count, number: formatNumber(count) }),
    ),
  );

  if (status !== 'importing') {
    return (
      <Text variant="caption" tone={errorMessage ? 'error' : 'muted'}>
        {errorMessage ?? countsText}
      </Text>
    );
  }

  return (
    <View style={styles.container}>
      <Text variant="caption" tone="muted" isTabular>
        {progressText}
      </Text>
      <ProgressBar
        progress={fileCount ? processedCount / fileCount : 0}
        accessibilityLabel={progressText}
      />
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  container: { gap: spacing[6] },
});
