/** Storage keys with this prefix belong to the signed-in rider and are deleted with the account. */
export const RIDER_KEY_PREFIX = 'rider/';

export async function clearRiderStorage(storage) {
  const riderKeys = (await storage.getAllKeys()).filter(key => key.startsWith(RIDER_KEY_PREFIX));
  await Promise.all(riderKeys.map(key => storage.removeItem(key)));
}
