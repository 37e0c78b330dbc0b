import { TurboModuleRegistry } from 'react-native';

const DISABLED_REPORTER = { recordError() {}, setUserId() {} };

function createCrashlyticsReporter() {
  // Not an import, because the package fails to load without its native module.
  const { getCrashlytics, recordError, setUserId } = require('@react-native-firebase/crashlytics');
  // This call also installs the handlers for fatal errors and unhandled rejections.
  const crashlytics = getCrashlytics();
  return {
    recordError: error => recordError(crashlytics, error),
    setUserId: userId => setUserId(crashlytics, userId ?? ''),
  };
}

// react-native.config.js links Firebase only into builds that have its credentials.
const isFirebaseLinked = TurboModuleRegistry.get('NativeRNFBTurboApp') != null;

export const crashReporter = isFirebaseLinked ? createCrashlyticsReporter() : DISABLED_REPORTER;
