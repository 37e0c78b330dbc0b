import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ services, store }) {
  return (
    <AppProviders services={services} store={store}>
      <RootNavigator />
    </AppProviders>
  );
}
