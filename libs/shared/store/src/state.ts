import type {
  Backup,
  BackupProblem,
  Palettes,
  RestoreStep,
  Settings,
} from '@fivebar/shared-domain';
import type { DeviceServices, SqlConnection } from '@fivebar/shared-services';
import type { StoreApi } from 'zustand/vanilla';
import type { Board } from './board';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Toast {
  id: number;
  message: string;
  /** An undoNotice says what the board's Undo reverted, and must leave that button uncovered. */
  kind: 'notice' | 'error' | 'undoNotice';
  actions: readonly ToastAction[];
}

/** A new object for each attempt to change one score, including one clamped to no change. */
export interface ScoreEvent {
  counterId: string;
  isTap: boolean;
  /** For a tap, the delta of the change that it merged into or started. Otherwise 0. */
  runningDelta: number;
  isClamped: boolean;
}

export interface Preferences {
  settings: Settings;
  quickValues: readonly number[];
  palettes: Palettes;
}

/** A valid backup with what restoring it would do, or the reason for refusing the file. */
export type PickedBackup =
  | { backup: Backup; steps: readonly RestoreStep[]; problem?: undefined }
  | { backup?: undefined; problem: BackupProblem };

export interface AppState extends Preferences {
  /** The open group, or null if none was opened or it was deleted. */
  board: Board | null;
  scoreEvent: ScoreEvent | null;
  toast: Toast | null;
  isSharing: boolean;
  /** True from opening the document picker until the file is validated. */
  isPickingBackup: boolean;
  /** Held only while the restore sheet is open. */
  pickedBackup: PickedBackup | null;
  /** The number of commits since launch. Screens that query SQLite run again when it changes. */
  commitCount: number;
}

export interface StoreContext {
  services: DeviceServices;
  connection: SqlConnection;
  state: StoreApi<AppState>;
}
