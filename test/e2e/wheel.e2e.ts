import type { Page } from '@playwright/test';
import { createSampleCounters } from '../../dev/sampleData/sampleCounters';
import { DEFAULT_PALETTES } from '@fivebar/shared-domain';
import { expect, openApp, test } from './support/fixtures';
import { getButton, tapButtons } from './support/userSteps';

// Each of 12 counters has its own color of the palette, in order.
const COUNTER_NAMES = createSampleCounters(12).map(({ name }) => name);

async function openWheel(page: Page) {
  await openApp(page, { scenario: 'counters-12' });
  await tapButtons(page, 'Random wheel');
}

async function spinWheel(page: Page) {
  await tapButtons(page, /^Spin/);
  await page.getByText('Spinning…').waitFor();
  await getButton(page, 'Spin again').waitFor();
}

/** Hit-tests the rendered wheel just below the tip of the pointer. */
async function getNameUnderPointer(page: Page) {
  const pointer = await page.getByTestId('wheel-pointer').boundingBox();
  const colorHex = await page.evaluate(
    ({ x, y, width, height }) =>
      document
        .elementFromPoint(x + width / 2, y + height + 2)
        .getAttribute('fill'),
    pointer,
  );
  return COUNTER_NAMES[DEFAULT_PALETTES.rainbow.indexOf(colorHex)];
}

async function expectPointerOnAnnouncedName(page: Page) {
  const name = await getNameUnderPointer(page);
  await expect(page.locator('#announcer')).toHaveText(
    `The wheel picked ${name}`,
  );
}

test('the pointer stops on the announced slice', async ({ page }) => {
  await openWheel(page);

  await spinWheel(page);

  await expectPointerOnAnnouncedName(page);
});

test('the pointer stops on the announced slice after a second spin', async ({
  page,
}) => {
  await openWheel(page);

  await spinWheel(page);
  await spinWheel(page);

  await expectPointerOnAnnouncedName(page);
});

test('rotating the phone during a spin keeps the spin', async ({ page }) => {
  await openWheel(page);
  await tapButtons(page, 'Spin');

  await page.setViewportSize({ width: 844, height: 390 });
  await getButton(page, 'Spin again').waitFor();

  await expectPointerOnAnnouncedName(page);
});

test('with Reduce Motion the wheel jumps to the announced slice', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openWheel(page);
  const transforms = await page
    .getByTestId('wheel-rotor')
    .evaluateHandle((rotor) => {
      const values = new Set([rotor.style.transform]);
      new MutationObserver(() => values.add(rotor.style.transform)).observe(
        rotor,
        { attributes: true },
      );
      return values;
    });

  await tapButtons(page, 'Spin');
  await getButton(page, 'Spin again').waitFor();

  expect(await transforms.evaluate(({ size }) => size)).toBe(2);
  await expectPointerOnAnnouncedName(page);
});
