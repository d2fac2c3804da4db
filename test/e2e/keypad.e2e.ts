import type { Page } from '@playwright/test';
import { expect, openApp, test } from './support/fixtures';
import { getCenter } from './support/touchInput';
import { getButton, getScoreButtons, tapButtons } from './support/userSteps';

async function openKeypad(page: Page, scenario: string) {
  await openApp(page, { scenario });
  await getScoreButtons(page).first().tap();
}

for (const viewport of [
  { width: 320, height: 568 },
  { width: 568, height: 320 },
]) {
  test(`the Keypad fits ${viewport.width} × ${viewport.height} without scrolling`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openKeypad(page, 'extremes');
    for (const name of [
      'Close',
      'Edit chips',
      '1',
      '0',
      'Backspace',
      'Apply',
    ]) {
      await expect(getButton(page, name)).toBeInViewport({ ratio: 0.99 });
    }
  });
}

test('swiping the chips reaches the twelfth at 320 × 568', async ({
  page,
  touch,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openKeypad(page, 'extremes');
  const { y } = await getCenter(getButton(page, 'Quick value 1'));

  await expect(async () => {
    await touch.swipe({ x: 240, y }, { deltaX: -220 });
    await expect(getButton(page, 'Quick value 9999')).toBeInViewport({
      ratio: 0.9,
      timeout: 200,
    });
  }).toPass();
});

test('dragging a quick value by its handle reorders the chips', async ({
  page,
  touch,
}) => {
  await openKeypad(page, 'counters-2');
  await tapButtons(page, 'Edit chips');
  await touch.drag(getButton(page, 'Reorder 5'), getButton(page, 'Reorder 25'));
  await tapButtons(page, 'Close');
  await expect(getButton(page, /^Quick value/)).toHaveText([
    '+10',
    '+25',
    '+5',
    '+50',
  ]);
});
