import { memo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { formatScore, type ResultEntry } from '@fivebar/shared-domain';
import { useActiveTheme } from '@fivebar/shared-theme';
import {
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
import { styles } from './ScoreChart.styles';

const PLOT_HEIGHT = 38;
const BAR_EDGES = { top: 4, bottom: PLOT_HEIGHT - 4 };

interface ChartRowProps {
  entry: ResultEntry;
  scale: ChartScale;
  width: number;
}

function ChartRow({ entry, scale, width }: ChartRowProps) {
  const { counterName, colorHex, score } = entry;
  const { zeroX } = scale;
  const { colors } = useActiveTheme();
  const { outlineColor } = useCounterColors(colorHex);
  const emoji = useVisibleEmoji(entry.emoji);
  const length = getBarLength(score, scale);

  return (
    <View
      accessible
      role="listitem"
      aria-label={`${counterName}, ${formatScore(score)}`}
    >
      <View style={styles.labels}>
        {emoji !== null && <Typography>{emoji}</Typography>}
        <Typography variant="label" style={styles.name}>
          {counterName}
        </Typography>
        <ScoreText value={score} variant="button" style={styles.score} />
      </View>
      <Svg width={width} height={PLOT_HEIGHT}>
        {score !== 0 && (
          <Path
            testID="chart-bar"
            d={getBarPath({ zeroX, length, ...BAR_EDGES })}
            fill={colorHex}
            stroke={outlineColor}
          />
        )}
        <Line
          x1={zeroX}
          x2={zeroX}
          y1={0}
          y2={PLOT_HEIGHT}
          stroke={colors.textMuted}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

export const ScoreChart = memo(function ScoreChart({
  entries,
}: {
  entries: readonly ResultEntry[];
}) {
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
      {entries.map((entry) => (
        <ChartRow key={entry.id} entry={entry} scale={scale} width={width} />
      ))}
    </View>
  );
});
