import { View } from 'react-native';

import { useStyles } from '../../theme';

export function Divider({ style }) {
  const styles = useStyles(createStyles);

  return <View style={[styles.line, style]} />;
}

const createStyles = ({ colors }) => ({
  line: { height: 1, backgroundColor: colors.borderDefault },
});
