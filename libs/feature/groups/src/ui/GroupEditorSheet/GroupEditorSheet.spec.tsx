import {
  getGroupRow,
  launchFivebar,
  launchOnBoard,
  launchOnGroupList,
  pressButton,
  readStoredScores,
  readStoredTables,
  runGroupRowAction,
} from '@fivebar/test/support';
import { act, fireEvent, screen } from '@testing-library/react-native';

function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function selectOption(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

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
  pressButton('Menu');
  pressButton('Edit group');
  return services;
}

describe('a new group', () => {
  it('starts with the name focused', async () => {
    await launchOnGroupList({ name: 'Hearts' });

    pressButton('New group');

    expect(screen.getByLabelText('Group name')).toHaveProp('autoFocus', true);
  });

  it('opens on its board', async () => {
    await launchOnNewGroup();

    pressButton('Save');

    expect(
      screen.getByRole('button', { name: 'Add a counter' }),
    ).toBeOnTheScreen();
  });

  it('is on the list after Back', async () => {
    await launchOnNewGroup();

    pressButton('Save');
    pressButton('Back');

    expect(getGroupRow('Rummy')).toHaveAccessibleName(/0 counters/);
  });

  it("is saved by the keyboard's return key", async () => {
    const services = await launchOnNewGroup();

    fireEvent(screen.getByLabelText('Group name'), 'submitEditing');

    expect(readStoredGroups(services)).toMatchObject([{ name: 'Rummy' }]);
  });

  it('is stored once when Save is pressed twice', async () => {
    const services = await launchOnNewGroup();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(readStoredGroups(services)).toHaveLength(1);
  });

  it('stores the sort mode and the game rules', async () => {
    const services = await launchOnNewGroup();

    selectOption('High to low');
    pressButton('Game rules');
    selectOption('Lowest');
    fillField('Starting score', '-20');
    fillField('Target score', '100');
    fireEvent.press(screen.getByRole('switch', { name: 'Track rounds' }));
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

  it('keeps its draft when the write fails', async () => {
    const { database } = await launchOnNewGroup();
    database.failStatements(/^INSERT/);

    pressButton('Save');

    expect(screen.getByText(/Couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Rummy');
  });

  it('asks before a typed name is discarded', async () => {
    await launchOnNewGroup();

    pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('validation', () => {
  it.each([
    ['   ', 'Enter a name.'],
    ['a'.repeat(41), 'Use 40 characters or fewer.'],
  ])('refuses the name %j', async (groupName, expectedError) => {
    const services = await launchOnNewGroup(groupName);

    pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(readStoredGroups(services)).toEqual([]);
  });

  it('removes an error once its field is corrected', async () => {
    await launchOnNewGroup('');
    pressButton('Save');

    fillField('Group name', 'Rummy');

    expect(screen.queryByText('Enter a name.')).toBeNull();
  });

  it('expands Game rules to show an error in it', async () => {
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
  it('summarizes its collapsed game rules', async () => {
    await launchOnStoredGroup({ initialScore: 20, targetScore: 0 });

    expect(screen.getByRole('button', { name: 'Game rules' })).toBeCollapsed();
    expect(screen.getByText('Highest wins · From 20 · To 0')).toBeOnTheScreen();
  });

  it('returns to the board when edited from the board', async () => {
    await launchOnStoredGroup();

    fillField('Group name', 'Gin');
    pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Gin' })).toBeOnTheScreen();
  });

  it('returns to the list when renamed from the list', async () => {
    await launchOnGroupList({ name: 'Rummy' });

    runGroupRowAction('Rummy', 'Rename');
    fillField('Group name', 'Gin');
    pressButton('Save');

    expect(getGroupRow('Gin')).toBeOnTheScreen();
  });

  it('closes without a question when nothing changed', async () => {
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

      it('says what saving will do', async () => {
        await launchWithNewInitialScore();

        expect(screen.getByText(expectedHelp)).toBeOnTheScreen();
      });

      it(`stores the scores ${expectedScores.join(', ')}`, async () => {
        const services = await launchWithNewInitialScore();

        pressButton('Save');

        expect(readStoredScores(services)).toEqual(expectedScores);
      });
    },
  );
});
