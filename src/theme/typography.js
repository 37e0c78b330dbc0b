// Android resolves a font by file name and iOS by PostScript name; in assets/fonts they are equal.
// Select a weight through fontFamily: with fontWeight, Android falls back to the system font.
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

/** On iOS, react-native-svg ignores the weight in a font's name, so SVG text also sets this. */
export const svgFontWeights = {
  [fonts.regular]: '400',
  [fonts.medium]: '500',
  [fonts.semiBold]: '600',
  [fonts.bold]: '700',
  [fonts.extraBold]: '800',
};

function createTextStyle(fontFamily, fontSize, lineHeight, letterSpacing) {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const typography = {
  // iOS clips digits when lineHeight is below fontSize, so the margin produces the 136 pt line.
  playerPrimary: { ...createTextStyle(fonts.extraBold, 144, 144, -4), marginVertical: -4 },
  playerTimer: createTextStyle(fonts.extraBold, 88, 92, -2.5),
  playerSecondary: createTextStyle(fonts.extraBold, 60, 66, -1.5),
  display: createTextStyle(fonts.extraBold, 40, 42, -1.2),
  title1: createTextStyle(fonts.extraBold, 28, 32, -0.6),
  numericMedium: createTextStyle(fonts.extraBold, 24, 28, -0.5),
  title2: createTextStyle(fonts.extraBold, 20, 26, -0.3),
  buttonLabel: createTextStyle(fonts.bold, 16, 20, -0.15),
  bodyLarge: createTextStyle(fonts.regular, 16, 24, -0.2),
  headline: createTextStyle(fonts.bold, 15, 20, -0.25),
  body: createTextStyle(fonts.regular, 15, 22, -0.15),
  caption: createTextStyle(fonts.medium, 13, 18, -0.1),
  captionSmall: createTextStyle(fonts.semiBold, 11, 14, 0),
  overline: { ...createTextStyle(fonts.bold, 11, 14, 0.7), textTransform: 'uppercase' },
};
