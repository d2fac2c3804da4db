import { useIsShortWindow } from '@fivebar/shared-ui';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { styles } from './ChipScroller.styles';

/** A row of chips that scrolls to the sheet's edges, or to its column's in a short window. */
export function ChipScroller(scrollViewProps: ScrollViewProps) {
  const isFullBleed = !useIsShortWindow();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={[styles.scrollView, isFullBleed && styles.fullBleed]}
      contentContainerStyle={[styles.content, isFullBleed && styles.inset]}
      {...scrollViewProps}
    />
  );
}
