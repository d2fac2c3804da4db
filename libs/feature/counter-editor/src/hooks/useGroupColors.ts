import { useAppState, useBoard } from '@fivebar/shared-store';

/** The active palette, and the color of each counter in the open group. */
export function useGroupColors() {
  const palette = useAppState(
    ({ palettes, settings }) => palettes[settings.activePalette],
  );
  const counters = useBoard((board) => board.counters);
  return { palette, usedColors: counters.map(({ colorHex }) => colorHex) };
}
