import type { KeypadMode } from '@fivebar/shared-domain';
import { useAppNavigation } from '@fivebar/shared-navigation';
import { useAppState } from '@fivebar/shared-store';
import {
  Chip,
  IconButton,
  isolateLeftToRight,
  PillButton,
  Typography,
  useIsNarrowForText,
  useSubmitHandler,
} from '@fivebar/shared-ui';
import { ScrollView, View } from 'react-native';
import { formatQuickValue } from '../../keypadText';
import { styles } from './QuickValueChips.styles';

// Beyond this count the chips need the width of the edit button's label.
const MAX_CHIP_COUNT_BESIDE_LABEL = 4;

interface QuickValueChipsProps {
  mode: KeypadMode;
  isCompact: boolean;
  onPressValue: (value: number) => void;
}

export function QuickValueChips({
  mode,
  isCompact,
  onPressValue,
}: QuickValueChipsProps) {
  const navigation = useAppNavigation();
  const isNarrowForText = useIsNarrowForText();
  const quickValues = useAppState((state) => state.quickValues);
  const editButton = {
    label: 'Edit chips',
    onPress: useSubmitHandler(() => navigation.navigate('QuickValues')),
  };

  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        {quickValues.length === 0 && (
          <Typography variant="caption" tone="muted">
            No quick values yet
          </Typography>
        )}
        {quickValues.map((value) => (
          <Chip
            key={value}
            label={isolateLeftToRight(formatQuickValue(mode, value))}
            accessibilityLabel={`Quick value ${value}`}
            onPress={() => onPressValue(value)}
          />
        ))}
      </ScrollView>
      {isCompact ||
      isNarrowForText ||
      quickValues.length > MAX_CHIP_COUNT_BESIDE_LABEL ? (
        <IconButton
          {...editButton}
          icon="pencil-outline"
          iconSize={22}
          style={styles.editIconButton}
        />
      ) : (
        <PillButton {...editButton} variant="text" style={styles.editButton} />
      )}
    </View>
  );
}
