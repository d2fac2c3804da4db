import { CUSTOM_COLOR_OPTIONS } from '@fivebar/shared-domain';
import { useAppState, useAppStore } from '@fivebar/shared-store';
import { useState } from 'react';
import { togglePaletteColor } from '../togglePaletteColor';

export function useCustomPalette() {
  const { actions, state } = useAppStore();
  const colors = useAppState(({ palettes }) => palettes.custom);
  const [error, setError] = useState<string>();
  // A restored palette can hold colors outside the grid. They are listed until the screen
  // closes, so that removing one can be taken back.
  const [colorOptions] = useState(() => [
    ...new Set([...CUSTOM_COLOR_OPTIONS, ...colors]),
  ]);

  function toggleColor(colorHex: string): void {
    // Two taps can arrive before a render, so colors may be stale here.
    const validation = togglePaletteColor(
      state.getState().palettes.custom,
      colorHex,
    );
    setError(validation.error);
    if (validation.isValid) actions.saveCustomPalette(validation.value);
  }

  return { colors, colorOptions, error, toggleColor };
}
