import {
  insertGroupRecords,
  openDatabase,
  runTransaction,
} from '@fivebar/shared-data-access';
import {
  applyDelta,
  DEFAULT_PALETTES,
  getWinningDirection,
  rankCounters,
  SORT_MODES,
  WINNER_RULES,
  type Counter,
  type Group,
  type GroupRecords,
  type ResultWithEntries,
  type ScoreChange,
} from '@fivebar/shared-domain';
import type { DeviceServices } from '@fivebar/shared-services';
import { createSampleCounters } from './sampleCounters';
import { createSeededRandom, type SeededRandom } from './seededRandom';

/** Each count except groupCount is per group. A group without counters has no other records. */
export interface GroupSize {
  groupCount?: number;
  counterCount?: number;
  resultCount?: number;
  scoreChangeCount?: number;
}

const START_TIME_MS = Date.UTC(2024, 0, 1);
const SECOND_MS = 1000;
const HOUR_MS = 3_600_000;
const ROUND_COUNT = 5;

function createGroup(random: SeededRandom, index: number): Group {
  const tracksRounds = random.pickItem([true, false]);
  const createdAt = START_TIME_MS + index * SECOND_MS;
  return {
    id: random.createUuid(),
    name: `Group ${index + 1}`,
    sortMode: random.pickItem(SORT_MODES),
    winnerRule: random.pickItem(WINNER_RULES),
    initialScore: random.pickItem([0, 0, 20]),
    targetScore: random.pickItem([null, 500]),
    tracksRounds,
    currentRound: tracksRounds ? ROUND_COUNT : 1,
    createdAt,
    updatedAt: createdAt,
  };
}

function createCounters(
  random: SeededRandom,
  group: Group,
  counterCount: number,
): Counter[] {
  return createSampleCounters(counterCount).map((sample, position) => ({
    ...sample,
    id: random.createUuid(),
    groupId: group.id,
    colorHex: random.pickItem(DEFAULT_PALETTES.rainbow),
    score: group.initialScore,
    initialScore: group.initialScore,
    position,
    createdAt: group.createdAt,
  }));
}

/** Also applies each change to the score of its counter in counters. */
function playScoreChanges(
  random: SeededRandom,
  group: Group,
  counters: readonly Counter[],
  changeCount: number,
): ScoreChange[] {
  return Array.from({ length: changeCount }, (_, index) => {
    const counter = random.pickItem(counters);
    const { score, delta } = applyDelta(
      counter.score,
      random.pickItem([-25, -1, 1, 2, 25]),
    );
    counter.score = score;
    const round = 1 + Math.floor((index / changeCount) * group.currentRound);
    return {
      groupId: group.id,
      sequence: index + 1,
      counterId: counter.id,
      kind: Math.abs(delta) > 2 ? 'keypad' : 'tap',
      delta,
      scoreAfter: score,
      round,
      entryRound: round,
      changedAt: group.createdAt + index * SECOND_MS,
    };
  });
}

function createResult(
  random: SeededRandom,
  group: Group,
  counters: readonly Counter[],
  index: number,
): ResultWithEntries {
  const resultId = random.createUuid();
  const entries = counters.map(
    ({ name, colorHex, emoji, position, initialScore }) => {
      const roundScores = Array.from({ length: ROUND_COUNT }, () =>
        random.getInteger(-5, 30),
      );
      return {
        id: random.createUuid(),
        resultId,
        counterName: name,
        colorHex,
        emoji,
        score: roundScores.reduce((sum, delta) => sum + delta, initialScore),
        position,
        initialScore,
        roundScores: group.tracksRounds ? roundScores : null,
      };
    },
  );
  return {
    id: resultId,
    groupId: group.id,
    savedAt: group.createdAt + index * HOUR_MS,
    sortModeAtSave: group.sortMode,
    entries: rankCounters(entries, getWinningDirection(group)),
  };
}

/** Generates groupCount groups of each of sizes. Equal arguments give equal records. */
export function generateDataset(
  sizes: readonly GroupSize[],
  seed = 1,
): GroupRecords[] {
  const random = createSeededRandom(seed);
  return sizes
    .flatMap((size) => new Array<GroupSize>(size.groupCount ?? 1).fill(size))
    .map(
      ({ counterCount = 4, resultCount = 0, scoreChangeCount = 0 }, index) => {
        const group = createGroup(random, index);
        const counters = createCounters(random, group, counterCount);
        if (counterCount === 0)
          return { group, counters, scoreChanges: [], results: [] };
        return {
          group,
          counters,
          scoreChanges: playScoreChanges(
            random,
            group,
            counters,
            scoreChangeCount,
          ),
          results: Array.from({ length: resultCount }, (_, resultIndex) =>
            createResult(random, group, counters, resultIndex),
          ),
        };
      },
    );
}

/** Migrates the database if needed and bulk-inserts dataset. Call it before creating a store. */
export function insertDataset(
  { database, randomSource }: Pick<DeviceServices, 'database' | 'randomSource'>,
  dataset: readonly GroupRecords[],
): void {
  const connection = openDatabase(database, randomSource);
  runTransaction(connection, () => {
    dataset.forEach((records) => insertGroupRecords(connection, records));
  });
}
