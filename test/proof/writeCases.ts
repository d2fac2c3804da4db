import { DEFAULT_GROUP_DRAFT } from '@fivebar/shared-domain';
import {
  addSampleGroup,
  createTestStore,
  playRounds,
  pressToastAction,
  saveResult,
} from '../support';

const COUNTER_DRAFT = { name: 'Zoe', colorHex: '#111111', emoji: '🔥' };
const GROUP_DRAFT = { ...DEFAULT_GROUP_DRAFT, name: 'Magic', initialScore: 20 };

/** A store with one idle group and an open group that has a result and a game in round 2. */
export async function createStoreWithGameInProgress() {
  const store = await createTestStore();
  const idleGroup = addSampleGroup(store, { name: 'Idle', counters: ['Dev'] });
  const { groupId, counterIds } = addSampleGroup(store, {
    counters: ['Ana', 'Ben', 'Cy'],
    tracksRounds: true,
  });
  playRounds(store, [[1, 2, 3]]);
  saveResult(store);
  playRounds(store, [
    [4, 5, 6],
    [7, 8, 9],
  ]);
  return {
    ...store,
    groupId,
    idleGroupId: idleGroup.groupId,
    counterId: counterIds[0],
    resultId: store.queries.getResultPage(1)[0].id,
  };
}

const tapPlus = (store) => store.actions.tapCounter(store.counterId, 1);
const startNextRound = (store) => store.actions.startNextRound();
const undoLatestStep = (store) => store.actions.undoLatestStep();
const deleteCounter = (store) => store.actions.deleteCounter(store.counterId);
const deleteResult = (store) => store.actions.deleteResult(store.resultId);
const resetAll = (store) => store.actions.resetAllCounters(jest.fn());
const pressUndo = (store) => pressToastAction(store, 'Undo');

const createKeypadWrite = (entry) => (store) =>
  store.actions.applyKeypadEntry({ counterId: store.counterId, ...entry });

async function pickBackupOfDeletedGroup({ actions, services, groupId }) {
  await actions.shareBackup();
  services.documentPicker.setPickedFile(
    services.fileSharing.sharedFiles[0].content,
  );
  actions.deleteGroup(groupId);
  await actions.pickBackupFile();
}

/** Each title starts with the name of the action under test. prepare runs before the fault. */
export const WRITE_CASES = [
  { title: 'tapCounter', write: tapPlus },
  { title: 'tapCounter that merges', prepare: tapPlus, write: tapPlus },
  {
    title: 'tapCounter that drops a change',
    prepare: tapPlus,
    write: (store) => store.actions.tapCounter(store.counterId, -1),
  },
  {
    title: 'applyKeypadEntry',
    write: createKeypadWrite({ mode: 'add', amount: 25 }),
  },
  {
    title: 'applyKeypadEntry on a round',
    write: createKeypadWrite({ mode: 'set', amount: 25, round: 1 }),
  },
  {
    title: 'resetCounter',
    write: (store) => store.actions.resetCounter(store.counterId),
  },
  { title: 'startNextRound', write: startNextRound },
  { title: 'undoLatestStep', write: undoLatestStep },
  {
    title: 'undoLatestStep over an empty round',
    prepare: startNextRound,
    write: undoLatestStep,
  },
  {
    title: 'addCounters',
    write: (store) => store.actions.addCounters([COUNTER_DRAFT]),
  },
  {
    title: 'updateCounter',
    write: (store) =>
      store.actions.updateCounter(store.counterId, COUNTER_DRAFT),
  },
  {
    title: 'moveCounter',
    write: (store) => store.actions.moveCounter(store.counterId, 2),
  },
  { title: 'deleteCounter', write: deleteCounter },
  { title: 'deleteCounter Undo', prepare: deleteCounter, write: pressUndo },
  { title: 'resetAllCounters', write: resetAll },
  { title: 'resetAllCounters Undo', prepare: resetAll, write: pressUndo },
  { title: 'deleteResult', write: deleteResult },
  { title: 'deleteResult Undo', prepare: deleteResult, write: pressUndo },
  {
    title: 'createGroup',
    write: (store) => store.actions.createGroup(GROUP_DRAFT),
  },
  {
    title: 'duplicateGroup',
    write: (store) => store.actions.duplicateGroup(store.groupId),
  },
  {
    title: 'updateGroup',
    write: (store) => store.actions.updateGroup(store.groupId, GROUP_DRAFT),
  },
  {
    title: 'updateGroup that resets scores',
    write: (store) => store.actions.updateGroup(store.idleGroupId, GROUP_DRAFT),
  },
  { title: 'setSortMode', write: (store) => store.actions.setSortMode('asc') },
  {
    title: 'deleteGroup',
    write: (store) => store.actions.deleteGroup(store.groupId),
  },
  {
    title: 'updateSettings',
    write: (store) => store.actions.updateSettings({ theme: 'dark' }),
  },
  {
    title: 'saveQuickValues',
    write: (store) => store.actions.saveQuickValues([3, 1]),
  },
  {
    title: 'saveCustomPalette',
    write: (store) => store.actions.saveCustomPalette(['#FFFFFF']),
  },
  {
    title: 'restoreBackup',
    prepare: pickBackupOfDeletedGroup,
    write: (store) =>
      store.actions.restoreBackup({ includesPreferences: true }),
  },
];

export const ACTIONS_WITHOUT_SQL_WRITES = [
  'closeGroup',
  'dismissToast',
  'exportAllGroupsCsv',
  'exportOpenGroupCsv',
  'openGroup',
  'pickBackupFile',
  'playHaptic',
  'releasePickedBackup',
  'shareBackup',
  'shareViewImage',
];
