const SPACING_SCALE = [2, 4, 6, 8, 10, 12, 14, 16, 20, 24, 32];

/** Scale steps are keyed by their value in points, as in `spacing[12]`. */
export const spacing = {
  ...Object.fromEntries(SPACING_SCALE.map(step => [step, step])),
  screenInset: 20,
  heroInset: 18,
  cardInset: 16,
  listGap: 8,
};
