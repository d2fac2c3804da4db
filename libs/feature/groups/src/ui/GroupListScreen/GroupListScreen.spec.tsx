import {
  advanceTime,
  flushPromises,
  getGroupRow,
  launchFivebar,
  launchOnBoard,
  launchOnGroupList,
  pressButton,
  readStoredTables,
  runGroupRowAction,
} from '@fivebar/test/support';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

const RUMMY = { name: 'Rummy', counters: ['Ana', 'Ben'], scores: [4, 9] };
const HEARTS = { name: 'Hearts', counters: ['Chloé'] };
const INCLUDE_HIDDEN = { includeHiddenElements: true };

function getListedGroupNames() {
  return screen
    .queryAllByRole('button', { name: /, updated / })
    .map(
      ({ props }) =>
        (props.accessibilityLabel ?? props['aria-label']).split(', ')[0],
    );
}

function getGroupListQueries(statements) {
  return statements.filter(({ sql }) => /FROM counter_groups ORDER/.test(sql));
}

describe('without groups', () => {
  it('shows the empty state', async () => {
    await launchFivebar();

    expect(screen.getByText('No groups yet')).toBeOnTheScreen();
  });

  it('opens the restore sheet for a picked file', async () => {
    const { documentPicker } = await launchFivebar();
    documentPicker.setPickedFile('not a backup');

    pressButton('Restore a backup');
    await flushPromises();

    expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
  });

  it('stays on the list when the picker is canceled', async () => {
    await launchFivebar();

    pressButton('Restore a backup');
    await flushPromises();

    expect(screen.getByText('No groups yet')).toBeOnTheScreen();
  });
});

describe('a row', () => {
  it('names the group, its leader, its counter count and its updated time', async () => {
    await launchOnGroupList(RUMMY);

    expect(getGroupRow('Rummy')).toHaveAccessibleName(
      'Rummy, Ben leads with 9, 2 counters, updated just now',
    );
  });

  it('shows "0 counters" for a group without counters', async () => {
    await launchOnGroupList({ name: 'Rummy' });

    expect(screen.getByText(/^0 counters/)).toBeOnTheScreen();
  });

  it("opens its group's board", async () => {
    await launchOnGroupList(RUMMY, HEARTS);

    fireEvent.press(getGroupRow('Rummy'));

    expect(
      screen.getByRole('button', { name: 'Ben score 9' }),
    ).toBeOnTheScreen();
  });

  it('reports a group that cannot be read', async () => {
    const { database } = await launchOnGroupList(RUMMY);
    database.failStatements(/FROM counters/);

    fireEvent.press(getGroupRow('Rummy'));

    expect(screen.getByText("Couldn't open that group.")).toBeOnTheScreen();
  });

  it('moves to the top when its group is updated', async () => {
    await launchOnGroupList(RUMMY, HEARTS);
    await advanceTime(1000);
    fireEvent.press(getGroupRow('Rummy'));

    pressButton('Add 1 to Ana');
    pressButton('Back');

    expect(getListedGroupNames()).toEqual(['Rummy', 'Hearts']);
  });

  it('is not rendered when it is far below the screen', async () => {
    const groups = Array.from({ length: 100 }, (_, index) => ({
      name: `Group ${index}`,
    }));

    await launchOnGroupList(...groups);

    expect(getListedGroupNames()).toContain('Group 99');
    expect(getListedGroupNames()).not.toContain('Group 0');
  });
});

describe('Delete', () => {
  it('changes nothing when canceled', async () => {
    const services = await launchOnGroupList(RUMMY);
    const expectedTables = readStoredTables(services);

    runGroupRowAction('Rummy', 'Delete');
    pressButton('Cancel');

    expect(readStoredTables(services)).toEqual(expectedTables);
  });

  it('removes only that row', async () => {
    await launchOnGroupList(RUMMY, HEARTS);

    runGroupRowAction('Rummy', 'Delete');
    pressButton('Delete group');

    expect(getListedGroupNames()).toEqual(['Hearts']);
  });

  it("removes the group's counters and results", async () => {
    const services = await launchOnGroupList({ ...RUMMY, results: [[1, 2]] });

    runGroupRowAction('Rummy', 'Delete');
    pressButton('Delete group');

    expect(readStoredTables(services)).toMatchObject({
      counters: [],
      results: [],
    });
  });

  it('of the last group shows the empty state', async () => {
    await launchOnGroupList(RUMMY);

    runGroupRowAction('Rummy', 'Delete');
    pressButton('Delete group');

    expect(screen.getByText('No groups yet')).toBeOnTheScreen();
  });

  it('keeps the row and says so when the write fails', async () => {
    const { database } = await launchOnGroupList(RUMMY);
    database.failStatements(/^DELETE/);

    runGroupRowAction('Rummy', 'Delete');
    pressButton('Delete group');

    expect(screen.getByText(/Couldn't save that/)).toBeOnTheScreen();
    expect(getListedGroupNames()).toEqual(['Rummy']);
  });
});

describe('below the board', () => {
  it('renders nothing on a launch to the board', async () => {
    await launchOnBoard(RUMMY);

    expect(screen.queryByText('Groups', INCLUDE_HIDDEN)).toBeNull();
  });

  it('queries once, when it is shown again, and not on a score tap', async () => {
    const { database } = await launchOnGroupList(RUMMY);
    fireEvent.press(getGroupRow('Rummy'));
    const statements = database.recordStatements();

    pressButton('Add 1 to Ben');
    expect(getGroupListQueries(statements)).toHaveLength(0);

    pressButton('Back');
    expect(getGroupListQueries(statements)).toHaveLength(1);
  });

  it('shows the new score after Back', async () => {
    await launchOnBoard(RUMMY);

    pressButton('Add 1 to Ben');
    pressButton('Back');

    expect(getGroupRow('Rummy')).toHaveAccessibleName(/Ben leads with 10/);
  });

  it('shows the new score as soon as a back swipe reveals it', async () => {
    await launchOnBoard(RUMMY);
    pressButton('Add 1 to Ben');
    const [listScreen] = screen.UNSAFE_getAllByType(ScreenStackItem);

    act(() => listScreen.props.onWillAppear());

    expect(
      screen.getByText('Ben leads with 10', INCLUDE_HIDDEN),
    ).toBeOnTheScreen();
  });
});

it('refreshes the updated times on return from the background', async () => {
  AppState.addEventListener.mockClear();
  await launchOnGroupList(RUMMY);
  jest.setSystemTime(Date.now() + 5 * 60_000);

  act(() => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
      if (eventName === 'change') listener('active');
    }
  });

  expect(screen.getByText('2 counters · 5 minutes ago')).toBeOnTheScreen();
});
