import { createPlayerFakes } from '../../dev/fakes/player';
import { advanceSeconds, connectSensors, parseHex } from '../../testing/rideSession';
import { CHARACTERISTICS } from './uuids';

async function connectTrainer(values = {}) {
  const fakes = createPlayerFakes();
  const { trainer } = fakes.bluetooth.peripherals;
  for (const [name, hex] of Object.entries(values))
    trainer.values[CHARACTERISTICS[name]] = parseHex(hex);
  const executeCommand = jest.spyOn(trainer, 'executeCommand');
  const devices = await connectSensors(['trainer'], fakes);

  return {
    ...devices,
    executeCommand,
    getConnection: () => devices.sensors.store.getState().connections.trainer,
    listCommands: () =>
      executeCommand.mock.calls.map(([bytes]) => Buffer.from(bytes).toString('hex')),
    async setTarget(watts) {
      devices.sensors.setTargetPower(watts);
      await advanceSeconds(0);
    },
  };
}

test('requests control and starts before the first target', async () => {
  const { listCommands, setTarget } = await connectTrainer();

  await setTarget(250);

  expect(listCommands()).toEqual(['00', '07', '05fa00']);
});

test('sends only the latest of the targets set while a command is pending', async () => {
  const { listCommands, setTarget } = await connectTrainer();

  await Promise.all([100, 150, 250].map(setTarget));

  expect(listCommands()).toEqual(['00', '07', '05fa00']);
});

test.each([
  [10, 25],
  [253, 255],
  [900, 400],
])('fits a target of %i W to the supported range as %i W', async (requestedW, expectedW) => {
  const { setTarget, trainer } = await connectTrainer({ supportedPowerRange: '1900 9001 0500' });

  await setTarget(requestedW);

  expect(trainer.targetPowerW).toBe(expectedW);
});

test('sends nothing to a trainer that does not advertise target power', async () => {
  const { getConnection, listCommands, setTarget } = await connectTrainer({
    machineFeature: '02400000 04000000',
  });

  await setTarget(250);

  expect(getConnection().supportsErg).toBe(false);
  expect(listCommands()).toEqual([]);
});

test('clears a target by simulating a flat road', async () => {
  const { listCommands, setTarget } = await connectTrainer();
  await setTarget(250);

  await setTarget(null);

  expect(listCommands().at(-1)).toBe('11000000002833');
});

test('clears a target by easing and resetting a trainer without simulation', async () => {
  const { listCommands, setTarget } = await connectTrainer({ machineFeature: '02440000 08000000' });
  await setTarget(250);

  await setTarget(null);

  expect(listCommands().slice(-2)).toEqual(['053200', '01']);
});

test('resends the target after a reconnection', async () => {
  const { bluetooth, setTarget, trainer } = await connectTrainer();
  await setTarget(250);
  bluetooth.setDeviceMode('trainer', 'dropped');
  await advanceSeconds(5);

  bluetooth.setDeviceMode('trainer', 'sending');
  await advanceSeconds(2);

  expect(trainer.targetPowerW).toBe(250);
});

test('acquires control again after losing it', async () => {
  const { bluetooth, setTarget, trainer } = await connectTrainer();
  await setTarget(250);
  trainer.resetState();
  bluetooth.sendPacket('trainer', CHARACTERISTICS.machineStatus, parseHex('FF'));

  await setTarget(250);

  expect(trainer.targetPowerW).toBe(250);
});

test('retries a command that gets no response', async () => {
  const { executeCommand, setTarget, trainer } = await connectTrainer();
  executeCommand.mockReturnValueOnce(null);

  await setTarget(250);
  await advanceSeconds(5);

  expect(trainer.targetPowerW).toBe(250);
});

test('reports a fault when the trainer keeps refusing control', async () => {
  const { executeCommand, getConnection, setTarget } = await connectTrainer();
  executeCommand.mockReturnValue(parseHex('80 00 05'));

  await setTarget(250);
  await advanceSeconds(2);

  expect(getConnection().hasErgFault).toBe(true);
});

test('eases the trainer before disconnecting', async () => {
  const { bluetooth, sensors, setTarget, trainer } = await connectTrainer();
  await setTarget(250);

  sensors.close();
  await advanceSeconds(0);

  expect(trainer.targetPowerW).toBe(50);
  expect(bluetooth.isConnected('trainer')).toBe(false);
});

test('acquires control again after losing it while a target was pending', async () => {
  const { bluetooth, executeCommand, setTarget, trainer } = await connectTrainer();
  await setTarget(200);
  executeCommand.mockImplementationOnce(() => {
    trainer.resetState();
    bluetooth.sendPacket('trainer', CHARACTERISTICS.machineStatus, parseHex('FF'));
    return parseHex('80 05 01');
  });
  await setTarget(250);

  await setTarget(250);

  expect(trainer.targetPowerW).toBe(250);
});

test('acquires control again after a target is not permitted', async () => {
  const { executeCommand, listCommands, setTarget } = await connectTrainer();
  await setTarget(200);
  executeCommand.mockClear().mockReturnValueOnce(parseHex('80 05 05'));

  await setTarget(250);
  await advanceSeconds(2);

  expect(listCommands()).toEqual(['05fa00', '00', '07', '05fa00']);
});

test('ignores a timeout of the previous connection', async () => {
  const { bluetooth, executeCommand, getConnection, setTarget } = await connectTrainer();
  executeCommand.mockReturnValueOnce(null).mockReturnValueOnce(null);
  await setTarget(250);
  await advanceSeconds(5);

  await bluetooth.disconnect('trainer');
  await advanceSeconds(5);

  expect(getConnection()).toMatchObject({ status: 'connected', hasErgFault: false });
});

test.each([
  ['all zeros', '0000 0000 0000'],
  ['truncated', '1900 D007'],
])('controls a trainer whose power range is %s', async (_, supportedPowerRange) => {
  const { setTarget, trainer } = await connectTrainer({ supportedPowerRange });

  await setTarget(250);

  expect(trainer.targetPowerW).toBe(250);
});

test('connects without ERG to a trainer whose features are truncated', async () => {
  const { getConnection } = await connectTrainer({ machineFeature: '02440000' });

  expect(getConnection()).toMatchObject({ status: 'connected', supportsErg: false });
});
