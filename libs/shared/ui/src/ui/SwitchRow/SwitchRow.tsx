import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { durations, useThemedStyles } from '@fivebar/shared-theme';
import { isRightToLeft } from '../../layoutDirection';
import { ListRow, type ListRowProps } from '../ListRow/ListRow';
import { createStyles, THUMB_TRAVEL } from './SwitchRow.styles';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'label' | 'icon' | 'detail' | 'isDisabled' | 'style'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useThemedStyles(createStyles);
  const checkedOffset = isRightToLeft() ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? checkedOffset : 0, {
          duration: durations.short,
        }),
      },
    ],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View
            style={[styles.thumb, value && styles.checkedThumb, thumbPosition]}
          />
        </View>
      }
    />
  );
}
