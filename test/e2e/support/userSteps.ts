import type { Locator, Page } from '@playwright/test';
import { expect } from './fixtures';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getScoreButtons(page: Page) {
  return getButton(page, / score −?[\d,]+$/);
}

/** Taps each named button in turn. */
export async function tapButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getButton(page, name).tap();
}

export function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).first().tap();
}

export function toggleSwitch(page: Page, name: string) {
  return page.getByRole('switch', { name }).tap();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** From the Groups list, creates a group and lands on its board. setRules runs in Game rules. */
export async function createGroup(
  page: Page,
  name: string,
  setRules?: () => Promise<void>,
) {
  await tapButtons(page, /^(Create|New) group$/);
  await fillField(page, 'Group name', name);
  if (setRules) {
    await tapButtons(page, /^Game rules/);
    await setRules();
  }
  await tapButtons(page, 'Save');
}

export async function addCounters(page: Page, names: string[]) {
  await tapButtons(page, 'Add a counter');
  for (const [index, name] of names.entries()) {
    await fillField(page, 'Counter name', name);
    await tapButtons(
      page,
      index < names.length - 1 ? 'Save & add another' : 'Save',
    );
  }
}

export function resetAll(page: Page) {
  return tapButtons(page, 'Menu', 'Reset all', 'Save & reset');
}

/** Starts and ends on the board of the group whose row matches groupName. */
export async function enableCompactLayout(page: Page, groupName: RegExp) {
  await tapButtons(page, 'Back', 'Settings');
  await toggleSwitch(page, 'Compact layout');
  await tapButtons(page, 'Back', groupName);
}

export function tapDigits(page: Page, amount: number) {
  return tapButtons(page, ...String(amount));
}

/** Adds one amount per counter in one Keypad sheet, starting with the first card. */
export async function enterHand(page: Page, amounts: number[]) {
  await getScoreButtons(page).first().tap();
  for (const [index, amount] of amounts.entries()) {
    await tapDigits(page, amount);
    await tapButtons(
      page,
      index < amounts.length - 1 ? 'Apply & next' : 'Apply',
    );
  }
}

/** Returns the elements' accessible names in reading order, which may differ from DOM order. */
function getLabelsInReadingOrder(locator: Locator) {
  return locator.evaluateAll((elements) =>
    elements
      .map((element) => {
        const { x, y, height } = element.getBoundingClientRect();
        // A score button takes its name from its child.
        const label = element.ariaLabel ?? element.firstElementChild.ariaLabel;
        return { label, x, centerY: y + height / 2 };
      })
      // Elements whose centers are under 5 px apart vertically share a row.
      .sort(
        (first, second) =>
          Math.round((first.centerY - second.centerY) / 10) ||
          first.x - second.x,
      )
      .map(({ label }) => label),
  );
}

function expectLabels(locator: Locator, expectedLabels: string[]) {
  return expect
    .poll(() => getLabelsInReadingOrder(locator))
    .toEqual(expectedLabels);
}

/** Returns the names on the mounted cards, in reading order. */
export async function getCardNames(page: Page) {
  const labels = await getLabelsInReadingOrder(getScoreButtons(page));
  return labels.map((label) => label.split(' score ')[0]);
}

/** scores maps each counter's name to its displayed score, in display order. */
export function expectScores(
  page: Page,
  scores: Record<string, number | string>,
) {
  return expectLabels(
    getScoreButtons(page),
    Object.entries(scores).map(([name, score]) => `${name} score ${score}`),
  );
}

export function expectRankings(page: Page, labels: string[]) {
  return expectLabels(page.getByLabel(/^Rank \d/), labels);
}

/** Runs startShare and returns the file that the preview downloads in place of a share sheet. */
export async function getSharedFile(
  page: Page,
  startShare: () => Promise<void>,
) {
  const downloadPromise = page.waitForEvent('download');
  await startShare();
  const download = await downloadPromise;
  return {
    fileName: download.suggestedFilename(),
    path: await download.path(),
  };
}
