import { readFile } from 'node:fs/promises';
import papaparse from 'papaparse';
import { expect, openApp, test } from './support/fixtures';
import { getStableBox } from './support/touchInput';
import { shareImage } from './support/sharedImage';
import {
  addCounters,
  createGroup,
  enterHand,
  expectRankings,
  expectScores,
  getButton,
  getSharedFile,
  resetAll,
  selectOption,
  tapButtons,
  toggleSwitch,
} from './support/userSteps';

async function startGame(page, scores) {
  await createGroup(page, 'Rummy');
  await addCounters(page, Object.keys(scores));
  await enterHand(page, Object.values(scores));
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
});

test('1. a new group is listed with 0 counters', async ({ page }) => {
  await createGroup(page, 'Rummy');
  await tapButtons(page, 'Back');
  await expect(getButton(page, /^Rummy/)).toContainText('0 counters');
});

test('2. three taps on + give Ana 3 and leave Ben at 0', async ({ page }) => {
  await createGroup(page, 'Rummy');
  await addCounters(page, ['Ana', 'Ben']);
  await tapButtons(page, 'Add 1 to Ana', 'Add 1 to Ana', 'Add 1 to Ana');
  await expectScores(page, { Ana: 3, Ben: 0 });
});

test('3. Set mode applies −15', async ({ page }) => {
  await startGame(page, { Ana: 3 });
  await tapButtons(page, 'Ana score 3');
  await selectOption(page, 'Set');
  await tapButtons(page, 'Toggle minus sign', '1', '5', 'Apply');
  await expect(getButton(page, 'Ana score −15')).toHaveText('−15');
});

test('4. the 25 chip adds 25 and closes the sheet', async ({ page }) => {
  await startGame(page, { Ana: 3 });
  await tapButtons(page, 'Ana score 3', 'Quick value 25');
  await expectScores(page, { Ana: 28 });
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('5. low to high keeps tied counters in their relative order', async ({
  page,
}) => {
  await startGame(page, { Ana: 20, Ben: 10, Cy: 20 });
  await tapButtons(page, 'Sort: manual', 'Sort: high to low');
  await expectScores(page, { Ben: 10, Ana: 20, Cy: 20 });
});

test('6. a confirmed Reset all zeroes the scores and saves their ranking', async ({
  page,
}) => {
  await startGame(page, { Ana: 4, Ben: 7 });
  await resetAll(page);
  await expectScores(page, { Ana: 0, Ben: 0 });
  await tapButtons(page, 'History', /^Ben/);
  await expectRankings(page, ['Rank 1, Ben, 7', 'Rank 2, Ana, 4']);
});

test('7. without confirmations, Reset counter acts at once and saves nothing', async ({
  page,
}) => {
  await tapButtons(page, 'Settings');
  await toggleSwitch(page, 'Reset confirmations');
  await tapButtons(page, 'Back');
  await startGame(page, { Ana: 7 });
  await tapButtons(page, 'Edit Ana', 'Reset counter');
  await expectScores(page, { Ana: 0 });
  await tapButtons(page, 'History');
  await expect(page.getByText('No saved results yet.')).toBeVisible();
});

test('8. each group shows only its own counters and history', async ({
  page,
}) => {
  await startGame(page, { Ana: 5 });
  await resetAll(page);
  await tapButtons(page, 'Back');
  await createGroup(page, 'Hearts');
  await addCounters(page, ['Ben']);
  await expectScores(page, { Ben: 0 });
  await tapButtons(page, 'History');
  await expect(page.getByText('No saved results yet.')).toBeVisible();

  await tapButtons(page, 'Back', 'Back', /^Rummy/);
  await expectScores(page, { Ana: 0 });
  await tapButtons(page, 'History');
  await expect(getButton(page, /^Ana/)).toBeVisible();
});

test('9. the wheel needs two counters and announces one of them', async ({
  page,
}) => {
  await startGame(page, { Ana: 1 });
  await expect(getButton(page, 'Random wheel')).toBeDisabled();
  await addCounters(page, ['Ben']);
  await tapButtons(page, 'Random wheel', 'Spin');
  await expect(page.locator('#announcer')).toHaveText(/picked (Ana|Ben)$/);
});

test("10. the shared chart is a PNG with each bar's color", async ({
  page,
}) => {
  await startGame(page, { Ana: 7, Ben: 4 });
  await resetAll(page);
  await tapButtons(page, 'View');
  await selectOption(page, 'Chart');
  const { format, width, getColorWidth } = await shareImage(page);
  expect(format).toBe('png');
  // The logo has both colors too, but is far narrower than a bar.
  expect(getColorWidth('#FF6B5E')).toBeGreaterThan(width / 2);
  expect(getColorWidth('#FFC83D') / getColorWidth('#FF6B5E')).toBeCloseTo(
    4 / 7,
    1,
  );
});

test('11. an exported name with a comma is one cell', async ({ page }) => {
  await startGame(page, { 'Team, A': 12 });
  const { path } = await getSharedFile(page, () =>
    tapButtons(page, 'Menu', 'Export CSV'),
  );
  const bytes = await readFile(path);
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const { data } = papaparse.parse(bytes.toString(), { skipEmptyLines: true });
  expect(data).toEqual([
    ['group', 'counter', 'emoji', 'score', 'position'],
    ['Rummy', 'Team, A', '', '12', '0'],
  ]);
});

test('12. a reload restores scores, theme and layout', async ({ page }) => {
  await startGame(page, { Ana: 7, Ben: 4, Cy: 1, Dev: 2 });
  await tapButtons(page, 'Back', 'Settings');
  await selectOption(page, 'Dark');
  await toggleSwitch(page, 'Compact layout');
  await tapButtons(page, 'Back', /^Rummy/, 'Add 1 to Ana');
  await page.reload();

  await expectScores(page, { Ana: 8, Ben: 4, Cy: 1, Dev: 2 });
  await expect(page.getByRole('heading', { name: 'Rummy' })).toHaveCSS(
    'color',
    'rgb(242, 247, 250)',
  );
  const anaBox = await getStableBox(getButton(page, 'Add 1 to Ana'));
  const benBox = await getStableBox(getButton(page, 'Add 1 to Ben'));
  expect(benBox.y).toBe(anaBox.y);
});
