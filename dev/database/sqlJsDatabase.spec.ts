import { getSqlJs } from '@fivebar/test/fakes/sqlJs';
import { createSqlJsDatabase } from './sqlJsDatabase';

let database;
let executeSql;

beforeEach(() => {
  database = createSqlJsDatabase(getSqlJs());
  executeSql = database.openConnection().executeSql;
  executeSql('CREATE TABLE samples (value INTEGER) STRICT');
});

describe('statements', () => {
  test('rejects two statements without running either', () => {
    expect(() =>
      executeSql('INSERT INTO samples VALUES (1); SELECT 1'),
    ).toThrow('only the first statement');
    expect(executeSql('SELECT * FROM samples')).toEqual([]);
  });

  test('accepts a semicolon in a literal and a trailing comment', () => {
    expect(executeSql(`SELECT ';"' AS text; -- comment`)).toEqual([
      { text: ';"' },
    ]);
  });

  test.each(['', '-- comment'])('rejects the empty statement %j', (sql) => {
    expect(() => executeSql(sql)).toThrow('Nothing to prepare');
  });

  test('rejects a double-quoted literal', () => {
    expect(() => executeSql('SELECT "text"')).toThrow('single quotes');
  });
});

describe('parameters', () => {
  test.each([
    [7, 'integer'],
    [1_800_000_000_001, 'integer'],
    [1.5, 'real'],
    [true, 'integer'],
    ['7', 'text'],
    [null, 'null'],
  ])('binds %j as %s', (value, type) => {
    expect(executeSql('SELECT typeof(?) AS type', [value])).toEqual([{ type }]);
  });

  test('round-trips a millisecond timestamp through a STRICT INTEGER column', () => {
    executeSql('INSERT INTO samples VALUES (?)', [1_800_000_000_001]);
    expect(executeSql('SELECT * FROM samples')).toEqual([
      { value: 1_800_000_000_001 },
    ]);
  });

  test.each([undefined, new Date(0), BigInt(1)])('rejects %s', (value) => {
    expect(() => executeSql('SELECT ?', [value])).toThrow(
      'Unsupported SQL parameter: index=0',
    );
  });

  test('round-trips emoji', () => {
    expect(executeSql('SELECT ? AS text', ['👨‍👩‍👧‍👦'])).toEqual([{ text: '👨‍👩‍👧‍👦' }]);
  });

  test('reads text up to the first NUL', () => {
    expect(executeSql('SELECT ? AS text', ['a\0b'])).toEqual([{ text: 'a' }]);
  });
});

describe('openConnection', () => {
  test('starts with foreign keys off', () => {
    executeSql('PRAGMA foreign_keys = ON');
    expect(database.openConnection().executeSql('PRAGMA foreign_keys')).toEqual(
      [{ foreign_keys: 0 }],
    );
  });

  test('keeps committed rows and discards an open transaction', () => {
    executeSql('INSERT INTO samples VALUES (1)');
    executeSql('BEGIN');
    executeSql('INSERT INTO samples VALUES (2)');
    expect(
      database.openConnection().executeSql('SELECT * FROM samples'),
    ).toEqual([{ value: 1 }]);
  });
});

describe('exportBytes', () => {
  test('includes rows written in WAL mode', () => {
    executeSql('PRAGMA journal_mode = WAL');
    executeSql('INSERT INTO samples VALUES (1)');
    const copy = createSqlJsDatabase(getSqlJs(), database.exportBytes());
    expect(copy.openConnection().executeSql('SELECT * FROM samples')).toEqual([
      { value: 1 },
    ]);
  });

  test('leaves foreign keys on', () => {
    executeSql('PRAGMA foreign_keys = ON');
    database.exportBytes();
    expect(executeSql('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });
});
