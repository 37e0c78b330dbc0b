const MINUS_SIGN = '−';
const MISSING_VALUE = '–';

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
// "1,200" and "1.200" mean 1200 in some countries and 1.2 in others.
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}\.\d{3}$/;
const THOUSANDS_BOUNDARY_PATTERN = /\B(?=(\d{3})+$)/g;

function formatWithSign(value, decimals, positiveSign) {
  if (!Number.isFinite(value)) {
    return MISSING_VALUE;
  }
  const magnitude = Math.abs(value).toFixed(decimals);
  const digits = magnitude.replace(/^\d+/, whole => whole.replace(THOUSANDS_BOUNDARY_PATTERN, ','));
  if (Number(magnitude) === 0) {
    return digits;
  }
  return `${value < 0 ? MINUS_SIGN : positiveSign}${digits}`;
}

/** Returns "2,250" or "−2", or a dash when `value` is missing. */
export function formatNumber(value, decimals = 0) {
  return formatWithSign(value, decimals, '');
}

/** Returns "+10" or "−2". A value that rounds to zero has no sign. */
export function formatSigned(value, decimals = 0) {
  return formatWithSign(value, decimals, '+');
}

/** Returns "275–295", or one number when both ends round to it. */
export function formatRange(low, high) {
  const lowText = formatNumber(low);
  const highText = formatNumber(high);
  return lowText === highText ? lowText : `${lowText}–${highText}`;
}

/**
 * Parses a number with a decimal point or comma.
 * Returns null for blank text, and NaN for invalid or ambiguous text.
 */
export function parseDecimal(text) {
  const normalized = text.trim().replace(',', '.').replace(MINUS_SIGN, '-');
  if (normalized === '') {
    return null;
  }
  return DECIMAL_PATTERN.test(normalized) && !AMBIGUOUS_PATTERN.test(normalized)
    ? Number(normalized)
    : NaN;
}
