import { Pressable } from 'react-native';
import { useThemedStyles } from '@fivebar/shared-theme';
import { createStyles } from './Backdrop.styles';

/** Dims the content behind a sheet or dialog. Screen readers use Close or Cancel instead. */
export function Backdrop({ onPress }: { onPress: () => void }) {
  const styles = useThemedStyles(createStyles);
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => onPress()}
      style={styles.backdrop}
    />
  );
}
