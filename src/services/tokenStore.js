import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'com.leadout.app.session';

export const tokenStore = {
  async getToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  // The token stays readable while the phone is locked during a ride, and is left out of backups.
  setToken: token =>
    setGenericPassword('accessToken', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),

  deleteToken: () => resetGenericPassword({ service }),
};
