import Download from 'lucide-react-native/icons/download';
import Gauge from 'lucide-react-native/icons/gauge';
import MonitorPlay from 'lucide-react-native/icons/monitor-play';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useSaveDownloadMutation } from '../../data/downloads';
import { useTheme } from '../../theme';
import { Icon, ListGroup, ListRow, useToast } from '..';

function WorkoutFileRow({ workout, format, icon }) {
  const { t } = useTranslation('connections');
  const { colors } = useTheme();
  const showToast = useToast();
  const [saveDownload, { isLoading }] = useSaveDownloadMutation();

  async function handlePress() {
    const { data, error } = await saveDownload({
      url: `/workouts/${workout.id}/export?format=${format}`,
      fileName: `leadout-${workout.date}-${workout.type}.${format}`,
    });
    if (error) {
      showToast({ tone: 'error', message: error.message });
    } else if (data.isSaved) {
      showToast({ message: t('files.saved') });
    }
  }

  return (
    <ListRow
      icon={icon}
      title={t(`files.${format}.title`)}
      subtitle={t(`files.${format}.description`)}
      trailing={
        isLoading ? (
          <ActivityIndicator color={colors.foregroundMuted} />
        ) : (
          <Icon icon={Download} tone="brand" />
        )
      }
      hasChevron={false}
      isDisabled={isLoading}
      onPress={handlePress}
    />
  );
}

export function WorkoutFileRows({ workout }) {
  const { t } = useTranslation('connections');

  return (
    <ListGroup title={t('files.heading')}>
      <WorkoutFileRow workout={workout} format="fit" icon={Gauge} />
      <WorkoutFileRow workout={workout} format="zwo" icon={MonitorPlay} />
    </ListGroup>
  );
}
