import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Returns the names on the mounted cards, in the order that they are drawn. */
export function getCardNames(page: Page) {
  return getButton(page, / score −?[\d,]+$/).evaluateAll((elements) =>
    elements
      .map((element) => {
        const { x, y, height } = element.getBoundingClientRect();
        return {
          x,
          centerY: Math.round(y + height / 2),
          label: element.ariaLabel,
        };
      })
      .sort(
        (first, second) =>
          Math.round((first.centerY - second.centerY) / 10) ||
          first.x - second.x,
      )
      .map(({ label }) => label.split(' score ')[0]),
  );
}

export async function getCenter(page: Page, buttonName: string) {
  const button = getButton(page, buttonName);
  // A trial tap waits until the button has stopped moving.
  await button.tap({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Starts and ends on the board of the group whose name matches groupName. */
export async function enableCompactLayout(page: Page, groupName: RegExp) {
  await getButton(page, 'Back').tap();
  await getButton(page, 'Settings').tap();
  await page.getByRole('switch', { name: /^Compact/ }).tap();
  await getButton(page, 'Back').tap();
  await getButton(page, groupName).tap();
}
