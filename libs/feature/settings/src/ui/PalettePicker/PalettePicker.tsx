import type { PaletteId } from '@fivebar/shared-domain';
import { useAppNavigation } from '@fivebar/shared-navigation';
import { useActions, useAppState } from '@fivebar/shared-store';
import {
  FeedbackPressable,
  Panel,
  RadioRow,
  Typography,
} from '@fivebar/shared-ui';
import { useWindowDimensions, View } from 'react-native';
import { PaletteStrip } from '../PaletteStrip/PaletteStrip';
import { styles } from './PalettePicker.styles';

const PREVIEW_COLOR_COUNT = 6;
const MAX_PREVIEW_WIDTH = 120;
/** A preview's share of the window width at font scale 1. Larger text narrows it. */
const PREVIEW_WIDTH_RATIO = 0.3;

export function PalettePicker() {
  const { updateSettings } = useActions();
  const navigation = useAppNavigation();
  const activePalette = useAppState((state) => state.settings.activePalette);

  const getOptionProps = (paletteId: PaletteId) => ({
    isSelected: paletteId === activePalette,
    onSelect: () => updateSettings({ activePalette: paletteId }),
  });

  return (
    <Panel role="radiogroup" aria-label="Palette">
      <RadioRow
        {...getOptionProps('rainbow')}
        label="Rainbow"
        trailing={<PalettePreview paletteId="rainbow" />}
      />
      <RadioRow
        {...getOptionProps('dark')}
        label="Dark"
        trailing={<PalettePreview paletteId="dark" />}
      />
      <View style={styles.customRow}>
        <RadioRow
          {...getOptionProps('custom')}
          label="Custom"
          style={styles.customOption}
        />
        <FeedbackPressable
          aria-label="Edit Custom palette"
          onPress={() => navigation.navigate('CustomPalette')}
          style={styles.editButton}
        >
          <Typography
            variant="button"
            fontSize={15}
            maxFontSizeMultiplier={1.4}
          >
            Edit
          </Typography>
          <PalettePreview paletteId="custom" />
        </FeedbackPressable>
      </View>
    </Panel>
  );
}

function PalettePreview({ paletteId }: { paletteId: PaletteId }) {
  const colors = useAppState(({ palettes }) => palettes[paletteId]);
  const { width, fontScale } = useWindowDimensions();
  const previewWidth = Math.min(
    MAX_PREVIEW_WIDTH,
    (width * PREVIEW_WIDTH_RATIO) / fontScale,
  );

  return (
    <PaletteStrip
      colors={colors.slice(0, PREVIEW_COLOR_COUNT)}
      style={[styles.preview, { width: previewWidth }]}
    />
  );
}
