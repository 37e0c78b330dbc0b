import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { billingServices } from './billing';
import { clock } from './clock';
import { coachServices } from './coach';
import { config } from './config';
import { connectionsServices } from './connections';
import { crashReporter } from './crashReporter';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { haptics } from './haptics';
import { network } from './network';
import { playerServices } from './player';
import { push } from './push';
import { tokenStore } from './tokenStore';

export const nativeServices = {
  clock,
  config,
  crashReporter,
  DatePicker,
  files,
  haptics,
  network,
  push,
  SafeAreaProvider,
  SheetTextInput: BottomSheetTextInput,
  storage: AsyncStorage,
  tokenStore,
  ...billingServices,
  ...coachServices,
  ...connectionsServices,
  ...playerServices,
};
