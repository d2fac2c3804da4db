import type { PaletteId } from '@fivebar/shared-domain';
import { useAppNavigation } from '@fivebar/shared-navigation';
import { useActions, useAppState } from '@fivebar/shared-store';
import { ListRow, Panel, RadioRow } from '@fivebar/shared-ui';
import { PaletteStrip } from '../PaletteStrip/PaletteStrip';
import { PREVIEW_COLOR_COUNT, styles } from './PalettePicker.styles';

const PALETTE_OPTIONS: readonly { id: PaletteId; label: string }[] = [
  { id: 'rainbow', label: 'Rainbow' },
  { id: 'dark', label: 'Dark' },
  { id: 'custom', label: 'Custom' },
];

export function PalettePicker() {
  const { updateSettings } = useActions();
  const navigation = useAppNavigation();
  const palettes = useAppState((state) => state.palettes);
  const activePalette = useAppState((state) => state.settings.activePalette);

  return (
    <Panel>
      <Panel role="radiogroup" aria-label="Palette">
        {PALETTE_OPTIONS.map(({ id, label }) => (
          <RadioRow
            key={id}
            label={label}
            isSelected={id === activePalette}
            onSelect={() => updateSettings({ activePalette: id })}
            trailing={
              <PaletteStrip
                colors={palettes[id].slice(0, PREVIEW_COLOR_COUNT)}
                style={styles.preview}
              />
            }
          />
        ))}
      </Panel>
      <ListRow
        label="Edit Custom palette"
        icon="palette-outline"
        hasChevron
        onPress={() => navigation.navigate('CustomPalette')}
      />
    </Panel>
  );
}
