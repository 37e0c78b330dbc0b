import { Platform } from 'react-native';
import { checkMultiple, PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';

const ANDROID_12_API_LEVEL = 31;

function listPermissions() {
  if (Platform.OS === 'ios') return [PERMISSIONS.IOS.BLUETOOTH];
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [PERMISSIONS.ANDROID.BLUETOOTH_SCAN, PERMISSIONS.ANDROID.BLUETOOTH_CONNECT]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION];
}

export const requestBluetoothPermission = () => requestMultiple(listPermissions());

export async function hasBluetoothPermission() {
  const statuses = await checkMultiple(listPermissions());
  return Object.values(statuses).every(status => status === RESULTS.GRANTED);
}
