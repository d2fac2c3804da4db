import { expect, getDeviceState, openApp, test } from './support/fixtures';
import {
  addCounters,
  createGroup,
  expectScores,
  getButton,
  tapButtons,
} from './support/userSteps';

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

test('the demo scenario leaves the saved data untouched', async ({ page }) => {
  await openApp(page);
  await createGroup(page, 'Canasta');
  await addCounters(page, ['Zoe']);
  await tapButtons(page, 'Add 1 to Zoe');

  await openApp(page, { scenario: 'demo' });
  await tapButtons(page, /^Rummy/, 'Add 1 to Ana');

  await openApp(page);
  await expectScores(page, { Zoe: 1 });
  await tapButtons(page, 'Back');
  await expect(getButton(page, / counters? · /)).toHaveText([/Canasta/]);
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
