import {
  acceptValue,
  MAX_GROUP_NAME_LENGTH,
  refuseValue,
  validateName,
  validateScore,
  type GroupDraft,
  type Validation,
} from '@fivebar/shared-domain';

/** A GroupDraft whose numbers are still the text of their fields. */
export interface GroupFormValues extends Omit<
  GroupDraft,
  'initialScore' | 'targetScore'
> {
  initialScore: string;
  targetScore: string;
}

export interface GroupFormErrors {
  name?: string;
  initialScore?: string;
  targetScore?: string;
}

export function createFormValues(draft: GroupDraft): GroupFormValues {
  return {
    name: draft.name,
    sortMode: draft.sortMode,
    winnerRule: draft.winnerRule,
    initialScore: String(draft.initialScore),
    targetScore: String(draft.targetScore ?? ''),
    tracksRounds: draft.tracksRounds,
  };
}

/** A blank field means 0. */
export function validateInitialScore({
  initialScore,
}: GroupFormValues): Validation<number> {
  return initialScore.trim() === ''
    ? acceptValue(0)
    : validateScore(initialScore);
}

/** A blank field means no target. */
export function validateTargetScore(
  values: GroupFormValues,
): Validation<number | null> {
  if (values.targetScore.trim() === '') return acceptValue(null);
  const targetScore = validateScore(values.targetScore);
  const initialScore = validateInitialScore(values);
  return targetScore.isValid &&
    initialScore.isValid &&
    targetScore.value === initialScore.value
    ? refuseValue('Choose a target above or below the starting score.')
    : targetScore;
}

/** draft is null if any field has an error. */
export function validateGroupForm(values: GroupFormValues): {
  draft: GroupDraft | null;
  errors: GroupFormErrors;
} {
  const name = validateName(values.name, MAX_GROUP_NAME_LENGTH);
  const initialScore = validateInitialScore(values);
  const targetScore = validateTargetScore(values);
  if (!name.isValid || !initialScore.isValid || !targetScore.isValid) {
    const errors = {
      name: name.error,
      initialScore: initialScore.error,
      targetScore: targetScore.error,
    };
    return { draft: null, errors };
  }
  const draft = {
    ...values,
    name: name.value,
    initialScore: initialScore.value,
    targetScore: targetScore.value,
  };
  return { draft, errors: {} };
}
