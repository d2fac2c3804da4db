import { PillButton } from '@fivebar/shared-ui';
import { View } from 'react-native';
import type { Keypad } from '../../hooks/useKeypad';
import { styles } from './ApplyButtons.styles';

// A wrapped label would move the keys while the user types.
const MAX_FONT_SCALE = 1.2;

export function ApplyButtons({ keypad }: { keypad: Keypad }) {
  const { sequence, isEmpty, canApply } = keypad;
  const nextButton = isEmpty
    ? {
        label: 'Skip',
        isDisabled: !sequence.canSkip,
        onPress: sequence.selectNext,
      }
    : {
        label: 'Apply & next',
        isDisabled: !canApply,
        onPress: keypad.applyAndSelectNext,
      };

  return (
    <View style={styles.row}>
      {sequence.hasNext && (
        <PillButton
          {...nextButton}
          variant="secondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.button}
        />
      )}
      <PillButton
        label="Apply"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        isDisabled={!canApply}
        onPress={keypad.applyAndClose}
        style={styles.button}
      />
    </View>
  );
}
