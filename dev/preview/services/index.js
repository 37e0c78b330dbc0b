import AsyncStorage from '@react-native-async-storage/async-storage';
import { TextInput } from 'react-native';

import { createFakeTokenStore } from '../../fakes/tokenStore';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { links } from './links';
import { SafeAreaProvider } from './SafeAreaProvider';

/** Stand-ins for the native services that the phone's dev entry point leaves real. */
export const browserServices = {
  config: { apiUrl: `${window.location.origin}/api` },
  DatePicker,
  files,
  haptics: { trigger() {} },
  links,
  SafeAreaProvider,
  SheetTextInput: TextInput,
  storage: AsyncStorage,
  tokenStore: createFakeTokenStore(AsyncStorage),
};
