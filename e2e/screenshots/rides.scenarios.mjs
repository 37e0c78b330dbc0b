import { millisecondsInDay } from 'date-fns/constants';
import { pick } from 'lodash-es';

import { START_TIME } from '../clock.mjs';
import { buildGpxFile, importFile } from '../drivers/rideFiles.mjs';
import { buildTallViewports, expect, test } from './fixtures.mjs';

const FULL_PAGE = buildTallViewports(2500);
const CHANNELS_BY_CAPTURE = { 'ride-heart-rate': ['altitude', 'hr'], 'ride-unrated': ['altitude'] };
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6].map(weekday => ({ weekday, maxMinutes: 90 }));
// Minutes and watts.
const THRESHOLD_RIDE = [
  [5, 120],
  [10, 170],
  [20, 272],
  [10, 115],
  [20, 251],
  [12, 118],
];

function buildSamples(segments) {
  let hr = 100;
  return segments
    .flatMap(([minutes, watts]) => Array(Math.round(minutes * 60)).fill(watts))
    .map((watts, second) => {
      const power = watts + 9 * Math.sin(second / 23) + 14 * Math.sin(second / 3.7);
      hr += (85 + power * 0.32 - hr) / 40;
      const altitude = 400 + 60 * Math.sin(second / 420) + 12 * Math.sin(second / 95);
      return { power, hr, altitude, cadence: 78 + power / 20 };
    });
}

async function addEarlierRides(rider) {
  const rides = [
    { name: 'Endurance', durationS: 3600, samples: { heartRate: Array(3600).fill(128) } },
    { name: 'Valley CC club ride to the coast and back', durationS: 9660 },
    {
      name: 'Sprints',
      durationS: 3600,
      samples: { power: Array(3600).fill(235).fill(500, 0, 90) },
    },
  ];
  for (const [index, ride] of rides.entries()) {
    const startAt = new Date(START_TIME.getTime() - (index + 1) * 4 * millisecondsInDay);
    await rider.post('/rides', { source: 'player', externalId: ride.name, startAt, ...ride });
  }
}

test('ride detail', async ({ page, app, server, capture }) => {
  const rider = await server.createRider({ tier: 'premium' });
  await addEarlierRides(rider);
  await app.open(rider, '/rides');
  await importFile(page, buildGpxFile(buildSamples(THRESHOLD_RIDE), { name: 'Threshold 2 × 20' }));
  await page.getByRole('radio', { name: '8, Very hard' }).click();
  await capture('ride-detail-full', FULL_PAGE);
  await page.getByRole('heading', { name: 'Threshold' }).evaluate(title => title.scrollIntoView());
  await capture('ride-detail');

  await page.getByRole('button', { name: 'More options' }).click();
  await capture('ride-menu');
  await page.getByRole('button', { name: 'Rename ride' }).click();
  await capture('ride-rename');
});

test('ride with a workout', async ({ page, app, server, capture }) => {
  const rider = await server.createRiderWithPlan({ availability: EVERY_DAY });
  const { workouts } = await rider.get('/plan-overview');
  const workout = workouts.find(({ steps }) => steps.some(step => step.repeatCount > 1));
  await server.setTime(`${workout.date}T18:00Z`);
  const power = buildSamples(
    workout.steps.map((step, index) => [step.durationS / 60, step.height * (265 - index * 3.5)]),
  ).map(sample => sample.power);
  const ride = await rider.post('/rides', {
    source: 'player',
    externalId: 'workout',
    workoutId: workout.id,
    startAt: `${workout.date}T12:00Z`,
    durationS: power.length,
    samples: { power },
  });
  await app.open(rider, `/rides/${ride.id}`);
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Unlink from workout' }).click();
  await expect(page.getByText('Plan vs actual')).toBeHidden();
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Link to a workout' }).click();
  await capture('ride-link');

  await page.getByRole('button', { name: workout.name }).click();
  await expect(page.getByText('Plan vs actual')).toBeVisible();
  await capture('ride-intervals', FULL_PAGE);
});

for (const [name, channels] of Object.entries(CHANNELS_BY_CAPTURE)) {
  test(`ride with only ${channels.join(' and ')}`, async ({ page, app, server, capture }) => {
    const samples = buildSamples(THRESHOLD_RIDE).map(sample => pick(sample, channels));
    await app.open(await server.createRider({ units: 'imperial' }), '/rides');
    await importFile(page, buildGpxFile(samples));
    await expect(page.getByText('Drag to explore')).toBeVisible();
    await capture(name, buildTallViewports(1500));
  });
}

test('ride list and imports', async ({ page, app, server, capture }) => {
  const rider = await server.createRider();
  await app.open(rider, '/rides');
  await capture('rides-empty');

  await addEarlierRides(rider);
  await importFile(page, buildGpxFile(buildSamples([[5, 200]]), { sport: 'running' }));
  await importFile(page, 'e2e/files/export.zip');
  await page.getByText('2 rides imported').click();
  await capture('ride-archive');

  await page.getByRole('button', { name: 'Back' }).click();
  await capture('rides');
  await page.getByRole('button', { name: 'Add rides' }).click();
  await capture('rides-add');
});

test('manual ride while offline', async ({ page, app, server, capture }) => {
  await app.open(await server.createRider({ units: 'imperial' }), '/rides');
  await app.navigate('ManualRide');
  await page.getByRole('radio', { name: '4, Steady' }).click();
  await capture('ride-manual');

  await page.getByRole('textbox', { name: 'Distance' }).fill('17.5');
  await app.setOffline(true);
  await page.getByRole('button', { name: 'Save ride' }).click();
  await capture('ride-unsent');

  await app.setOffline(false);
  await expect(page.getByText('Load from your rating')).toBeVisible();
  await capture('ride-rated');
});
