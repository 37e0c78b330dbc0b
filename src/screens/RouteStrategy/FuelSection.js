import Droplets from 'lucide-react-native/icons/droplets';
import Wheat from 'lucide-react-native/icons/wheat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconTile, SectionHeader, Stat, Text } from '../../components';
import { useRider } from '../../data/rider';
import { formatNumber, formatQuantity, formatQuantityParts } from '../../format';
import { useStyles } from '../../theme';

function FuelTile({ icon, tone, caption, ...statProps }) {
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.tile}>
      <IconTile icon={icon} tone={tone} />
      <Stat {...statProps} style={styles.stat} />
      <Text variant="captionSmall" tone="muted">
        {caption}
      </Text>
    </Card>
  );
}

export function FuelSection({ fuel }) {
  const { t } = useTranslation('fitness', { keyPrefix: 'route.fuel' });
  const { units } = useRider();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.section}>
      <SectionHeader title={t('title')} />
      <View style={styles.tiles}>
        <FuelTile
          icon={Wheat}
          tone="warning"
          label={t('carbohydrate')}
          value={formatNumber(fuel.carbohydrateGPerHour)}
          unit={t('grams')}
          caption={
            fuel.totalCarbohydrateG > 0
              ? t('totalGrams', { grams: formatNumber(fuel.totalCarbohydrateG) })
              : t('none')
          }
        />
        <FuelTile
          icon={Droplets}
          label={t('fluid')}
          {...formatQuantityParts('volume', fuel.fluidMlPerHour, units)}
          caption={t('total', { amount: formatQuantity('volume', fuel.totalFluidMl, units) })}
        />
      </View>
      <Text variant="caption">{t('advice')}</Text>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  section: { gap: spacing[10], marginTop: spacing[8] },
  tiles: { flexDirection: 'row', gap: spacing.listGap },
  tile: { flex: 1, gap: spacing[2] },
  stat: { marginTop: spacing[8] },
});
