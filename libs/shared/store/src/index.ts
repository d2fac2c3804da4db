export type { ResultSummary } from '@fivebar/shared-data-access';
export {
  getScoredCounters,
  getSortedCounterIds,
  requireBoard,
  requireCounter,
  type Board,
  type BoardCounter,
} from './board';
export * from './createAppStore';
export * from './hooks/useAppStore';
export * from './hooks/useQuery';
export type { GroupSummary } from './queries';
export type { ScoreEvent } from './state';
