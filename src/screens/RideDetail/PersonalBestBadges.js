import Trophy from 'lucide-react-native/icons/trophy';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components';
import { formatDuration, formatNumber } from '../../format';
import { useServices } from '../../ServicesContext';
import { useStyles } from '../../theme';
import { FTP_TEST_DURATION_S } from './effortLayout';

export function PersonalBestBadges({ ride, isNewRide }) {
  const { t } = useTranslation('rides');
  const { haptics } = useServices();
  const styles = useStyles(createStyles);

  const hasBests = ride.personalBests.length > 0;
  // The FTP prompt already announces the 20-minute best.
  const bests = ride.personalBests.filter(
    best => !ride.ftpPrompt || best.durationS !== FTP_TEST_DURATION_S,
  );

  useEffect(() => {
    if (isNewRide && hasBests) {
      haptics.trigger('success');
    }
  }, [haptics, hasBests, isNewRide]);

  if (bests.length === 0 && !ride.isPowerExcluded) {
    return null;
  }

  return (
    <View style={styles.badges}>
      {ride.isPowerExcluded && <Badge tone="muted" icon={ZapOff} label={t('bests.excluded')} />}
      {bests.map(({ durationS, watts }) => (
        <Badge
          key={durationS}
          tone="warning"
          icon={Trophy}
          label={t('bests.badge', {
            duration: formatDuration(durationS),
            watts: formatNumber(watts),
          })}
        />
      ))}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[6] },
});
