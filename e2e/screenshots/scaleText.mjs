/**
 * Emulates the phone's text size setting, which browsers lack, and returns the animations to
 * cancel afterwards. Runs in the page.
 */
export function scaleText({ fontScale, maxFontSize }) {
  const textStyles = [...document.querySelectorAll('[dir], [dir] span, input, textarea')].map(
    element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    },
  );

  return textStyles.map(({ element, fontSize, lineHeight }) => {
    const scale = Math.max(1, Math.min(fontScale, maxFontSize / fontSize));
    return element.animate(
      {
        fontSize: `${fontSize * scale}px`,
        lineHeight: lineHeight ? `${lineHeight * scale}px` : 'normal',
      },
      { fill: 'forwards' },
    );
  });
}
