import { getScoredCounters } from '@fivebar/shared-store';

const ROW_LIMIT = 10_000;

/** Reads everything that the user stored, through the same store and queries as the screens. */
export function readAllData({ actions, queries, state }) {
  const { settings, quickValues, palettes } = state.getState();
  const groups = queries.getGroupSummaries().map((group) => {
    actions.openGroup(group.id);
    return {
      ...group,
      counters: getScoredCounters(state.getState().board),
      scoreChanges: queries.getScoreChangePage(ROW_LIMIT),
      results: queries
        .getResultPage(ROW_LIMIT)
        .map(({ id }) => queries.getResult(id)),
    };
  });
  return { settings, quickValues, palettes, groups };
}
