import { version } from 'uuid';
import {
  createFakeDatabase,
  createFakeRandomSource,
  createFakeServices,
} from '.';

describe('fake random source', () => {
  test('creates version 4 UUIDs', () => {
    expect(version(createFakeServices().randomSource.createUuid())).toBe(4);
  });

  test('repeats its sequence for the same seed', () => {
    expect(createFakeRandomSource(1).getRandomUint32()).toBe(
      createFakeRandomSource(1).getRandomUint32(),
    );
  });

  test('creates different UUIDs in two unseeded sources', () => {
    expect(createFakeRandomSource().createUuid()).not.toBe(
      createFakeRandomSource().createUuid(),
    );
  });
});

describe('fake database', () => {
  test('records the statements that follow recordStatements', () => {
    const database = createFakeDatabase();
    const connection = database.openConnection();
    connection.executeSql('SELECT 1');
    const statements = database.recordStatements();
    connection.executeSql('SELECT ?', [2]);
    expect(statements).toEqual([{ sql: 'SELECT ?', parameters: [2] }]);
  });

  test('fails matching statements until the fault is removed', () => {
    const database = createFakeDatabase();
    const connection = database.openConnection();
    const removeFault = database.failStatements(/^SELECT/);
    expect(() => connection.executeSql('SELECT 1')).toThrow('disk is full');
    removeFault();
    expect(connection.executeSql('SELECT 1 AS value')).toEqual([{ value: 1 }]);
  });
});
