import { memo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { formatNumber, type ResultEntry } from '@fivebar/shared-domain';
import { spacing, useThemedStyles } from '@fivebar/shared-theme';
import {
  isRightToLeft,
  ScoreText,
  Typography,
  useCounterColors,
  useVisibleEmoji,
} from '@fivebar/shared-ui';
import {
  getBarLength,
  getBarPath,
  getChartScale,
  type ChartScale,
} from '../../chartGeometry';
import { createStyles } from './ScoreChart.styles';

const PLOT_HEIGHT = 38;
const BAR_EDGES = { top: 4, bottom: PLOT_HEIGHT - 4 };
/** Names start at the zero line while it is within this fraction of the width. */
const MAX_LABEL_INDENT_RATIO = 1 / 3;

interface ChartRowProps {
  entry: ResultEntry;
  scale: ChartScale;
  width: number;
}

function ChartRow({ entry, scale, width }: ChartRowProps) {
  const { counterName, colorHex, score } = entry;
  const { zeroX } = scale;
  const styles = useThemedStyles(createStyles);
  const { outlineColor } = useCounterColors(colorHex);
  const emoji = useVisibleEmoji(entry.emoji);
  const length = getBarLength(score, scale);
  const labelIndent =
    zeroX <= width * MAX_LABEL_INDENT_RATIO ? zeroX + spacing.sm : 0;

  return (
    <View
      accessible
      role="listitem"
      aria-label={`${counterName}, ${formatNumber(score)}`}
    >
      <View style={[styles.labels, { paddingStart: labelIndent }]}>
        <View style={styles.label}>
          {emoji !== null && (
            <Typography maxFontSizeMultiplier={1.5}>{emoji}</Typography>
          )}
          <Typography
            variant="label"
            maxFontSizeMultiplier={1.5}
            style={styles.name}
          >
            {counterName}
          </Typography>
        </View>
        <ScoreText
          value={score}
          variant="button"
          maxFontSizeMultiplier={1.5}
          style={styles.score}
        />
      </View>
      <View style={isRightToLeft() && styles.mirrored}>
        <Svg width={width} height={PLOT_HEIGHT}>
          {score !== 0 && (
            <Path
              testID="chart-bar"
              d={getBarPath({ zeroX, length, ...BAR_EDGES })}
              fill={colorHex}
              stroke={outlineColor}
            />
          )}
        </Svg>
      </View>
    </View>
  );
}

export const ScoreChart = memo(function ScoreChart({
  entries,
}: {
  entries: readonly ResultEntry[];
}) {
  const styles = useThemedStyles(createStyles);
  const [width, setWidth] = useState(0);
  const scale = getChartScale(
    entries.map(({ score }) => score),
    width,
  );

  return (
    <View
      role="list"
      aria-label="Chart"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      <View style={[styles.zeroLine, { start: scale.zeroX }]} />
      {entries.map((entry) => (
        <ChartRow key={entry.id} entry={entry} scale={scale} width={width} />
      ))}
    </View>
  );
});
