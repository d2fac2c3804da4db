import { MIN_WHEEL_COUNTER_COUNT } from '@fivebar/shared-domain';
import {
  useAppStore,
  useBoard,
  type BoardCounter,
} from '@fivebar/shared-store';
import { useCallback, useState } from 'react';
import { getLandingRotation } from '../geometry';
import { drawRandomFraction, drawRandomIndex } from '../sampling';
import { useSpinAnimation } from './useSpinAnimation';

interface Spin {
  /** The group's counters when the spin started. The wheel shows them until the next spin. */
  counters: readonly BoardCounter[];
  pickedCounter: BoardCounter;
  landingRotation: number;
}

export function useWheelSpin() {
  const { actions, services } = useAppStore();
  const groupCounters = useBoard(({ counters }) => counters);
  const [spin, setSpin] = useState<Spin | null>(null);
  const [isSpinning, setIsSpinning] = useState(false);
  const canSpin =
    !isSpinning && groupCounters.length >= MIN_WHEEL_COUNTER_COUNT;

  const finishSpin = useCallback(() => {
    if (!spin) return;
    setIsSpinning(false);
    actions.playHaptic('wheelStopped');
    services.screenReader.announceText(
      `The wheel picked ${spin.pickedCounter.name}`,
    );
  }, [actions, services, spin]);

  const rotationStyle = useSpinAnimation(
    spin?.landingRotation ?? null,
    finishSpin,
  );

  function startSpin(): void {
    if (!canSpin) return;
    const sliceCount = groupCounters.length;
    const sliceIndex = drawRandomIndex(services.randomSource, sliceCount);
    const pickedCounter = groupCounters[sliceIndex];
    if (!pickedCounter) {
      throw new Error(`Counter not found: sliceIndex=${sliceIndex}`);
    }
    const landingRotation = getLandingRotation({
      startRotation: spin?.landingRotation ?? 0,
      sliceIndex,
      sliceCount,
      landingFraction: drawRandomFraction(services.randomSource),
    });
    setSpin({ counters: groupCounters, pickedCounter, landingRotation });
    setIsSpinning(true);
  }

  return {
    counters: spin?.counters ?? groupCounters,
    /** Null before the first spin and during a spin. */
    pickedCounter: spin && !isSpinning ? spin.pickedCounter : null,
    isSpinning,
    canSpin,
    rotationStyle,
    startSpin,
  };
}
