export const TRAINER = 'KICKR CORE 5D21';
export const WATCH = 'Forerunner 965';

/** Returns the operations that drive the player and its fake sensors. */
export function createPlayerDriver({ page, app, server }) {
  const pressButton = name => page.getByRole('button', { name, exact: true }).click();

  return {
    pressButton,
    fastForward: durationS =>
      app.control(({ rideClock }, value) => rideClock.fastForward(value), durationS),
    overrideRider: values =>
      app.control(({ bluetooth }, value) => bluetooth.overrideRider(value), values),
    setAvailability: availability =>
      app.control(({ bluetooth }, value) => bluetooth.setAvailability(value), availability),
    setDeviceMode: (...args) =>
      app.control(({ bluetooth }, value) => bluetooth.setDeviceMode(...value), args),
    setErgSupport: supportsErg =>
      app.control(({ bluetooth }, value) => bluetooth.setErgSupport(value), supportsErg),
    getTrainerTarget: () =>
      app.control(({ bluetooth }) => bluetooth.peripherals.trainer.targetPowerW),
    listUtterances: () => app.control(({ speech }) => speech.listUtterances()),

    /** Opens the player on a new rider's first planned workout that `isMatch` accepts. */
    async openWorkout({ profile, isMatch = () => true } = {}) {
      const rider = await server.createRiderWithPlan(profile);
      const workout = (await rider.get('/calendar')).workouts.find(isMatch);
      await app.open(rider);
      await app.navigate('Player', { workoutId: workout.id });
      return { rider, workout };
    },

    async openTest(testKind, profile) {
      const rider = await server.createRider(profile);
      await app.open(rider);
      await app.navigate('Player', { testKind });
      return rider;
    },

    async startRide(sensorNames = [TRAINER, WATCH]) {
      for (const name of sensorNames) await pressButton(`Pair ${name}`);
      await pressButton(/^Start (ride|test|session|with)/);
    },

    async skipSteps(count) {
      for (let index = 0; index < count; index += 1) await pressButton('Skip');
    },

    async saveRide() {
      await pressButton('End');
      await pressButton('Save ride');
    },
  };
}
