// Only the native object is mocked, so nitro-sqlite's JavaScript layer runs as on a device.
const mockOpenNames = new Set();
const mockNative = { open: jest.fn(), close: jest.fn(), execute: jest.fn() };

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockNative },
}));

/** Discards every module and global, as a JavaScript reload does. Native state is kept. */
function reloadJavaScript() {
  delete globalThis.fivebarConnection;
  jest.resetModules();
  jest.dontMock('react-native-nitro-sqlite');
  return jest.requireActual('./database').database;
}

/** Re-evaluates the adapter and keeps nitro-sqlite's module state, as Fast Refresh does. */
function refreshAdapter() {
  const nitroSqlite = jest.requireActual('react-native-nitro-sqlite');
  jest.resetModules();
  jest.doMock('react-native-nitro-sqlite', () => nitroSqlite);
  return jest.requireActual('./database').database;
}

beforeEach(() => {
  mockOpenNames.clear();
  mockNative.open.mockReset().mockImplementation((name) => {
    if (mockOpenNames.has(name)) {
      throw new Error(`Database ${name} is already open.`);
    }
    mockOpenNames.add(name);
  });
  mockNative.close
    .mockReset()
    .mockImplementation((name) => mockOpenNames.delete(name));
  mockNative.execute
    .mockReset()
    .mockImplementation(() => ({ results: [{ score: 7 }] }));
});

test('executeSql passes sql and parameters to fivebar.db', () => {
  reloadJavaScript().openConnection().executeSql('SELECT ?, ?', ['Ana', 7]);

  expect(mockNative.execute).toHaveBeenCalledWith('fivebar.db', 'SELECT ?, ?', [
    'Ana',
    7,
  ]);
});

test('executeSql returns the rows as an array', () => {
  const connection = reloadJavaScript().openConnection();

  expect(connection.executeSql('SELECT 7 AS score')).toEqual([{ score: 7 }]);
});

test('executeSql throws the SQLite error', () => {
  const connection = reloadJavaScript().openConnection();
  mockNative.execute.mockImplementation(() => {
    throw new Error('[SqlExecutionError] database or disk is full');
  });

  expect(() => connection.executeSql('COMMIT')).toThrow('disk is full');
});

test('openConnection reopens the native connection that a JavaScript reload left open', () => {
  reloadJavaScript().openConnection();

  reloadJavaScript().openConnection();

  expect(mockNative.close).toHaveBeenCalledWith('fivebar.db');
  expect(mockOpenNames).toContain('fivebar.db');
});

test('openConnection reuses the connection after Fast Refresh', () => {
  reloadJavaScript().openConnection();

  refreshAdapter().openConnection();

  expect(mockNative.open).toHaveBeenCalledTimes(1);
});

describe('when the file cannot be opened once', () => {
  beforeEach(() => {
    mockNative.open.mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });
  });

  test('openConnection throws the native error', () => {
    expect(() => reloadJavaScript().openConnection()).toThrow('unable to open');
  });

  test('a second openConnection call succeeds', () => {
    const database = reloadJavaScript();
    expect(() => database.openConnection()).toThrow();

    database.openConnection();

    expect(mockOpenNames).toContain('fivebar.db');
  });
});
