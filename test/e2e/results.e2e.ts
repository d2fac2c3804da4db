import { expect, openApp, test } from './support/fixtures';
import { shareImage } from './support/sharedImage';
import { getButton, selectOption, tapButtons } from './support/userSteps';

// prettier-ignore
const RAINBOW_COLORS = [
  '#FF6B5E', '#FFC83D', '#4FD08A', '#4CB8FF', '#A98BFF', '#FF7AC0',
  '#FF9A47', '#BBE04B', '#35D3C9', '#7F9CFF', '#D98BFA', '#FFA9A0',
];
const [RED, YELLOW, GREEN, BLUE] = RAINBOW_COLORS;
const RESULT_NAME = / (won|tied) /;
/** The logo at the end of each image has bars in the first four colors. */
const LOGO_BAND_COUNT = 1;

async function openHistory(page, scenario) {
  await openApp(page, { scenario });
  if (scenario === 'demo') {
    await tapButtons(page, /^Rummy/);
  }
  await tapButtons(page, 'History');
}

async function openLatestResult(page, scenario, view) {
  await openHistory(page, scenario);
  await getButton(page, RESULT_NAME).first().tap();
  await selectOption(page, view);
}

test('a swipe reveals Delete, which removes the result', async ({
  page,
  touch,
}) => {
  await openHistory(page, 'demo');
  const row = getButton(page, /^Dev won .* 540$/);
  await touch.swipe(row, { deltaX: -170, pauseMs: 200 });
  await tapButtons(page, 'Delete');
  await expect(row).toBeHidden();
  await expect(getButton(page, RESULT_NAME)).toHaveCount(4);
});

test("the chart image has each bar's color, with lengths proportional to scores", async ({
  page,
}) => {
  await openLatestResult(page, 'demo', 'Chart');
  const { width, getColorWidth } = await shareImage(page);
  expect(getColorWidth(YELLOW)).toBeGreaterThan(width / 2);
  expect(getColorWidth(RED) / getColorWidth(YELLOW)).toBeCloseTo(385 / 510, 1);
  expect(getColorWidth(GREEN) / getColorWidth(YELLOW)).toBeCloseTo(
    385 / 510,
    1,
  );
  expect(getColorWidth(BLUE) / getColorWidth(YELLOW)).toBeCloseTo(45 / 510, 1);
});

test('a negative bar is left of the positive bars', async ({ page }) => {
  await openLatestResult(page, 'demo', 'Chart');
  const image = await shareImage(page);
  const [negativeBarStart] = image.findColorCoordinates('x', [BLUE]);
  const [positiveBarStart] = image.findColorCoordinates('x', [YELLOW]);
  expect(negativeBarStart).toBeLessThan(positiveBarStart);
});

test('the shared image is an opaque PNG', async ({ page }) => {
  await openLatestResult(page, 'demo', 'Rankings');
  expect(await shareImage(page)).toMatchObject({
    format: 'png',
    isOpaque: true,
  });
});

test('the image of a ranking taller than the screen has all 30 entries', async ({
  page,
}) => {
  await openLatestResult(page, 'counters-30', 'Rankings');
  const image = await shareImage(page);
  expect(image.countColorBands('y', RAINBOW_COLORS)).toBe(30 + LOGO_BAND_COUNT);
});

test('the image of a rounds table wider than the screen has all 30 columns', async ({
  page,
}) => {
  test.slow();
  await openLatestResult(page, 'long-game', 'Rounds');
  const image = await shareImage(page);
  // The logo's colors are left out, because it is below the avatars. They belong to 12 counters.
  expect(image.countColorBands('x', RAINBOW_COLORS.slice(4))).toBe(30 - 12);
});
