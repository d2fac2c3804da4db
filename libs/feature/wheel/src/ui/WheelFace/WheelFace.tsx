import type { BoardCounter } from '@fivebar/shared-store';
import { useActiveTheme } from '@fivebar/shared-theme';
import { useIsEmojiVisible } from '@fivebar/shared-ui';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { getSliceAngle, getSlicePath } from '../../geometry';
import { getLabelLayout, getLabelOrientation } from '../../labelLayout';
import { SliceLabel } from '../SliceLabel/SliceLabel';

// Fractions of the outer radius.
const SLICE_RADIUS_RATIO = 0.955;
const HUB_RADIUS_RATIO = 0.15;
const AXLE_RADIUS_RATIO = 0.05;

const MAX_DIVIDER_WIDTH = 3;
/** The width in points that all dividers share, so that thin slices keep their color. */
const TOTAL_DIVIDER_WIDTH = 40;
const MAX_DIVIDED_SLICE_COUNT = 80;

interface WheelFaceProps {
  counters: readonly BoardCounter[];
  diameter: number;
}

/** Labels are native text above the SVG, which cannot wrap or truncate a name. */
export const WheelFace = memo(function WheelFace({
  counters,
  diameter,
}: WheelFaceProps) {
  const { colors } = useActiveTheme();
  const isEmojiVisible = useIsEmojiVisible();
  const outerRadius = diameter / 2;
  const radius = Math.round(outerRadius * SLICE_RADIUS_RATIO);
  const sliceCount = counters.length;
  const dividerWidth = Math.min(
    TOTAL_DIVIDER_WIDTH / sliceCount,
    MAX_DIVIDER_WIDTH,
  );
  const hasDividers = sliceCount <= MAX_DIVIDED_SLICE_COUNT;
  const slices = counters.map((counter) => ({
    ...counter,
    hasEmoji: isEmojiVisible && counter.emoji !== null,
  }));
  const orientation = getLabelOrientation(radius, slices);

  return (
    <View aria-hidden>
      <Svg
        width={diameter}
        height={diameter}
        viewBox={`${-outerRadius} ${-outerRadius} ${diameter} ${diameter}`}
      >
        <Circle r={outerRadius} fill={colors.surfaceRaised} />
        {slices.map(({ id, colorHex }, index) => (
          <Path
            key={id}
            d={getSlicePath(index, sliceCount, radius)}
            fill={colorHex}
            stroke={hasDividers ? colors.background : colorHex}
            strokeWidth={dividerWidth}
            strokeLinejoin="round"
          />
        ))}
        <Circle r={outerRadius * HUB_RADIUS_RATIO} fill={colors.background} />
        <Circle r={outerRadius * AXLE_RADIUS_RATIO} fill={colors.text} />
      </Svg>
      {slices.map((slice, index) => {
        const layout = getLabelLayout(
          orientation,
          { radius, sliceCount },
          slice,
        );
        return (
          layout && (
            <SliceLabel
              key={slice.id}
              counter={slice}
              angle={index * getSliceAngle(sliceCount)}
              orientation={orientation}
              layout={layout}
            />
          )
        );
      })}
    </View>
  );
});
