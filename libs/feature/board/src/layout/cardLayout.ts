import { sizes, spacing } from '@fivebar/shared-theme';

export interface Size {
  width: number;
  height: number;
}

export interface CardLayout extends Size {
  /** Selects the smaller name, emoji and padding. */
  isSmall: boolean;
  /** Whether − and + are below the score instead of beside it. */
  isStacked: boolean;
  /** The touch area of − and of +. */
  stepArea: Size;
  stepCircleSize: number;
  scoreArea: Size;
}

export const CARD_HEADER_HEIGHT = sizes.touchTarget;
export const MIN_STACKED_CARD_HEIGHT = 132;

const MIN_INLINE_SCORE_FONT_SIZE = 20;
const MAX_SCORE_FONT_SIZE = 220;
const MAX_SMALL_CARD_WIDTH = 230;
const MAX_SMALL_CARD_HEIGHT = 116;
const SCORE_HEIGHT_RATIO = 0.88;

// The widths in em of Jost SemiBold's tabular digits and signs, and of its group separators.
const DIGIT_WIDTH_EM = 0.63;
const SEPARATOR_WIDTH_EM = 0.32;
const SEPARATOR_PATTERN = /[,.'’\s]/g;

export function getScoreWidthEm(scoreText: string): number {
  const digitCount = scoreText.replace(SEPARATOR_PATTERN, '').length;
  const separatorCount = scoreText.length - digitCount;
  return digitCount * DIGIT_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM;
}

/** Returns the largest font size at which scoreText fits scoreArea on one line. */
export function getScoreFontSize(scoreText: string, scoreArea: Size): number {
  // One digit is sized as two, so that the size holds while counting past 9.
  const widthEm = Math.max(getScoreWidthEm(scoreText), 2 * DIGIT_WIDTH_EM);
  return Math.floor(
    Math.min(
      scoreArea.width / widthEm,
      scoreArea.height * SCORE_HEIGHT_RATIO,
      MAX_SCORE_FONT_SIZE,
    ),
  );
}

/** Whether a score of scoreWidthEm would be too small between − and +. */
export function needsStackedLayout(card: Size, scoreWidthEm: number): boolean {
  const { scoreArea } = getCardLayout(card, false);
  return scoreArea.width / scoreWidthEm < MIN_INLINE_SCORE_FONT_SIZE;
}

export function getCardLayout(card: Size, isStacked: boolean): CardLayout {
  const { width, height } = card;
  const isSmall =
    width <= MAX_SMALL_CARD_WIDTH || height <= MAX_SMALL_CARD_HEIGHT;
  const bodyHeight = height - CARD_HEADER_HEIGHT - spacing.sm;
  const shared = { width, height, isSmall, isStacked };

  if (isStacked) {
    const stepHeight = clamp(bodyHeight * 0.36, sizes.touchTarget, 96);
    return {
      ...shared,
      stepArea: { width: width / 2, height: stepHeight },
      stepCircleSize: Math.min(stepHeight - spacing.xs, width / 3, 80),
      scoreArea: {
        width: width - 2 * spacing.md,
        height: bodyHeight - stepHeight,
      },
    };
  }

  const stepWidth = clamp(
    width * (isSmall ? 0.27 : 0.235),
    sizes.touchTarget,
    128,
  );
  const circleMargin = isSmall ? spacing.sm : spacing.xl;
  return {
    ...shared,
    stepArea: { width: stepWidth, height: bodyHeight },
    stepCircleSize: Math.min(stepWidth - circleMargin, bodyHeight - spacing.xs),
    scoreArea: {
      width: width - 2 * stepWidth - (isSmall ? spacing.xs : spacing.md),
      height: bodyHeight,
    },
  };
}

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.round(Math.min(Math.max(value, minimum), maximum));
}
