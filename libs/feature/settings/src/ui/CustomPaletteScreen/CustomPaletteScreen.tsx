import {
  formatCount,
  formatNumber,
  MAX_CUSTOM_COLOR_COUNT,
} from '@fivebar/shared-domain';
import { useActions, useAppState } from '@fivebar/shared-store';
import {
  ColorSwatchGrid,
  FieldError,
  layoutStyles,
  Panel,
  PillButton,
  ScreenContainer,
  ScreenHeader,
  Typography,
} from '@fivebar/shared-ui';
import { ScrollView, View } from 'react-native';
import { useCustomPalette } from '../../hooks/useCustomPalette';
import { PaletteStrip } from '../PaletteStrip/PaletteStrip';
import { styles } from './CustomPaletteScreen.styles';

export function CustomPaletteScreen() {
  const { colors, colorOptions, error, toggleColor } = useCustomPalette();
  const { updateSettings } = useActions();
  const isActive = useAppState(
    ({ settings }) => settings.activePalette === 'custom',
  );

  const footer = (
    <View>
      <PaletteStrip colors={colors} style={styles.strip} />
      {error === undefined && (
        <Typography variant="caption" tone="muted" style={styles.colorCount}>
          {`${formatNumber(colors.length)} of ${formatCount(MAX_CUSTOM_COLOR_COUNT, 'color')}`}
        </Typography>
      )}
      <FieldError message={error} />
    </View>
  );

  return (
    <ScreenContainer footer={footer} footerVariant="panel">
      <ScreenHeader
        title="Custom palette"
        navigationButton="back"
        actions={
          <PillButton
            variant="text"
            label={isActive ? 'In use' : 'Use this palette'}
            icon={isActive ? 'check' : undefined}
            isDisabled={isActive}
            onPress={() => updateSettings({ activePalette: 'custom' })}
          />
        }
      />
      <ScrollView contentContainerStyle={layoutStyles.screenContent}>
        <Typography variant="caption" tone="muted" style={styles.helpText}>
          Tap a color to add or remove it. Counters you already have keep their
          colors.
        </Typography>
        <Panel style={styles.grid}>
          <ColorSwatchGrid
            label="Custom palette colors"
            selectionMode="multiple"
            colors={colorOptions}
            selectedColors={colors}
            onPressColor={toggleColor}
          />
        </Panel>
      </ScrollView>
    </ScreenContainer>
  );
}
