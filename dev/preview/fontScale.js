// react-native-web always reports a fontScale of 1. This listener runs before the app's own.
import { Dimensions } from 'react-native';

let fontScale = 1;

Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = fontScale;
});

/** Sets the fontScale that useWindowDimensions returns. It does not resize any text. */
export function setFontScale(value) {
  fontScale = value;
  window.visualViewport.dispatchEvent(new Event('resize'));
}
