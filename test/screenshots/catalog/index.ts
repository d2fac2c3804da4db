import { BOARD_STATES } from './boardStates';
import { FAILURE_STATES } from './failureStates';
import { GROUP_STATES } from './groupStates';
import { HISTORY_STATES } from './historyStates';
import type { Catalog } from './screenState';
import { SETTINGS_STATES } from './settingsStates';

export { DATA_VARIANTS } from './dataVariants';
export { openState, waitForStableLayout } from './openState';

/** Every screen, sheet, dialog, toast, empty state and failure state. */
export const SCREEN_STATES: Catalog = {
  ...GROUP_STATES,
  ...BOARD_STATES,
  ...HISTORY_STATES,
  ...SETTINGS_STATES,
  ...FAILURE_STATES,
};
