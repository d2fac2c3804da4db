import { expect, getDeviceState, openApp, test } from './support/fixtures';
import { getCenter, getStableBox } from './support/touchInput';
import {
  enableCompactLayout,
  fillField,
  getButton,
  resetAll,
  tapButtons,
} from './support/userSteps';

test.describe('on a 320 pt screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('−999,999 fits on one line in a compact card', async ({ page }) => {
    await openApp(page, { scenario: 'extremes' });
    await enableCompactLayout(page, /^Wednesday/);

    const metrics = await page
      .getByLabel(/ score −999,999$/)
      .evaluate((score) => {
        const range = document.createRange();
        range.selectNodeContents(score);
        return {
          lineWidths: Array.from(range.getClientRects(), ({ width }) => width),
          availableWidth: score.parentElement.clientWidth,
          fontSize: parseFloat(getComputedStyle(score).fontSize),
        };
      });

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
  const plusBox = await getStableBox(plusButton);

  await resetAll(page);

  const toastBox = await page.getByRole('alert').boundingBox();
  expect(toastBox.y).toBeGreaterThanOrEqual(plusBox.y + plusBox.height);
  expect(await plusButton.boundingBox()).toEqual(plusBox);
});

test('reaching the target score moves no card', async ({ page }) => {
  await openApp(page, { scenario: 'demo' });
  await tapButtons(page, /^Hearts/);
  const plusCenter = await getCenter(getButton(page, 'Add 1 to Dev'));

  await tapButtons(page, /^Dev score/, 'Quick value 50');

  await expect(page.getByText('Dev reached 100').first()).toBeVisible();
  expect(await getCenter(getButton(page, 'Add 1 to Dev'))).toEqual(plusCenter);
});

test('a new counter scrolls into view on a long board', async ({ page }) => {
  await openApp(page, { scenario: 'counters-30' });

  await tapButtons(page, 'Add a counter');
  await fillField(page, 'Counter name', 'Newcomer');
  await tapButtons(page, 'Save');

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
  const plusCenter = await getCenter(getButton(page, `Add 1 to ${name}`));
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

test('in a right-to-left layout the minus stays left of the digits', async ({
  page,
}) => {
  await openApp(page, { scenario: 'counters-2', dir: 'rtl' });

  const [minusX, digitX] = await getButton(page, 'Ben score −5').evaluate(
    (score) => {
      const textNode = document
        .createTreeWalker(score, NodeFilter.SHOW_TEXT)
        .nextNode();
      return ['−', '5'].map((character) => {
        const index = textNode.textContent.indexOf(character);
        const range = document.createRange();
        range.setStart(textNode, index);
        range.setEnd(textNode, index + 1);
        return range.getBoundingClientRect().x;
      });
    },
  );

  expect(minusX).toBeLessThan(digitX);
});
