import {
  addSampleGroup,
  fillField,
  getButton,
  getOption,
  INCLUDE_HIDDEN,
  launchOnBoard,
  launchWithData,
  pressButton,
  pressButtonTwice,
  queryButton,
  readStoredCounters,
  selectOption,
} from '@fivebar/test/support';
import { screen } from '@testing-library/react-native';

const RED = '#FF6B5E';
const YELLOW = '#FFC83D';

async function launchEditor(sampleGroup = {}, settings = {}) {
  const services = await launchOnBoard(sampleGroup, settings);
  pressButton('Add a counter');
  return services;
}

function saveAndAddAnother(name) {
  fillField('Counter name', name);
  pressButton('Save & add another');
}

const queryNameField = () => screen.queryByLabelText('Counter name');

test('Save stores the trimmed name, the emoji and the color', async () => {
  const services = await launchEditor();
  fillField('Counter name', '  Ana ');
  fillField('Emoji', '🇧🇷');
  selectOption('Yellow');
  pressButton('Save');
  expect(readStoredCounters(services)).toEqual([
    { name: 'Ana', emoji: '🇧🇷', colorHex: YELLOW },
  ]);
});

test('Save pressed twice adds one counter and returns to the board', async () => {
  await launchEditor();
  fillField('Counter name', 'Ana');
  pressButtonTwice('Save');
  expect(screen.getAllByRole('button', { name: 'Ana score 0' })).toHaveLength(
    1,
  );
});

test('preselects the next unused color', async () => {
  await launchEditor({ counters: ['Ana'] });
  expect(getOption('Yellow')).toBeChecked();
});

test('takes its color from the active palette', async () => {
  const services = await launchEditor({}, { activePalette: 'dark' });
  saveAndAddAnother('Ana');
  expect(readStoredCounters(services)).toMatchObject([{ colorHex: '#A82A35' }]);
});

test('previews the typed name, hidden from accessibility', async () => {
  await launchEditor();
  fillField('Counter name', 'Ana');
  expect(screen.getByText('Ana', INCLUDE_HIDDEN)).toBeOnTheScreen();
  expect(screen.queryByText('Ana')).toBeNull();
});

test.each([
  ['   ', 'Enter a name.'],
  ['x'.repeat(31), 'Use 30 characters or fewer.'],
])(
  'refuses the name "%s" with the reason and keeps it',
  async (name, reason) => {
    await launchEditor();
    fillField('Counter name', name);
    pressButton('Save');
    expect(screen.getByText(reason)).toBeVisible();
    expect(queryNameField()).toHaveDisplayValue(name);
  },
);

test('refuses a letter as emoji with the reason and keeps the previous emoji', async () => {
  await launchEditor();
  fillField('Emoji', '🦊');
  fillField('Emoji', '🦊a');
  expect(screen.getByText(/Use an emoji here/)).toBeVisible();
  expect(screen.getByLabelText('Emoji')).toHaveDisplayValue('🦊');
});

test('a suggested emoji fills the emoji field', async () => {
  await launchEditor();
  selectOption('🐝');
  expect(screen.getByLabelText('Emoji')).toHaveDisplayValue('🐝');
});

test('a failed write keeps the draft', async () => {
  const { database } = await launchEditor();
  database.failStatements(/INSERT INTO counters/);
  saveAndAddAnother('Ana');
  expect(screen.getByText(/Couldn't save that/)).toBeVisible();
  expect(queryNameField()).toHaveDisplayValue('Ana');
});

test('Close asks before discarding a typed name', async () => {
  await launchEditor();
  fillField('Counter name', 'Ana');
  pressButton('Close');
  expect(screen.getByText('Discard changes?')).toBeVisible();
});

test('refuses counter 501 with the limit', async () => {
  const services = await launchEditor({ counters: Array(500).fill('Team') });
  saveAndAddAnother('Ana');
  expect(
    screen.getByText('A group can have up to 500 counters.'),
  ).toBeVisible();
  expect(readStoredCounters(services)).toHaveLength(500);
});

describe('Save & add another', () => {
  test('starts the next counter with no emoji and the next color', async () => {
    const services = await launchEditor();
    selectOption('🦊');
    saveAndAddAnother('Ana');
    saveAndAddAnother('Ben');
    expect(readStoredCounters(services)).toEqual([
      { name: 'Ana', emoji: '🦊', colorHex: RED },
      { name: 'Ben', emoji: null, colorHex: YELLOW },
    ]);
  });

  test('confirms the added name', async () => {
    await launchEditor();
    saveAndAddAnother('Ana');
    expect(screen.getByText('Added Ana')).toBeVisible();
  });

  test('pressed twice adds one counter and shows no error', async () => {
    const services = await launchEditor();
    saveAndAddAnother('Ana');
    pressButton('Save & add another');
    expect(readStoredCounters(services)).toHaveLength(1);
    expect(screen.queryByText('Enter a name.')).toBeNull();
  });

  test.each(['Close', 'Save'])(
    'leaves an empty form that %s closes at once',
    async (name) => {
      await launchEditor();
      saveAndAddAnother('Ana');
      pressButton(name);
      expect(getButton('Ana score 0')).toBeVisible();
    },
  );
});

describe('a recent name', () => {
  async function launchWithEarlierGroup() {
    await launchWithData((store) => {
      addSampleGroup(store, { counters: [{ name: 'Ana', emoji: '🦊' }] });
      addSampleGroup(store, { name: 'Hearts' });
    });
    pressButton('Add a counter');
  }

  test('fills the name and its emoji', async () => {
    await launchWithEarlierGroup();
    pressButton('Use Ana');
    expect(queryNameField()).toHaveDisplayValue('Ana');
    expect(screen.getByLabelText('Emoji')).toHaveDisplayValue('🦊');
  });

  test('is no longer suggested once the group has it', async () => {
    await launchWithEarlierGroup();
    saveAndAddAnother('Ana');
    expect(queryButton('Use Ana')).toBeNull();
  });
});
