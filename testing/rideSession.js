import { createPlayerFakes } from '../dev/fakes/player';
import { SensorManager } from '../src/bluetooth/sensorManager';
import { createRecording } from '../src/player/recording';
import { createRecordingStorage } from '../src/player/recordingStorage';
import { RideSession } from '../src/player/rideSession';
import { buildPlayerWorkout } from './builders/player';
import { createMemoryStorage } from './createTestServices';

export const advanceSeconds = durationS => jest.advanceTimersByTimeAsync(durationS * 1000);

export const parseHex = hex => Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));

/** Connects a SensorManager to the fake devices in `deviceIds`. */
export async function connectSensors(deviceIds, fakes = createPlayerFakes()) {
  const { bluetooth, rideClock } = fakes;
  const sensors = new SensorManager({ bluetooth, clock: rideClock });
  const pairedSensors = deviceIds.map(id => ({
    id,
    name: bluetooth.peripherals[id].name,
    kind: id,
  }));
  sensors.setPairedSensors(pairedSensors);
  sensors.open();
  await advanceSeconds(0);
  return { bluetooth, rideClock, sensors, pairedSensors, trainer: bluetooth.peripherals.trainer };
}

/** Starts a RideSession on fake devices, without React. */
export async function startSession({
  steps,
  workout = buildPlayerWorkout({ steps }),
  recording = createRecording('ride-1', workout),
  deviceIds = ['trainer', 'watch'],
  storage = createMemoryStorage(),
  rider = {},
  settings,
} = {}) {
  const devices = await connectSensors(deviceIds);
  const { bluetooth, pairedSensors, rideClock, sensors } = devices;
  const recordingStorage = createRecordingStorage(storage, 'recordings/');
  const session = new RideSession({ recording, recordingStorage, sensors, clock: rideClock });
  const cues = [];
  bluetooth.overrideRider(rider);
  session.open({ onCue: cue => cues.push(cue) });
  session.applySettings({ isErgEnabled: true, powerSourceId: null, pairedSensors, ...settings });
  session.start(new Date().toISOString());
  return {
    ...devices,
    session,
    recording,
    recordingStorage,
    storage,
    cues,
    getState: session.store.getState,
  };
}
