const QUANTITY_PATTERN =
  /\d h \d\d\b|\d (?:h|min|s|W|bpm|rpm|g|kg|lb|km|mi|m|ft)\b|Load \d|\d × \d/g;
export const NO_BREAK_SPACE = '\u00A0';

/** Keeps each quantity in `text`, such as "1 h 40", "250 W" or "5 × 4", on one line. */
export function preventUnitBreaks(text) {
  return text.replace(QUANTITY_PATTERN, quantity => quantity.replaceAll(' ', NO_BREAK_SPACE));
}
