import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

export interface Stroke {
  /** SVG path data in a 100 × 100 view box. */
  path: string;
  color: string;
  width?: number;
}

const DEFAULT_STROKE_WIDTH = 10.5;

interface StrokeDrawingProps {
  strokes: readonly Stroke[];
  size: number;
}

export function StrokeDrawing({ strokes, size }: StrokeDrawingProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {strokes.map(({ path, color, width = DEFAULT_STROKE_WIDTH }, index) => (
          <Path
            key={index}
            d={path}
            fill="none"
            stroke={color}
            strokeWidth={width}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}
