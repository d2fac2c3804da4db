import { fireEvent, screen } from '@testing-library/react-native';

export function selectSegment(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

/** Returns the accessible names of the matching elements, in rendering order. */
export function getAccessibleNames(role, options = {}) {
  return screen
    .queryAllByRole(role, options)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}
