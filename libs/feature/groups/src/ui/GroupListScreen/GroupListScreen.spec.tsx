import {
  advanceTime,
  flushPromises,
  getButton,
  getGroupRow,
  INCLUDE_HIDDEN,
  launchFivebar,
  launchOnBoard,
  launchOnGroupList,
  pressButton,
  readStoredTables,
  runAccessibilityAction,
  simulateAppState,
} from '@fivebar/test/support';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

const RUMMY = { name: 'Rummy', counters: ['Ana', 'Ben'], scores: [4, 9] };
const HEARTS = { name: 'Hearts', counters: ['Chloé'] };

function getListedGroupNames() {
  return screen
    .queryAllByRole('button', { name: / counters? · / })
    .map((row) => within(row).getAllByText(/./)[0].props.children);
}

function getGroupListQueries(statements) {
  return statements.filter(({ sql }) => /FROM counter_groups ORDER/.test(sql));
}

describe('without groups', () => {
  test('shows the empty state', async () => {
    await launchFivebar();

    expect(screen.getByText('No groups yet')).toBeOnTheScreen();
  });

  test('opens the restore sheet for a picked file', async () => {
    const { documentPicker } = await launchFivebar();
    documentPicker.setPickedFile('not a backup');

    pressButton('Restore a backup');
    await flushPromises();

    expect(getButton('Close')).toBeOnTheScreen();
  });

  test('stays on the list when the picker is canceled', async () => {
    await launchFivebar();

    pressButton('Restore a backup');
    await flushPromises();

    expect(screen.getByText('No groups yet')).toBeOnTheScreen();
  });
});

describe('a row', () => {
  test('names the group, its leader, its counter count and its updated time', async () => {
    await launchOnGroupList(RUMMY);

    expect(getGroupRow('Rummy')).toHaveAccessibleName(
      /^Rummy ?Ben leads with 9 ?2 counters · just now/,
    );
  });

  test('shows "0 counters" for a group without counters', async () => {
    await launchOnGroupList({ name: 'Rummy' });

    expect(screen.getByText(/^0 counters/)).toBeOnTheScreen();
  });

  test("opens its group's board", async () => {
    await launchOnGroupList(RUMMY, HEARTS);

    fireEvent.press(getGroupRow('Rummy'));

    expect(getButton('Ben score 9')).toBeOnTheScreen();
  });

  test('reports a group that cannot be read', async () => {
    const { database } = await launchOnGroupList(RUMMY);
    database.failStatements(/FROM counters/);

    fireEvent.press(getGroupRow('Rummy'));

    expect(screen.getByText("Couldn't open that group.")).toBeOnTheScreen();
  });

  test('moves to the top when its group is updated', async () => {
    await launchOnGroupList(RUMMY, HEARTS);
    await advanceTime(1000);
    fireEvent.press(getGroupRow('Rummy'));

    pressButton('Add 1 to Ana');
    pressButton('Back');

    expect(getListedGroupNames()).toEqual(['Rummy', 'Hearts']);
  });

  test('is not rendered when it is far below the screen', async () => {
    const groups = Array.from({ length: 100 }, (_, index) => ({
      name: `Group ${index}`,
    }));

    await launchOnGroupList(...groups);

    expect(getListedGroupNames()).toContain('Group 99');
    expect(getListedGroupNames()).not.toContain('Group 0');
  });
});

describe('Delete', () => {
  test('changes nothing when canceled', async () => {
    const services = await launchOnGroupList(RUMMY);
    const expectedTables = readStoredTables(services);

    runAccessibilityAction(getGroupRow('Rummy'), 'Delete');
    pressButton('Cancel');

    expect(readStoredTables(services)).toEqual(expectedTables);
  });

  test('removes only that row', async () => {
    await launchOnGroupList(RUMMY, HEARTS);

    runAccessibilityAction(getGroupRow('Rummy'), 'Delete');
    pressButton('Delete group');

    expect(getListedGroupNames()).toEqual(['Hearts']);
  });

  test("removes the group's counters and results", async () => {
    const services = await launchOnGroupList({ ...RUMMY, results: [[1, 2]] });

    runAccessibilityAction(getGroupRow('Rummy'), 'Delete');
    pressButton('Delete group');

    expect(readStoredTables(services)).toMatchObject({
      counters: [],
      results: [],
    });
  });

  test('of the last group shows the empty state', async () => {
    await launchOnGroupList(RUMMY);

    runAccessibilityAction(getGroupRow('Rummy'), 'Delete');
    pressButton('Delete group');

    expect(screen.getByText('No groups yet')).toBeOnTheScreen();
  });

  test('keeps the row and says so when the write fails', async () => {
    const { database } = await launchOnGroupList(RUMMY);
    database.failStatements(/^DELETE/);

    runAccessibilityAction(getGroupRow('Rummy'), 'Delete');
    pressButton('Delete group');

    expect(screen.getByText(/Couldn't save that/)).toBeOnTheScreen();
    expect(getListedGroupNames()).toEqual(['Rummy']);
  });
});

describe('below the board', () => {
  test('renders nothing on a launch to the board', async () => {
    await launchOnBoard(RUMMY);

    expect(screen.queryByText('Groups', INCLUDE_HIDDEN)).toBeNull();
  });

  test.each([
    [0, ['Add 1 to Ben']],
    [1, ['Add 1 to Ben', 'Add 1 to Ben', 'Back']],
  ])(
    'runs %i group queries for the presses %j',
    async (expectedCount, buttonNames) => {
      const { database } = await launchOnGroupList(RUMMY);
      fireEvent.press(getGroupRow('Rummy'));
      const statements = database.recordStatements();

      buttonNames.forEach(pressButton);

      expect(getGroupListQueries(statements)).toHaveLength(expectedCount);
    },
  );

  test('shows the new score after Back', async () => {
    await launchOnBoard(RUMMY);

    pressButton('Add 1 to Ben');
    pressButton('Back');

    expect(getGroupRow('Rummy')).toHaveAccessibleName(/Ben leads with 10/);
  });

  test('shows the new score as soon as a back swipe reveals it', async () => {
    await launchOnBoard(RUMMY);
    pressButton('Add 1 to Ben');
    const [listScreen] = screen.UNSAFE_getAllByType(ScreenStackItem);

    act(() => listScreen.props.onWillAppear());

    expect(
      screen.getByText('Ben leads with 10', INCLUDE_HIDDEN),
    ).toBeOnTheScreen();
  });
});

test('refreshes the updated times on return from the background', async () => {
  const returnToForeground = simulateAppState();
  await launchOnGroupList(RUMMY);
  jest.setSystemTime(Date.now() + 5 * 60_000);

  returnToForeground();

  expect(screen.getByText('2 counters · 5 minutes ago')).toBeOnTheScreen();
});
