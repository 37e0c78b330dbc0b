import { createObservableState } from '../../../src/observableState';
import { createFakeBluetooth } from './bluetooth';
import { createFakeRideClock } from './rideClock';

function createFakeSpeech() {
  const store = createObservableState({ utterances: [] });
  const listUtterances = () => store.getState().utterances;

  return {
    speak: async text => store.updateState({ utterances: [...listUtterances(), text] }),
    stop: async () => {},
    store,
    listUtterances,
  };
}

export function createPlayerFakes() {
  const rideClock = createFakeRideClock();
  const keepAwake = {
    isActive: false,
    activate: () => (keepAwake.isActive = true),
    deactivate: () => (keepAwake.isActive = false),
  };
  const foregroundService = {
    isRunning: false,
    start: async () => (foregroundService.isRunning = true),
    stop: async () => (foregroundService.isRunning = false),
  };

  return {
    bluetooth: createFakeBluetooth(rideClock),
    foregroundService,
    keepAwake,
    rideClock,
    speech: createFakeSpeech(),
  };
}
