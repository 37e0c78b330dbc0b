/** Each band holds Form from `min` up to the `min` of the band before it. */
export const FORM_BANDS = [
  { key: 'veryFresh', min: 25, tone: 'warning' },
  { key: 'fresh', min: 5, tone: 'success' },
  { key: 'balanced', min: -10, tone: 'success' },
  { key: 'building', min: -30, tone: 'brand' },
  { key: 'overloaded', min: -Infinity, tone: 'error' },
];

export function getFormBand(form) {
  return FORM_BANDS.find(band => Math.round(form) >= band.min);
}
