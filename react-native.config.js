const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_CREDENTIALS_PATHS = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

// Firebase's build steps fail without credentials, so a platform that has none does not link it.
const platforms = Object.fromEntries(
  Object.entries(FIREBASE_CREDENTIALS_PATHS)
    .filter(([, credentialsPath]) => !existsSync(path.join(__dirname, credentialsPath)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
