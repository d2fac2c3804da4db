import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from './renderFivebar';

/** Opens the Keypad from the board's card of counterName. */
export function openKeypad(counterName) {
  pressButton(new RegExp(`^${counterName} score `));
}

export function pressDigits(digits) {
  for (const digit of digits) pressButton(digit);
}

export function selectRadio(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
}
