import { expect, openApp, test } from './support/fixtures';
import { fillField, tapButtons } from './support/userSteps';

test.beforeEach(async ({ page }) => {
  await openApp(page, { scenario: 'counters-2' });
  await tapButtons(page, 'Add a counter');
});

test('a new counter opens with the name field focused', async ({ page }) => {
  await expect(page.getByLabel('Counter name')).toBeFocused();
});

test('Save & add another returns focus to the empty name field', async ({
  page,
}) => {
  const nameField = page.getByLabel('Counter name');
  await nameField.fill('Zoe');
  await tapButtons(page, 'Save & add another');
  await expect(nameField).toHaveValue('');
  await expect(nameField).toBeFocused();
});

test('rotation keeps the draft', async ({ page }) => {
  await fillField(page, 'Counter name', 'Zoe');
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByRole('heading', { name: 'Add counter' })).toBeHidden();
  await expect(page.getByLabel('Counter name')).toHaveValue('Zoe');
});
