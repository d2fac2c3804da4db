import type { Settings } from '@fivebar/shared-domain';
import type { SqlConnection } from '@fivebar/shared-services';
import { insertRows, selectRows } from '../sql';

type SettingsRow = {
  [Key in keyof Settings]: Settings[Key] extends boolean
    ? number
    : Settings[Key];
};

const SETTINGS_ROW_ID = 1;
const SETTING_COLUMNS = [
  'theme',
  'haptics',
  'keepAwake',
  'compact',
  'showEmoji',
  'confirmResets',
  'activePalette',
] as const;

export function selectSettings(connection: SqlConnection): Settings {
  const [row] = selectRows<SettingsRow>(
    connection,
    'SELECT * FROM settings WHERE id = ?',
    [SETTINGS_ROW_ID],
  );
  if (!row) throw new Error(`Settings row not found: id=${SETTINGS_ROW_ID}`);
  return {
    theme: row.theme,
    haptics: row.haptics === 1,
    keepAwake: row.keepAwake === 1,
    compact: row.compact === 1,
    showEmoji: row.showEmoji === 1,
    confirmResets: row.confirmResets === 1,
    activePalette: row.activePalette,
  };
}

export function upsertSettings(
  connection: SqlConnection,
  settings: Settings,
): void {
  insertRows(connection, {
    table: 'settings',
    columns: ['id', ...SETTING_COLUMNS],
    rows: [{ id: SETTINGS_ROW_ID, ...settings }],
    updateColumns: SETTING_COLUMNS,
  });
}
