import * as db from '@fivebar/shared-data-access';
import type { Settings } from '@fivebar/shared-domain';
import { commitRetryableWrite } from '../commitWrite';
import type { StoreContext } from '../state';

export function createPreferenceActions(context: StoreContext) {
  const { connection, state } = context;
  const { randomSource } = context.services;

  function updateSettings(changedSettings: Partial<Settings>): boolean {
    return commitRetryableWrite(context, () => {
      const settings = { ...state.getState().settings, ...changedSettings };
      db.upsertSettings(connection, settings);
      return { settings };
    });
  }

  function saveQuickValues(quickValues: readonly number[]): boolean {
    return commitRetryableWrite(context, () => {
      db.replaceQuickValues(connection, randomSource, quickValues);
      return { quickValues };
    });
  }

  function saveCustomPalette(colors: readonly string[]): boolean {
    return commitRetryableWrite(context, () => {
      db.replacePalette(connection, randomSource, 'custom', colors);
      return { palettes: { ...state.getState().palettes, custom: colors } };
    });
  }

  return { updateSettings, saveQuickValues, saveCustomPalette };
}
