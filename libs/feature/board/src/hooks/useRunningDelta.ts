import { TAP_MERGE_WINDOW_MS } from '@fivebar/shared-domain';
import type { BoardCounter } from '@fivebar/shared-store';
import { useEffect, useRef, useState } from 'react';
import { useScoreEventListener } from './useScoreEventListener';

/** Returns the sum of the counter's merged taps while another tap could join them, otherwise 0. */
export function useRunningDelta(counter: BoardCounter): number {
  const [taps, setTaps] = useState<{
    counter: BoardCounter;
    delta: number;
  } | null>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useScoreEventListener(counter.id, ({ runningDelta: delta }) => {
    clearTimeout(timerRef.current);
    setTaps(delta === 0 ? null : { counter, delta });
    if (delta === 0) return;
    timerRef.current = setTimeout(() => setTaps(null), TAP_MERGE_WINDOW_MS);
  });
  useEffect(() => () => clearTimeout(timerRef.current), []);

  // Reset all emits no score event, but it replaces every counter object.
  return taps?.counter === counter ? taps.delta : 0;
}
