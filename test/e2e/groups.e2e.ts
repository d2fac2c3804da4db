import type { Page } from '@playwright/test';
import { expect, openApp, test } from './support/fixtures';

const ROW_SWIPE = { deltaX: -170, pauseMs: 200 };

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name });
}

function getGroupRow(page: Page, groupName: string) {
  return page.getByRole('button', { name: new RegExp(`^${groupName}, `) });
}

test.describe('the Groups list', () => {
  test.beforeEach(({ page }) => openApp(page, { scenario: 'demo' }));

  test('a swipe offers Rename', async ({ page, touch }) => {
    await touch.swipe(getGroupRow(page, 'Pub quiz'), ROW_SWIPE);
    await getButton(page, 'Rename').tap();
    await page.getByLabel('Group name').fill('Trivia');
    await getButton(page, 'Save').tap();

    await expect(getGroupRow(page, 'Trivia')).toBeVisible();
  });

  test('a swipe offers Delete', async ({ page, touch }) => {
    await touch.swipe(getGroupRow(page, 'Pub quiz'), ROW_SWIPE);
    await page.getByRole('button', { name: 'Delete', exact: true }).tap();
    await getButton(page, 'Delete group').tap();

    await expect(getGroupRow(page, 'Rummy')).toBeVisible();
    await expect(getGroupRow(page, 'Pub quiz')).toHaveCount(0);
  });

  test('a long press opens the group menu', async ({ page, touch }) => {
    const menu = page.getByRole('dialog', { name: 'Pub quiz' });

    await touch.press(getGroupRow(page, 'Pub quiz'));
    await menu.waitFor();
    await touch.release();

    await getButton(page, 'Duplicate group').tap();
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
  await getButton(page, 'Create group').tap();

  await getButton(page, 'Game rules').tap();

  await expect(page.getByLabel('Target score')).toBeInViewport({ ratio: 0.9 });
});
