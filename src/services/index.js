import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createBilling } from './billing';
import { bluetooth } from './bluetooth';
import { clock } from './clock';
import { config } from './config';
import { crashReporter } from './crashReporter';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { foregroundService } from './foregroundService';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { createLinks } from './links';
import { network } from './network';
import { push } from './push';
import { rideClock } from './rideClock';
import { speech } from './speech';
import { speechRecognition } from './speechRecognition';
import { tokenStore } from './tokenStore';

export const nativeServices = {
  billing: createBilling(),
  bluetooth,
  clock,
  config,
  crashReporter,
  DatePicker,
  files,
  foregroundService,
  haptics,
  keepAwake,
  links: createLinks(),
  network,
  push,
  rideClock,
  SafeAreaProvider,
  SheetTextInput: BottomSheetTextInput,
  speech,
  speechRecognition,
  storage: AsyncStorage,
  tokenStore,
};
