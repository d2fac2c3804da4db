import {
  fillField,
  getButton,
  launchOnBoard,
  pressButton,
  readStoredCounters,
} from '@fivebar/test/support';
import { screen } from '@testing-library/react-native';

async function launchWithList(text) {
  const services = await launchOnBoard({ counters: ['Ana'] });
  pressButton('Add a counter');
  pressButton('Add several');
  fillField('Counter names', text);
  return services;
}

test('counts the names while typing', async () => {
  await launchWithList('Ben\n\nCy\n');
  expect(screen.getByText('2 counters')).toBeVisible();
});

test('Save appends the names with the next colors', async () => {
  const services = await launchWithList(' Ben \r\n\r\nCy\r\n');
  pressButton('Save');
  expect(readStoredCounters(services)).toMatchObject([
    { name: 'Ana', colorHex: '#FF6B5E' },
    { name: 'Ben', colorHex: '#FFC83D' },
    { name: 'Cy', colorHex: '#4FD08A' },
  ]);
});

test('Save returns to the board, not to the Counter editor', async () => {
  await launchWithList('Ben');
  pressButton('Save');
  expect(getButton('Ben score 0')).toBeVisible();
});

test('an overlong line is named and nothing is added', async () => {
  const services = await launchWithList(`Ben\n${'x'.repeat(31)}`);
  pressButton('Save');
  expect(screen.getByText(/^Line 2, .* is too long/)).toBeVisible();
  expect(readStoredCounters(services)).toHaveLength(1);
});

test('an empty list is refused with the reason', async () => {
  await launchWithList('\n \n');
  pressButton('Save');
  expect(screen.getByText('Enter at least one name.')).toBeVisible();
});

test('a failed write keeps the list', async () => {
  const { database } = await launchWithList('Ben\nCy');
  database.failStatements(/INSERT INTO counters/);
  pressButton('Save');
  expect(screen.getByLabelText('Counter names')).toHaveDisplayValue('Ben\nCy');
});

test('Close asks before discarding the list', async () => {
  await launchWithList('Ben');
  pressButton('Close');
  expect(screen.getByText('Discard changes?')).toBeVisible();
});

test('starts with the name typed in the Counter editor', async () => {
  await launchOnBoard({});
  pressButton('Add a counter');
  fillField('Counter name', 'Ben');
  pressButton('Add several');
  expect(screen.getByLabelText('Counter names')).toHaveDisplayValue('Ben');
});
