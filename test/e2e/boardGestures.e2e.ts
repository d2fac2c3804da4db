import { expect, openApp, test } from './support/fixtures';
import { getCenter } from './support/touchInput';
import {
  enableCompactLayout,
  expectScores,
  getButton,
  getCardNames,
  tapButtons,
} from './support/userSteps';

function getScrollOffset(page) {
  return page
    .getByTestId('counter-grid')
    .evaluate(({ scrollTop }) => scrollTop);
}

test('dragging a handle stores the new order', async ({ page, touch }) => {
  await openApp(page, { scenario: 'counters-4' });

  await touch.drag(
    getButton(page, 'Reorder Ana'),
    getButton(page, 'Reorder Chloé'),
    0,
  );
  await tapButtons(page, 'Back', /^Game night/);

  await expect
    .poll(() => getCardNames(page))
    .toEqual(['Ben', 'Chloé', 'Ana', 'Dev']);
});

test('dragging moves a card between compact columns', async ({
  page,
  touch,
}) => {
  await openApp(page, { scenario: 'counters-4' });
  await enableCompactLayout(page, /^Game night/);

  await touch.drag(
    getButton(page, 'Reorder Dev'),
    getButton(page, 'Reorder Ana'),
  );

  await expect
    .poll(() => getCardNames(page))
    .toEqual(['Dev', 'Ana', 'Ben', 'Chloé']);
});

test('dragging in a scrolled board drops the card under the finger', async ({
  page,
  touch,
}) => {
  await openApp(page, { scenario: 'counters-12' });
  await page.getByTestId('counter-grid').evaluate((grid) => {
    grid.scrollTop = 512;
  });

  await touch.drag(
    getButton(page, 'Reorder Finn'),
    getButton(page, 'Reorder Gus'),
  );

  await expect
    .poll(async () => (await getCardNames(page)).slice(4, 8))
    .toEqual(['Elif', 'Gus', 'Finn', 'Hana']);
});

test('holding a card at the bottom edge scrolls it to the end', async ({
  page,
  touch,
}) => {
  await openApp(page, { scenario: 'counters-12' });
  const { x } = await getCenter(getButton(page, 'Reorder Ana'));

  await touch.press(getButton(page, 'Reorder Ana'));
  await touch.moveTo({ x, y: 800 });
  await expect(getButton(page, 'Reorder Lena')).toBeInViewport();
  await expect.poll(async () => (await getCardNames(page)).at(-1)).toBe('Ana');
  await touch.release();

  await expect(getButton(page, /^Reorder /).last()).toHaveAccessibleName(
    'Reorder Ana',
  );
});

for (const buttonName of ['Edit Ana', 'Ana score 11']) {
  test(`a long press on "${buttonName}" opens the editor`, async ({
    page,
    touch,
  }) => {
    await openApp(page, { scenario: 'counters-4' });
    const editor = page.getByRole('dialog', { name: 'Edit counter' });

    await touch.press(getButton(page, buttonName));
    await expect(editor).toBeVisible();
    await touch.release();

    await expect(editor.getByLabel('Counter name')).toHaveValue('Ana');
  });
}

test('a slow press on + adds exactly 1', async ({ page, touch }) => {
  await openApp(page, { scenario: 'counters-4' });

  await touch.hold(getButton(page, 'Add 1 to Ana'), 1200);

  await expect(getButton(page, 'Ana score 12')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a scroll that starts on − changes no score', async ({ page, touch }) => {
  await openApp(page, { scenario: 'counters-12' });

  await touch.swipe(getButton(page, 'Subtract 1 from Dev'), { deltaY: -200 });

  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(100);
  await expect(getButton(page, 'Dev score 16')).toBeAttached();
});

test('four fast taps under auto-sort all score for one counter', async ({
  page,
  touch,
}) => {
  await page.clock.install();
  await openApp(page, { scenario: 'counters-2' });
  for (const quickValue of [5, 10]) {
    await tapButtons(page, /^Ben score/, `Quick value ${quickValue}`);
  }
  await tapButtons(page, 'Sort: manual');
  const plusCenter = await getCenter(getButton(page, 'Add 1 to Ben'));

  // Ben starts 1 behind Ana. The paused clock makes the taps 300 ms apart on any machine.
  await page.clock.pauseAt(Date.now() + 60_000);
  for (const expectedScore of [11, 12, 13, 14]) {
    await touch.tap(plusCenter);
    await expect(getButton(page, `Ben score ${expectedScore}`)).toBeVisible();
    await page.clock.runFor(300);
  }
  await page.clock.resume();

  await expect.poll(() => getCardNames(page)).toEqual(['Ben', 'Ana']);
});

test('two fingers on two cards at once both score', async ({ page, touch }) => {
  await openApp(page, { scenario: 'counters-2' });

  await touch.tapTogether([
    getButton(page, 'Add 1 to Ana'),
    getButton(page, 'Subtract 1 from Ben'),
  ]);

  await expectScores(page, { Ana: 12, Ben: '−6' });
});
