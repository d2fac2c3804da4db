import { screen } from '@testing-library/react-native';
import { pressButton } from './controls';

/** Returns the mounted cards in display order, each as "Ana score 3". */
export function getCardLabels() {
  return screen
    .queryAllByLabelText(/ score −?[\d,]+$/)
    .map(({ props }) => props['aria-label']);
}

export function tapPlus(counterName, tapCount = 1) {
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
    pressButton(`Add 1 to ${counterName}`);
  }
}

export function selectBoardMenuRow(label) {
  pressButton('Menu');
  pressButton(label);
}

/** Opens the Keypad from the board's card of counterName. */
export function openKeypad(counterName) {
  pressButton(new RegExp(`^${counterName} score `));
}

export function pressDigits(digits) {
  for (const digit of digits) pressButton(digit);
}
