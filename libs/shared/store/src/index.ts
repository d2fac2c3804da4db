export type { ResultSummary } from '@fivebar/shared-data-access';
export type { KeypadEntry } from './actions/scoreActions';
export {
  getScoredCounters,
  getSortedCounterIds,
  requireBoard,
  requireCounter,
  type Board,
  type BoardCounter,
  type BoardGroup,
} from './board';
export * from './createAppStore';
export * from './hooks/useAppStore';
export * from './hooks/useQuery';
export type { GroupSummary, Queries } from './queries';
export type { AppState, ScoreEvent, Toast } from './state';
