import { useActions } from '@fivebar/shared-store';
import {
  useAnnouncement,
  useCloseRoute,
  useSubmitHandler,
} from '@fivebar/shared-ui';
import { useReducer } from 'react';
import {
  getAmount,
  INITIAL_INPUT,
  isEntryEmpty,
  reduceInput,
} from '../keypadInput';
import { useCounterSequence } from './useCounterSequence';

/** The Keypad's entry and commands. With round, entries act on that round's score. */
export function useKeypad(firstCounterId: string, round: number | undefined) {
  const actions = useActions();
  const closeRoute = useCloseRoute();
  const sequence = useCounterSequence(firstCounterId);
  const [input, dispatch] = useReducer(reduceInput, INITIAL_INPUT);
  const { counter } = sequence;
  const enteredAmount = getAmount(input);

  useAnnouncement(
    counter && sequence.index > 0 ? `Next: ${counter.name}` : null,
  );

  const applyAmount = useSubmitHandler(
    (amount: number | null, onApplied: () => void) => {
      if (!counter || amount === null) return;
      const entry = { counterId: counter.id, mode: input.mode, amount, round };
      if (!actions.applyKeypadEntry(entry)) return;
      dispatch({ type: 'clearEntry' });
      onApplied();
    },
  );

  return {
    sequence,
    input,
    dispatch,
    isEmpty: isEntryEmpty(input),
    canApply: enteredAmount !== null,
    applyAndClose: () => applyAmount(enteredAmount, closeRoute),
    applyAndSelectNext: () => applyAmount(enteredAmount, sequence.selectNext),
    applyQuickValue: (value: number) => applyAmount(value, closeRoute),
  };
}

export type Keypad = ReturnType<typeof useKeypad>;
