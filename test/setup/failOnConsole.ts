import { format } from 'node:util';

const EXPECTED_MESSAGES = [
  // react-native-sortables passes dependency arrays to Reanimated hooks.
  '[Reanimated] Dependencies should only be used on the web',
  // The test renderer gives a scroll view no native tag, which useScrollOffset requires.
  '[Reanimated] animatedRef is not initialized in useScrollOffset',
];

const unexpectedMessages: string[] = [];

// A test that expects a message replaces the method with jest.spyOn and restores it afterwards.
for (const method of ['error', 'warn'] as const) {
  console[method] = (...parameters) => {
    const message = format(...parameters);
    if (!EXPECTED_MESSAGES.some((prefix) => message.startsWith(prefix))) {
      unexpectedMessages.push(new Error(`console.${method}: ${message}`).stack);
    }
  };
}

afterEach(() => {
  if (unexpectedMessages.length > 0) {
    throw new Error(
      `Unexpected console output:\n${unexpectedMessages.splice(0).join('\n\n')}`,
    );
  }
});
