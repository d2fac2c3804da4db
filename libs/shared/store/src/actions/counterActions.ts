import * as db from '@fivebar/shared-data-access';
import {
  moveItem,
  type Counter,
  type CounterDraft,
} from '@fivebar/shared-domain';
import type { DeviceServices } from '@fivebar/shared-services';
import {
  getScoredCounters,
  requireBoard,
  requireCounter,
  type Board,
  type BoardGroup,
} from '../board';
import { commitRetryableWrite, commitWrite } from '../commitWrite';
import {
  markGroupUpdated,
  reloadBoard,
  requireGroup,
  restoreGameSnapshot,
} from '../groupWrites';
import type { AppState, StoreContext } from '../state';
import { createToast } from '../toast';

/** Builds counters at the group's initial score, positioned from firstPosition on. */
export function createCounters(
  { clock, randomSource }: DeviceServices,
  group: BoardGroup,
  drafts: readonly CounterDraft[],
  firstPosition: number,
): Counter[] {
  const createdAt = clock.getTimeMs();
  return drafts.map(({ name, colorHex, emoji }, index) => ({
    id: randomSource.createUuid(),
    groupId: group.id,
    name,
    colorHex,
    emoji,
    score: group.initialScore,
    initialScore: group.initialScore,
    position: firstPosition + index,
    createdAt,
  }));
}

export function createCounterActions(context: StoreContext) {
  const { connection, services, state } = context;

  function writeCounters(write: (board: Board) => void): Partial<AppState> {
    const board = requireBoard(state.getState());
    write(board);
    markGroupUpdated(context, board.group.id);
    return reloadBoard(context, board.group.id);
  }

  function addCounters(drafts: readonly CounterDraft[]): boolean {
    return commitWrite(context, () =>
      writeCounters(({ group, counters }) => {
        db.insertCounters(
          connection,
          createCounters(services, group, drafts, counters.length),
        );
      }),
    );
  }

  function updateCounter(counterId: string, draft: CounterDraft): boolean {
    return commitWrite(context, () =>
      writeCounters(() =>
        db.updateCounterDetails(connection, counterId, draft),
      ),
    );
  }

  /** Moves the counter to toPosition and rewrites the group's positions as 0..n−1. */
  function moveCounter(counterId: string, toPosition: number): boolean {
    return commitRetryableWrite(context, () =>
      writeCounters((board) => {
        const fromPosition = requireCounter(board, counterId).position;
        const counters = getScoredCounters(board);
        db.upsertCounters(
          connection,
          moveItem(counters, fromPosition, toPosition).map(
            (counter, position) => ({ ...counter, position }),
          ),
        );
      }),
    );
  }

  function deleteCounter(counterId: string): boolean {
    return commitWrite(context, () => {
      const board = requireBoard(state.getState());
      const counter = requireCounter(board, counterId);
      const snapshot = {
        group: requireGroup(context, counter.groupId),
        counters: getScoredCounters(board),
        deletedChanges: db.selectCounterScoreChanges(connection, counterId),
      };
      const undoDeletion = () =>
        commitRetryableWrite(context, () =>
          restoreGameSnapshot(context, snapshot),
        );
      return {
        ...writeCounters(() => db.deleteCounter(connection, counter)),
        toast: createToast('notice', `Deleted ${counter.name}`, [
          { label: 'Undo', onPress: undoDeletion },
        ]),
      };
    });
  }

  return { addCounters, updateCounter, moveCounter, deleteCounter };
}
