import type { CounterDraft } from '@fivebar/shared-domain';
import {
  EmojiDisc,
  isRightToLeft,
  Typography,
  useCounterColors,
} from '@fivebar/shared-ui';
import { View } from 'react-native';
import type { LabelLayout, LabelOrientation } from '../../labelLayout';
import { styles } from './SliceLabel.styles';

interface SliceLabelProps {
  counter: CounterDraft;
  /** The angle of the slice's center line. */
  angle: number;
  orientation: LabelOrientation;
  layout: LabelLayout;
}

export function SliceLabel({
  counter,
  angle,
  orientation,
  layout: { emoji, name },
}: SliceLabelProps) {
  const { foregroundColor } = useCounterColors(counter.colorHex);
  const isRadial = orientation === 'radial';
  // Transforms are not mirrored in a right-to-left layout, but alignment is.
  const rimAlignment = isRightToLeft() ? styles.alignStart : styles.alignEnd;

  const getPlacement = (distance: number, isTurned: boolean) => ({
    transform: [
      { rotate: `${angle}deg` },
      { translateY: -distance },
      { rotate: isTurned ? '-90deg' : '0deg' },
    ],
  });
  const nameLayout = {
    width: name.width,
    ...getPlacement(name.distance, isRadial),
  };

  return (
    <View style={styles.layer}>
      {emoji && (
        <View style={[styles.item, getPlacement(emoji.distance, false)]}>
          <EmojiDisc emoji={counter.emoji} size={Math.round(emoji.size)} />
        </View>
      )}
      <View style={[styles.item, isRadial && rimAlignment, nameLayout]}>
        <Typography
          weight="semibold"
          fontSize={name.fontSize}
          color={foregroundColor}
          numberOfLines={name.lineCount}
          allowFontScaling={false}
          isCentered
          style={styles.name}
        >
          {counter.name}
        </Typography>
      </View>
    </View>
  );
}
