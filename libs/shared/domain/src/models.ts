export const SORT_MODES = ['manual', 'desc', 'asc'] as const;
export const WINNER_RULES = ['sortOrder', 'highest', 'lowest'] as const;
export const SCORE_CHANGE_KINDS = ['tap', 'keypad', 'reset'] as const;
export const PALETTE_IDS = ['rainbow', 'dark', 'custom'] as const;
export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;

export type SortMode = (typeof SORT_MODES)[number];
export type WinnerRule = (typeof WINNER_RULES)[number];
export type ScoreChangeKind = (typeof SCORE_CHANGE_KINDS)[number];
export type PaletteId = (typeof PALETTE_IDS)[number];
export type ThemeSetting = (typeof THEME_SETTINGS)[number];

export interface ScoringConfig {
  winnerRule: WinnerRule;
  initialScore: number;
  targetScore: number | null;
  tracksRounds: boolean;
}

/** The fields that the Group editor sets. */
export interface GroupDraft extends ScoringConfig {
  name: string;
  sortMode: SortMode;
}

export interface Group extends GroupDraft {
  id: string;
  /** 1-based round of the game in progress. */
  currentRound: number;
  createdAt: number;
  updatedAt: number;
}

/** The fields that the Counter editor sets. */
export interface CounterDraft {
  name: string;
  colorHex: string;
  emoji: string | null;
}

/** Invariant: score = initialScore + the sum of the counter's deltas. */
export interface Counter extends CounterDraft {
  id: string;
  groupId: string;
  score: number;
  initialScore: number;
  position: number;
  createdAt: number;
}

export interface ScoreChange {
  groupId: string;
  /** Increases with each change in the group; the highest is the latest. */
  sequence: number;
  counterId: string;
  kind: ScoreChangeKind;
  /** The delta applied after clamping. Never 0. */
  delta: number;
  scoreAfter: number;
  /** The round that delta counts toward. */
  round: number;
  /** The group's currentRound at entry. Exceeds round when an earlier round was corrected. */
  entryRound: number;
  changedAt: number;
}

export interface Result {
  id: string;
  groupId: string;
  savedAt: number;
  sortModeAtSave: SortMode;
}

/** A snapshot of one counter; later edits of the counter do not change it. */
export interface ResultEntry {
  id: string;
  resultId: string;
  counterName: string;
  colorHex: string;
  emoji: string | null;
  score: number;
  rank: number;
  /** The counter's board position, which orders tied entries. */
  position: number;
  initialScore: number;
  /** The sum of deltas per round, or null when the group did not track rounds. */
  roundScores: number[] | null;
}

export interface ResultWithEntries extends Result {
  /** Ordered by rank, then position. */
  entries: ResultEntry[];
}

/** A group with every record that belongs to it. */
export interface GroupRecords {
  group: Group;
  /** In position order. */
  counters: Counter[];
  /** In sequence order. */
  scoreChanges: ScoreChange[];
  results: ResultWithEntries[];
}

/** The totals of one counter name across a group's results. */
export interface Standing extends CounterDraft {
  winCount: number;
  gameCount: number;
  averageScore: number;
  bestScore: number;
}

export type Palettes = Record<PaletteId, readonly string[]>;

export interface Settings {
  theme: ThemeSetting;
  haptics: boolean;
  keepAwake: boolean;
  compact: boolean;
  showEmoji: boolean;
  confirmResets: boolean;
  activePalette: PaletteId;
}
