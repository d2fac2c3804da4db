import { toggleSwitch } from '../../e2e/support/userSteps';
import { pickBackup, tap, type Catalog } from './screenState';

const BACKUP_PATH = 'test/fixtures/backup-v1.json';
const TEXT_FILE = {
  name: 'notes.txt',
  mimeType: 'text/plain',
  buffer: Buffer.from('Not a backup'),
};

export const SETTINGS_STATES: Catalog = {
  settings: {
    scenario: 'empty',
    steps: [tap('Settings')],
    expectedText: 'Haptics',
  },
  'settings-data': {
    scenario: 'empty',
    steps: [tap('Settings', 'Export all groups as CSV')],
    expectedText: /to export/,
  },
  'custom-palette': {
    scenario: 'empty',
    steps: [tap('Settings', 'Edit Custom palette')],
    expectedText: 'Use this palette',
  },
  'restore-preview': {
    scenario: 'empty',
    steps: [pickBackup(BACKUP_PATH)],
    expectedText: 'Also restore settings',
  },
  'toast-restored': {
    scenario: 'empty',
    steps: [
      pickBackup(BACKUP_PATH),
      // The backup's settings would fix the theme.
      (page) => toggleSwitch(page, 'Also restore settings'),
      tap('Restore'),
    ],
    expectedText: /^Restored/,
  },
  'restore-bad-file': {
    scenario: 'empty',
    steps: [pickBackup(TEXT_FILE)],
    expectedText: 'Choose another file',
  },
};
