import { fileURLToPath } from 'node:url';

import { START_TIME } from '../clock.mjs';
import { chooseFile } from './chooseFile.mjs';

/** Real recordings hold GPS tracks, so they are kept beside the repository and can be absent. */
export const getRealRidePath = name =>
  fileURLToPath(new URL(`../../../shared/rides/${name}`, import.meta.url));

function buildTrackPoint(startMs, { power, hr, cadence, altitude = 400 }, index) {
  const extensions = Object.entries({ power, hr, cad: cadence, atemp: 14 })
    .filter(([, value]) => value !== undefined)
    .map(([tag, value]) => `<${tag}>${Math.round(value)}</${tag}>`);
  return (
    `<trkpt lat="${47 + index * 0.000078}" lon="8"><ele>${altitude}</ele>` +
    `<time>${new Date(startMs + index * 1000).toISOString()}</time>` +
    `<extensions>${extensions.join('')}</extensions></trkpt>`
  );
}

/** Returns a GPX file of 1 Hz `samples` that ends at START_TIME, for a file chooser. */
export function buildGpxFile(samples, { name = '', sport = 'cycling' } = {}) {
  const startMs = START_TIME.getTime() - samples.length * 1000;
  const points = samples.map((sample, index) => buildTrackPoint(startMs, sample, index));
  const track = `<name>${name}</name><type>${sport}</type><trkseg>${points.join('')}</trkseg>`;
  return {
    name: `${sport}.gpx`,
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(`<gpx><trk>${track}</trk></gpx>`),
  };
}

export const buildSteadyHour = (sample, options) => buildGpxFile(Array(3600).fill(sample), options);

/** Imports a path or a built file from the Rides screen. */
export async function importFile(page, file) {
  await page.getByRole('button', { name: 'Add rides' }).click();
  await chooseFile(page, 'zip export', file);
}

/** Returns the Ride Detail figure that has `label`. */
export const getStat = (page, label) =>
  page.getByText(label, { exact: true }).filter({ visible: true }).locator('..');
