import {
  MigrationError,
  NewerSchemaError,
  openDatabase,
  SCHEMA_VERSION,
} from '@fivebar/shared-data-access';
import type { DeviceServices, HapticEvent } from '@fivebar/shared-services';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createBackupActions } from './actions/backupActions';
import { createCounterActions } from './actions/counterActions';
import { createGroupActions } from './actions/groupActions';
import { createPreferenceActions } from './actions/preferenceActions';
import { createResultActions } from './actions/resultActions';
import { createScoreActions } from './actions/scoreActions';
import { createSharingActions } from './actions/sharingActions';
import { createGameActions } from './actions/gameActions';
import { loadBoard } from './board';
import { readKeyValue, writeKeyValue } from './keyValues';
import { playHaptic } from './playHaptic';
import { loadPreferences } from './preferences';
import { createQueries, type Queries } from './queries';
import type { AppState, StoreContext } from './state';

function createActions(context: StoreContext) {
  return {
    ...createGroupActions(context),
    ...createCounterActions(context),
    ...createScoreActions(context),
    ...createGameActions(context),
    ...createResultActions(context),
    ...createPreferenceActions(context),
    ...createSharingActions(context),
    ...createBackupActions(context),
    playHaptic: (event: HapticEvent) => playHaptic(context, event),
    dismissToast: () => context.state.setState({ toast: null }),
  };
}

export type Actions = ReturnType<typeof createActions>;

export interface AppStore {
  state: StoreApi<AppState>;
  actions: Actions;
  queries: Queries;
  services: DeviceServices;
}

/** Opens the database and loads the preferences and the last opened group. */
export async function createAppStore(
  services: DeviceServices,
): Promise<AppStore> {
  const groupId = await readKeyValue(services, 'lastOpenedGroupId');
  const connection = openDatabase(services.database, services.randomSource);
  void writeKeyValue(services, 'schemaVersion', String(SCHEMA_VERSION));

  const state = createStore<AppState>(() => ({
    ...loadPreferences(connection),
    board: groupId === null ? null : loadBoard(connection, groupId),
    scoreEvent: null,
    toast: null,
    isSharing: false,
    isPickingBackup: false,
    pickedBackup: null,
    commitCount: 0,
  }));
  const context = { services, connection, state };
  return {
    state,
    actions: createActions(context),
    queries: createQueries(context),
    services,
  };
}

export type StartupFailure = 'openFailed' | 'migrationFailed' | 'newerSchema';

/** Classifies a rejection of createAppStore. */
export function getStartupFailure(error: unknown): StartupFailure {
  if (error instanceof NewerSchemaError) return 'newerSchema';
  return error instanceof MigrationError ? 'migrationFailed' : 'openFailed';
}
