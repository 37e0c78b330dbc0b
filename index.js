import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createStore } from './src/data/store';
import { nativeServices } from './src/services';

const store = createStore(nativeServices);

function Root() {
  return <App services={nativeServices} store={store} />;
}

AppRegistry.registerComponent(appName, () => Root);
