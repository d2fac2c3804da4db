import {
  MAX_COUNTER_NAME_LENGTH,
  isBlankName,
  validateName,
  type CounterDraft,
} from '@fivebar/shared-domain';
import type { TextFieldRef } from '@fivebar/shared-ui';
import { useRef, useState } from 'react';
import { validateEmojiInput } from '../emojiInput';

/** The draft of one counter and the errors of its fields. */
export function useCounterForm(initialDraft: CounterDraft) {
  const nameFieldRef = useRef<TextFieldRef>(null);
  const [savedDraft, setSavedDraft] = useState(initialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [emojiError, setEmojiError] = useState<string>();

  const nameValidation = validateName(draft.name, MAX_COUNTER_NAME_LENGTH);
  // An overlong name is reported while typing, a blank one only on submit.
  const isNameErrorVisible = isSubmitted || !isBlankName(draft.name);

  function updateDraft(fields: Partial<CounterDraft>) {
    setDraft((currentDraft) => ({ ...currentDraft, ...fields }));
    setEmojiError(undefined);
  }

  function changeEmojiText(text: string) {
    const validation = validateEmojiInput(text, draft.emoji);
    if (validation.isValid) updateDraft({ emoji: validation.value });
    else setEmojiError(validation.error);
  }

  /** Returns the draft to save, or null after showing why its name is refused. */
  function submitDraft(): CounterDraft | null {
    setIsSubmitted(true);
    if (nameValidation.isValid) return { ...draft, name: nameValidation.value };
    nameFieldRef.current?.focus();
    return null;
  }

  function resetForm(newDraft: CounterDraft) {
    setSavedDraft(newDraft);
    updateDraft(newDraft);
    setIsSubmitted(false);
    nameFieldRef.current?.focus();
  }

  return {
    draft,
    savedDraft,
    nameFieldRef,
    nameError: isNameErrorVisible ? nameValidation.error : undefined,
    emojiError,
    hasUnsavedChanges:
      draft.name.trim() !== savedDraft.name ||
      draft.emoji !== savedDraft.emoji ||
      draft.colorHex !== savedDraft.colorHex,
    updateDraft,
    changeEmojiText,
    submitDraft,
    resetForm,
  };
}

export type CounterForm = ReturnType<typeof useCounterForm>;
