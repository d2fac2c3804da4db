import {
  fillField,
  getGroupRow,
  launchOnGroupList,
  pressButton,
  readStoredTables,
} from '@fivebar/test/support';
import { fireEvent, screen } from '@testing-library/react-native';

async function launchOnGroupMenu() {
  const services = await launchOnGroupList({
    name: 'Rummy',
    counters: ['Ana'],
    scores: [4],
  });
  fireEvent(getGroupRow('Rummy'), 'longPress');
  return services;
}

test('Rename edits the group and returns to the list', async () => {
  await launchOnGroupMenu();

  pressButton('Rename');
  fillField('Group name', 'Gin');
  pressButton('Save');

  expect(getGroupRow('Gin')).toBeOnTheScreen();
});

test("Duplicate group opens the copy's board", async () => {
  await launchOnGroupMenu();

  pressButton('Duplicate group');

  expect(screen.getByRole('heading', { name: 'Rummy copy' })).toBeOnTheScreen();
});

test('Back from the copy returns to the list', async () => {
  await launchOnGroupMenu();

  pressButton('Duplicate group');
  pressButton('Back');

  expect(getGroupRow('Rummy copy')).toBeOnTheScreen();
});

test('Delete asks before it deletes', async () => {
  const services = await launchOnGroupMenu();

  pressButton('Delete');

  expect(screen.getByText('Delete Rummy?')).toBeOnTheScreen();
  expect(readStoredTables(services).counter_groups).toHaveLength(1);
});

test('a confirmed Delete closes the menu', async () => {
  await launchOnGroupMenu();

  pressButton('Delete');
  pressButton('Delete group');

  expect(screen.getByText('No groups yet')).toBeOnTheScreen();
});
