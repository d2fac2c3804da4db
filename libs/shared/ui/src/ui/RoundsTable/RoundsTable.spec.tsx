import { renderRoute } from '@fivebar/test/support';
import { fireEvent, screen } from '@testing-library/react-native';
import { I18nManager } from 'react-native';
import { RoundsTable } from './RoundsTable';

/** Beyond the end of the table on both axes, at any font scale. */
const END_OFFSET = 100_000;

const COLUMNS = Array.from({ length: 100 }, (_, index) => ({
  id: `counter-${index}`,
  name: `Team ${index + 1}`,
  colorHex: '#FF6B5E',
  emoji: null,
  initialScore: 0,
  roundScores: new Array(300).fill(1),
  score: 300,
}));

function scrollTable(testId, contentOffset) {
  fireEvent.scroll(screen.getByTestId(testId), {
    nativeEvent: {
      contentOffset,
      contentSize: { width: END_OFFSET },
      layoutMeasurement: { width: 300 },
    },
  });
}

beforeEach(() => {
  renderRoute(<RoundsTable columns={COLUMNS} />);
});

afterEach(() => jest.restoreAllMocks());

test('renders under 2% of the cells of 100 counters and 300 rounds', () => {
  expect(screen.getAllByLabelText(/, round /).length).toBeLessThan(600);
});

test('renders the last round after scrolling to the bottom', async () => {
  scrollTable('rounds-rows', { y: END_OFFSET });
  expect(
    await screen.findByLabelText('Team 1, round 300: 1'),
  ).toBeOnTheScreen();
});

test('renders the last counter after scrolling to the right edge', () => {
  scrollTable('rounds-columns', { x: END_OFFSET });
  expect(screen.getByLabelText('Team 100, total: 300')).toBeOnTheScreen();
});

test('renders the last counter at the left edge of a right-to-left layout', () => {
  jest.replaceProperty(I18nManager.getConstants(), 'isRTL', true);
  scrollTable('rounds-columns', { x: 0 });
  expect(screen.getByLabelText('Team 100, total: 300')).toBeOnTheScreen();
});
