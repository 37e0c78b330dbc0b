import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../theme';
import { Divider } from '../layout/Divider';
import { Text } from '../text/Text';

/** Groups rows in one card, with dividers between them. */
export function ListGroup({ title, footnote, style, children }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.group, style]}>
      {title && (
        <Text role="heading" variant="overline" tone="muted">
          {title}
        </Text>
      )}
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote && (
        <Text variant="caption" tone="muted">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  group: { gap: spacing[8] },
  card: { borderRadius: radii.card, backgroundColor: colors.backgroundCard },
  divider: { marginLeft: spacing.cardInset, marginRight: spacing[12] },
});
