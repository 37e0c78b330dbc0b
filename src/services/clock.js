import { getTimeZone } from 'react-native-localize';

export const clock = { now: Date.now, getTimeZone };
