import { pressToastAction } from '../support';
import * as model from './referenceModel';

// Each action changes both the store and the model. Its argument holds:
// store, groups (the model), group and counter (the open group and a random counter of it),
// and pickItem, which returns a random item of an array.

const AMOUNTS = [1, 2, 5, 25, 100, 999_990, 9_999_999];
const MAX_GROUP_COUNT = 4;
const MAX_COUNTER_COUNT = 6;

const createConfig = (pickItem) => ({
  name: pickItem(['Rummy', 'Hearts', "O'Neil; --"]),
  sortMode: pickItem(['manual', 'desc', 'asc']),
  winnerRule: pickItem(['sortOrder', 'highest', 'lowest']),
  initialScore: pickItem([0, 0, 20, -999_999]),
  targetScore: pickItem([null, 500]),
  tracksRounds: pickItem([true, true, false]),
});

const createCounterDraft = (pickItem) => ({
  name: pickItem(['Ana', 'Ben', 'Chloé', '山田', '=1+1']),
  colorHex: pickItem(['#FF6B5E', '#111111']),
  emoji: pickItem([null, '🔥', '👨‍👩‍👧‍👦']),
});

const getBoard = (store) => store.state.getState().board;

/** Presses the toast's Undo half of the time, and otherwise applies the change to the model. */
function undoOrApply({ store, pickItem }, applyToModel) {
  if (pickItem([true, false])) pressToastAction(store, 'Undo');
  else applyToModel();
}

export const APP_ACTIONS = {
  createGroup({ store, groups, pickItem }) {
    if (groups.length === MAX_GROUP_COUNT) return;
    const config = createConfig(pickItem);
    store.actions.createGroup(config);
    groups.push(model.createModelGroup(getBoard(store).group.id, config));
  },
  openGroup({ store, groups, pickItem }) {
    if (groups.length > 0) store.actions.openGroup(pickItem(groups).id);
  },
  updatePreferences({ store, preferences, pickItem }) {
    preferences.compact = pickItem([true, false]);
    preferences.quickValues = pickItem([[], [5], [9999, 1, 25]]);
    preferences.customPalette = pickItem([['#FFFFFF'], ['#111111', '#E5484D']]);
    store.actions.updateSettings({ compact: preferences.compact });
    store.actions.saveQuickValues(preferences.quickValues);
    store.actions.saveCustomPalette(preferences.customPalette);
  },
};

export const GROUP_ACTIONS = {
  addCounter({ store, group, pickItem }) {
    if (group.counters.length === MAX_COUNTER_COUNT) return;
    const draft = createCounterDraft(pickItem);
    store.actions.addCounters([draft]);
    const { id } = getBoard(store).counters.at(-1);
    group.counters.push({ id, ...draft, initialScore: group.initialScore });
  },
  updateGroup({ store, groups, pickItem }) {
    const group = pickItem(groups);
    const config = createConfig(pickItem);
    store.actions.updateGroup(group.id, config);
    model.updateConfig(group, config);
  },
  setSortMode({ store, group, pickItem }) {
    group.sortMode = pickItem(['manual', 'desc', 'asc']);
    store.actions.setSortMode(group.sortMode);
  },
  duplicateGroup({ store, groups, group }) {
    if (groups.length === MAX_GROUP_COUNT || group.name.includes('copy'))
      return;
    store.actions.duplicateGroup(group.id);
    const board = getBoard(store);
    groups.push({
      ...group,
      id: board.group.id,
      name: `${group.name} copy`,
      counters: group.counters.map((counter, index) => ({
        ...counter,
        id: board.counters[index].id,
        initialScore: group.initialScore,
      })),
      steps: [],
      results: [],
    });
  },
  deleteGroup({ store, groups, pickItem }) {
    const group = pickItem(groups);
    store.actions.deleteGroup(group.id);
    groups.splice(groups.indexOf(group), 1);
  },
  startNextRound({ store, group }) {
    if (!group.tracksRounds) return;
    store.actions.startNextRound();
    group.steps.push({ isNextRound: true });
  },
  undoLatestStep({ store, group }) {
    store.actions.undoLatestStep();
    model.undoLatestStep(group);
  },
  deleteLatestResult(context) {
    const { store, group } = context;
    if (group.results.length === 0) return;
    store.actions.deleteResult(store.queries.getResultPage(1)[0].id);
    undoOrApply(context, () => group.results.pop());
  },
};

export const COUNTER_ACTIONS = {
  tapCounter({ store, group, counter, pickItem }) {
    for (const delta of pickItem([[1], [-1], [1, 1], [1, -1]])) {
      store.actions.tapCounter(counter.id, delta);
      model.changeScore(group, counter, {
        kind: 'tap',
        delta,
        timeMs: Date.now(),
      });
    }
  },
  applyKeypadEntry({ store, group, counter, pickItem }) {
    const mode = pickItem(['add', 'subtract', 'set']);
    const amount = pickItem(AMOUNTS);
    const round = pickItem([undefined, 1, model.getCurrentRound(group)]);
    store.actions.applyKeypadEntry({
      counterId: counter.id,
      mode,
      amount,
      round,
    });
    const currentValue = round
      ? model.sumDeltas(group, counter.id, round)
      : model.getScore(group, counter);
    const delta = {
      add: amount,
      subtract: -amount,
      set: amount - currentValue,
    }[mode];
    model.changeScore(group, counter, { kind: 'keypad', delta, round });
  },
  resetCounter({ store, group, counter }) {
    store.actions.resetCounter(counter.id);
    const delta = group.initialScore - model.getScore(group, counter);
    model.changeScore(group, counter, { kind: 'reset', delta });
  },
  updateCounter({ store, counter, pickItem }) {
    const draft = createCounterDraft(pickItem);
    store.actions.updateCounter(counter.id, draft);
    Object.assign(counter, draft);
  },
  moveCounter({ store, group, counter, pickItem }) {
    const position = pickItem([...group.counters.keys()]);
    store.actions.moveCounter(counter.id, position);
    group.counters.splice(group.counters.indexOf(counter), 1);
    group.counters.splice(position, 0, counter);
  },
  deleteCounter(context) {
    const { store, group, counter } = context;
    store.actions.deleteCounter(counter.id);
    undoOrApply(context, () => model.deleteCounter(group, counter));
  },
  resetAllCounters(context) {
    context.store.actions.resetAllCounters(jest.fn());
    undoOrApply(context, () => model.resetAllCounters(context.group));
  },
};
