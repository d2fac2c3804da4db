import { expect, openApp, test } from './support/fixtures';
import {
  addCounters,
  createGroup,
  enterHand,
  expectRankings,
  expectScores,
  fillField,
  getButton,
  getScoreButtons,
  selectOption,
  tapButtons,
  tapDigits,
  toggleSwitch,
} from './support/userSteps';

const PLAYER_NAMES = ['Ana', 'Ben', 'Cy', 'Dev'];

/** Returns how many taps the page received during runSteps, other than on digit keys. */
async function countTaps(page, runSteps) {
  await page.evaluate(() => {
    window.tapCount = 0;
    addEventListener(
      'touchend',
      ({ target }) => {
        const label = target.closest('[aria-label]')?.ariaLabel ?? '';
        if (!/^\d$/.test(label)) window.tapCount++;
      },
      { capture: true },
    );
  });
  await runSteps();
  return page.evaluate(() => window.tapCount);
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
});

test('Rummy to 500 over three rounds, with a wrong entry corrected', async ({
  page,
}) => {
  await createGroup(page, 'Rummy', async () => {
    await fillField(page, 'Target score', '500');
    await toggleSwitch(page, 'Track rounds');
  });
  await addCounters(page, ['Ana', 'Ben']);
  await enterHand(page, [150, 52]);
  await tapButtons(page, 'Next round');
  await enterHand(page, [180, 95]);

  await tapButtons(page, 'Round 2', 'Ben, round 1: 52');
  await selectOption(page, 'Set');
  await tapDigits(page, 25);
  await tapButtons(page, 'Apply');
  await expect(page.getByLabel('Ben, total: 120')).toBeVisible();

  await tapButtons(page, 'Back', 'Next round');
  await enterHand(page, [175, 40]);
  await expect(page.getByText('Ana reached 500')).toBeVisible();
  await tapButtons(page, 'Reset all', 'Save & reset', 'View');
  await expectRankings(page, ['Rank 1, Ana, 505', 'Rank 2, Ben, 160']);
  await selectOption(page, 'Rounds');
  await expect(page.getByLabel('Ben, round 1: 25').first()).toBeVisible();
});

test('Hearts in seating order, where the lowest score wins', async ({
  page,
}) => {
  await createGroup(page, 'Hearts', () => selectOption(page, 'Lowest'));
  await addCounters(page, PLAYER_NAMES);
  await enterHand(page, [13, 2, 7, 4]);
  await expectScores(page, { Ana: 13, Ben: 2, Cy: 7, Dev: 4 });
  await expect(page.getByLabel('Ben leads')).toBeVisible();

  await tapButtons(page, 'Back');
  await expect(getButton(page, /^Hearts/)).toContainText(/Ben\s*leads with 2/);
  await tapButtons(
    page,
    /^Hearts/,
    'Menu',
    'Reset all',
    'Save & reset',
    'View',
  );
  await expectRankings(page, [
    'Rank 1, Ben, 2',
    'Rank 2, Dev, 4',
    'Rank 3, Cy, 7',
    'Rank 4, Ana, 13',
  ]);
});

test('a Magic duel from 20 down to 0', async ({ page }) => {
  await createGroup(page, 'Magic', async () => {
    await fillField(page, 'Starting score', '20');
    await fillField(page, 'Target score', '0');
  });
  await addCounters(page, ['Ana', 'Ben']);
  await tapButtons(page, 'Subtract 1 from Ana', 'Ben score 20');
  await selectOption(page, 'Subtract');
  await tapButtons(page, '1', '9', 'Apply', 'Subtract 1 from Ben');
  await expect(page.getByText('Ben reached 0')).toBeVisible();

  await tapButtons(page, 'Reset all');
  await expect(
    page.getByText('Save scores to history and reset to 20?'),
  ).toBeVisible();
  await tapButtons(page, 'Save & reset');
  await expectScores(page, { Ana: 20, Ben: 20 });
});

test('a quiz with 30 pasted teams', async ({ page }) => {
  const names = Array.from({ length: 30 }, (_, index) => `Team ${index + 1}`);
  await createGroup(page, 'Quiz');
  await tapButtons(page, 'Add several');
  await fillField(page, 'Counter names', `\r\n ${names.join(' \r\n\r\n')}\r\n`);
  await tapButtons(page, 'Save');
  await enterHand(page, [3, 9, 5]);
  await tapButtons(page, 'Sort: manual');
  await expect(getScoreButtons(page).first()).toHaveAccessibleName(
    'Team 2 score 9',
  );

  await tapButtons(page, 'Menu', 'Reset all', 'Save & reset', 'View');
  await expect(page.getByLabel(/^Rank \d/)).toHaveCount(30);
});

test('four named players are ready in at most 9 taps', async ({ page }) => {
  const typeIntoFocusedField = async (text) => {
    await expect(page.locator('input:focus')).toHaveValue('');
    await page.keyboard.type(text);
  };
  const tapCount = await countTaps(page, async () => {
    await tapButtons(page, 'Create group');
    await typeIntoFocusedField('Rummy');
    await tapButtons(page, 'Save', 'Add a counter');
    for (const name of PLAYER_NAMES) {
      await typeIntoFocusedField(name);
      await tapButtons(page, name === 'Dev' ? 'Save' : 'Save & add another');
    }
  });
  await expectScores(page, { Ana: 0, Ben: 0, Cy: 0, Dev: 0 });
  expect(tapCount).toBeLessThanOrEqual(9);
});

test('a four-player hand takes at most 5 taps besides digits', async ({
  page,
}) => {
  await createGroup(page, 'Rummy');
  await addCounters(page, PLAYER_NAMES);
  const tapCount = await countTaps(page, () =>
    enterHand(page, [25, 60, 10, 5]),
  );
  await expectScores(page, { Ana: 25, Ben: 60, Cy: 10, Dev: 5 });
  expect(tapCount).toBeLessThanOrEqual(5);
});
