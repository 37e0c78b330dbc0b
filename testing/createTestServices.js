import axios from 'axios';
import { TextInput, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createFakes } from '../dev/fakes';
import { createFakeNetwork } from '../dev/fakes/network';
import { createFakeTokenStore } from '../dev/fakes/tokenStore';
import { createMockLinks } from './createMockLinks';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export function createMemoryStorage() {
  const values = new Map();
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
  };
}

function createMockFiles() {
  return {
    pickFile: jest.fn(async () => null),
    getUploadPart: jest.fn(async file => file.name),
    downloadFile: jest.fn(async ({ fileName }) => ({ status: 200, file: { name: fileName } })),
    saveFile: jest.fn(async () => true),
    deleteFile: jest.fn(async () => {}),
  };
}

export function createTestServices({ transport, isOnline, storage = createMemoryStorage() }) {
  const clock = { now: () => Date.now(), getTimeZone: () => 'UTC' };
  const devServer = axios.create({ adapter: transport.httpAdapter });
  return {
    ...createFakes({ devServer, storage }),
    clock,
    config: { apiUrl: 'https://api.leadout.test' },
    crashReporter: { recordError: jest.fn(), setUserId: jest.fn() },
    DatePicker: props => <View testID="date-picker" {...props} />,
    files: createMockFiles(),
    haptics: { trigger: jest.fn() },
    links: createMockLinks(),
    network: createFakeNetwork(transport, { isOffline: !isOnline }),
    SafeAreaProvider: props => <SafeAreaProvider initialMetrics={WINDOW_METRICS} {...props} />,
    SheetTextInput: TextInput,
    storage,
    tokenStore: createFakeTokenStore(storage),
  };
}
