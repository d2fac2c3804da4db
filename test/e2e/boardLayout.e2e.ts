import { enableCompactLayout, getButton, getCenter } from './support/board';
import { expect, getDeviceState, openApp, test } from './support/fixtures';

test.describe('on a 320 pt screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('−999,999 fits on one line in a compact card', async ({ page }) => {
    await openApp(page, { scenario: 'extremes' });
    await enableCompactLayout(page, /^Wednesday/);

    const metrics = await getButton(page, / score −999,999$/).evaluate(
      (score) => {
        const range = document.createRange();
        range.selectNodeContents(score);
        return {
          lineWidths: Array.from(range.getClientRects(), ({ width }) => width),
          availableWidth: score.parentElement.clientWidth,
          fontSize: parseFloat(getComputedStyle(score).fontSize),
        };
      },
    );

    expect(metrics.lineWidths).toHaveLength(1);
    expect(metrics.lineWidths[0]).toBeLessThan(metrics.availableWidth);
    expect(metrics.fontSize).toBeGreaterThanOrEqual(20);
  });

  test('the footer shows all of its controls with rounds on', async ({
    page,
  }) => {
    await openApp(page, { scenario: 'extremes' });

    for (const name of ['Undo', 'Round 1', 'Next round', 'Add a counter']) {
      await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
    }
  });
});

test('a toast appears below the cards without moving them', async ({
  page,
}) => {
  await openApp(page, { scenario: 'counters-4' });
  const plusButton = getButton(page, 'Add 1 to Dev');
  const plusBox = await plusButton.boundingBox();

  await getButton(page, 'Menu').tap();
  await getButton(page, 'Reset all').tap();
  await getButton(page, 'Save & reset').tap();

  const toastBox = await page.getByRole('alert').boundingBox();
  expect(toastBox.y).toBeGreaterThanOrEqual(plusBox.y + plusBox.height);
  expect(await plusButton.boundingBox()).toEqual(plusBox);
});

test('reaching the target score moves no card', async ({ page }) => {
  await openApp(page, { scenario: 'demo' });
  await getButton(page, /^Hearts/).tap();
  const plusCenter = await getCenter(page, 'Add 1 to Dev');

  await getButton(page, /^Dev score/).tap();
  await getButton(page, 'Quick value 50').tap();

  await expect(page.getByText('Dev reached 100').first()).toBeVisible();
  expect(await getCenter(page, 'Add 1 to Dev')).toEqual(plusCenter);
});

test('a new counter scrolls into view on a long board', async ({ page }) => {
  await openApp(page, { scenario: 'counters-30' });

  await getButton(page, 'Add a counter').tap();
  await page.getByLabel('Counter name').fill('Newcomer');
  await getButton(page, 'Save').tap();

  await expect(getButton(page, 'Newcomer score 0')).toBeInViewport();
});

test('with Reduce Motion a clamp flashes the score and moves nothing', async ({
  page,
  touch,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.install();
  await openApp(page, { scenario: 'extremes' });
  const name = 'Maximiliana Wolfeschlegelstein';
  const card = page.getByTestId(`card-${name}`);
  const plusCenter = await getCenter(page, `Add 1 to ${name}`);
  const cardBox = await card.boundingBox();

  await page.clock.pauseAt(Date.now() + 60_000);
  await touch.tap(plusCenter);
  await expect
    .poll(async () => (await getDeviceState(page)).hapticEvents)
    .toEqual(['scoreClamped']);
  await page.clock.runFor(100);

  await expect(card.getByTestId('card-score')).not.toHaveCSS('opacity', '1');
  expect(await card.boundingBox()).toEqual(cardBox);
});
