/** Values for the `boxShadow` style. */
export const shadows = {
  button: '0px 6px 18px rgba(36, 80, 224, 0.33)',
  hero: '0px 10px 24px rgba(16, 20, 32, 0.15)',
  segment: '0px 1px 4px rgba(16, 20, 32, 0.14)',
};
