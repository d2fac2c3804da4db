import {
  addSampleGroup,
  fillField,
  getCardLabels,
  getOption,
  launchOnBoard,
  launchWithData,
  pressButton,
  readStoredCounters,
  readStoredScores,
  selectOption,
} from '@fivebar/test/support';
import { screen } from '@testing-library/react-native';

const BROWN = '#8B5A2B';

async function launchEditor(settings = {}) {
  const services = await launchOnBoard(
    {
      initialScore: 20,
      counters: [{ name: 'Ana', emoji: '🦊', colorHex: BROWN }, 'Ben'],
      scores: [7, 4],
    },
    settings,
  );
  pressButton('Edit Ana');
  return services;
}

test('Save renames the counter and keeps its score', async () => {
  await launchEditor();
  fillField('Counter name', 'Anna');
  pressButton('Save');
  expect(getCardLabels()).toContain('Anna score 7');
});

test('"No emoji" removes the emoji', async () => {
  const services = await launchEditor();
  selectOption('No emoji');
  pressButton('Save');
  expect(readStoredCounters(services)[0].emoji).toBeNull();
});

test('a color outside the active palette stays selectable after another is chosen', async () => {
  const services = await launchEditor();
  selectOption('Yellow');
  selectOption('Brown');
  pressButton('Save');
  expect(readStoredCounters(services)[0].colorHex).toBe(BROWN);
});

test.each([
  [
    'the palette is switched',
    (actions) => actions.updateSettings({ activePalette: 'dark' }),
  ],
  [
    'its color is removed from the palette',
    (actions) => actions.saveCustomPalette([BROWN]),
  ],
])(
  'a counter keeps its color, shown as selected, after %s',
  async (_description, changePalette) => {
    await launchWithData((store) => {
      store.actions.saveCustomPalette(['#FFFFFF', BROWN]);
      store.actions.updateSettings({ activePalette: 'custom' });
      addSampleGroup(store, { counters: ['Ana'] });
      changePalette(store.actions);
    });
    pressButton('Edit Ana');
    expect(getOption('White')).toBeChecked();
  },
);

test('says why the preview has no emoji while emoji are hidden', async () => {
  await launchEditor({ showEmoji: false });
  expect(screen.getByText(/Emoji are hidden/)).toBeVisible();
});

test('Close without changes asks nothing', async () => {
  await launchEditor();
  pressButton('Close');
  expect(getCardLabels()).toContain('Ana score 7');
});

describe('Reset counter', () => {
  test('asks first and names the initial score', async () => {
    const services = await launchEditor();
    pressButton('Reset counter');
    expect(screen.getByText('Reset Ana to 20?')).toBeVisible();
    expect(readStoredScores(services)).toEqual([7, 4]);
  });

  test('confirmed returns to the board at the initial score', async () => {
    await launchEditor();
    pressButton('Reset counter');
    pressButton('Reset');
    expect(getCardLabels()).toContain('Ana score 20');
  });

  test('canceled keeps the score', async () => {
    const services = await launchEditor();
    pressButton('Reset counter');
    pressButton('Cancel');
    expect(readStoredScores(services)).toEqual([7, 4]);
  });

  test('resets at once when confirmations are off', async () => {
    await launchEditor({ confirmResets: false });
    pressButton('Reset counter');
    expect(getCardLabels()).toContain('Ana score 20');
  });

  test('keeps a typed name available to save', async () => {
    await launchEditor({ confirmResets: false });
    fillField('Counter name', 'Anna');
    pressButton('Reset counter');
    pressButton('Save');
    expect(getCardLabels()).toContain('Anna score 20');
  });
});

describe('Delete', () => {
  test('removes the counter and returns to the board', async () => {
    const services = await launchEditor();
    pressButton('Delete');
    expect(readStoredScores(services)).toEqual([4]);
    expect(getCardLabels()).toContain('Ben score 4');
  });

  test("is reverted by the toast's Undo", async () => {
    await launchEditor();
    pressButton('Delete');
    pressButton('Undo');
    expect(getCardLabels()).toContain('Ana score 7');
  });

  test('keeps the editor open when the write fails', async () => {
    const { database } = await launchEditor();
    database.failStatements(/DELETE FROM counters/);
    pressButton('Delete');
    expect(screen.getByLabelText('Counter name')).toHaveDisplayValue('Ana');
  });
});
