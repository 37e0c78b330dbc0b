/**
 * Lists the accessibility and layout violations of the current screen. Playwright serialises
 * this function and runs it in the page, so it declares everything that it uses.
 */
export function auditScreen() {
  const MIN_TARGET_SIZE_PT = 44;
  const MIN_CONTRAST_RATIO = 4.5;
  const TOLERANCE_PT = 1;
  const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
  const CONTROLS = ['input', 'textarea', ...CONTROL_ROLES.map(role => `[role=${role}]`)].join();

  const listAncestors = element =>
    element.parentElement ? [...listAncestors(element.parentElement), element.parentElement] : [];

  // A sheet's background is an absolutely positioned first child, not an ancestor of its text.
  function listBackgroundLayers(element) {
    const child = element.firstElementChild;
    const style = child && getComputedStyle(child);
    return style?.position === 'absolute' && style.inset === '0px' ? [element, child] : [element];
  }

  const hasOwnText = element =>
    [...element.childNodes].some(node => node.nodeName === '#text' && node.textContent.trim());

  const getLabel = element => element.ariaLabel ?? element.textContent.trim();

  function blendColor(backdrop, cssColor) {
    const [red, green, blue, alpha = 1] = cssColor.match(/[\d.]+/g).map(Number);
    return [red, green, blue].map((value, index) => value * alpha + backdrop[index] * (1 - alpha));
  }

  // WCAG 2 relative luminance.
  function computeLuminance(color) {
    const [red, green, blue] = color
      .map(value => value / 255)
      .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  function checkRole(element) {
    const isPressable = element.tabIndex === 0 && getComputedStyle(element).cursor === 'pointer';
    return isPressable && !element.role && !element.matches(CONTROLS) && 'no role';
  }

  function checkLabel(element) {
    return element.matches(CONTROLS) && !getLabel(element) && 'no label';
  }

  // VoiceOver cannot reach a control inside another control.
  function checkNesting(element) {
    return element.matches(CONTROLS) && element.parentElement.closest(CONTROLS) && 'nested control';
  }

  function checkTargetSize(element) {
    const { offsetWidth, offsetHeight } = element;
    const isTooSmall = Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE_PT;
    return element.matches(CONTROLS) && isTooSmall && `target ${offsetWidth}x${offsetHeight}`;
  }

  // Only CSS backgrounds are measured, which excludes gradients and the labels inside charts.
  function checkContrast(element) {
    if (!hasOwnText(element) || element.closest('svg, [aria-disabled=true]')) {
      return false;
    }
    const background = [...listAncestors(element), element]
      .flatMap(listBackgroundLayers)
      .map(layer => getComputedStyle(layer).backgroundColor)
      .reduce(blendColor, [255, 255, 255]);
    const foreground = blendColor(background, getComputedStyle(element).color);
    const luminances = [foreground, background].map(computeLuminance);
    const ratio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
    return ratio < MIN_CONTRAST_RATIO && `contrast ${ratio.toFixed(2)}`;
  }

  function checkOverflow(element) {
    if (!hasOwnText(element) && !element.matches(CONTROLS)) {
      return false;
    }
    const { left, right } = element.getBoundingClientRect();
    const overflow = Math.round(Math.max(-left, right - window.innerWidth));
    const isScrollable = ancestor => getComputedStyle(ancestor).overflowX === 'auto';
    return (
      overflow > TOLERANCE_PT &&
      !listAncestors(element).some(isScrollable) &&
      `overflow ${overflow}`
    );
  }

  const checks = [
    checkRole,
    checkLabel,
    checkNesting,
    checkTargetSize,
    checkContrast,
    checkOverflow,
  ];

  return [...document.body.querySelectorAll('*')]
    .filter(element => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .flatMap(element =>
      checks
        .map(check => check(element))
        .filter(Boolean)
        .map(violation => `${violation}: <${element.localName}> ${getLabel(element)}`),
    );
}
