import * as db from '@fivebar/shared-data-access';
import {
  getCopyName,
  MAX_GROUP_NAME_LENGTH,
  type Group,
  type GroupDraft,
  type SortMode,
} from '@fivebar/shared-domain';
import { loadBoard, requireBoard } from '../board';
import { commitRetryableWrite, commitWrite } from '../commitWrite';
import { reloadBoard, requireGroup, writeGroupFields } from '../groupWrites';
import { writeKeyValue } from '../keyValues';
import type { StoreContext } from '../state';
import { createToast, showToast } from '../toast';
import { createCounters } from './counterActions';

export function createGroupActions(context: StoreContext) {
  const { connection, services, state } = context;

  function saveLastOpenedGroup(): void {
    const groupId = requireBoard(state.getState()).group.id;
    void writeKeyValue(services, 'lastOpenedGroupId', groupId);
  }

  function insertGroup(draft: GroupDraft): Group {
    const createdAt = services.clock.getTimeMs();
    const group = {
      ...draft,
      id: services.randomSource.createUuid(),
      currentRound: 1,
      createdAt,
      updatedAt: createdAt,
    };
    db.insertGroups(connection, [group]);
    return group;
  }

  /** Loads the group into the board. Returns false if it cannot be read. */
  function openGroup(groupId: string): boolean {
    try {
      const board = requireBoard({ board: loadBoard(connection, groupId) });
      // A toast's Retry acts on the open group, so it must not outlive it.
      state.setState({ board, toast: null });
    } catch (error) {
      services.logger.logError(`Board load failed: groupId=${groupId}`, error);
      showToast(context, 'error', "Couldn't open that group.");
      return false;
    }
    saveLastOpenedGroup();
    return true;
  }

  function closeGroup(): void {
    state.setState({ board: null, toast: null });
  }

  /** Creates the group and opens it. */
  function createGroup(draft: GroupDraft): boolean {
    const isCommitted = commitWrite(context, () => ({
      board: loadBoard(connection, insertGroup(draft).id),
    }));
    if (isCommitted) saveLastOpenedGroup();
    return isCommitted;
  }

  /** Copies the counters and the scoring config, without scores or results, and opens the copy. */
  function duplicateGroup(groupId: string): boolean {
    const isCommitted = commitWrite(context, () => {
      const source = requireGroup(context, groupId);
      const name = getCopyName(source.name, MAX_GROUP_NAME_LENGTH);
      const copy = insertGroup({ ...source, name });
      const drafts = db.selectCounters(connection, groupId);
      db.insertCounters(connection, createCounters(services, copy, drafts, 0));
      return {
        board: loadBoard(connection, copy.id),
        toast: createToast('notice', 'Group duplicated'),
      };
    });
    if (isCommitted) saveLastOpenedGroup();
    return isCommitted;
  }

  function updateGroup(groupId: string, draft: GroupDraft): boolean {
    return commitWrite(context, () => {
      const group = requireGroup(context, groupId);
      const updatedAt = services.clock.getTimeMs();
      db.upsertGroup(connection, { ...group, ...draft, updatedAt });
      if (
        draft.initialScore !== group.initialScore &&
        db.selectLatestScoreChange(connection, groupId) === null
      ) {
        db.resetCounterScores(connection, groupId, draft.initialScore);
      }
      return reloadBoard(context, groupId);
    });
  }

  function setSortMode(sortMode: SortMode): boolean {
    return commitRetryableWrite(context, () => {
      const board = requireBoard(state.getState());
      return { board: writeGroupFields(context, board, { sortMode }) };
    });
  }

  function deleteGroup(groupId: string): boolean {
    return commitRetryableWrite(context, () => {
      db.deleteGroup(connection, groupId);
      return reloadBoard(context, groupId);
    });
  }

  return {
    openGroup,
    closeGroup,
    createGroup,
    duplicateGroup,
    updateGroup,
    setSortMode,
    deleteGroup,
  };
}
