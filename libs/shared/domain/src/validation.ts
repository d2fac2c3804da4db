import {
  MAX_COUNTER_COUNT,
  MAX_QUICK_VALUE,
  MAX_QUICK_VALUE_COUNT,
  MAX_SCORE,
  MIN_SCORE,
} from './limits';
import { formatNumber, MINUS_SIGN } from './numberFormat';
import { getNameLength, normalizeName } from './text';

/** The parsed value, or the reason for refusing it in words for the user. */
export type Validation<Value> =
  | { isValid: true; value: Value; error?: undefined }
  | { isValid: false; error: string };

// Spaces and invisible format characters, such as the zero-width space.
const BLANK_PATTERN = /^[\p{Z}\p{Cf}]*$/u;
const INTEGER_PATTERN = /^[+-]?\d+$/;

export function acceptValue<Value>(value: Value): Validation<Value> {
  return { isValid: true, value };
}

export function refuseValue(error: string): Validation<never> {
  return { isValid: false, error };
}

export function isBlankName(text: string): boolean {
  return BLANK_PATTERN.test(normalizeName(text));
}

export function validateName(
  text: string,
  maxLength: number,
): Validation<string> {
  if (isBlankName(text)) return refuseValue('Enter a name.');
  if (getNameLength(text) > maxLength) {
    return refuseValue(`Use ${formatNumber(maxLength)} characters or fewer.`);
  }
  return acceptValue(normalizeName(text));
}

function validateInteger(
  text: string,
  min: number,
  max: number,
): Validation<number> {
  const asciiText = text.trim().replace(MINUS_SIGN, '-');
  // Adding 0 turns -0 into 0.
  const value = Number(asciiText) + 0;
  return INTEGER_PATTERN.test(asciiText) && value >= min && value <= max
    ? acceptValue(value)
    : refuseValue(
        `Enter a whole number from ${formatNumber(min)} to ${formatNumber(max)}.`,
      );
}

export function validateScore(text: string): Validation<number> {
  return validateInteger(text, MIN_SCORE, MAX_SCORE);
}

export function validateQuickValue(
  text: string,
  quickValues: readonly number[],
): Validation<number> {
  if (quickValues.length >= MAX_QUICK_VALUE_COUNT) {
    return refuseValue(
      `You can have up to ${formatNumber(MAX_QUICK_VALUE_COUNT)} quick values. Delete one first.`,
    );
  }
  const validation = validateInteger(text, 1, MAX_QUICK_VALUE);
  if (validation.isValid && quickValues.includes(validation.value)) {
    return refuseValue(
      `${formatNumber(validation.value)} is already a quick value.`,
    );
  }
  return validation;
}

/** counterCount includes the counters about to be added. */
export function validateCounterCount(counterCount: number): Validation<number> {
  return counterCount <= MAX_COUNTER_COUNT
    ? acceptValue(counterCount)
    : refuseValue(
        `A group can have up to ${formatNumber(MAX_COUNTER_COUNT)} counters.`,
      );
}
