import { fireEvent, screen } from '@testing-library/react-native';

export function typeIntoField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Returns the stored name, emoji and color of all counters, oldest first. */
export function readStoredCounters({ database }) {
  return database.executeSql(
    'SELECT name, emoji, colorHex FROM counters ORDER BY createdAt, position',
  );
}
