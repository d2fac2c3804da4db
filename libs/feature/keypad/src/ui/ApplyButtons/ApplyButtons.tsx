import { PillButton } from '@fivebar/shared-ui';
import { View } from 'react-native';
import type { Keypad } from '../../hooks/useKeypad';
import { styles } from './ApplyButtons.styles';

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
        <PillButton {...nextButton} variant="secondary" style={styles.button} />
      )}
      <PillButton
        label="Apply"
        isDisabled={!canApply}
        onPress={keypad.applyAndClose}
        style={styles.button}
      />
    </View>
  );
}
