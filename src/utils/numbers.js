/** Rounds to six decimals, so that 0.1 + 0.1 + 0.1 equals 0.3. */
export function roundAmount(value) {
  // Adding 0 converts -0 to 0.
  return Math.round(value * 1e6) / 1e6 + 0;
}

export function sumAmounts(values) {
  return roundAmount(values.reduce((total, value) => total + value, 0));
}

/** Returns "0.5", "5" or "3000". It omits thousands separators, which read as decimal separators in many regions. */
export function formatNumber(value) {
  return String(roundAmount(value));
}
