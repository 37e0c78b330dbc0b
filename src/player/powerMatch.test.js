import { times } from 'lodash-es';

import { createPowerMatch } from './powerMatch';

function convertAfterSamples({ displayedW, trainerW, durationS = 300 }) {
  const powerMatch = createPowerMatch();
  times(durationS, () => powerMatch.addSample(displayedW, trainerW));
  return powerMatch.convertTarget(200);
}

test.each([
  ['lowers the target for a meter that reads 5% high', 210, 190],
  ['raises the target for a meter that reads 5% low', 190, 211],
  ['raises the target by at most 15%', 150, 230],
  ['lowers the target by at most 15%', 250, 170],
])('%s', (_, displayedW, expectedW) => {
  expect(convertAfterSamples({ displayedW, trainerW: 200 })).toBe(expectedW);
});

test.each([
  ['a meter with one dead pedal', { displayedW: 100, trainerW: 200 }],
  ['a trainer that sends no power', { displayedW: 200, trainerW: null }],
  ['a dropout of both sensors', { displayedW: null, trainerW: null }],
  ['soft pedalling', { displayedW: 48, trainerW: 40 }],
  ['a difference of a few seconds', { displayedW: 240, trainerW: 200, durationS: 5 }],
])('keeps the target after %s', (_, samples) => {
  expect(convertAfterSamples(samples)).toBe(200);
});
