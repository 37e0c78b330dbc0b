import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Overline, Text, Touchable, useOpenLink } from '../../components';
import { useStyles } from '../../theme';

function Source({ title, url }) {
  const openLink = useOpenLink();
  const styles = useStyles(createStyles);

  const Container = url ? Touchable : View;
  const linkProps = url && { role: 'link', onPress: () => openLink(url) };

  return (
    <Container style={styles.source} {...linkProps}>
      <Text variant="caption" tone="muted" style={styles.title}>
        {title}
      </Text>
      {url && <Icon icon={ArrowUpRight} size={16} tone="brand" />}
    </Container>
  );
}

export function SourceList({ sources }) {
  const { t } = useTranslation('coach');
  const styles = useStyles(createStyles);

  return (
    <View style={styles.list}>
      <Overline icon={BookOpen}>{t('message.sources', { count: sources.length })}</Overline>
      {sources.map(source => (
        <Source key={source.title} {...source} />
      ))}
    </View>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  // The negative margin offsets the links' touch height.
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing[12],
    marginVertical: -spacing[8],
  },
  source: {
    maxWidth: '100%',
    minHeight: sizes.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[4],
  },
  title: { flexShrink: 1 },
});
