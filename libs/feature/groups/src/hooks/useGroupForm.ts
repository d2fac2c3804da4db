import type { GroupDraft } from '@fivebar/shared-domain';
import { useState } from 'react';
import {
  createFormValues,
  validateGroupForm,
  type GroupFormErrors,
  type GroupFormValues,
} from '../groupForm';

/** Calls onSubmit with a valid draft. Errors appear on the first submit and then follow each edit. */
export function useGroupForm(
  initialDraft: GroupDraft,
  onSubmit: (draft: GroupDraft) => void,
  onInvalid: (errors: GroupFormErrors) => void,
) {
  const [initialValues] = useState(() => createFormValues(initialDraft));
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { draft, errors } = validateGroupForm(values);
  const visibleErrors: GroupFormErrors = isSubmitted ? errors : {};

  function updateValues(changes: Partial<GroupFormValues>): void {
    setValues((current) => ({ ...current, ...changes }));
  }

  function submitForm(): void {
    setIsSubmitted(true);
    if (draft) onSubmit(draft);
    else onInvalid(errors);
  }

  return {
    values,
    errors: visibleErrors,
    hasUnsavedChanges: JSON.stringify(values) !== JSON.stringify(initialValues),
    updateValues,
    submitForm,
  };
}
