import {
  addSampleGroup,
  getAccessibleNames,
  getButton,
  launchWithData,
  openKeypad,
  pressButton,
  runAccessibilityAction,
} from '@fivebar/test/support';
import { fireEvent, screen } from '@testing-library/react-native';

async function launchQuickValues(quickValues = [5, 10, 25]) {
  const services = await launchWithData((store) => {
    store.actions.saveQuickValues(quickValues);
    addSampleGroup(store, { counters: ['Ana'] });
  });
  openKeypad('Ana');
  pressButton('Edit chips');
  return services;
}

const getField = () => screen.getByLabelText('New quick value');
const getHandle = (value) => getButton(`Reorder ${value}`);

function addValue(text) {
  fireEvent.changeText(getField(), text);
  pressButton('Add');
}

function expectChipsAfterClosing(expectedValues) {
  pressButton('Close');
  expect(getAccessibleNames('button', { name: /^Quick value/ })).toEqual(
    expectedValues.map((value) => `Quick value ${value}`),
  );
}

test('an added value becomes the last chip', async () => {
  await launchQuickValues();
  addValue('7');
  expectChipsAfterClosing([5, 10, 25, 7]);
});

test('adding a value clears the field', async () => {
  await launchQuickValues();
  addValue('7');
  expect(getField()).toHaveDisplayValue('');
});

test('a deleted value loses its chip', async () => {
  await launchQuickValues();
  pressButton('Delete 10');
  expectChipsAfterClosing([5, 25]);
});

test.each([
  ['Move up', [10, 5, 25]],
  ['Move down', [5, 25, 10]],
])('%s on 10 orders the chips as %j', async (actionName, expectedValues) => {
  await launchQuickValues();
  runAccessibilityAction(getHandle(10), actionName);
  expectChipsAfterClosing(expectedValues);
});

test.each([
  [5, 'Move down'],
  [25, 'Move up'],
])('the end value %d offers only %s', async (value, name) => {
  await launchQuickValues();
  expect(getHandle(value).props.accessibilityActions).toEqual([
    { name, label: name },
  ]);
});

test.each([
  ['0', 'Enter a whole number from 1 to 9,999.'],
  ['10000', 'Enter a whole number from 1 to 9,999.'],
  ['2.5', 'Enter a whole number from 1 to 9,999.'],
  ['10', '10 is already a quick value.'],
])(
  'refuses "%s" with the reason and keeps it in the field',
  async (text, reason) => {
    await launchQuickValues();
    addValue(text);
    expect(screen.getByText(reason)).toBeVisible();
    expect(getField()).toHaveDisplayValue(text);
  },
);

test('refuses a thirteenth value with the limit', async () => {
  await launchQuickValues([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
  addValue('13');
  expect(screen.getByText(/up to 12 quick values/)).toBeVisible();
});

test('a failed write keeps the typed value', async () => {
  const { database } = await launchQuickValues();
  database.failStatements(/^INSERT/);
  addValue('7');
  expect(getField()).toHaveDisplayValue('7');
});

test('shows the empty state after the last value is deleted', async () => {
  await launchQuickValues([5]);
  pressButton('Delete 5');
  expect(
    screen.getByRole('heading', { name: 'No quick values yet' }),
  ).toBeVisible();
});
