import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ services, store }) {
  return (
    <AppProviders services={services} store={store}>
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
