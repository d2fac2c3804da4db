import { act, fireEvent, screen } from '@testing-library/react-native';

/** Query options that also match elements hidden from screen readers. */
export const INCLUDE_HIDDEN = { includeHiddenElements: true };

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function getOption(name) {
  return screen.getByRole('radio', { name });
}

/** Returns the accessible names of the matching elements, in rendering order. */
export function getAccessibleNames(role, options = {}) {
  return screen
    .queryAllByRole(role, options)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

export function pressButton(name) {
  fireEvent.press(getButton(name));
}

/** Delivers both presses before React renders the effect of the first. */
export function pressButtonTwice(name) {
  const button = getButton(name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function selectOption(name) {
  fireEvent.press(getOption(name));
}

export function toggleSwitch(name) {
  fireEvent.press(screen.getByRole('switch', { name }));
}

export function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function runAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}
