import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components';
import { getRangeAppearance } from './rangeAppearance';

export function RangeIcon({ metric, rangeStatus, size, style }) {
  const { t } = useTranslation('player');

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t(`metrics.${metric}.${rangeStatus}`)}
      style={style}
    >
      <Icon {...getRangeAppearance(rangeStatus)} size={size} strokeWidth={3.25} />
    </View>
  );
}
