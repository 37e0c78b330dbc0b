import { View } from 'react-native';

import { useStyles } from '../../theme';
import { Headline, RichText } from './RichText';

/** The headline and the sentence that open a screen. Both take the markup of RichText. */
export function Introduction({ title, message, style }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.container, style]}>
      <Headline>{title}</Headline>
      <RichText tone="muted">{message}</RichText>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  container: { gap: spacing[8] },
});
