import {
  selectPalettes,
  selectQuickValues,
  selectSettings,
} from '@fivebar/shared-data-access';
import type { SqlConnection } from '@fivebar/shared-services';
import type { Preferences } from './state';

export function loadPreferences(connection: SqlConnection): Preferences {
  return {
    settings: selectSettings(connection),
    quickValues: selectQuickValues(connection),
    palettes: selectPalettes(connection),
  };
}
