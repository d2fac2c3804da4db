import { fireEvent, screen, within } from '@testing-library/react-native';
import { CAPTURED_PNG_BASE64 } from '@fivebar/test/fakes';
import {
  addSampleGroup,
  flushPromises,
  getAccessibleNames,
  getButton,
  getOption,
  getRunningStore,
  getToastMessage,
  INCLUDE_HIDDEN,
  launchOnBoard,
  launchWithData,
  playRounds,
  pressButton,
  saveResult,
  selectOption,
} from '@fivebar/test/support';

const RESULT_NAME = /^(won|tied)$/;
const TWO_PLAYERS = { counters: ['Ana', 'Ben'], results: [[7, 4]] };

function navigateToResult() {
  pressButton('History');
  pressButton(RESULT_NAME);
}

async function openResult(group = {}, settings = {}) {
  const services = await launchOnBoard({ ...TWO_PLAYERS, ...group }, settings);
  navigateToResult();
  return services;
}

async function openResultRounds(rounds, group = {}) {
  await launchWithData((store) => {
    addSampleGroup(store, {
      counters: ['Ana', 'Ben'],
      tracksRounds: true,
      ...group,
    });
    playRounds(store, rounds);
    saveResult(store);
  });
  navigateToResult();
  selectOption('Rounds');
}

function getImage() {
  return within(screen.getByTestId('result-image'));
}

async function pressShare() {
  pressButton('Share');
  await flushPromises();
}

describe('Rankings', () => {
  test('ranks scores 9, 7, 7, 3 as 1, 2, 2, 4, with ties in board order', async () => {
    await openResult({
      counters: ['Dev', 'Chloé', 'Ben', 'Ana'],
      results: [[3, 7, 9, 7]],
    });
    expect(getAccessibleNames('listitem')).toEqual([
      'Rank 1, Ben, 9',
      'Rank 2, Chloé, 7',
      'Rank 2, Ana, 7',
      'Rank 4, Dev, 3',
    ]);
  });

  test('marks each of 30 tied entries as a winner', async () => {
    const counters = Array.from(
      { length: 30 },
      (_, index) => `Team ${index + 1}`,
    );
    await openResult({ counters, results: [[]] });
    expect(screen.getAllByText('Winner')).toHaveLength(30);
  });
});

describe('Chart', () => {
  test.each([
    [
      [-4, 7],
      ['Ben, 7', 'Ana, −4'],
    ],
    [
      [0, 0],
      ['Ana, 0', 'Ben, 0'],
    ],
  ])(
    'labels the scores %j with their names',
    async (scores, expectedLabels) => {
      await openResult({ results: [scores] });
      selectOption('Chart');
      expect(getAccessibleNames('listitem')).toEqual(expectedLabels);
    },
  );

  test.each([
    { scores: [7, -4], expectedBarCount: 2 },
    { scores: [0, 0], expectedBarCount: 0 },
  ])(
    'draws $expectedBarCount bars for $scores',
    async ({ scores, expectedBarCount }) => {
      await openResult({ results: [scores] });
      selectOption('Chart');
      expect(screen.queryAllByTestId('chart-bar')).toHaveLength(
        expectedBarCount,
      );
    },
  );
});

describe.each(['Rankings', 'Chart'])('emoji in %s', (view) => {
  test.each([true, false])('follow showEmoji=%s', async (showEmoji) => {
    const counters = [
      { name: 'Ana', emoji: '🦊' },
      { name: 'Ben', emoji: '🐝' },
    ];
    await openResult({ counters }, { showEmoji });
    selectOption(view);
    expect(getImage().queryAllByText(/🦊|🐝/, INCLUDE_HIDDEN)).toHaveLength(
      showEmoji ? 2 : 0,
    );
  });
});

describe('Rounds', () => {
  test('is absent for a result saved without rounds', async () => {
    await openResult();
    expect(getAccessibleNames('radio')).toEqual(['Rankings', 'Chart']);
  });

  test('shows the start, rounds and totals in board order', async () => {
    await openResultRounds(
      [
        [1, 5],
        [2, 6],
      ],
      { initialScore: 20 },
    );
    expect(getAccessibleNames('group')).toEqual([
      'Ana, start: 20',
      'Ben, start: 20',
      'Ana, round 1: 1',
      'Ben, round 1: 5',
      'Ana, round 2: 2',
      'Ben, round 2: 6',
      'Ana, total: 23',
      'Ben, total: 31',
    ]);
  });

  test('says why a table of over 2,000 cells cannot be shared', async () => {
    await openResultRounds(new Array(700).fill([1]), {
      counters: ['Ana', 'Ben', 'Dev'],
    });
    expect(
      screen.getByText('This is too large to share as an image.'),
    ).toBeOnTheScreen();
    expect(getButton('Share')).toBeDisabled();
  });
});

describe('Share', () => {
  test('is disabled when the image would exceed 50 megapixels', async () => {
    await openResult();
    fireEvent(screen.getByTestId('result-image'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 40_000 } },
    });
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });

  test('the image names the group and the date', async () => {
    await openResult({ name: 'Hearts' });
    expect(getImage().getByText('Hearts')).toBeOnTheScreen();
    expect(
      getImage().getByText(/^Sun, Jan 10, 2027 · 9:42\sPM$/),
    ).toBeOnTheScreen();
  });

  test('shares a PNG named after the selected view', async () => {
    const { fileSharing } = await openResult();
    selectOption('Chart');
    await pressShare();
    expect(fileSharing.sharedFiles).toEqual([
      {
        fileName: 'chart-2027-01-10.png',
        mimeType: 'image/png',
        content: CAPTURED_PNG_BASE64,
        encoding: 'base64',
      },
    ]);
  });

  test('is busy while the image is captured', async () => {
    const { viewCapture } = await openResult();
    jest
      .spyOn(viewCapture, 'capturePng')
      .mockReturnValue(new Promise(() => {}));
    await pressShare();
    expect(getButton('Share')).toBeBusy();
  });

  test('shows no message when the share sheet closes', async () => {
    await openResult();
    await pressShare();
    expect(getToastMessage(getRunningStore())).toBeUndefined();
  });

  test('reports a failed capture and keeps the selected view', async () => {
    const { viewCapture } = await openResult();
    jest
      .spyOn(viewCapture, 'capturePng')
      .mockRejectedValue(new Error('E_UNABLE_TO_SNAPSHOT'));
    selectOption('Chart');
    await pressShare();
    expect(screen.getByText("Couldn't create image")).toBeOnTheScreen();
    expect(getOption('Chart')).toBeChecked();
  });

  test('reports that sharing is unavailable', async () => {
    const { fileSharing } = await openResult();
    jest
      .spyOn(fileSharing, 'openShareSheet')
      .mockRejectedValue(new Error('No activity found'));
    await pressShare();
    expect(
      screen.getByText('Sharing not available on this device.'),
    ).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  test('returns to History without the result', async () => {
    await openResult();
    pressButton('Delete result');
    expect(screen.getByText('No saved results yet.')).toBeOnTheScreen();
  });

  test('can be undone from History', async () => {
    await openResult();
    pressButton('Delete result');
    pressButton('Undo');
    expect(getButton('Ana')).toBeOnTheScreen();
  });

  test('stays on the result when the write fails', async () => {
    const { database } = await openResult();
    database.failStatements(/DELETE FROM results/);
    pressButton('Delete result');
    expect(getAccessibleNames('listitem')).toEqual([
      'Rank 1, Ana, 7',
      'Rank 2, Ben, 4',
    ]);
  });
});

test('goes back when the result no longer exists', async () => {
  const { database } = await launchOnBoard(TWO_PLAYERS);
  pressButton('History');
  database.executeSql('DELETE FROM results');
  pressButton(RESULT_NAME);
  expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
});
