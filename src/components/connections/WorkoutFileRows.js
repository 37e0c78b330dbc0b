import Download from 'lucide-react-native/icons/download';
import Gauge from 'lucide-react-native/icons/gauge';
import MonitorPlay from 'lucide-react-native/icons/monitor-play';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../theme';
import { Icon, ListGroup, ListRow, useFileDownload } from '..';

function WorkoutFileRow({ workout, format, icon }) {
  const { t } = useTranslation('connections');
  const { colors } = useTheme();
  const { downloadFile, isLoading } = useFileDownload({
    url: `/workouts/${workout.id}/export?format=${format}`,
    fileName: `leadout-${workout.date}-${workout.type}.${format}`,
    savedMessage: t('files.saved'),
  });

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
      onPress={downloadFile}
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
