import { openLatestResult, select, tap, type Catalog } from './screenState';

/** The same screens with other amounts of data, other settings and extreme values. */
export const DATA_VARIANTS: Catalog = {
  'board-1': { scenario: 'counters-1', expectedText: 'Ana' },
  'board-2': { scenario: 'counters-2', expectedText: 'Ana' },
  'board-4': { scenario: 'counters-4', expectedText: 'Ana' },
  'board-12': { scenario: 'counters-12', expectedText: 'Ana' },
  'board-30': { scenario: 'counters-30', expectedText: 'Ana' },
  'board-compact': { scenario: 'compact', expectedText: 'Ana' },
  'board-dark-palette': { scenario: 'dark-palette', expectedText: 'Ana' },
  'board-hidden-emoji': { scenario: 'hidden-emoji', expectedText: 'Ana' },
  'history-hidden-emoji': {
    scenario: 'hidden-emoji',
    steps: [tap('History')],
    expectedText: 'Standings',
  },
  'result-30': {
    scenario: 'counters-30',
    steps: [openLatestResult],
    expectedText: 'Winner',
  },
  'result-chart-dark-palette': {
    scenario: 'dark-palette',
    steps: [openLatestResult, select('Chart')],
    expectedText: 'Fivebar',
  },
  'result-rounds-30': {
    scenario: 'long-game',
    steps: [openLatestResult, select('Rounds')],
    expectedText: 'Total',
  },
  'score-log-rounds-30': {
    scenario: 'long-game',
    steps: [tap('Round 50')],
    expectedText: 'Total',
  },
  'wheel-2': {
    scenario: 'counters-2',
    steps: [tap('Random wheel')],
    expectedText: 'Who goes first?',
  },
  'wheel-12': {
    scenario: 'counters-12',
    steps: [tap('Random wheel')],
    expectedText: 'Who goes first?',
  },
  'wheel-30': {
    scenario: 'counters-30',
    steps: [tap('Random wheel')],
    expectedText: 'Who goes first?',
  },
  'extremes-groups': {
    scenario: 'extremes',
    steps: [tap('Back')],
    expectedText: '5 counters',
  },
  'extremes-board': { scenario: 'extremes', expectedText: 'Round 1' },
  'extremes-keypad': {
    scenario: 'extremes',
    steps: [tap(/^Maximiliana.* score/, ...'999999')],
    expectedText: 'Score limit',
  },
  'extremes-counter-editor': {
    scenario: 'extremes',
    steps: [tap(/^Edit WWW/)],
    expectedText: 'Reset counter',
  },
  'extremes-wheel': {
    scenario: 'extremes',
    steps: [tap('Random wheel', 'Spin')],
    expectedText: 'The wheel picked',
  },
  'extremes-history': {
    scenario: 'extremes',
    steps: [tap('History')],
    expectedText: '2 winners',
  },
  'extremes-standings': {
    scenario: 'extremes',
    steps: [tap('History'), select('Standings')],
    expectedText: 'Average',
  },
  'extremes-result': {
    scenario: 'extremes',
    steps: [openLatestResult],
    expectedText: 'Winner',
  },
  'extremes-result-chart': {
    scenario: 'extremes',
    steps: [openLatestResult, select('Chart')],
    expectedText: 'Fivebar',
  },
  'extremes-score-log-rounds': {
    scenario: 'extremes',
    steps: [tap('Round 1')],
    expectedText: 'Total',
  },
  'extremes-score-log-changes': {
    scenario: 'extremes',
    steps: [tap('Menu', 'Score log')],
    expectedText: /^Total/,
  },
};
