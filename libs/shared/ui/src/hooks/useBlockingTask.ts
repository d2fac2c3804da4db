import { useEffect, useEffectEvent, useState } from 'react';

/**
 * For a task that blocks the JavaScript thread: runTask starts one frame after isRunning has
 * been painted, so an ActivityIndicator already spins natively. Unmounting before then cancels it.
 */
export function useBlockingTask(runTask: () => void) {
  const [isRunning, setIsRunning] = useState(false);
  const handlePaint = useEffectEvent(() => {
    runTask();
    setIsRunning(false);
  });

  useEffect(() => {
    if (!isRunning) return;
    // The first callback runs before the frame is painted, the second after it.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => handlePaint());
    });
    return () => cancelAnimationFrame(frameId);
  }, [isRunning]);

  return { isRunning, startTask: () => setIsRunning(true) };
}
