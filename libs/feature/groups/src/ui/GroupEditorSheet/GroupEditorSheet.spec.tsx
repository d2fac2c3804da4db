import {
  fillField,
  getButton,
  getGroupRow,
  launchFivebar,
  launchOnBoard,
  launchOnGroupList,
  pressButton,
  pressButtonTwice,
  readStoredScores,
  readStoredTables,
  runAccessibilityAction,
  selectBoardMenuRow,
  selectOption,
  toggleSwitch,
} from '@fivebar/test/support';
import { fireEvent, screen } from '@testing-library/react-native';

function readStoredGroups(services) {
  return readStoredTables(services).counter_groups;
}

async function launchOnNewGroup(groupName = 'Rummy') {
  const services = await launchFivebar();
  pressButton('Create group');
  fillField('Group name', groupName);
  return services;
}

async function launchOnStoredGroup(sampleGroup = {}) {
  const services = await launchOnBoard({
    counters: ['Ana', 'Ben'],
    ...sampleGroup,
  });
  selectBoardMenuRow('Edit group');
  return services;
}

describe('a new group', () => {
  test('starts with the name focused', async () => {
    await launchOnGroupList({ name: 'Hearts' });

    pressButton('New group');

    expect(screen.getByLabelText('Group name')).toHaveProp('autoFocus', true);
  });

  test('opens on its board', async () => {
    await launchOnNewGroup();

    pressButton('Save');

    expect(getButton('Add a counter')).toBeOnTheScreen();
  });

  test('is on the list after Back', async () => {
    await launchOnNewGroup();

    pressButton('Save');
    pressButton('Back');

    expect(getGroupRow('Rummy')).toHaveAccessibleName(/0 counters/);
  });

  test("is saved by the keyboard's return key", async () => {
    const services = await launchOnNewGroup();

    fireEvent(screen.getByLabelText('Group name'), 'submitEditing');

    expect(readStoredGroups(services)).toMatchObject([{ name: 'Rummy' }]);
  });

  test('is stored once when Save is pressed twice', async () => {
    const services = await launchOnNewGroup();
    pressButtonTwice('Save');

    expect(readStoredGroups(services)).toHaveLength(1);
  });

  test('stores the sort mode and the game rules', async () => {
    const services = await launchOnNewGroup();

    selectOption('High to low');
    pressButton('Game rules');
    selectOption('Lowest');
    fillField('Starting score', '-20');
    fillField('Target score', '100');
    toggleSwitch('Track rounds');
    pressButton('Save');

    expect(readStoredGroups(services)).toMatchObject([
      {
        sortMode: 'desc',
        winnerRule: 'lowest',
        initialScore: -20,
        targetScore: 100,
        tracksRounds: 1,
      },
    ]);
  });

  test('keeps its draft when the write fails', async () => {
    const { database } = await launchOnNewGroup();
    database.failStatements(/^INSERT/);

    pressButton('Save');

    expect(screen.getByText(/Couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Rummy');
  });

  test('asks before a typed name is discarded', async () => {
    await launchOnNewGroup();

    pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('validation', () => {
  test.each([
    ['   ', 'Enter a name.'],
    ['a'.repeat(41), 'Use 40 characters or fewer.'],
  ])('refuses the name %j', async (groupName, expectedError) => {
    const services = await launchOnNewGroup(groupName);

    pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(readStoredGroups(services)).toEqual([]);
  });

  test('removes an error once its field is corrected', async () => {
    await launchOnNewGroup('');
    pressButton('Save');

    fillField('Group name', 'Rummy');

    expect(screen.queryByText('Enter a name.')).toBeNull();
  });

  test('expands Game rules to show an error in it', async () => {
    await launchOnNewGroup();
    pressButton('Game rules');
    fillField('Target score', '0');
    pressButton('Game rules');

    pressButton('Save');

    expect(
      screen.getByText(/above or below the starting score/),
    ).toBeOnTheScreen();
  });
});

describe('a stored group', () => {
  test('summarizes its collapsed game rules', async () => {
    await launchOnStoredGroup({ initialScore: 20, targetScore: 0 });

    expect(getButton('Game rules')).toBeCollapsed();
    expect(screen.getByText('Highest wins · From 20 · To 0')).toBeOnTheScreen();
  });

  test('returns to the board when edited from the board', async () => {
    await launchOnStoredGroup();

    fillField('Group name', 'Gin');
    pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Gin' })).toBeOnTheScreen();
  });

  test('returns to the list when renamed from the list', async () => {
    await launchOnGroupList({ name: 'Rummy' });

    runAccessibilityAction(getGroupRow('Rummy'), 'Rename');
    fillField('Group name', 'Gin');
    pressButton('Save');

    expect(getGroupRow('Gin')).toBeOnTheScreen();
  });

  test('closes without a question when nothing changed', async () => {
    await launchOnStoredGroup();

    pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Rummy' })).toBeOnTheScreen();
  });

  describe.each([
    {
      scores: [],
      expectedHelp: /sets every counter to 20/,
      expectedScores: [20, 20],
    },
    {
      scores: [3, 0],
      expectedHelp: /stay as they are/,
      expectedScores: [3, 0],
    },
  ])(
    'with scores $scores and a new starting score',
    ({ scores, expectedHelp, expectedScores }) => {
      async function launchWithNewInitialScore() {
        const services = await launchOnStoredGroup({ scores });
        pressButton('Game rules');
        fillField('Starting score', '20');
        return services;
      }

      test('says what saving will do', async () => {
        await launchWithNewInitialScore();

        expect(screen.getByText(expectedHelp)).toBeOnTheScreen();
      });

      test(`stores the scores ${expectedScores.join(', ')}`, async () => {
        const services = await launchWithNewInitialScore();

        pressButton('Save');

        expect(readStoredScores(services)).toEqual(expectedScores);
      });
    },
  );
});
