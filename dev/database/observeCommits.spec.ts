import { createFakeDatabase } from '@fivebar/test/fakes';
import { observeCommits, replayCommit } from './observeCommits';

let commits;
let executeSql;

function queryReplayedDatabase(sql) {
  const database = createFakeDatabase();
  commits.forEach((commit) => replayCommit(database, commit));
  return database.executeSql(sql);
}

beforeEach(() => {
  commits = [];
  executeSql = observeCommits(createFakeDatabase(), (commit) =>
    commits.push(commit),
  ).openConnection().executeSql;
  executeSql('CREATE TABLE parents (id INTEGER PRIMARY KEY)');
});

test('replays a committed transaction', () => {
  executeSql('BEGIN IMMEDIATE');
  executeSql('INSERT INTO parents VALUES (?)', [7]);
  executeSql('COMMIT');
  expect(queryReplayedDatabase('SELECT id FROM parents')).toEqual([{ id: 7 }]);
});

test('omits a rolled-back transaction', () => {
  executeSql('BEGIN');
  executeSql('INSERT INTO parents VALUES (1)');
  executeSql('ROLLBACK');
  executeSql('INSERT INTO parents VALUES (2)');
  expect(queryReplayedDatabase('SELECT id FROM parents')).toEqual([{ id: 2 }]);
});

test('reports no commit for a read', () => {
  commits = [];
  executeSql('WITH ids AS (SELECT id FROM parents) SELECT * FROM ids');
  expect(commits).toEqual([]);
});

test('replays the schema version', () => {
  executeSql('PRAGMA user_version = 3');
  expect(queryReplayedDatabase('PRAGMA user_version')).toEqual([
    { user_version: 3 },
  ]);
});

test('replays a cascading delete', () => {
  executeSql('PRAGMA foreign_keys = ON');
  executeSql(
    'CREATE TABLE children (parent_id REFERENCES parents ON DELETE CASCADE)',
  );
  executeSql('INSERT INTO parents VALUES (1)');
  executeSql('INSERT INTO children VALUES (1)');
  executeSql('DELETE FROM parents');
  expect(queryReplayedDatabase('SELECT * FROM children')).toEqual([]);
});
