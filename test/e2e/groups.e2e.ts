import type { Page } from '@playwright/test';
import { expect, openApp, test } from './support/fixtures';
import { fillField, getButton, tapButtons } from './support/userSteps';

const ROW_SWIPE = { deltaX: -170, pauseMs: 200 };

function getGroupRow(page: Page, groupName: string) {
  return getButton(page, new RegExp(`^${groupName} `));
}

test.describe('the Groups list', () => {
  test.beforeEach(({ page }) => openApp(page, { scenario: 'demo' }));

  test('a swipe offers Rename', async ({ page, touch }) => {
    await touch.swipe(getGroupRow(page, 'Pub quiz'), ROW_SWIPE);
    await tapButtons(page, 'Rename');
    await fillField(page, 'Group name', 'Trivia');
    await tapButtons(page, 'Save');

    await expect(getGroupRow(page, 'Trivia')).toBeVisible();
  });

  test('a swipe offers Delete', async ({ page, touch }) => {
    await touch.swipe(getGroupRow(page, 'Pub quiz'), ROW_SWIPE);
    await tapButtons(page, 'Delete', 'Delete group');

    await expect(getGroupRow(page, 'Rummy')).toBeVisible();
    await expect(getGroupRow(page, 'Pub quiz')).toHaveCount(0);
  });

  test('a long press opens the group menu', async ({ page, touch }) => {
    const menu = page.getByRole('dialog', { name: 'Pub quiz' });

    await touch.press(getGroupRow(page, 'Pub quiz'));
    await menu.waitFor();
    await touch.release();

    await tapButtons(page, /^Duplicate group/);
    await expect(
      page.getByRole('heading', { name: 'Pub quiz copy' }),
    ).toBeVisible();
  });
});

test('expanding Game rules in landscape scrolls its fields into view', async ({
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openApp(page, { scenario: 'empty' });
  await tapButtons(page, 'Create group');

  await tapButtons(page, /^Game rules/);

  await expect(page.getByLabel('Target score')).toBeInViewport({ ratio: 0.9 });
});
