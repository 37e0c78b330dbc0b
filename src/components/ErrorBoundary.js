import { NavigationContext } from '@react-navigation/native';
import { Component, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ServicesContext } from '../ServicesContext';
import { useStyles } from '../theme';
import { ErrorPlaceholder } from './feedback/ScreenPlaceholder';
import { StackHeader } from './layout/StackHeader';
import { useScreenInsets } from './layout/useScreenInsets';

// Not a Screen, because the outermost boundary has no navigator around it.
function CrashPlaceholder({ onRetry }) {
  const { t } = useTranslation('app');
  const navigation = useContext(NavigationContext);
  const styles = useStyles(createStyles);
  const insets = useScreenInsets();

  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      {navigation?.canGoBack() && <StackHeader />}
      <ErrorPlaceholder title={t('crash.title')} message={t('crash.message')} onRetry={onRetry} />
    </ScrollView>
  );
}

/** Reports a rendering error of its children, and offers to mount them again. */
export class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.context.crashReporter.recordError(error);
  }

  render() {
    if (this.state.hasError) {
      return <CrashPlaceholder onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

const createStyles = ({ colors, spacing }) => ({
  screen: { backgroundColor: colors.backgroundBase },
  content: { flexGrow: 1, paddingHorizontal: spacing.screenInset },
});
