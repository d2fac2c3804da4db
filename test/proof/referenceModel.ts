// A plain in-memory model of the app's data. It imports no app code and stores no scores:
// a score is always derived from the initial score and the game's steps.

const SCORE_LIMIT = 999_999;

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

export function createModelGroup(id, config) {
  // A step is a score change, or { isNextRound: true }.
  return { id, ...config, counters: [], steps: [], results: [] };
}

export const getChanges = (group) =>
  group.steps.filter((step) => !step.isNextRound);

export const getCurrentRound = (group) =>
  group.steps.filter((step) => step.isNextRound).length + 1;

export function sumDeltas(group, counterId, round?) {
  return sumValues(
    getChanges(group)
      .filter((change) => change.counterId === counterId)
      .filter((change) => round === undefined || change.round === round)
      .map((change) => change.delta),
  );
}

export const getScore = (group, counter) =>
  counter.initialScore + sumDeltas(group, counter.id);

export function changeScore(group, counter, { kind, delta, round, timeMs }) {
  const score = getScore(group, counter);
  const change = {
    counterId: counter.id,
    kind,
    delta: Math.max(-SCORE_LIMIT, Math.min(SCORE_LIMIT, score + delta)) - score,
    round: round ?? getCurrentRound(group),
    timeMs,
  };
  if (change.delta === 0) return;

  const latestStep = group.steps.at(-1);
  const isMerged =
    kind === 'tap' &&
    latestStep?.kind === 'tap' &&
    latestStep.counterId === counter.id &&
    timeMs - latestStep.timeMs < 2000;
  if (isMerged) change.delta += group.steps.pop().delta;
  if (change.delta !== 0) group.steps.push(change);
}

export function undoLatestStep(group) {
  // Without tracked rounds, Undo does not see the round steps.
  const stepIndex = group.steps.findLastIndex(
    (step) => group.tracksRounds || !step.isNextRound,
  );
  if (stepIndex >= 0) group.steps.splice(stepIndex, 1);
}

export function deleteCounter(group, counter) {
  group.counters = group.counters.filter(({ id }) => id !== counter.id);
  group.steps = group.steps.filter((step) => step.counterId !== counter.id);
}

export function updateConfig(group, config) {
  const isInitialScoreNew = config.initialScore !== group.initialScore;
  Object.assign(group, config);
  if (isInitialScoreNew && getChanges(group).length === 0)
    resetInitialScores(group);
}

export function resetAllCounters(group) {
  const isLowestBest =
    group.winnerRule === 'lowest' ||
    (group.winnerRule === 'sortOrder' && group.sortMode === 'asc');
  const scores = group.counters.map((counter) => getScore(group, counter));
  const roundCount = Math.max(
    1,
    ...getChanges(group).map(({ round }) => round),
  );

  const entries = group.counters.map((counter, position) => {
    const score = scores[position];
    const isBetter = (other) => (isLowestBest ? other < score : other > score);
    const roundScores = Array.from({ length: roundCount }, (_, index) =>
      sumDeltas(group, counter.id, index + 1),
    );
    return {
      counterName: counter.name,
      score,
      rank: scores.filter(isBetter).length + 1,
      roundScores: group.tracksRounds ? JSON.stringify(roundScores) : null,
    };
  });
  group.results.push(entries);
  group.steps = [];
  resetInitialScores(group);
}

function resetInitialScores(group) {
  for (const counter of group.counters)
    counter.initialScore = group.initialScore;
}
