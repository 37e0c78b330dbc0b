const VARIANTS = {
  primary: { colorToken: 'brandFill', tone: 'onFill', shadowToken: 'button' },
  secondary: { colorToken: 'backgroundControl', tone: 'default' },
  card: { colorToken: 'backgroundCard', tone: 'default' },
  translucent: { colorToken: 'backgroundTranslucent', tone: 'default' },
  inverse: { colorToken: 'foregroundDefault', tone: 'inverse' },
  destructive: { colorToken: 'errorFill', tone: 'onFill' },
  text: { tone: 'brand' },
  textMuted: { tone: 'muted' },
};

function toDisabledVariant({ colorToken }) {
  return { colorToken: colorToken && 'backgroundControl', tone: 'muted' };
}

/** Returns the surface style and the content tone of a button variant. */
export function getButtonAppearance(theme, variant, isDisabled) {
  const { colorToken, shadowToken, tone } = isDisabled
    ? toDisabledVariant(VARIANTS[variant])
    : VARIANTS[variant];

  return {
    tone,
    isFilled: Boolean(colorToken),
    surfaceStyle: {
      backgroundColor: theme.colors[colorToken],
      boxShadow: theme.shadows[shadowToken],
    },
  };
}
