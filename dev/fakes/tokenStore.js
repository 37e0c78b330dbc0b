const TOKEN_KEY = 'dev/keychain';

export function createFakeTokenStore(storage) {
  return {
    getToken: () => storage.getItem(TOKEN_KEY),
    setToken: token => storage.setItem(TOKEN_KEY, token),
    deleteToken: () => storage.removeItem(TOKEN_KEY),
  };
}
