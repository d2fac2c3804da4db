import {
  applyDelta,
  formatNumber,
  getKeypadDelta,
  MINUS_SIGN,
  type KeypadMode,
} from '@fivebar/shared-domain';
import { getAmount, type KeypadInput } from './keypadInput';

const MAX_EQUATION_LENGTH = 22;

const OPERATORS: Record<KeypadMode, string> = {
  add: '+',
  subtract: MINUS_SIGN,
  set: '=',
};

export function formatQuickValue(mode: KeypadMode, value: number): string {
  return OPERATORS[mode] + formatNumber(value);
}

/** Formats the entry with its sign. An entry without digits is formatted as 0. */
export function formatEntry({ mode, digits, isNegative }: KeypadInput): string {
  const magnitude = formatNumber(Number(digits));
  if (mode !== 'set') return OPERATORS[mode] + magnitude;
  return isNegative ? MINUS_SIGN + magnitude : magnitude;
}

/**
 * Describes the effect of input on currentValue, which is totalScore or one round's part of it.
 * The score limits apply to totalScore.
 */
export function getPreview(
  input: KeypadInput,
  currentValue: number,
  totalScore: number,
): { text: string; isClamped: boolean } {
  const { mode } = input;
  const amount = getAmount(input);
  const before = formatNumber(currentValue);
  if (amount === null) return { text: `Score: ${before}`, isClamped: false };

  const requestedDelta = getKeypadDelta(mode, amount, currentValue);
  const { delta, isClamped } = applyDelta(totalScore, requestedDelta);
  const after = formatNumber(currentValue + delta);
  const equation = `${before} ${OPERATORS[mode]} ${formatNumber(amount)} = ${after}`;
  // A longer equation would leave no room for the counter's name.
  const hasEquation = mode !== 'set' && equation.length <= MAX_EQUATION_LENGTH;
  return { text: hasEquation ? equation : `${before} → ${after}`, isClamped };
}
