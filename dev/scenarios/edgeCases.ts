import { MAX_SCORE, MIN_SCORE } from '@fivebar/shared-domain';
import {
  addSampleGroup,
  playRounds,
  saveResult,
  setScores,
} from '../sampleData/addSampleGroup';
import type { SampleStore } from '../sampleData/createSampleStore';
import { createSampleCounters } from '../sampleData/sampleCounters';

/** One group of counterCount counters, with a ranked result and a result where all are tied. */
export function addGroupOfSize(store: SampleStore, counterCount: number): void {
  const counters = createSampleCounters(counterCount);
  const scores = counters.map((_, index) => ((index * 37 + 17) % 53) - 6);
  store.setMinutesAgo(120);
  addSampleGroup(store, {
    name: 'Game night',
    counters,
    results: [counters.map(() => 0)],
  });
  store.setMinutesAgo(60);
  setScores(store, scores);
  saveResult(store);
  store.setMinutesAgo(0);
  setScores(store, scores);
}

/** The longest names, the score limits, other scripts, and white and black counters. */
export function addExtremeGroup(store: SampleStore): void {
  const scores = [MAX_SCORE, MIN_SCORE, 0, 12_345, MAX_SCORE];
  store.actions.saveQuickValues([
    1, 2, 3, 5, 10, 20, 25, 50, 100, 500, 1000, 9999,
  ]);
  addSampleGroup(store, {
    name: 'Wednesday Warhammer Championship Weekend',
    tracksRounds: true,
    counters: [
      { name: 'Maximiliana Wolfeschlegelstein', colorHex: '#FFFFFF' },
      { name: 'W'.repeat(30), colorHex: '#111111', emoji: '👨‍👩‍👧‍👦' },
      { name: 'عبد الرحمن', emoji: '🇧🇷' },
      { name: '山田さくら', emoji: '👍🏽' },
      { name: '=1+1, "Aces"' },
    ],
    results: [scores],
    scores,
  });
}

/** A saved game and a game in progress, each with 30 counters and 50 rounds. */
export function addLongGame(store: SampleStore): void {
  const counters = createSampleCounters(30);
  const rounds = Array.from({ length: 50 }, (_, roundIndex) =>
    counters.map((_counter, index) => (index * 7 + roundIndex * 11) % 23),
  );
  addSampleGroup(store, {
    name: 'League',
    initialScore: 100,
    tracksRounds: true,
    counters,
  });
  playRounds(store, rounds);
  saveResult(store);
  playRounds(store, rounds);
}
