const SCORE_RANGE = 'BETWEEN -999999 AND 999999';
const SORT_MODES = "('manual', 'desc', 'asc')";
const PALETTE_IDS = "('rainbow', 'dark', 'custom')";
const COLOR_GLOB = `'#${'[0-9A-F]'.repeat(6)}'`;

// Name lengths are counted in graphemes, which SQLite cannot do, so only blank names are checked.
export const VERSION_1_STATEMENTS = [
  `CREATE TABLE counter_groups (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    sortMode TEXT NOT NULL CHECK (sortMode IN ${SORT_MODES}),
    winnerRule TEXT NOT NULL CHECK (winnerRule IN ('sortOrder', 'highest', 'lowest')),
    initialScore INTEGER NOT NULL CHECK (initialScore ${SCORE_RANGE}),
    targetScore INTEGER CHECK (targetScore ${SCORE_RANGE}),
    tracksRounds INTEGER NOT NULL CHECK (tracksRounds IN (0, 1)),
    currentRound INTEGER NOT NULL CHECK (currentRound BETWEEN 1 AND 999),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE counters (
    id TEXT PRIMARY KEY,
    groupId TEXT NOT NULL REFERENCES counter_groups ON DELETE CASCADE,
    name TEXT NOT NULL CHECK (name <> ''),
    colorHex TEXT NOT NULL CHECK (colorHex GLOB ${COLOR_GLOB}),
    emoji TEXT,
    score INTEGER NOT NULL CHECK (score ${SCORE_RANGE}),
    initialScore INTEGER NOT NULL CHECK (initialScore ${SCORE_RANGE}),
    position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 499),
    createdAt INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX counters_by_group ON counters (groupId, position)',
  'CREATE INDEX counters_by_creation ON counters (createdAt)',

  `CREATE TABLE score_changes (
    groupId TEXT NOT NULL REFERENCES counter_groups ON DELETE CASCADE,
    sequence INTEGER NOT NULL,
    counterId TEXT NOT NULL REFERENCES counters ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('tap', 'keypad', 'reset')),
    delta INTEGER NOT NULL CHECK (delta <> 0),
    scoreAfter INTEGER NOT NULL CHECK (scoreAfter ${SCORE_RANGE}),
    round INTEGER NOT NULL CHECK (round BETWEEN 1 AND entryRound),
    entryRound INTEGER NOT NULL,
    changedAt INTEGER NOT NULL,
    PRIMARY KEY (groupId, sequence)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX score_changes_by_counter ON score_changes (counterId)',

  `CREATE TABLE results (
    id TEXT PRIMARY KEY,
    groupId TEXT NOT NULL REFERENCES counter_groups ON DELETE CASCADE,
    savedAt INTEGER NOT NULL,
    sortModeAtSave TEXT NOT NULL CHECK (sortModeAtSave IN ${SORT_MODES})
  ) STRICT`,
  'CREATE INDEX results_by_group ON results (groupId, savedAt, id)',

  `CREATE TABLE result_entries (
    id TEXT PRIMARY KEY,
    resultId TEXT NOT NULL REFERENCES results ON DELETE CASCADE,
    counterName TEXT NOT NULL CHECK (counterName <> ''),
    colorHex TEXT NOT NULL CHECK (colorHex GLOB ${COLOR_GLOB}),
    emoji TEXT,
    score INTEGER NOT NULL CHECK (score ${SCORE_RANGE}),
    rank INTEGER NOT NULL CHECK (rank >= 1),
    position INTEGER NOT NULL CHECK (position >= 0),
    initialScore INTEGER NOT NULL CHECK (initialScore ${SCORE_RANGE}),
    roundScores TEXT
  ) STRICT`,
  'CREATE INDEX result_entries_by_result ON result_entries (resultId, rank, position)',

  `CREATE TABLE quick_values (
    id TEXT PRIMARY KEY,
    value INTEGER NOT NULL UNIQUE CHECK (value BETWEEN 1 AND 9999),
    position INTEGER NOT NULL UNIQUE CHECK (position BETWEEN 0 AND 11)
  ) STRICT`,

  `CREATE TABLE palette_colors (
    id TEXT PRIMARY KEY,
    paletteId TEXT NOT NULL CHECK (paletteId IN ${PALETTE_IDS}),
    colorHex TEXT NOT NULL CHECK (colorHex GLOB ${COLOR_GLOB}),
    position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 15),
    UNIQUE (paletteId, position)
  ) STRICT`,

  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    theme TEXT NOT NULL CHECK (theme IN ('system', 'light', 'dark')),
    haptics INTEGER NOT NULL CHECK (haptics IN (0, 1)),
    keepAwake INTEGER NOT NULL CHECK (keepAwake IN (0, 1)),
    compact INTEGER NOT NULL CHECK (compact IN (0, 1)),
    showEmoji INTEGER NOT NULL CHECK (showEmoji IN (0, 1)),
    confirmResets INTEGER NOT NULL CHECK (confirmResets IN (0, 1)),
    activePalette TEXT NOT NULL CHECK (activePalette IN ${PALETTE_IDS})
  ) STRICT`,
];
