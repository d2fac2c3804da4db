/** Keeps the zero line and the bars' outlines inside the drawing. */
const EDGE_INSET = 3;
const MIN_BAR_LENGTH = 3;
const CORNER_RADIUS = 10;

export interface ChartScale {
  zeroX: number;
  pixelsPerPoint: number;
}

/** Fits 0 and every score into chartWidth. */
export function getChartScale(
  scores: readonly number[],
  chartWidth: number,
): ChartScale {
  const minScore = Math.min(0, ...scores);
  const scoreRange = Math.max(0, ...scores) - minScore;
  const plotWidth = Math.max(0, chartWidth - 2 * EDGE_INSET);
  const pixelsPerPoint = scoreRange === 0 ? 0 : plotWidth / scoreRange;
  return { zeroX: EDGE_INSET - minScore * pixelsPerPoint, pixelsPerPoint };
}

/** Returns the signed length of a bar. A score other than 0 always has a visible one. */
export function getBarLength(
  score: number,
  { pixelsPerPoint }: ChartScale,
): number {
  return (
    Math.sign(score) *
    Math.max(Math.abs(score) * pixelsPerPoint, MIN_BAR_LENGTH)
  );
}

interface BarBounds {
  zeroX: number;
  /** Negative for a bar left of the zero line. */
  length: number;
  top: number;
  bottom: number;
}

/** Returns an SVG path that is square at the zero line and rounded at its other end. */
export function getBarPath({ zeroX, length, top, bottom }: BarBounds): string {
  const radius = Math.min(CORNER_RADIUS, Math.abs(length));
  const endX = zeroX + length;
  const cornerX = endX - Math.sign(length) * radius;
  return [
    `M${zeroX} ${top}H${cornerX}`,
    `Q${endX} ${top} ${endX} ${top + radius}V${bottom - radius}`,
    `Q${endX} ${bottom} ${cornerX} ${bottom}H${zeroX}Z`,
  ].join('');
}
