import {
  DEFAULT_GROUP_DRAFT,
  getNextColor,
  type CounterDraft,
  type GroupDraft,
} from '@fivebar/shared-domain';
import { requireBoard, type AppStore } from '@fivebar/shared-store';

type SampleCounter = Partial<CounterDraft> & { name: string };

export interface SampleGroup extends Partial<GroupDraft> {
  counters?: readonly (string | SampleCounter)[];
  /** The final scores of each saved result, oldest first. Scores are in the order of counters. */
  results?: readonly (readonly number[])[];
  /** The scores of the game in progress. */
  scores?: readonly number[];
}

/** Creates and opens a group through the store's actions, and returns the ids. */
export function addSampleGroup(
  store: AppStore,
  { counters = [], results = [], scores = [], ...draft }: SampleGroup = {},
) {
  const { actions, state } = store;
  actions.createGroup({ ...DEFAULT_GROUP_DRAFT, name: 'Rummy', ...draft });
  actions.addCounters(createDrafts(store, counters));
  for (const finalScores of results) {
    setScores(store, finalScores);
    saveResult(store);
  }
  setScores(store, scores);

  const board = requireBoard(state.getState());
  return {
    groupId: board.group.id,
    counterIds: board.counters.map(({ id }) => id),
  };
}

/** Sets the open group's scores, in position order. */
export function setScores(store: AppStore, scores: readonly number[]): void {
  applyAmounts(store, 'set', scores);
}

/** Adds one list of scores per round, and stays in the last of those rounds. */
export function playRounds(
  store: AppStore,
  rounds: readonly (readonly number[])[],
): void {
  rounds.forEach((roundScores, roundIndex) => {
    if (roundIndex > 0) store.actions.startNextRound();
    applyAmounts(store, 'add', roundScores);
  });
}

export function saveResult({ actions }: AppStore): void {
  actions.resetAllCounters(() => undefined);
  actions.dismissToast();
}

function applyAmounts(
  { actions, state }: AppStore,
  mode: 'add' | 'set',
  amounts: readonly number[],
): void {
  for (const { id, position } of requireBoard(state.getState()).counters) {
    const amount = amounts[position];
    if (amount !== undefined) {
      actions.applyKeypadEntry({ counterId: id, mode, amount });
    }
  }
}

function createDrafts(
  { state }: AppStore,
  counters: readonly (string | SampleCounter)[],
): CounterDraft[] {
  const { palettes, settings } = state.getState();
  const usedColors: string[] = [];
  return counters.map((counter) => {
    const draft = {
      colorHex: getNextColor(palettes[settings.activePalette], usedColors),
      emoji: null,
      ...(typeof counter === 'string' ? { name: counter } : counter),
    };
    usedColors.push(draft.colorHex);
    return draft;
  });
}
