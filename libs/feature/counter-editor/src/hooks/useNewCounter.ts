import {
  getNextColor,
  validateCounterCount,
  type CounterDraft,
} from '@fivebar/shared-domain';
import { useActions } from '@fivebar/shared-store';
import {
  announceMessage,
  useCloseRoute,
  useSubmitHandler,
} from '@fivebar/shared-ui';
import { useState } from 'react';
import { useCounterForm } from './useCounterForm';
import { useGroupColors } from './useGroupColors';

/** The form and commands for adding counters to the open group, one after another. */
export function useNewCounter() {
  const actions = useActions();
  const closeRoute = useCloseRoute();
  const { palette, usedColors } = useGroupColors();
  const form = useCounterForm(createBlankDraft(palette, usedColors));
  const [lastAddedName, setLastAddedName] = useState<string>();

  const capacityError = validateCounterCount(usedColors.length + 1).error;
  const isUntouchedSinceAdding =
    lastAddedName !== undefined && !form.hasUnsavedChanges;

  function addCounter(): CounterDraft | null {
    if (capacityError) return null;
    const draft = form.submitDraft();
    return draft && actions.addCounters([draft]) ? draft : null;
  }

  const saveAndClose = useSubmitHandler(() => {
    if (isUntouchedSinceAdding || addCounter()) closeRoute();
  });

  const saveAndAddAnother = useSubmitHandler(() => {
    const draft = isUntouchedSinceAdding ? null : addCounter();
    if (!draft) return;
    form.resetForm(createBlankDraft(palette, [...usedColors, draft.colorHex]));
    setLastAddedName(draft.name);
    announceMessage(`Added ${draft.name}`);
  });

  return {
    form,
    capacityError,
    lastAddedName,
    counterCount: usedColors.length,
    saveAndClose,
    saveAndAddAnother,
  };
}

function createBlankDraft(
  palette: readonly string[],
  usedColors: readonly string[],
): CounterDraft {
  return { name: '', emoji: null, colorHex: getNextColor(palette, usedColors) };
}
