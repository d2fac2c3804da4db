import { expect, getDeviceState, openApp, test } from './support/fixtures';

test('the app fills the viewport of a phone', async ({ page }) => {
  await openApp(page);
  expect(await page.locator('#root').boundingBox()).toEqual({
    x: 0,
    y: 0,
    width: 390,
    height: 844,
  });
});

test('a fresh install plays no haptic and holds no wake lock', async ({
  page,
}) => {
  await openApp(page);
  expect(await getDeviceState(page)).toEqual({
    hapticEvents: [],
    isWakeLockHeld: false,
  });
});

test('a scenario writes nothing to browser storage', async ({
  page,
  context,
}) => {
  await openApp(page, { scenario: 'empty' });
  expect((await context.storageState({ indexedDB: true })).origins).toEqual([]);
});

test('an unknown scenario is reported with the available names', async ({
  page,
}) => {
  await page.goto('/?scenario=missing');
  await expect(
    page.getByText(/Unknown scenario "missing".*empty/),
  ).toBeVisible();
});

test.describe('in a desktop window', () => {
  test.use({
    viewport: { width: 1440, height: 1000 },
    hasTouch: false,
    isMobile: false,
  });

  test('the app is shown in a centered phone-sized frame', async ({ page }) => {
    await openApp(page);
    expect(await page.locator('#root').boundingBox()).toEqual({
      x: 525,
      y: 78,
      width: 390,
      height: 844,
    });
  });
});
