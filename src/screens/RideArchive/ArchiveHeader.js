import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ActionButton, Chip, ConfirmSheet, Text } from '../../components';
import { ArchiveProgress } from '../../components/rides/imports/ArchiveProgress';
import { useDeleteRideArchiveMutation } from '../../data/rideArchives';
import { useStyles } from '../../theme';

/** The archive's progress, and chips that filter its files. A null `outcome` shows them all. */
export function ArchiveHeader({ archive, outcome, onFilter }) {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const [deleteArchive, { isLoading, error }] = useDeleteRideArchiveMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const outcomes = Object.keys(archive.outcomeCounts).filter(key => archive.outcomeCounts[key] > 0);

  const handleStop = async () => {
    const result = await deleteArchive(archive.id);
    if (!result.error) {
      navigation.goBack();
    }
  };

  return (
    <View style={styles.container}>
      <Text role="heading" variant="title2">
        {archive.name}
      </Text>
      <ArchiveProgress archive={archive} />
      {archive.status === 'importing' && (
        <ActionButton
          variant="secondary"
          size="medium"
          label={t('archive.stop')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {outcomes.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.filterBar}
          contentContainerStyle={styles.filters}
        >
          {[null, ...outcomes].map(option => (
            <Chip
              key={option ?? 'all'}
              label={t(`archive.outcomes.${option ?? 'all'}`)}
              isSelected={option === outcome}
              onPress={() => onFilter(option)}
            />
          ))}
        </ScrollView>
      )}
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('archive.stopTitle')}
        message={t('archive.stopMessage')}
        confirmLabel={t('archive.stop')}
        onConfirm={handleStop}
        isLoading={isLoading}
        errorMessage={error?.message}
      />
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  container: { gap: spacing[10], paddingBottom: spacing[8] },
  filterBar: { marginHorizontal: -spacing.screenInset },
  filters: { gap: spacing[8], paddingHorizontal: spacing.screenInset },
});
