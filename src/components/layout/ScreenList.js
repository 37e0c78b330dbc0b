import { FlatList } from 'react-native';

import { useStyles } from '../../theme';
import { useRefreshControl } from './useRefreshControl';

/** A virtualised list for a Screen with `isScrollable={false}`. It scrolls from edge to edge. */
export function ScreenList({ onRefresh, style, contentContainerStyle, ...listProps }) {
  const styles = useStyles(createStyles);
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={[styles.list, style]}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...listProps}
    />
  );
}

const createStyles = ({ spacing }) => ({
  list: { flex: 1, marginHorizontal: -spacing.screenInset },
  content: {
    flexGrow: 1,
    gap: spacing.listGap,
    paddingHorizontal: spacing.screenInset,
    paddingBottom: spacing[12],
  },
});
