import type { Page } from '@playwright/test';
import { expect, openApp, test } from './support/fixtures';

const FIXTURE_PATH = 'test/fixtures/backup-v1.json';

async function pickBackup(page: Page, filePath: string) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore a backup' }).tap();
  await (await chooserPromise).setFiles(filePath);
}

function tapRestore(page: Page) {
  return page.getByRole('button', { name: 'Restore', exact: true }).tap();
}

test('a backup from Settings restores on the empty Groups list of a fresh install', async ({
  page,
}) => {
  await openApp(page, { scenario: 'demo' });
  await page.getByRole('button', { name: 'Settings' }).tap();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Back up' }).tap();
  const backupPath = await (await downloadPromise).path();

  await openApp(page, { scenario: 'empty' });
  await pickBackup(page, backupPath);
  await tapRestore(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await page
    .getByRole('button', { name: /^Rummy/ })
    .first()
    .tap();

  await expect(
    page.getByRole('button', { name: 'Ben score 210' }),
  ).toBeVisible();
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

  await tapRestore(page);
  await expect(page.getByRole('dialog')).toBeHidden();

  expect(await frames.jsonValue()).toContain(true);
});
