import { expect, openApp, test } from './support/fixtures';
import { getButton, tapButtons } from './support/userSteps';

async function getCenterY(locator) {
  const { y, height } = await locator.boundingBox();
  return y + height / 2;
}

function getCell(page, name, round) {
  return getButton(page, new RegExp(`^${name}, round ${round}:`));
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { scenario: 'long-game' });
  await tapButtons(page, 'Round 50');
});

test('the rounds table opens on the current round', async ({ page }) => {
  await expect(getCell(page, 'Ana', 50)).toBeInViewport();
});

test('Next round scrolls to the new row', async ({ page }) => {
  await tapButtons(page, 'Next round');
  await expect(getCell(page, 'Ana', 51)).toBeInViewport({ ratio: 0.9 });
});

test('a swipe across the cells scrolls to other counters', async ({
  page,
  touch,
}) => {
  await touch.swipe(getCell(page, 'Elif', 48), { deltaX: -220 });
  await expect(getCell(page, 'Ana', 48)).not.toBeInViewport();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test.describe('scrolled to the last counter and round 21', () => {
  test.beforeEach(async ({ page }) => {
    await expect(getCell(page, 'Ana', 50)).toBeInViewport();
    await page.getByTestId('rounds-columns').evaluate((element) => {
      element.scrollLeft = element.scrollWidth;
    });
    await page.getByTestId('rounds-rows').evaluate((element) => {
      element.scrollTop = 1000;
    });
    await expect(getCell(page, 'Dara', 25)).toBeInViewport();
  });

  test("the counter's name and total stay visible", async ({ page }) => {
    const columns = page.getByTestId('rounds-columns');
    await expect(columns.getByText('Dara')).toBeInViewport();
    await expect(columns.getByLabel(/^Dara, total/)).toBeInViewport();
  });

  test('the round number stays beside its row', async ({ page }) => {
    const roundNumber = page.getByTestId('round-labels').getByText('25');
    await expect(roundNumber).toBeInViewport();
    await expect
      .poll(() => getCenterY(roundNumber))
      .toBeCloseTo(await getCenterY(getCell(page, 'Dara', 25)), 0);
  });
});
