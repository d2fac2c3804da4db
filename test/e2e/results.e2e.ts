import { expect, openApp, test } from './support/fixtures';
import { shareImage } from './support/sharedImage';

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
    await page.getByRole('button', { name: /^Rummy/ }).tap();
  }
  await page.getByRole('button', { name: 'History' }).tap();
}

async function openLatestResult(page, scenario, view) {
  await openHistory(page, scenario);
  await page.getByRole('button', { name: RESULT_NAME }).first().tap();
  await page.getByRole('radio', { name: view }).tap();
}

test('a swipe reveals Delete, which removes the result', async ({
  page,
  touch,
}) => {
  await openHistory(page, 'demo');
  const row = page.getByRole('button', { name: /^Dev won .* 540$/ });
  const { y, height } = await row.boundingBox();
  // A drag ends at rest. After a fling, Chromium discards the next tap.
  await touch.drag(row, { x: 40, y: y + height / 2 });
  await touch.tap(page.getByRole('button', { name: 'Delete', exact: true }));
  await expect(row).toBeHidden();
  await expect(page.getByRole('button', { name: RESULT_NAME })).toHaveCount(4);
});

test("the chart image has each bar's color, with lengths proportional to scores", async ({
  page,
}) => {
  await openLatestResult(page, 'demo', 'Chart');
  const image = await shareImage(page);
  const getBarLength = (colorHex) =>
    image.findColorCoordinates('x', [colorHex]).length;
  expect(getBarLength(YELLOW)).toBeGreaterThan(image.width / 2);
  expect(getBarLength(RED) / getBarLength(YELLOW)).toBeCloseTo(385 / 510, 1);
  expect(getBarLength(GREEN) / getBarLength(YELLOW)).toBeCloseTo(385 / 510, 1);
  expect(getBarLength(BLUE) / getBarLength(YELLOW)).toBeCloseTo(45 / 510, 1);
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
