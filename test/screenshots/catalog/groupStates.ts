import { fill, hold, swipe, tap, type Catalog } from './screenState';

export const GROUP_STATES: Catalog = {
  groups: { scenario: 'demo', expectedText: 'Pub quiz' },
  'groups-empty': { scenario: 'empty', expectedText: 'No groups yet' },
  'groups-swiped': {
    scenario: 'demo',
    steps: [swipe(/^Pub quiz/)],
    expectedText: 'Rename',
  },
  'group-menu': {
    scenario: 'demo',
    steps: [hold(/^Pub quiz/)],
    expectedText: 'Duplicate group',
  },
  'group-delete-dialog': {
    scenario: 'demo',
    steps: [hold(/^Pub quiz/), tap('Delete')],
    expectedText: 'Delete Pub quiz?',
  },
  'group-editor-new': {
    scenario: 'empty',
    steps: [tap('Create group')],
    expectedText: 'Game rules',
  },
  'group-editor-rules': {
    scenario: 'demo',
    steps: [tap(/^Rummy/, 'Menu', 'Edit group', /^Game rules/)],
    expectedText: 'Track rounds',
  },
  'group-editor-invalid': {
    scenario: 'empty',
    steps: [
      tap('Create group', /^Game rules/),
      fill('Target score', 'x'),
      tap('Save'),
    ],
    expectedText: /whole number/i,
  },
  'discard-dialog': {
    scenario: 'empty',
    steps: [tap('Create group'), fill('Group name', 'Darts'), tap('Close')],
    expectedText: 'Discard changes?',
  },
};
