import type { Locator, Page } from '@playwright/test';
import type { createTouchInput } from '../../e2e/support/touchInput';
import {
  fillField,
  getButton,
  selectOption,
  tapButtons,
} from '../../e2e/support/userSteps';

type TouchInput = Awaited<ReturnType<typeof createTouchInput>>;

export type Step = (page: Page, touch: TouchInput) => Promise<unknown>;

export interface ScreenState {
  /** A name from dev/scenarios. */
  scenario: string;
  steps?: Step[];
  /** Text that is visible once the state is reached. */
  expectedText: string | RegExp;
  /** Matches every message that a failure state logs. */
  expectedLog?: RegExp;
}

export type Catalog = Record<string, ScreenState>;

type Name = string | RegExp;

export function tap(...buttonNames: Name[]): Step {
  return (page) => tapButtons(page, ...buttonNames);
}

export function select(optionName: string): Step {
  return (page) => selectOption(page, optionName);
}

export function fill(fieldName: string, text: string): Step {
  return (page) => fillField(page, fieldName, text);
}

export function hold(buttonName: Name): Step {
  return (page, touch) => touch.hold(getFirstButton(page, buttonName));
}

/** Reveals a row's actions. */
export function swipe(buttonName: Name): Step {
  return async (page, touch) => {
    await touch.swipe(getFirstButton(page, buttonName), {
      deltaX: -150,
      pauseMs: 200,
    });
    await getButton(page, 'Delete').waitFor();
  };
}

export function pickBackup(
  file: string | { name: string; mimeType: string; buffer: Buffer },
): Step {
  return async (page) => {
    const chooserPromise = page.waitForEvent('filechooser');
    await tapButtons(page, 'Restore a backup');
    await (await chooserPromise).setFiles(file);
  };
}

export const RESULT_NAME = / (won|tied) /;

/** From a board, opens its latest saved result. */
export const openLatestResult: Step = async (page) => {
  await tapButtons(page, 'History');
  await getFirstButton(page, RESULT_NAME).tap();
};

function getFirstButton(page: Page, name: Name): Locator {
  return getButton(page, name).first();
}
