// Angles are in degrees, clockwise from the pointer at the top. At rotation 0, slice 0 is
// centered under the pointer.

const FULL_TURN = 360;
const MIN_TURN_COUNT = 5;
/** The middle part of a slice in which the pointer can stop, so that it is never on an edge. */
const LANDING_ZONE_RATIO = 0.7;

export function getSliceAngle(sliceCount: number): number {
  return FULL_TURN / sliceCount;
}

export function toRadians(angle: number): number {
  return (angle * 2 * Math.PI) / FULL_TURN;
}

interface Landing {
  startRotation: number;
  sliceIndex: number;
  sliceCount: number;
  /** In [0, 1): where the pointer stops within the landing zone. */
  landingFraction: number;
}

/** Returns the rotation, 5 to 6 turns past startRotation, that puts the slice under the pointer. */
export function getLandingRotation({
  startRotation,
  sliceIndex,
  sliceCount,
  landingFraction,
}: Landing): number {
  const offset = (landingFraction - 0.5) * LANDING_ZONE_RATIO;
  const landingAngle = (sliceIndex + offset) * getSliceAngle(sliceCount);
  const turnCount =
    Math.ceil((startRotation + landingAngle) / FULL_TURN) + MIN_TURN_COUNT;
  return turnCount * FULL_TURN - landingAngle;
}

/** Returns the SVG path of a slice of a circle centered on the origin. */
export function getSlicePath(
  sliceIndex: number,
  sliceCount: number,
  radius: number,
): string {
  const getRimPoint = (offset: number) => {
    const radians = toRadians(
      (sliceIndex + offset) * getSliceAngle(sliceCount),
    );
    const x = radius * Math.sin(radians);
    const y = -radius * Math.cos(radians);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  };
  // Two arcs, so that neither exceeds 180 degrees for any sliceCount.
  const arc = `A ${radius} ${radius} 0 0 1`;
  return `M 0 0 L ${getRimPoint(-0.5)} ${arc} ${getRimPoint(0)} ${arc} ${getRimPoint(0.5)} Z`;
}
