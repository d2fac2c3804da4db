import * as v from 'valibot';
import {
  MAX_COUNTER_COUNT,
  MAX_COUNTER_NAME_LENGTH,
  MAX_CUSTOM_COLOR_COUNT,
  MAX_GROUP_NAME_LENGTH,
  MAX_QUICK_VALUE,
  MAX_QUICK_VALUE_COUNT,
  MAX_ROUND,
  MAX_SCORE,
  MIN_SCORE,
} from '../limits';
import {
  PALETTE_IDS,
  SCORE_CHANGE_KINDS,
  SORT_MODES,
  THEME_SETTINGS,
  WINNER_RULES,
} from '../models';
import { isSingleEmoji } from '../text';
import { validateName } from '../validation';

export const BACKUP_FORMAT = 'fivebar-backup';
export const BACKUP_VERSION = 1;

// Date, Intl and date-fns all accept times from 1970 to the end of the year 9999.
const MAX_TIME_MS = Date.UTC(9999, 11, 31);
// Leaves room for later changes to count on within the safe integers.
const MAX_SEQUENCE = 1e12;

function createIntegerSchema(min: number, max: number) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

/** Accepts exactly the names that the editors store. */
function createNameSchema(maxLength: number) {
  return v.pipe(
    v.string(),
    v.check((name) => {
      const validation = validateName(name, maxLength);
      return validation.isValid && validation.value === name;
    }),
  );
}

function createListSchema<ItemSchema extends v.GenericSchema>(
  itemSchema: ItemSchema,
  minLength: number,
  maxLength: number,
) {
  return v.pipe(
    v.array(itemSchema),
    v.minLength(minLength),
    v.maxLength(maxLength),
  );
}

const idSchema = v.pipe(v.string(), v.uuid());
const timeSchema = createIntegerSchema(0, MAX_TIME_MS);
const scoreSchema = createIntegerSchema(MIN_SCORE, MAX_SCORE);
const roundSchema = createIntegerSchema(1, MAX_ROUND);
// A correction of an earlier round is clamped by the total, so one round can exceed a score.
const deltaSchema = v.pipe(v.number(), v.safeInteger());
const colorSchema = v.pipe(v.string(), v.regex(/^#[0-9A-F]{6}$/));
const emojiSchema = v.nullable(v.pipe(v.string(), v.check(isSingleEmoji)));
const counterNameSchema = createNameSchema(MAX_COUNTER_NAME_LENGTH);

export const groupNameSchema = createNameSchema(MAX_GROUP_NAME_LENGTH);

const counterSchema = v.object({
  id: idSchema,
  name: counterNameSchema,
  colorHex: colorSchema,
  emoji: emojiSchema,
  score: scoreSchema,
  initialScore: scoreSchema,
  createdAt: timeSchema,
});

const scoreChangeSchema = v.object({
  sequence: createIntegerSchema(1, MAX_SEQUENCE),
  counterIndex: createIntegerSchema(0, MAX_COUNTER_COUNT - 1),
  kind: v.picklist(SCORE_CHANGE_KINDS),
  delta: v.pipe(deltaSchema, v.notValue(0)),
  scoreAfter: scoreSchema,
  round: roundSchema,
  entryRound: roundSchema,
  changedAt: timeSchema,
});

const entrySchema = v.object({
  id: idSchema,
  counterName: counterNameSchema,
  colorHex: colorSchema,
  emoji: emojiSchema,
  score: scoreSchema,
  rank: createIntegerSchema(1, MAX_COUNTER_COUNT),
  initialScore: scoreSchema,
  roundScores: v.nullable(createListSchema(deltaSchema, 1, MAX_ROUND)),
});

const resultSchema = v.object({
  id: idSchema,
  savedAt: timeSchema,
  sortModeAtSave: v.picklist(SORT_MODES),
  entries: createListSchema(entrySchema, 1, MAX_COUNTER_COUNT),
});

const groupSchema = v.object({
  id: idSchema,
  name: groupNameSchema,
  sortMode: v.picklist(SORT_MODES),
  winnerRule: v.picklist(WINNER_RULES),
  initialScore: scoreSchema,
  targetScore: v.nullable(scoreSchema),
  tracksRounds: v.boolean(),
  currentRound: roundSchema,
  createdAt: timeSchema,
  updatedAt: timeSchema,
  counters: createListSchema(counterSchema, 0, MAX_COUNTER_COUNT),
  scoreChanges: v.array(scoreChangeSchema),
  results: v.array(resultSchema),
});

/** The rules of single fields. backupConsistency.ts holds the rules that span fields. */
export const backupSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(BACKUP_VERSION),
  createdAt: timeSchema,
  settings: v.object({
    theme: v.picklist(THEME_SETTINGS),
    haptics: v.boolean(),
    keepAwake: v.boolean(),
    compact: v.boolean(),
    showEmoji: v.boolean(),
    confirmResets: v.boolean(),
    activePalette: v.picklist(PALETTE_IDS),
  }),
  quickValues: createListSchema(
    createIntegerSchema(1, MAX_QUICK_VALUE),
    0,
    MAX_QUICK_VALUE_COUNT,
  ),
  customPalette: createListSchema(colorSchema, 1, MAX_CUSTOM_COLOR_COUNT),
  groups: v.array(groupSchema),
});

/** The name of every field that occurs in a group, at any depth. */
export const GROUP_FIELD_NAMES = [
  groupSchema,
  counterSchema,
  scoreChangeSchema,
  resultSchema,
  entrySchema,
].flatMap(({ entries }) => Object.keys(entries));

export type Backup = v.InferOutput<typeof backupSchema>;

/** The index of a counter, or of a result's entry, is its board position. */
export type BackupGroup = v.InferOutput<typeof groupSchema>;

export type BackupResult = v.InferOutput<typeof resultSchema>;
