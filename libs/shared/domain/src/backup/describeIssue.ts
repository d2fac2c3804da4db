import * as v from 'valibot';
import type { BackupDefect } from './backupConsistency';
import { groupNameSchema } from './backupFormat';

// A key of the form parent.field takes precedence over the bare field name.
const LABELS_BY_FIELD_NAME = new Map(
  Object.entries({
    version: 'the version number',
    settings: 'a setting',
    quickValues: 'a quick value',
    customPalette: 'a Custom palette color',
    groups: 'a group',
    counters: 'the list of counters',
    scoreChanges: 'a line of the score log',
    results: 'a saved result',
    sortMode: 'the sort order',
    winnerRule: 'the winner rule',
    name: "a group's name",
    'counters.name': "a counter's name",
    counterName: "a saved result's name",
    colorHex: 'a color',
    emoji: 'an emoji',
    score: 'a score',
    initialScore: 'a starting score',
    targetScore: 'the target score',
    currentRound: 'the round number',
    rank: 'a rank',
    createdAt: 'a date',
    updatedAt: 'a date',
    savedAt: 'a date',
  }),
);

const OUT_OF_RANGE_ISSUE_TYPES = ['min_value', 'max_value'];

const namedGroupSchema = v.object({ name: groupNameSchema });

function describeFault({ type, input }: v.BaseIssue<unknown>): string {
  if (input === undefined) return 'is missing';
  return OUT_OF_RANGE_ISSUE_TYPES.includes(type)
    ? 'is out of range'
    : "isn't valid";
}

/** Names the innermost labeled field of the issue's path, and the group that holds it. */
export function describeIssue(issue: v.BaseIssue<unknown>): BackupDefect {
  const path = issue.path ?? [];
  const fieldNames = path.flatMap(({ key }) =>
    typeof key === 'string' ? key : [],
  );
  const labels = fieldNames.flatMap(
    (name, index) =>
      LABELS_BY_FIELD_NAME.get(`${fieldNames[index - 1]}.${name}`) ??
      LABELS_BY_FIELD_NAME.get(name) ??
      [],
  );
  const group = path[1]?.value;
  return {
    groupName: v.is(namedGroupSchema, group) ? group.name : undefined,
    description: `${labels.at(-1) ?? 'a value'} ${describeFault(issue)}`,
  };
}
