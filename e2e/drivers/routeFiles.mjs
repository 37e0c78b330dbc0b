import { getDateAfterStart } from '../clock.mjs';
import { chooseFile } from './chooseFile.mjs';

const DEGREES_PER_KILOMETRE = 0.008993;

/** Kilometres and altitudes of a 60 km route with two climbs. */
export const TWO_CLIMB_POINTS = [
  [0, 200],
  [10, 220],
  [16, 580],
  [26, 240],
  [40, 260],
  [48, 820],
  [60, 200],
];
export const NO_ELEVATION_POINTS = [[0], [80]];

/** Returns a GPX route through `points`, for a Playwright file chooser. */
export function buildRouteFile(points) {
  const routePoints = points.map(
    ([kilometres, altitude = '']) =>
      `<rtept lat="${46 + kilometres * DEGREES_PER_KILOMETRE}" lon="8"><ele>${altitude}</ele></rtept>`,
  );
  return {
    name: 'route.gpx',
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(`<gpx><rte>${routePoints.join('')}</rte></gpx>`),
  };
}

export async function chooseRouteFile(page, file) {
  await chooseFile(page, 'GPX file', file);
}

/** Opens the Route strategy screen of a new rider's goal event. */
export async function openRouteStrategy({ app, server }, profile) {
  const rider = await server.createRider({ tier: 'premium', ...profile });
  const date = getDateAfterStart(70);
  const plan = await rider.post('/plans', {
    goalEvent: { name: 'Ridge Classic', date, priority: 'A', kind: 'event' },
  });
  await app.open(rider, `/events/${plan.goalEventId}/route`);
  return rider;
}
