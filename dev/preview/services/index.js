import { TextInput } from 'react-native';

import { createFakeTokenStore } from '../../fakes/tokenStore';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { links } from './links';
import { SafeAreaProvider } from './SafeAreaProvider';
import { storage } from './storage';

/** Stand-ins for the native services that the phone's dev entry point leaves real. */
export const browserServices = {
  config: { apiUrl: `${window.location.origin}/api` },
  DatePicker,
  files,
  haptics: { trigger() {} },
  links,
  SafeAreaProvider,
  SheetTextInput: TextInput,
  storage,
  tokenStore: createFakeTokenStore(storage),
};
