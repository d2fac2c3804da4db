import { fill, openLatestResult, tap, type Catalog } from './screenState';

export const FAILURE_STATES: Catalog = {
  'failure-open': {
    scenario: 'open-failure',
    expectedText: "Couldn't open your scores",
    expectedLog: /^Startup failed/,
  },
  'failure-migration': {
    scenario: 'migration-failure',
    expectedText: "Couldn't finish the update",
    expectedLog: /^Startup failed/,
  },
  'failure-newer-schema': {
    scenario: 'newer-schema',
    expectedText: 'Fivebar needs an update',
    expectedLog: /^Startup failed/,
  },
  'failure-render': {
    scenario: 'render-failure',
    steps: [tap('History')],
    expectedText: 'Something went wrong',
    expectedLog: /Simulated/,
  },
  'failure-write': {
    scenario: 'write-failure',
    steps: [tap('Add 1 to Ana')],
    expectedText: "Couldn't save that",
    expectedLog: /Simulated/,
  },
  'failure-write-in-sheet': {
    scenario: 'write-failure',
    steps: [tap('Edit Ana'), fill('Counter name', 'Anna'), tap('Save')],
    expectedText: "Couldn't save that",
    expectedLog: /Simulated/,
  },
  'failure-image': {
    scenario: 'file-failure',
    steps: [openLatestResult, tap('Share')],
    expectedText: "Couldn't create image",
    expectedLog: /Simulated/,
  },
  'failure-export': {
    scenario: 'file-failure',
    steps: [tap('Menu', 'Export CSV')],
    expectedText: /^Couldn't/,
    expectedLog: /Simulated/,
  },
  'failure-picker': {
    scenario: 'file-failure',
    steps: [tap('Back', 'Settings', 'Restore a backup')],
    expectedText: "Couldn't open a file",
    expectedLog: /Simulated/,
  },
};
