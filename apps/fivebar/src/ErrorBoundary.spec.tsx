import {
  getGroupRow,
  launchOnBoard,
  pressButton,
  readStoredScores,
} from '@fivebar/test/support';
import { screen } from '@testing-library/react-native';

let services;
let consoleError;

// History reads its results while it renders, so a failed query is a render error.
beforeEach(async () => {
  consoleError = jest.spyOn(console, 'error').mockImplementation();
  services = await launchOnBoard({ counters: ['Ana'], scores: [7] });
  services.database.failStatements(/FROM results/);
  pressButton('History');
});

afterEach(() => consoleError.mockRestore());

test('a render error shows the recovery screen', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('a render error is logged', () => {
  expect(services.logger.loggedErrors).toMatchObject([
    { message: 'Render failed' },
  ]);
});

test('Try again returns to the Groups list', () => {
  pressButton('Try again');
  expect(getGroupRow('Rummy')).toBeOnTheScreen();
});

test('the scores survive a render error', () => {
  pressButton('Try again');
  expect(readStoredScores(services)).toEqual([7]);
});
