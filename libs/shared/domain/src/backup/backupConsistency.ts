import { rankCounters, type WinningDirection } from '../ranking';
import type { Backup, BackupGroup, BackupResult } from './backupFormat';
import { getRecordIds } from './backupGroups';

/** A broken rule of a backup. description is a clause in words for the user. */
export interface BackupDefect {
  groupName?: string;
  description: string;
}

function hasDuplicates(values: readonly unknown[]): boolean {
  return new Set(values).size < values.length;
}

/** Replays the score changes. Undo relies on them leading to each counter's score. */
function hasConsistentScores({ counters, scoreChanges }: BackupGroup): boolean {
  const scores = counters.map(({ initialScore }) => initialScore);
  for (const { counterIndex, delta, scoreAfter } of scoreChanges) {
    if (scores[counterIndex] !== scoreAfter - delta) return false;
    scores[counterIndex] = scoreAfter;
  }
  return counters.every(({ score }, index) => score === scores[index]);
}

function hasOrderedChanges(group: BackupGroup): boolean {
  return group.scoreChanges.every(({ sequence, round, entryRound }, index) => {
    const previousChange = group.scoreChanges[index - 1];
    return (
      sequence > (previousChange?.sequence ?? 0) &&
      entryRound >= (previousChange?.entryRound ?? 1) &&
      round <= entryRound &&
      entryRound <= group.currentRound
    );
  });
}

/** A result does not record its winner rule, so either direction is accepted. */
function hasConsistentRanks({ entries }: BackupResult): boolean {
  const rows = entries.map(({ score }, position) => ({ score, position }));
  const matchesDirection = (direction: WinningDirection) =>
    rankCounters(rows, direction).every(
      ({ rank, position }) => rank === entries[position]?.rank,
    );
  return matchesDirection('highest') || matchesDirection('lowest');
}

function hasConsistentRounds({ entries }: BackupResult): boolean {
  const roundCount = entries[0]?.roundScores?.length;
  return entries.every(
    ({ score, initialScore, roundScores }) =>
      roundScores?.length === roundCount &&
      (roundScores === null ||
        roundScores.reduce((sum, delta) => sum + delta, initialScore) ===
          score),
  );
}

function findGroupDefect(group: BackupGroup): string | null {
  if (!hasOrderedChanges(group)) return 'the score log is out of order';
  if (!hasConsistentScores(group)) {
    return "the scores don't match the score log";
  }
  if (!group.results.every(hasConsistentRanks)) {
    return "a saved result's ranks don't match its scores";
  }
  if (!group.results.every(hasConsistentRounds)) {
    return "a saved result's rounds don't add up to its scores";
  }
  return null;
}

/** Returns the first broken rule among those that span several fields, or null. */
export function findInconsistency(backup: Backup): BackupDefect | null {
  if (hasDuplicates(backup.quickValues)) {
    return { description: 'a quick value appears twice' };
  }
  if (hasDuplicates(backup.customPalette)) {
    return { description: 'a Custom palette color appears twice' };
  }
  if (hasDuplicates(backup.groups.flatMap(getRecordIds))) {
    return { description: 'a group, counter or result appears twice' };
  }
  for (const group of backup.groups) {
    const description = findGroupDefect(group);
    if (description !== null) return { groupName: group.name, description };
  }
  return null;
}
