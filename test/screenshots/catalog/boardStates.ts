import { fill, select, tap, type Catalog } from './screenState';

export const BOARD_STATES: Catalog = {
  board: {
    scenario: 'demo',
    steps: [tap(/^Rummy/)],
    expectedText: 'Playing to 500',
  },
  'board-empty': {
    scenario: 'empty',
    steps: [tap('Create group'), fill('Group name', 'Darts'), tap('Save')],
    expectedText: 'No counters yet',
  },
  'board-delta-badge': {
    scenario: 'counters-4',
    steps: [tap('Add 1 to Ben', 'Add 1 to Ben')],
    expectedText: '+2',
  },
  'board-target-reached': {
    scenario: 'demo',
    steps: [tap(/^Rummy/, /^Ben score/, '3', '0', '0', 'Apply')],
    expectedText: 'Reset all',
  },
  'board-menu': {
    scenario: 'counters-4',
    steps: [tap('Menu')],
    expectedText: 'Export CSV',
  },
  'reset-all-dialog': {
    scenario: 'counters-4',
    steps: [tap('Menu', 'Reset all')],
    expectedText: 'Save & reset',
  },
  'toast-saved': {
    scenario: 'counters-4',
    steps: [tap('Menu', 'Reset all', 'Save & reset')],
    expectedText: 'Saved to history',
  },
  'toast-undone': {
    scenario: 'counters-4',
    steps: [tap('Undo')],
    expectedText: /^Undid/,
  },
  'toast-counter-deleted': {
    scenario: 'counters-4',
    steps: [tap('Edit Ben', 'Delete')],
    expectedText: 'Deleted Ben',
  },
  keypad: {
    scenario: 'demo',
    steps: [tap(/^Rummy/, /^Ben score/, '3', '5')],
    expectedText: '+35',
  },
  'keypad-set': {
    scenario: 'counters-4',
    steps: [tap(/^Ana score/), select('Set')],
    expectedText: 'Skip',
  },
  'quick-values': {
    scenario: 'counters-4',
    steps: [tap(/^Ana score/, 'Edit chips')],
    expectedText: 'New quick value',
  },
  'quick-values-invalid': {
    scenario: 'counters-4',
    steps: [
      tap(/^Ana score/, 'Edit chips'),
      fill('New quick value', '5'),
      tap('Add'),
    ],
    expectedText: /already/i,
  },
  'quick-values-empty': {
    scenario: 'empty',
    steps: [
      tap(
        'Settings',
        /^Quick values/,
        'Delete 5',
        'Delete 10',
        'Delete 25',
        'Delete 50',
      ),
    ],
    expectedText: 'No quick values yet',
  },
  'counter-editor': {
    scenario: 'demo',
    steps: [tap(/^Rummy/, 'Edit Chloé')],
    expectedText: 'Reset counter',
  },
  'counter-editor-new': {
    scenario: 'demo',
    steps: [tap(/^Rummy/, 'Add a counter')],
    expectedText: 'Recent names',
  },
  'counter-editor-invalid': {
    scenario: 'counters-4',
    steps: [tap('Add a counter', 'Save')],
    expectedText: /Enter a name/,
  },
  'counter-reset-dialog': {
    scenario: 'counters-4',
    steps: [tap('Edit Ana', 'Reset counter')],
    expectedText: /^Reset Ana/,
  },
  'counter-list-editor': {
    scenario: 'counters-4',
    steps: [
      tap('Menu', 'Add several'),
      fill('Counter names', 'Elif\nFinn\nGus\nHana'),
    ],
    expectedText: '4 counters',
  },
  wheel: {
    scenario: 'counters-4',
    steps: [tap('Random wheel')],
    expectedText: 'Who goes first?',
  },
  'wheel-result': {
    scenario: 'demo',
    steps: [tap(/^Rummy/, 'Random wheel', 'Spin')],
    expectedText: 'The wheel picked',
  },
};
