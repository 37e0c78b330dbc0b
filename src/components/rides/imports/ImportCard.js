import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '../../../theme';
import { Card, IconButton, IconTile, Text, Touchable } from '../..';

/** `children` describe the state of the file or ride named `title`. */
export function ImportCard({ icon, tone, title, onPress, onRemove, children }) {
  const { t } = useTranslation('rides');
  const styles = useStyles(createStyles);

  const Content = onPress ? Touchable : View;

  return (
    <Card variant="outlined" style={styles.card}>
      <Content onPress={onPress} style={styles.content}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.labels}>
          <Text variant="headline" numberOfLines={1} ellipsizeMode="middle">
            {title}
          </Text>
          {children}
        </View>
      </Content>
      {onRemove && (
        <IconButton
          icon={X}
          variant="textMuted"
          accessibilityLabel={t('upload.remove', { title })}
          onPress={onRemove}
          style={styles.removeButton}
        />
      )}
    </Card>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing[12] },
  content: {
    flex: 1,
    minHeight: sizes.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
  },
  labels: { flex: 1, gap: spacing[2] },
  removeButton: { marginRight: -spacing[8] },
});
