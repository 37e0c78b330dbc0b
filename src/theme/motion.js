export const motion = {
  pressScale: 0.97,
  pressMs: 100,
  layoutMs: 250,
  sheetMs: 300,
  chartRevealMs: 400,
  skeletonPulseMs: 1200,
};
