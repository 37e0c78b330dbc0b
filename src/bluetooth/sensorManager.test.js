import { createPlayerFakes } from '../../dev/fakes/player';
import { advanceSeconds, connectSensors, parseHex } from '../../testing/rideSession';
import { CHARACTERISTICS } from './uuids';

const getWatchConnection = sensors => sensors.store.getState().connections.watch;

async function listTrainerReadings(hex) {
  const { bluetooth, sensors } = await connectSensors(['trainer']);
  const readings = [];
  sensors.subscribeToReadings(({ metric, value }) => readings.push([metric, value]));
  bluetooth.sendPacket('trainer', CHARACTERISTICS.indoorBikeData, parseHex(hex));
  return readings;
}

test('a scan identifies the kind of each sensor', async () => {
  const { sensors } = await connectSensors([]);

  sensors.startScan();

  const kinds = sensors.store.getState().discoveredSensors.map(sensor => sensor.kind);
  expect(kinds).toEqual(['trainer', 'watch', 'powerMeter', 'cadenceSensor']);
});

test('reads the battery level on connecting', async () => {
  const { sensors } = await connectSensors(['watch']);

  expect(getWatchConnection(sensors)).toMatchObject({ status: 'connected', batteryPct: 76 });
});

test('marks a dropped sensor as reconnecting', async () => {
  const { bluetooth, sensors } = await connectSensors(['watch']);

  bluetooth.setDeviceMode('watch', 'dropped');
  await advanceSeconds(30);

  expect(getWatchConnection(sensors).status).toBe('reconnecting');
});

test('reconnects when Bluetooth is turned back on', async () => {
  const { bluetooth, sensors } = await connectSensors(['watch']);
  bluetooth.setAvailability('off');
  await advanceSeconds(1);

  bluetooth.setAvailability('on');
  await advanceSeconds(0);

  expect(getWatchConnection(sensors).status).toBe('connected');
});

test('does not reconnect a forgotten sensor', async () => {
  const { bluetooth, sensors } = await connectSensors(['watch']);

  sensors.setPairedSensors([]);
  await advanceSeconds(30);

  expect(bluetooth.isConnected('watch')).toBe(false);
});

test('releases a sensor that connects after it was forgotten', async () => {
  const fakes = createPlayerFakes();
  const { connect } = fakes.bluetooth;
  fakes.bluetooth.connect = deviceId =>
    new Promise(resolve => setTimeout(() => resolve(connect(deviceId)), 1000));
  const { bluetooth, sensors } = await connectSensors(['watch'], fakes);

  sensors.setPairedSensors([]);
  await advanceSeconds(2);

  expect(bluetooth.isConnected('watch')).toBe(false);
});

test('ignores the 0 W that a trainer sends on a second characteristic', async () => {
  const { cyclingPowerMeasurement, indoorBikeData } = CHARACTERISTICS;
  const fakes = createPlayerFakes();
  fakes.bluetooth.peripherals.trainer.values[cyclingPowerMeasurement] = [];
  const { bluetooth, sensors } = await connectSensors(['trainer'], fakes);
  const powers = [];
  sensors.subscribeToReadings(({ value }) => powers.push(value));

  bluetooth.sendPacket('trainer', indoorBikeData, parseHex('4100 C800'));
  bluetooth.sendPacket('trainer', cyclingPowerMeasurement, parseHex('0000 0000'));

  expect(powers).toEqual([200]);
});

test('drops a malformed packet', async () => {
  expect(await listTrainerReadings('4502 9C00 C8')).toEqual([]);
});

test('drops the 0 bpm of a trainer without a strap', async () => {
  expect(await listTrainerReadings('4102 C800 00')).toEqual([['power', 200]]);
});

test('drops an impossible power', async () => {
  expect(await listTrainerReadings('4100 FF7F')).toEqual([]);
});

test('reads slightly negative power as 0 W', async () => {
  expect(await listTrainerReadings('4100 FBFF')).toEqual([['power', 0]]);
});
