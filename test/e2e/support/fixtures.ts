import { test as baseTest, expect, type Page } from '@playwright/test';
import { createTouchInput } from './touchInput';

interface Fixtures {
  /** Page errors and console errors and warnings. A test fails unless this is empty at its end. */
  browserErrors: string[];
  touch: Awaited<ReturnType<typeof createTouchInput>>;
}

const EXPECTED_MESSAGES = [
  // react-native-paper requests the native driver on every platform.
  'Animated: `useNativeDriver` is not supported',
  // A development build of Reanimated reports the setting itself.
  '[Reanimated] Reduced motion setting is enabled',
];

export const test = baseTest.extend<Fixtures>({
  browserErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      context.on('weberror', (webError) =>
        errors.push(webError.error().stack ?? webError.error().message),
      );
      context.on('console', (message) => {
        const isExpected = EXPECTED_MESSAGES.some((prefix) =>
          message.text().startsWith(prefix),
        );
        if (['error', 'warning'].includes(message.type()) && !isExpected) {
          errors.push(message.text());
        }
      });
      await provide(errors);
      expect(errors, 'browser errors').toEqual([]);
    },
    { auto: true },
  ],
  touch: async ({ page }, provide) => {
    await provide(await createTouchInput(page));
  },
});

export { expect };

/** Opens the preview with the given query parameters and waits until the app has started. */
export async function openApp(
  page: Page,
  query: { scenario?: string; insets?: '1'; dir?: 'rtl' } = {},
) {
  await page.goto(`/?${new URLSearchParams(query)}`);
  await expect(page.locator('#splash')).toBeHidden({ timeout: 30_000 });
}

export function getDeviceState(page: Page) {
  return page.evaluate(() => window.deviceState);
}
