/**
 * Emulates the phone's text size setting, which browsers lack, and returns the animations to
 * cancel afterwards. Runs in the page.
 */
export function scaleText(fontScale) {
  // react-native-web omits the props that limit scaling from the DOM, so they are read from React.
  function findMaxScale(fiber) {
    if (!fiber) {
      return Infinity;
    }
    const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    return allowFontScaling ? (maxFontSizeMultiplier ?? findMaxScale(fiber.return)) : 1;
  }

  function computeScaledStyle(element) {
    const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'));
    const scale = Math.min(fontScale, findMaxScale(element[fiberKey]));
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
    };
  }

  const elements = [...document.querySelectorAll('[dir=auto], [dir=auto] span')];
  const scaledStyles = elements.map(computeScaledStyle);
  return elements.map((element, index) =>
    element.animate(scaledStyles[index], { fill: 'forwards' }),
  );
}
