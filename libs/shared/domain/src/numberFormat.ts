export const MINUS_SIGN = '−';

const numberFormat = new Intl.NumberFormat(undefined, {
  maximumFractionDigits: 1,
});

/** Formats a number in the device's locale, with grouped thousands and a true minus sign. */
export function formatNumber(value: number): string {
  const digits = numberFormat.format(Math.abs(value));
  return value < 0 ? MINUS_SIGN + digits : digits;
}

/** Formats a delta with an explicit sign: "+5", "−5", "0". */
export function formatDelta(delta: number): string {
  return delta > 0 ? `+${formatNumber(delta)}` : formatNumber(delta);
}

/** Formats a count with a noun that takes a regular plural: "1 counter", "2 counters". */
export function formatCount(count: number, singularNoun: string): string {
  const suffix = count === 1 ? '' : 's';
  return `${numberFormat.format(count)} ${singularNoun}${suffix}`;
}
