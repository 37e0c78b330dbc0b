import { getDateAfterStart } from '../clock.mjs';

const DAYS_TO_MONDAY = 3;
const DEFAULT_GOAL_DAY = 110;

/** Returns the operations that set up and use a plan. `day` 0 is the Monday after START_TIME. */
export function createPlanDriver({ page, server }) {
  const getDate = day => getDateAfterStart(DAYS_TO_MONDAY + day);
  const getButton = name => page.getByRole('button', { name, exact: true }).first();
  const setDay = day => server.setTime(`${getDate(day)}T12:00:00Z`);

  async function pressButtons(...names) {
    for (const name of names) {
      await getButton(name).click();
    }
  }

  async function listWorkouts(rider, firstDay, lastDay = firstDay) {
    return (await rider.get(`/workouts?from=${getDate(firstDay)}&to=${getDate(lastDay)}`)).items;
  }

  return {
    getButton,
    getDate,
    listWorkouts,
    pressButtons,
    setDay,

    /** Creates a rider whose plan starts on day 0. A `goalDay` of null is general fitness. */
    async createRider({ goalDay = DEFAULT_GOAL_DAY, ...profile } = {}) {
      await setDay(0);
      const rider = await server.createRider(profile);
      const goalEvent = goalDay && {
        name: 'Three Passes Fondo',
        date: getDate(goalDay),
        kind: 'event',
        priority: 'A',
        discipline: 'gran_fondo',
      };
      await rider.post('/plans', { goalEvent });
      return rider;
    },

    /** Rides each workout of the days as prescribed, and leaves the clock on `lastDay`. */
    async rideWorkouts(rider, firstDay, lastDay) {
      for (let day = firstDay; day <= lastDay; day += 1) {
        await setDay(day);
        for (const { id, date, durationS, weightedPower } of await listWorkouts(rider, day)) {
          const samples = { power: Array(durationS).fill(weightedPower) };
          await rider.post('/rides', {
            source: 'player',
            externalId: id,
            workoutId: id,
            startAt: `${date}T06:00:00Z`,
            durationS,
            samples,
          });
        }
      }
    },

    async pickDate(label, day) {
      await pressButtons(new RegExp(`^${label},`));
      await page.getByLabel(label, { exact: true }).fill(getDate(day));
      await pressButtons(new RegExp(`^${label},`));
    },

    async applyProposal() {
      await pressButtons(/^Apply/);
      await page.getByText('Plan updated').waitFor();
    },
  };
}
