import { expect, openApp, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await openApp(page, { scenario: 'counters-2' });
  await page.getByRole('button', { name: 'Add a counter' }).tap();
});

test('a new counter opens with the name field focused', async ({ page }) => {
  await expect(page.getByLabel('Counter name')).toBeFocused();
});

test('Save & add another returns focus to the empty name field', async ({
  page,
}) => {
  const nameField = page.getByLabel('Counter name');
  await nameField.fill('Zoe');
  await page.getByRole('button', { name: 'Save & add another' }).tap();
  await expect(nameField).toHaveValue('');
  await expect(nameField).toBeFocused();
});

test('rotation keeps the draft', async ({ page }) => {
  await page.getByLabel('Counter name').fill('Zoe');
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByRole('heading', { name: 'Add counter' })).toBeHidden();
  await expect(page.getByLabel('Counter name')).toHaveValue('Zoe');
});
