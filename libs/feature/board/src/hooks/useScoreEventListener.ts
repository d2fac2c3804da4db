import { useAppStore, type ScoreEvent } from '@fivebar/shared-store';
import { useEffect, useEffectEvent } from 'react';

/** Calls onScoreEvent for each score event of the counter, without rendering the caller. */
export function useScoreEventListener(
  counterId: string,
  onScoreEvent: (event: ScoreEvent) => void,
): void {
  const { state } = useAppStore();
  const handleScoreEvent = useEffectEvent(onScoreEvent);
  useEffect(
    () =>
      state.subscribe(({ scoreEvent }, previous) => {
        if (
          scoreEvent?.counterId === counterId &&
          scoreEvent !== previous.scoreEvent
        ) {
          handleScoreEvent(scoreEvent);
        }
      }),
    [state, counterId],
  );
}
