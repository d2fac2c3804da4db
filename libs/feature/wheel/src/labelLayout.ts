import { getNameLength } from '@fivebar/shared-domain';
import { getSliceAngle, toRadians } from './geometry';

// Ratios are fractions of the wheel's radius. Other lengths are in points.
const MAX_FONT_RATIO = 0.115;
const MAX_EMOJI_RATIO = 0.25;
const OUTER_EDGE_RATIO = 0.9;
const INNER_EDGE_RATIO = 0.22;
const MIN_FONT_SIZE = 9;
/** A long name shrinks to this size and is then truncated. */
const MIN_SHRUNK_FONT_SIZE = 12;
const MIN_EMOJI_SIZE = 14;
const MIN_VISIBLE_CHARACTER_COUNT = 4;
/** The gap between an emoji and its name, as a fraction of the emoji's size. */
const EMOJI_GAP_SCALE = 0.2;
/** An estimate for Jost SemiBold, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;
const MAX_TANGENTIAL_SLICE_COUNT = 8;
const MAX_WIDE_SLICE_COUNT = 3;

/** Tangential names read across the slice, and radial names from the hub outward. */
export type LabelOrientation = 'tangential' | 'radial';

export interface WheelDimensions {
  radius: number;
  sliceCount: number;
}

export interface SliceContent {
  name: string;
  hasEmoji: boolean;
}

/** Each distance is from the wheel's center to the center of the item. */
export interface LabelLayout {
  emoji: { distance: number; size: number } | null;
  name: {
    distance: number;
    width: number;
    fontSize: number;
    lineCount: number;
  };
}

/** Returns the width of a slice per point of distance from the center. */
function getWidthRatio(sliceCount: number): number {
  // Below 3 slices the rim limits a label, not the slice's edges.
  const angle = getSliceAngle(Math.max(sliceCount, MAX_WIDE_SLICE_COUNT));
  return 2 * Math.tan(toRadians(angle / 2));
}

function getFittingFontSize(name: string, width: number): number {
  return width / (getNameLength(name) * CHARACTER_WIDTH_RATIO);
}

function shrinkFontSize(name: string, width: number, fontSize: number): number {
  const fittingSize = getFittingFontSize(name, width);
  return Math.min(fontSize, Math.max(fittingSize, MIN_SHRUNK_FONT_SIZE));
}

function getTangentialLayout(
  { radius, sliceCount }: WheelDimensions,
  { name, hasEmoji }: SliceContent,
): LabelLayout {
  const isWide = sliceCount <= MAX_WIDE_SLICE_COUNT;
  const distance = radius * (hasEmoji ? 0.46 : 0.6);
  const maxFontSize = radius * MAX_FONT_RATIO * (isWide ? 1.3 : 1);
  const width = Math.min(
    getWidthRatio(sliceCount) * (distance - maxFontSize / 2),
    radius * 1.1,
  );
  return {
    emoji: hasEmoji
      ? { distance: radius * 0.74, size: radius * MAX_EMOJI_RATIO }
      : null,
    name: {
      distance,
      width,
      fontSize: shrinkFontSize(name, width, maxFontSize),
      lineCount: isWide ? 2 : 1,
    },
  };
}

function getRadialLayout(
  { radius, sliceCount }: WheelDimensions,
  { name, hasEmoji }: SliceContent,
): LabelLayout | null {
  const widthRatio = getWidthRatio(sliceCount);
  const outerEdge = radius * OUTER_EDGE_RATIO;
  const emojiSize = radius * Math.min(widthRatio * 0.62, MAX_EMOJI_RATIO * 0.8);
  const emoji =
    hasEmoji && emojiSize >= MIN_EMOJI_SIZE
      ? { distance: outerEdge - emojiSize / 2, size: emojiSize }
      : null;

  const maxFontSize = Math.max(
    radius * Math.min(widthRatio * 0.38, MAX_FONT_RATIO),
    MIN_FONT_SIZE,
  );
  // The name starts where the slice becomes as wide as the text is tall.
  const start = Math.max(maxFontSize / widthRatio, radius * INNER_EDGE_RATIO);
  const end = emoji
    ? outerEdge - emoji.size * (1 + EMOJI_GAP_SCALE)
    : outerEdge;
  const width = end - start;
  const minWidth =
    MIN_VISIBLE_CHARACTER_COUNT * CHARACTER_WIDTH_RATIO * MIN_FONT_SIZE;
  if (width < minWidth) return null;

  const fontSize = shrinkFontSize(name, width, maxFontSize);
  return {
    emoji,
    name: {
      distance: (start + end) / 2,
      width,
      fontSize,
      lineCount: widthRatio * start >= 2 * fontSize ? 2 : 1,
    },
  };
}

/** Names are tangential on wide slices, and on up to 8 slices if none has to shrink much. */
export function getLabelOrientation(
  radius: number,
  contents: readonly SliceContent[],
): LabelOrientation {
  const sliceCount = contents.length;
  if (sliceCount <= MAX_WIDE_SLICE_COUNT) return 'tangential';
  if (sliceCount > MAX_TANGENTIAL_SLICE_COUNT) return 'radial';
  const doAllNamesFit = contents.every((content) => {
    const { width } = getTangentialLayout({ radius, sliceCount }, content).name;
    return (
      getFittingFontSize(content.name, width) >= radius * MAX_FONT_RATIO * 0.85
    );
  });
  return doAllNamesFit ? 'tangential' : 'radial';
}

/** Returns null when the slice is too thin for readable text. */
export function getLabelLayout(
  orientation: LabelOrientation,
  dimensions: WheelDimensions,
  content: SliceContent,
): LabelLayout | null {
  return orientation === 'tangential'
    ? getTangentialLayout(dimensions, content)
    : getRadialLayout(dimensions, content);
}
