import { screen } from '@testing-library/react-native';

import { createPlayerFakes } from '../dev/fakes/player';
import { PlayerScreen } from '../src/screens/PlayerScreen';
import { advanceTime } from './advanceTime';
import { buildPlayerStep, buildPlayerWorkout } from './builders/player';
import { renderScreen } from './render';

const TRAINER = 'KICKR CORE 5D21';
const WATCH = 'Forerunner 965';

export const waitSeconds = durationS => advanceTime(durationS * 1000);

export async function renderWithButtons(element, options) {
  const view = await renderScreen(element, options);
  async function pressButton(name) {
    await view.user.press(screen.getByRole('button', { name }));
    await waitSeconds(0.5);
  }
  return { ...view, ...view.services, pressButton };
}

/** Opens the player, pairs the fake sensors in `sensorNames` and starts the workout. */
export async function startRide({
  step,
  workout = buildPlayerWorkout({ steps: [buildPlayerStep(step)] }),
  sensorNames = [TRAINER, WATCH],
  availability = 'on',
  ...options
} = {}) {
  const services = createPlayerFakes();
  services.bluetooth.setAvailability(availability);
  const player = await renderWithButtons(<PlayerScreen />, {
    params: { workoutId: workout.id },
    routes: {
      [`GET /workouts/${workout.id}`]: workout,
      'POST /rides': { id: 'ride-1' },
      [`PUT /workouts/${workout.id}/completion`]: workout,
    },
    services,
    ...options,
  });
  await screen.findByRole('button', { name: /^Start/ });
  for (const name of sensorNames) await player.pressButton(`Pair ${name}`);
  await player.pressButton(/^Start/);
  return { ...player, workout };
}
