import {
  openLatestResult,
  RESULT_NAME,
  select,
  swipe,
  tap,
  type Catalog,
} from './screenState';

export const HISTORY_STATES: Catalog = {
  history: {
    scenario: 'demo',
    steps: [tap(/^Rummy/, 'History')],
    expectedText: '540',
  },
  'history-empty': {
    scenario: 'demo',
    steps: [tap(/^Magic duel/, 'History')],
    expectedText: 'No saved results yet',
  },
  'history-swiped': {
    scenario: 'counters-4',
    steps: [tap('History'), swipe(RESULT_NAME)],
    expectedText: 'Delete',
  },
  'toast-result-deleted': {
    scenario: 'counters-4',
    steps: [openLatestResult, tap('Delete result')],
    expectedText: 'Result deleted',
  },
  standings: {
    scenario: 'demo',
    steps: [tap(/^Rummy/, 'History'), select('Standings')],
    expectedText: 'Average',
  },
  'standings-empty': {
    scenario: 'demo',
    steps: [tap(/^Magic duel/, 'History'), select('Standings')],
    expectedText: 'No standings yet',
  },
  result: {
    scenario: 'demo',
    steps: [tap(/^Rummy/), openLatestResult],
    expectedText: 'Winner',
  },
  'result-chart': {
    scenario: 'demo',
    steps: [tap(/^Rummy/), openLatestResult, select('Chart')],
    expectedText: '−45',
  },
  'result-rounds': {
    scenario: 'demo',
    steps: [tap(/^Rummy/), openLatestResult, select('Rounds')],
    expectedText: 'Total',
  },
  'score-log-rounds': {
    scenario: 'demo',
    steps: [tap(/^Rummy/, 'Round 3')],
    expectedText: 'Total',
  },
  'score-log-changes': {
    scenario: 'demo',
    steps: [tap(/^Rummy/, 'Menu', 'Score log')],
    expectedText: 'Total 210',
  },
  'score-log-empty': {
    scenario: 'demo',
    steps: [tap(/^Magic duel/, 'Menu', 'Score log')],
    expectedText: 'No score changes yet',
  },
};
