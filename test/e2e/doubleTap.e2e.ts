import { expect, openApp, test } from './support/fixtures';
import { getStableBox } from './support/touchInput';
import {
  expectScores,
  fillField,
  getButton,
  tapButtons,
} from './support/userSteps';

const TAP_INTERVAL_MS = 120;
const SCORES = { Ana: 11, Ben: '−5', Chloé: 32, Dev: 16 };

/**
 * Taps twice near the right edge of the button, which is above the board's + and footer buttons.
 * The paused clock keeps the taps TAP_INTERVAL_MS apart on any machine.
 */
async function doubleTapButton({ page, touch }, name) {
  const button = getButton(page, name);
  const { x, y, width, height } = await getStableBox(button);
  const point = { x: x + width - 16, y: y + height / 2 };

  await page.clock.pauseAt(Date.now() + 600_000);
  await touch.tap(point);
  await expect(button).toBeHidden();
  await page.clock.runFor(TAP_INTERVAL_MS);
  await touch.tap(point);
  await page.clock.resume();
}

async function expectUncoveredBoard(page, scores) {
  // Waits until the board takes touches again.
  await getStableBox(getButton(page, 'Menu'));
  await expectScores(page, scores);
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openApp(page, { scenario: 'counters-4' });
});

test('a double tap on Apply changes one score', async ({ page, touch }) => {
  await tapButtons(page, 'Ana score 11', '5');
  await doubleTapButton({ page, touch }, 'Apply');
  await expectUncoveredBoard(page, { ...SCORES, Ana: 16 });
});

test('a double tap on a chip changes one score', async ({ page, touch }) => {
  await tapButtons(page, 'Ana score 11');
  await doubleTapButton({ page, touch }, 'Quick value 5');
  await expectUncoveredBoard(page, { ...SCORES, Ana: 16 });
});

test('a double tap on Save adds one counter', async ({ page, touch }) => {
  await tapButtons(page, 'Add a counter');
  await fillField(page, 'Counter name', 'Zoe');
  await doubleTapButton({ page, touch }, 'Save');
  await expectUncoveredBoard(page, { ...SCORES, Zoe: 0 });
});

test('a double tap on Save & reset leaves every score at 0', async ({
  page,
  touch,
}) => {
  await openApp(page, { scenario: 'counters-12' });
  await tapButtons(page, 'Menu', 'Reset all');
  await doubleTapButton({ page, touch }, 'Save & reset');
  await expect(getButton(page, / score 0$/)).toHaveCount(12);
});

test('a double tap on Reset all leaves its dialog open', async ({
  page,
  touch,
}) => {
  await tapButtons(page, 'Menu');
  await doubleTapButton({ page, touch }, 'Reset all');
  await tapButtons(page, 'Cancel');
  await expectUncoveredBoard(page, SCORES);
});
