import { test } from '../e2e/support/fixtures';
import {
  DATA_VARIANTS,
  openState,
  SCREEN_STATES,
  waitForStableLayout,
} from './catalog';

const OUTPUT_DIRECTORY = 'build/screenshots';
const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
};

for (const [name, state] of Object.entries({
  ...SCREEN_STATES,
  ...DATA_VARIANTS,
})) {
  test(name, async ({ page, browserErrors }) => {
    await openState(page, state, browserErrors);
    for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
      await page.setViewportSize(viewport);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await waitForStableLayout(page);
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${viewportName}-${colorScheme}/${name}.png`,
        });
      }
    }
  });
}
