export const NATIVE_ERROR = new Error('Native failure');

/** Rows for test.each: the two ways in which an asynchronous native call fails. */
export const NATIVE_FAILURES = [
  ['rejects', () => Promise.reject(NATIVE_ERROR)],
  [
    'throws',
    () => {
      throw NATIVE_ERROR;
    },
  ],
];
