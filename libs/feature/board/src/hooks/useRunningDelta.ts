import { TAP_MERGE_WINDOW_MS } from '@fivebar/shared-domain';
import { useEffect, useRef, useState } from 'react';
import { useScoreEventListener } from './useScoreEventListener';

/** Returns the sum of the counter's merged taps while another tap could join them, otherwise 0. */
export function useRunningDelta(counterId: string): number {
  const [runningDelta, setRunningDelta] = useState(0);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useScoreEventListener(counterId, (event) => {
    clearTimeout(timerRef.current);
    setRunningDelta(event.runningDelta);
    if (event.runningDelta === 0) return;
    timerRef.current = setTimeout(
      () => setRunningDelta(0),
      TAP_MERGE_WINDOW_MS,
    );
  });
  useEffect(() => () => clearTimeout(timerRef.current), []);

  return runningDelta;
}
