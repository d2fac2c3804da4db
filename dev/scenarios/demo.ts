import {
  addSampleGroup,
  playRounds,
  saveResult,
} from '../sampleData/addSampleGroup';
import type { SampleStore } from '../sampleData/createSampleStore';
import { createSampleCounters } from '../sampleData/sampleCounters';

const MINUTES_PER_DAY = 24 * 60;

// prettier-ignore
const RUMMY_GAMES = [
  { daysAgo: 29, rounds: [[120, 45, 60, 15], [185, 90, 35, 140], [195, 110, 150, 75]] },
  { daysAgo: 22, rounds: [[40, 160, 85, 20], [95, 175, 60, 130], [70, 190, 115, 95]] },
  { daysAgo: 15, rounds: [[65, 30, 110, 180], [120, 85, 45, 165], [55, 140, 90, 195]] },
  { daysAgo: 8, rounds: [[150, 70, 190, 25], [180, 115, 140, 90], [175, 60, 175, 130]] },
  { daysAgo: 1, rounds: [[130, 165, 95, -20], [110, 150, 170, 15], [145, 195, 120, -40]] },
];

// prettier-ignore
const CURRENT_RUMMY_ROUNDS = [[25, 60, 10, -20], [70, 35, 0, 15], [50, 115, 75, -10]];

export function addDemoGroups(store: SampleStore): void {
  store.setMinutesAgo(14 * MINUTES_PER_DAY);
  addSampleGroup(store, {
    name: 'Magic duel',
    initialScore: 20,
    targetScore: 0,
    counters: createSampleCounters(8).slice(6),
  });

  store.setMinutesAgo(4 * MINUTES_PER_DAY);
  addSampleGroup(store, {
    name: 'Hearts with the family',
    winnerRule: 'lowest',
    targetScore: 100,
    counters: createSampleCounters(4).slice(1),
    results: [[62, 104, 48]],
    scores: [38, 12, 54],
  });

  store.setMinutesAgo(MINUTES_PER_DAY);
  addSampleGroup(store, {
    name: 'Pub quiz',
    sortMode: 'desc',
    counters: createSampleCounters(12),
    results: [[51, 47, 62, 38, 55, 29, 44, 40, 33, 58, 26, 35]],
    scores: [35, 31, 38, 24, 42, 30, 42, 27, 9, 18, 21, 14],
  });

  addRummyGroup(store);
}

function addRummyGroup(store: SampleStore): void {
  store.setMinutesAgo(30 * MINUTES_PER_DAY);
  addSampleGroup(store, {
    name: 'Rummy',
    targetScore: 500,
    tracksRounds: true,
    counters: createSampleCounters(4),
  });
  for (const { daysAgo, rounds } of RUMMY_GAMES) {
    store.setMinutesAgo(daysAgo * MINUTES_PER_DAY + daysAgo * 7);
    playRounds(store, rounds);
    saveResult(store);
  }
  store.setMinutesAgo(5);
  playRounds(store, CURRENT_RUMMY_ROUNDS);
}
