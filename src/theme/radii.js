export const radii = {
  chartRow: 2,
  chart: 6,
  control: 12,
  card: 16,
  hero: 24,
  sheet: 28,
  full: 999,
};
