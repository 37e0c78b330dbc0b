import { TRAINER, WATCH } from '../drivers/createPlayerDriver.mjs';
import { test, WITH_LANDSCAPE } from './fixtures.mjs';

const isSecondInterval = step =>
  step.role === 'work' && step.repeatIndex === 2 && step.zoneIndex > 2 && step.durationS >= 180;

async function openIntervals(player, profile) {
  const { workout } = await player.openWorkout({
    profile: { tier: 'premium', ...profile },
    isMatch: ({ steps }) => steps.some(isSecondInterval),
  });
  return workout.steps.slice(0, workout.steps.findIndex(isSecondInterval));
}

async function rideIntervals(player, profile, sensorNames) {
  const earlierSteps = await openIntervals(player, profile);
  await player.startRide(sensorNames);
  await player.skipSteps(earlierSteps.length);
  await player.fastForward(106);
}

test('player pairing', async ({ player, capture }) => {
  await openIntervals(player);
  await capture('player-scanning');
  for (const name of [TRAINER, WATCH, 'Assioma 41877']) await player.pressButton(`Pair ${name}`);
  await capture('player-paired');
  await player.setAvailability('denied');
  await capture('player-setup-denied');
});

test('player in power mode', async ({ app, player, capture }) => {
  await rideIntervals(player);
  await player.overrideRider({ cadence: 78 });
  await player.fastForward(4);
  await capture('player', WITH_LANDSCAPE);
  await player.setDeviceMode('watch', 'silent');
  await player.overrideRider({ power: 180 });
  await player.pressButton('Raise intensity');
  await player.fastForward(10);
  await capture('player-watch-silent', WITH_LANDSCAPE);
  await player.pressButton(/^Sensors/);
  await capture('player-sensors');
  await player.pressButton('Done');
  await player.setAvailability('denied');
  await capture('player-denied', WITH_LANDSCAPE);
  await player.pressButton('Pause');
  await player.pressButton('End');
  await capture('player-end');
  await app.restart();
  await capture('player-recovery');
});

test('player in heart rate mode', async ({ player, capture }) => {
  await rideIntervals(player, { ftpW: null }, [WATCH]);
  await player.pressButton('Pause');
  await capture('player-heart-rate-paused');
});

test('player in RPE mode with ERG', async ({ app, player, capture }) => {
  await rideIntervals(player, { preferredTargetMode: 'rpe' });
  await capture('player-rpe-erg', WITH_LANDSCAPE);
  await player.overrideRider({ cadence: 30 });
  await player.fastForward(10);
  await capture('player-erg-eased');
  await player.setDeviceMode('trainer', 'dropped');
  await player.fastForward(10);
  await capture('player-trainer-dropped');
  await app.setOffline(true);
  await player.saveRide();
  await capture('player-saved-offline');
});

test('player strength session', async ({ player, capture }) => {
  await player.openWorkout({
    profile: { strengthEnabled: true },
    isMatch: ({ type }) => type === 'strength',
  });
  await capture('player-strength-setup');
  await player.startRide([]);
  await player.skipSteps(3);
  await capture('player-strength', WITH_LANDSCAPE);
});

test('player ramp test', async ({ app, player, capture }) => {
  await player.openTest('ramp');
  await player.startRide();
  await player.skipSteps(1);
  await player.fastForward(960);
  await capture('player-ramp');
  await player.saveRide();
  await capture('player-ramp-result');
  await app.restart();
  await capture('player-pending-result');
});

test('player threshold heart rate test', async ({ player, capture }) => {
  await player.openTest('threshold_hr', { ftpW: null, thrHr: null });
  await player.startRide();
  await player.fastForward(1000);
  await capture('player-rpe', WITH_LANDSCAPE);
  await player.saveRide();
  await capture('player-no-result');
});
