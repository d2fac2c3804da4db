import { sizes, spacing } from '@fivebar/shared-theme';

export interface Size {
  width: number;
  height: number;
}

export interface HeaderLayout {
  height: number;
  paddingStart: number;
  emojiSize: number;
  nameFontSize: number;
}

export interface CardLayout extends Size {
  isSmall: boolean;
  header: HeaderLayout;
  /** Whether − and + are below the score instead of beside it. */
  isStacked: boolean;
  /** The touch area of − and of +. */
  stepArea: Size;
  stepCircleSize: number;
  scoreArea: Size;
}

export const MIN_STACKED_CARD_HEIGHT = 132;

const HEADER_LAYOUTS = {
  small: {
    height: sizes.touchTarget,
    paddingStart: 10,
    emojiSize: 26,
    nameFontSize: 17,
  },
  regular: {
    height: 46,
    paddingStart: spacing.md,
    emojiSize: 32,
    nameFontSize: 22,
  },
  large: {
    height: 72,
    paddingStart: spacing.lg,
    emojiSize: 46,
    nameFontSize: 32,
  },
} satisfies Record<string, HeaderLayout>;

const MIN_INLINE_SCORE_FONT_SIZE = 20;
const MAX_SCORE_FONT_SIZE = 280;
const MAX_SMALL_CARD_WIDTH = 230;
const MAX_SMALL_CARD_HEIGHT = 116;
const MIN_LARGE_CARD_SIZE: Size = { width: 340, height: 340 };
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
  const isLarge =
    width >= MIN_LARGE_CARD_SIZE.width && height >= MIN_LARGE_CARD_SIZE.height;
  const header = isSmall
    ? HEADER_LAYOUTS.small
    : HEADER_LAYOUTS[isLarge ? 'large' : 'regular'];
  const bodyHeight = height - header.height - spacing.sm;
  const shared = { width, height, isSmall, isStacked, header };

  if (isStacked) {
    const stepHeight = clampAndRound(bodyHeight * 0.36, sizes.touchTarget, 140);
    return {
      ...shared,
      stepArea: { width: width / 2, height: stepHeight },
      stepCircleSize: Math.min(stepHeight - spacing.xs, width / 3, 104),
      scoreArea: {
        width: width * 0.82,
        height: bodyHeight - stepHeight,
      },
    };
  }

  const stepWidth = clampAndRound(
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

function clampAndRound(
  value: number,
  minimum: number,
  maximum: number,
): number {
  return Math.round(Math.min(Math.max(value, minimum), maximum));
}
