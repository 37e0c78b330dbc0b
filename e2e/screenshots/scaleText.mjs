/**
 * Resizes text as the phone's text size setting does, which browsers lack, and returns the
 * animations to cancel afterwards. Runs in the page.
 */
export function scaleText(fontScale) {
  const scaleByElement = new Map();

  // react-native-web omits the props that limit scaling from the DOM, so they are read from React.
  function collectScales(fiber, parentScale) {
    const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? parentScale) : 1;
    scaleByElement.set(fiber.stateNode, scale);
    for (let child = fiber.child; child; child = child.sibling) {
      collectScales(child, scale);
    }
  }

  function computeScaledStyle(element) {
    const scale = scaleByElement.get(element);
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
    };
  }

  const container = document.getElementById('root');
  const fiberKey = Object.keys(container).find(key => key.startsWith('__reactContainer'));
  collectScales(container[fiberKey].stateNode.current, fontScale);

  const elements = [...document.querySelectorAll('[dir=auto], [dir=auto] span')];
  const scaledStyles = elements.map(computeScaledStyle);
  return elements.map((element, index) =>
    element.animate(scaledStyles[index], { fill: 'forwards' }),
  );
}
