import * as db from '@fivebar/shared-data-access';
import {
  getWinningDirection,
  groupBy,
  type Counter,
  type Group,
  type Result,
  type ScoreChange,
} from '@fivebar/shared-domain';
import { getScoredCounters, requireBoard } from './board';
import { addRoundScores } from './rounds';
import type { StoreContext } from './state';

export interface GroupSummary extends Group {
  /** In position order. */
  counters: Counter[];
}

/** Reads of data that the store does not hold. Those without an id are about the open group. */
export function createQueries({ connection, state }: StoreContext) {
  const getOpenGroup = () => requireBoard(state.getState()).group;

  return {
    /** Most recently updated first. */
    getGroupSummaries: (): GroupSummary[] => {
      const countersByGroupId = groupBy(
        db.selectAllCounters(connection),
        ({ groupId }) => groupId,
      );
      return db
        .selectGroups(connection)
        .reverse()
        .sort((first, second) => second.updatedAt - first.updatedAt)
        .map((group) => ({
          ...group,
          counters: countersByGroupId.get(group.id) ?? [],
        }));
    },

    getGroup: (groupId: string) => db.selectGroup(connection, groupId),

    hasScoreChanges: (groupId: string) =>
      db.selectLatestScoreChange(connection, groupId) !== null,

    getResult: (resultId: string) => db.selectResult(connection, resultId),

    getResultPage: (rowLimit: number, lastRow?: Result) =>
      db.selectResultPage(connection, getOpenGroup().id, rowLimit, lastRow),

    getScoreChangePage: (rowLimit: number, lastRow?: ScoreChange) =>
      db.selectScoreChangePage(
        connection,
        getOpenGroup().id,
        rowLimit,
        lastRow,
      ),

    getStandings: () => {
      const group = getOpenGroup();
      const direction = getWinningDirection(group);
      return db.selectStandings(connection, group.id, direction);
    },

    /** In position order, each with one score per round up to the current one. */
    getCountersWithRounds: () => {
      const board = requireBoard(state.getState());
      return addRoundScores(
        getScoredCounters(board),
        db.selectRoundScores(connection, board.group.id),
        board.group.currentRound,
      );
    },

    getRoundScore: (counterId: string, round: number) =>
      db.selectCounterRoundScore(connection, counterId, round),

    getRecentNames: () => db.selectRecentNames(connection, getOpenGroup().id),
  };
}

export type Queries = ReturnType<typeof createQueries>;
