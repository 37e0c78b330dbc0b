import { useContext } from 'react';
import { FlatList, View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { BottomInsetContext } from './Screen';
import { useRefreshControl } from './useRefreshControl';

/** A virtualised list for a Screen with `isScrollable={false}`. It scrolls from edge to edge. */
export function ScreenList({ onRefresh, style, contentContainerStyle, ...listProps }) {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const bottomInset = useContext(BottomInsetContext);
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <View style={[styles.container, { marginBottom: -bottomInset }, style]}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottomInset + spacing[12] },
          contentContainerStyle,
        ]}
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
  },
});
