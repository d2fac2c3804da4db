import type { KeypadMode } from '@fivebar/shared-domain';

const MAX_DIGIT_COUNT = 7;

export interface KeypadInput {
  mode: KeypadMode;
  /** Empty, or a whole number without leading zeros. */
  digits: string;
  /** True only in set mode. */
  isNegative: boolean;
}

export type KeypadAction =
  | { type: 'appendDigit'; digit: string }
  | { type: 'deleteLastCharacter' }
  | { type: 'toggleSign' }
  | { type: 'selectMode'; mode: KeypadMode }
  | { type: 'clearEntry' };

export const INITIAL_INPUT: KeypadInput = {
  mode: 'add',
  digits: '',
  isNegative: false,
};

export function reduceInput(
  input: KeypadInput,
  action: KeypadAction,
): KeypadInput {
  switch (action.type) {
    case 'appendDigit':
      return input.digits.length < MAX_DIGIT_COUNT
        ? { ...input, digits: String(Number(input.digits + action.digit)) }
        : input;
    case 'deleteLastCharacter':
      return input.digits === ''
        ? { ...input, isNegative: false }
        : { ...input, digits: input.digits.slice(0, -1) };
    case 'toggleSign':
      return { ...input, isNegative: !input.isNegative };
    case 'selectMode':
      return {
        ...input,
        mode: action.mode,
        isNegative: action.mode === 'set' && input.isNegative,
      };
    case 'clearEntry':
      return { ...INITIAL_INPUT, mode: input.mode };
  }
}

export function isEntryEmpty({ digits, isNegative }: KeypadInput): boolean {
  return digits === '' && !isNegative;
}

/** Returns the amount to apply, or null for no digits and for 0 outside set mode. */
export function getAmount({
  mode,
  digits,
  isNegative,
}: KeypadInput): number | null {
  if (digits === '') return null;
  const magnitude = Number(digits);
  if (magnitude === 0) return mode === 'set' ? 0 : null;
  return isNegative ? -magnitude : magnitude;
}
