import type { Page } from '@playwright/test';
import axe from 'axe-core';
import {
  DATA_VARIANTS,
  openState,
  SCREEN_STATES,
  waitForStableLayout,
} from '../screenshots/catalog';
import { expect, test } from './support/fixtures';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch]';

const STATES = {
  ...SCREEN_STATES,
  // The smallest controls, and the counter colors that SCREEN_STATES lacks.
  'board-compact': DATA_VARIANTS['board-compact'],
  'board-dark-palette': DATA_VARIANTS['board-dark-palette'],
  'extremes-board': DATA_VARIANTS['extremes-board'],
};

test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Returns the serious and critical violations. axe must be injected already. */
function findViolations(page: Page) {
  return page.evaluate(async () => {
    const { violations } = await window.axe.run('#root', {
      resultTypes: ['violations'],
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
      );
  });
}

function findSmallControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .map(({ ariaLabel, offsetWidth, offsetHeight }) => ({
            name: ariaLabel,
            width: offsetWidth,
            height: offsetHeight,
          }))
          .filter(({ width, height }) => Math.min(width, height) < minSize),
      MIN_TARGET_SIZE,
    );
}

// One test per state, because reaching a state takes longer than checking it.
for (const [name, state] of Object.entries(STATES)) {
  test(`${name} is accessible`, async ({ page, browserErrors }) => {
    await openState(page, state, browserErrors);
    expect.soft(await findSmallControls(page), 'small controls').toEqual([]);

    await page.evaluate(axe.source);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForStableLayout(page);
      expect.soft(await findViolations(page), colorScheme).toEqual([]);
    }
  });
}
