import { ScrollView } from 'react-native';

import { useStyles } from '../../theme';

/** Scrolls a placeholder that replaces the list of a Screen with `isScrollable={false}`. */
export function PlaceholderScrollView({ children }) {
  const styles = useStyles(createStyles);

  return (
    <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const createStyles = ({ spacing }) => ({
  scrollView: { marginHorizontal: -spacing.screenInset },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.screenInset,
    paddingTop: spacing[8],
    paddingBottom: spacing[16],
  },
});
