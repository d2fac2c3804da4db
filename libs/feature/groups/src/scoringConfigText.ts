import { getWinningDirection } from '@fivebar/shared-domain';
import {
  validateInitialScore,
  validateTargetScore,
  type GroupFormValues,
} from './groupForm';
import { formatInlineScore } from '@fivebar/shared-ui';

/** The state of a stored group that decides what a new initial score does. */
export interface GameInProgress {
  initialScore: number;
  hasScoreChanges: boolean;
}

/** "Highest wins · From 20 · To 0 · Rounds". Omits default and invalid values. */
export function getScoringConfigSummary(values: GroupFormValues): string {
  const initialScore = validateInitialScore(values);
  const targetScore = validateTargetScore(values);
  const parts = [
    getWinningDirection(values) === 'highest' ? 'Highest wins' : 'Lowest wins',
  ];
  if (initialScore.isValid && initialScore.value !== 0) {
    parts.push(`From ${formatInlineScore(initialScore.value)}`);
  }
  if (targetScore.isValid && targetScore.value !== null) {
    parts.push(`To ${formatInlineScore(targetScore.value)}`);
  }
  if (values.tracksRounds) parts.push('Rounds');
  return parts.join(' · ');
}

/** Describes the effect of saving the initial score. game is null for a new group. */
export function getInitialScoreHelp(
  values: GroupFormValues,
  game: GameInProgress | null,
): string {
  const initialScore = validateInitialScore(values);
  if (
    !game ||
    !initialScore.isValid ||
    initialScore.value === game.initialScore
  ) {
    return 'Counters begin at the starting score. Fivebar tells you when one reaches the target.';
  }
  const score = formatInlineScore(initialScore.value);
  return game.hasScoreChanges
    ? `Scores in this game stay as they are. New counters and resets will start at ${score}.`
    : `Saving sets every counter to ${score}.`;
}
