// The development entry point on a phone: the app on fakes, with Dev controls in the Dev Menu.
import { Suspense, use, useEffect, useState } from 'react';
import { AppRegistry, DevSettings, Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { name as appName } from '../app.json';
import { App } from '../src/App';
import { nativeServices } from '../src/services';
import { darkColors } from '../src/theme/colors';
import { DevControls } from './controls/DevControls';
import { createDevApp } from './createDevApp';

const LOCAL_API_URL = 'http://127.0.0.1:8000';

const pendingDevApp = createDevApp({
  ...nativeServices,
  config: { ...nativeServices.config, apiUrl: nativeServices.config.apiUrl ?? LOCAL_API_URL },
});

function AppWithControls() {
  const devApp = use(pendingDevApp);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => DevSettings.addMenuItem('Dev controls', () => setIsOpen(true)), []);

  return (
    <>
      <App services={devApp.services} store={devApp.store} />
      <Modal visible={isOpen} presentationStyle="pageSheet" onRequestClose={() => setIsOpen(false)}>
        <SafeAreaProvider>
          <SafeAreaView style={styles.controls}>
            <DevControls devApp={devApp} onRestart={() => DevSettings.reload()} />
          </SafeAreaView>
        </SafeAreaProvider>
      </Modal>
    </>
  );
}

function DevRoot() {
  return (
    <Suspense>
      <AppWithControls />
    </Suspense>
  );
}

AppRegistry.registerComponent(appName, () => DevRoot);

const styles = StyleSheet.create({
  controls: { flex: 1, padding: 16, backgroundColor: darkColors.backgroundBase },
});
