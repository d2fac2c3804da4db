import { readBackupFixture } from '@fivebar/test/support';
import { randomUUID } from 'node:crypto';
import { replaceRecordIds } from './backupGroups';
import { planRestore } from './restorePlan';

const [RUMMY, DARTS] = JSON.parse(readBackupFixture()).groups;

function getOutcomes(backupGroups, storedGroups) {
  return planRestore(backupGroups, storedGroups).map(({ outcome }) => outcome);
}

test('a missing group is added with its own ids', () => {
  expect(planRestore([RUMMY], [DARTS])).toEqual([
    { group: RUMMY, outcome: 'added', hasIdConflict: false },
  ]);
});

test('a group that differs only in ids and updatedAt is skipped', () => {
  const storedGroup = { ...replaceRecordIds(RUMMY, randomUUID), updatedAt: 1 };
  expect(getOutcomes([RUMMY], [storedGroup])).toEqual(['skipped']);
});

test('the order of results saved at the same time is ignored', () => {
  const results = [
    RUMMY.results[0],
    { ...DARTS.results[0], savedAt: RUMMY.results[0].savedAt },
  ];
  const storedGroup = { ...RUMMY, results: [...results].reverse() };
  expect(getOutcomes([{ ...RUMMY, results }], [storedGroup])).toEqual([
    'skipped',
  ]);
});

test.each([
  ['name', (group) => (group.name = 'Gin')],
  ['scoring config', (group) => (group.targetScore = null)],
  ['counter color', (group) => (group.counters[0].colorHex = '#FFFFFF')],
  ['counter order', (group) => group.counters.reverse()],
  ['score log', (group) => (group.scoreChanges[4].round = 1)],
  ['result count', (group) => group.results.pop()],
  [
    'result rounds',
    (group) => group.results[0].entries[0].roundScores.reverse(),
  ],
])(
  'a group whose %s differs from the group with its id is copied',
  (_title, editGroup) => {
    const storedGroup = structuredClone(RUMMY);
    editGroup(storedGroup);
    expect(planRestore([RUMMY], [storedGroup])).toEqual([
      { group: RUMMY, outcome: 'copied', hasIdConflict: true },
    ]);
  },
);

test('two identical groups in one file are both added', () => {
  const twinGroup = replaceRecordIds(RUMMY, randomUUID);
  expect(getOutcomes([RUMMY, twinGroup], [])).toEqual(['added', 'added']);
});
