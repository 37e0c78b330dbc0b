import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  DENSE_MAX_FONT_SCALE,
  GradientFill,
  Icon,
  Text,
  Touchable,
  useIsNarrowScreen,
} from '../../components';
import { EmptyCard } from '../../components/fitness/EmptyCard';
import { useToday } from '../../data/useToday';
import {
  countDaysBetween,
  formatDate,
  formatDuration,
  formatNumber,
  formatSpokenDuration,
} from '../../format';
import { useStyles, useTheme } from '../../theme';

const MAX_BAR_HEIGHT = 128;
const NEW_BEST_DAYS = 14;

function BestBar({ best, maxWatts }) {
  const { t } = useTranslation('fitness');
  const navigation = useNavigation();
  const today = useToday();
  const { colors, zoneColors } = useTheme();
  const styles = useStyles(createStyles);
  const isNarrowScreen = useIsNarrowScreen();

  const isNew = countDaysBetween(best.date, today) < NEW_BEST_DAYS;
  const watts = formatNumber(best.watts);
  const summary = t('bests.summary', {
    context: isNew ? 'new' : undefined,
    watts,
    duration: formatSpokenDuration(best.durationS),
    date: formatDate(best.date, 'full'),
  });

  return (
    <Touchable
      accessibilityLabel={summary}
      onPress={() => navigation.navigate('RideDetail', { rideId: best.rideId })}
      style={styles.column}
    >
      <View style={styles.value}>
        {isNew && <Icon icon={Trophy} size={13} tone="warning" />}
        <Text
          variant={isNarrowScreen ? 'caption' : 'headline'}
          weight="bold"
          tone={isNew ? 'warning' : 'default'}
        >
          {watts}
        </Text>
      </View>
      <View style={[styles.bar, { height: (best.watts / maxWatts) * MAX_BAR_HEIGHT }]}>
        {isNew ? (
          <GradientFill color={zoneColors[3]} />
        ) : (
          <GradientFill color={zoneColors[1]} bottomColor={colors.brandFill} />
        )}
      </View>
      <Text
        variant="captionSmall"
        maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
        tone="muted"
        align="center"
      >
        {formatDuration(best.durationS)}
      </Text>
    </Touchable>
  );
}

export function BestsCard({ bests }) {
  const { t } = useTranslation('fitness');
  const styles = useStyles(createStyles);

  const maxWatts = Math.max(...bests.map(best => best.watts));

  if (bests.length === 0) {
    return <EmptyCard icon={Trophy} title={t('bests.emptyTitle')} message={t('bests.empty')} />;
  }
  return (
    <Card style={styles.card}>
      <Text variant="caption" tone="muted">
        {t('bests.caption')}
      </Text>
      <View style={styles.columns}>
        {bests.map(best => (
          <BestBar key={best.durationS} best={best} maxWatts={maxWatts} />
        ))}
      </View>
    </Card>
  );
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing[6] },
  columns: { flexDirection: 'row', gap: spacing[6] },
  column: { flex: 1, justifyContent: 'flex-end', gap: spacing[6] },
  value: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing[2] },
  bar: { borderRadius: spacing[8], overflow: 'hidden' },
});
