import { createTones, darkColors, lightColors, zoneColors } from './colors';
import { motion } from './motion';
import { radii } from './radii';
import { shadows } from './shadows';
import { sizes } from './sizes';
import { spacing } from './spacing';
import { fonts, svgFontWeights, typography } from './typography';

const sharedTokens = { fonts, motion, radii, shadows, sizes, spacing, svgFontWeights, typography };

export const lightTheme = {
  ...sharedTokens,
  isDark: false,
  colors: lightColors,
  tones: createTones(lightColors),
  zoneColors: zoneColors.light,
};

export const darkTheme = {
  ...sharedTokens,
  isDark: true,
  colors: darkColors,
  tones: createTones(darkColors),
  zoneColors: zoneColors.dark,
};
