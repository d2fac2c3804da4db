import sharp from 'sharp';
import { test } from '../e2e/support/fixtures';
import { openState, SCREEN_STATES } from './catalog';

const IMAGES = [
  { fileName: 'board.png', stateName: 'board', colorScheme: 'dark' },
  { fileName: 'keypad.png', stateName: 'keypad', colorScheme: 'light' },
  { fileName: 'result.png', stateName: 'result-chart', colorScheme: 'dark' },
  { fileName: 'wheel.png', stateName: 'wheel-result', colorScheme: 'light' },
] as const;

for (const { fileName, stateName, colorScheme } of IMAGES) {
  test(fileName, async ({ page, browserErrors }) => {
    await page.emulateMedia({ colorScheme });
    await openState(page, SCREEN_STATES[stateName], browserErrors);
    await sharp(await page.screenshot())
      .png({ palette: true, dither: 0 })
      .toFile(`docs/images/${fileName}`);
  });
}
