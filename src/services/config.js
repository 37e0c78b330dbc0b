import Config from 'react-native-config';

/** Build settings, read from .env. */
export const config = { apiUrl: Config.API_URL };
