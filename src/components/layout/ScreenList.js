import { FlatList, View } from 'react-native';

import { useStyles } from '../../theme';
import { useRefreshControl } from './useRefreshControl';

/** A virtualised list for a Screen with `isScrollable={false}`. It scrolls from edge to edge. */
export function ScreenList({ onRefresh, style, contentContainerStyle, ...listProps }) {
  const styles = useStyles(createStyles);
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <View style={[styles.container, style]}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, contentContainerStyle]}
        {...listProps}
      />
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  container: { flex: 1, marginHorizontal: -spacing.screenInset },
  content: {
    flexGrow: 1,
    gap: spacing.listGap,
    paddingHorizontal: spacing.screenInset,
    paddingBottom: spacing[12],
  },
});
