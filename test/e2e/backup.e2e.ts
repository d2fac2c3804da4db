import type { Page } from '@playwright/test';
import { expect, openApp, test } from './support/fixtures';
import { getButton, getSharedFile, tapButtons } from './support/userSteps';

const FIXTURE_PATH = 'test/fixtures/backup-v1.json';

async function pickBackup(page: Page, filePath: string) {
  const chooserPromise = page.waitForEvent('filechooser');
  await tapButtons(page, 'Restore a backup');
  await (await chooserPromise).setFiles(filePath);
}

test('a backup from Settings restores on the empty Groups list of a fresh install', async ({
  page,
}) => {
  await openApp(page, { scenario: 'demo' });
  await tapButtons(page, 'Settings');
  const { path } = await getSharedFile(page, () =>
    tapButtons(page, /^Back up/),
  );

  await openApp(page, { scenario: 'empty' });
  await pickBackup(page, path);
  await tapButtons(page, 'Restore');
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, /^Rummy/)
    .first()
    .tap();

  await expect(getButton(page, 'Ben score 210')).toBeVisible();
});

test('the import waits for a frame with the activity indicator', async ({
  page,
}) => {
  await openApp(page, { scenario: 'empty' });
  await pickBackup(page, FIXTURE_PATH);
  // Records, at the start of each frame, whether it paints an indicator inside the open sheet.
  const frames = await page.evaluateHandle(() => {
    const indicatorStates: boolean[] = [];
    const recordFrame = () => {
      indicatorStates.push(
        document.querySelector('[role=dialog] [role=progressbar]') !== null,
      );
      requestAnimationFrame(recordFrame);
    };
    recordFrame();
    return indicatorStates;
  });

  await tapButtons(page, 'Restore');
  await expect(page.getByRole('dialog')).toBeHidden();

  expect(await frames.jsonValue()).toContain(true);
});
