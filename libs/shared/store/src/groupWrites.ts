import * as db from '@fivebar/shared-data-access';
import type { Counter, Group, ScoreChange } from '@fivebar/shared-domain';
import { createBoard, loadBoard, type Board, type BoardGroup } from './board';
import type { AppState, StoreContext } from './state';

export function requireGroup(
  { connection }: StoreContext,
  groupId: string,
): Group {
  const group = db.selectGroup(connection, groupId);
  if (!group) throw new Error(`Group not found: groupId=${groupId}`);
  return group;
}

export function markGroupUpdated(
  { connection, services }: StoreContext,
  groupId: string,
): void {
  db.updateGroupTimestamp(connection, groupId, services.clock.getTimeMs());
}

/** Writes fields to the open group's row and returns the board with them applied. */
export function writeGroupFields(
  { connection, services }: StoreContext,
  board: Board,
  fields: Partial<Pick<BoardGroup, 'sortMode' | 'currentRound'>>,
): Board {
  const group = { ...board.group, ...fields };
  const updatedAt = services.clock.getTimeMs();
  db.upsertGroup(connection, { ...group, updatedAt });
  return createBoard({ ...board, group });
}

/** Returns the state after a write to groupId, which may not be the open group. */
export function reloadBoard(
  { connection, state }: StoreContext,
  groupId: string,
): Partial<AppState> {
  const isOpen = state.getState().board?.group.id === groupId;
  return isOpen ? { board: loadBoard(connection, groupId) } : {};
}

/** The rows that a toast's Undo writes back. */
export interface GameSnapshot {
  group: Group;
  counters: readonly Counter[];
  deletedChanges: readonly ScoreChange[];
}

export function restoreGameSnapshot(
  context: StoreContext,
  { group, counters, deletedChanges }: GameSnapshot,
): Partial<AppState> {
  db.upsertGroup(context.connection, group);
  db.upsertCounters(context.connection, counters);
  db.insertScoreChanges(context.connection, deletedChanges);
  return reloadBoard(context, group.id);
}
