import type { Page } from '@playwright/test';
import { expect } from './fixtures';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Taps each named button in turn. */
export async function tapButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getButton(page, name).tap();
}

export function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).first().tap();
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

export function tapDigits(page: Page, amount: number) {
  return tapButtons(page, ...String(amount));
}

/** Adds one amount per counter in one Keypad sheet, starting with the first card. */
export async function enterHand(page: Page, amounts: number[]) {
  await getButton(page, / score /)
    .first()
    .tap();
  for (const [index, amount] of amounts.entries()) {
    await tapDigits(page, amount);
    await tapButtons(
      page,
      index < amounts.length - 1 ? 'Apply & next' : 'Apply',
    );
  }
}

/** Waits until the elements' accessible names, from top to bottom of the screen, are labels. */
async function expectLabels(locator, labels: string[]) {
  const getLabels = () =>
    locator.evaluateAll((elements) =>
      elements
        .map((element) => ({
          label: element.ariaLabel,
          box: element.getBoundingClientRect(),
        }))
        .sort(
          (first, second) =>
            first.box.y - second.box.y || first.box.x - second.box.x,
        )
        .map(({ label }) => label),
    );
  await expect.poll(getLabels).toEqual(labels);
}

/** scores maps each counter's name to its displayed score, in display order. */
export function expectScores(
  page: Page,
  scores: Record<string, number | string>,
) {
  return expectLabels(
    getButton(page, / score /),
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
