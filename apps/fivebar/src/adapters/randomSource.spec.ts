const mockGetRandomBase64 = jest.fn();

jest.mock('react-native', () => ({
  TurboModuleRegistry: {
    getEnforcing: () => ({ getRandomBase64: mockGetRandomBase64 }),
  },
}));

// Set by React Native at startup. Without it the polyfill assumes a remote debugger.
globalThis.RN$Bridgeless = true;

/** Loads the adapter without Node's crypto global, which would hide a missing polyfill. */
function loadRandomSource(nativeByte) {
  mockGetRandomBase64.mockImplementation((byteCount) =>
    Buffer.alloc(byteCount, nativeByte).toString('base64'),
  );
  delete globalThis.crypto;
  jest.resetModules();
  return jest.requireActual('./randomSource').randomSource;
}

test.each([
  [0x00, 0],
  [0x01, 0x01010101],
  [0xff, 2 ** 32 - 1],
])(
  'getRandomUint32 converts four native bytes of %d to %d',
  (nativeByte, expectedValue) => {
    expect(loadRandomSource(nativeByte).getRandomUint32()).toBe(expectedValue);
  },
);

test('createUuid builds a version 4 UUID from native bytes', () => {
  expect(loadRandomSource(0xab).createUuid()).toBe(
    'abababab-abab-4bab-abab-abababababab',
  );
});
