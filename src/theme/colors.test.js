import { darkTheme, lightTheme } from './themes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const TEXT_TONES = ['default', 'muted', 'brand', 'success', 'warning', 'error'];
const SURFACES = [
  'backgroundBase',
  'backgroundCard',
  'backgroundControl',
  'backgroundSheet',
  'backgroundRaised',
];

// Relative luminance and contrast ratio, as WCAG 2 defines them.
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastTones(tones, background) {
  return TEXT_TONES.filter(
    tone => computeContrast(tones[tone].foreground, background) < MIN_TEXT_CONTRAST,
  );
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_, { colors, tones }) => {
  test.each(SURFACES)('every text tone reaches 4.5:1 on %s', surface => {
    expect(findLowContrastTones(tones, colors[surface])).toEqual([]);
  });

  test.each(['backgroundHero', 'backgroundTabBar'])('dark tones reach 4.5:1 on %s', surface => {
    expect(findLowContrastTones(darkTheme.tones, colors[surface])).toEqual([]);
  });

  test.each(Object.keys(tones))('the %s tone reaches 4.5:1 on its own background', tone => {
    const { foreground, background } = tones[tone];

    expect(computeContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('the label of a destructive button reaches 4.5:1', () => {
    const contrast = computeContrast(colors.foregroundOnFill, colors.errorFill);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('the border of a text field reaches 3:1', () => {
    const contrast = computeContrast(colors.borderInput, colors.backgroundBase);

    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});
