import { readBackupFixture, replaceFixtureValue } from '@fivebar/test/support';
import fc from 'fast-check';
import { buildScoresCsv } from '../csv';
import { parseBackup } from './backupFile';

const FIXTURE_TEXT = readBackupFixture();
const FIXTURE = JSON.parse(FIXTURE_TEXT);

function reverseKeys(_key, value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

function parseWithValue(dottedPath, value) {
  return parseBackup(replaceFixtureValue(dottedPath.split('.'), value));
}

describe('a valid backup', () => {
  test.each([
    ['as stored', FIXTURE_TEXT],
    ['with a BOM', `\uFEFF${FIXTURE_TEXT}`],
    ['with CRLF', FIXTURE_TEXT.replaceAll('\n', '\r\n')],
    ['with no indentation', JSON.stringify(FIXTURE)],
    ['with tab indentation', JSON.stringify(FIXTURE, null, '\t')],
    ['with reversed key order', JSON.stringify(FIXTURE, reverseKeys)],
    ['with an unknown field', JSON.stringify({ ...FIXTURE, note: 'Mine' })],
  ])('parses whole %s', (_title, fileText) => {
    expect(parseBackup(fileText)).toEqual({ backup: FIXTURE });
  });
});

describe('a file that is not a backup', () => {
  test.each([
    ['no bytes', '', 'empty'],
    ['only whitespace', '\uFEFF \r\n', 'empty'],
    ['prose', 'Ana won again', 'notJson'],
    ['a backup after a comment', `// Mine\n${FIXTURE_TEXT}`, 'truncated'],
    ['a CSV export', buildScoresCsv([], []), 'csvExport'],
    ["another app's JSON", '{"version":7,"games":[]}', 'otherJson'],
    ['a JSON array', '[1,2]', 'otherJson'],
    ['JSON null', 'null', 'otherJson'],
    [
      'a newer version',
      '{"format":"fivebar-backup","version":2}',
      'newerVersion',
    ],
  ])('is classified when it holds %s', (_title, fileText, kind) => {
    expect(parseBackup(fileText)).toEqual({ problem: { kind } });
  });

  test('is classified as truncated at any cut', () => {
    const lengths = fc.integer({ min: 1, max: FIXTURE_TEXT.trim().length - 1 });
    fc.assert(
      fc.property(lengths, (length) => {
        expect(parseBackup(FIXTURE_TEXT.slice(0, length)).problem).toEqual({
          kind: 'truncated',
        });
      }),
    );
  });
});

describe('an invalid value', () => {
  test.each([
    ['counters.0.score', 1_000_000, 'a score is out of range'],
    ['counters.0.score', 1.5, "a score isn't valid"],
    ['counters.0.score', '66', "a score isn't valid"],
    ['counters.0.score', undefined, 'a score is missing'],
    ['counters.0.name', ' ', "a counter's name isn't valid"],
    ['counters.0.name', 'A'.repeat(31), "a counter's name isn't valid"],
    ['counters.0.name', 'Ana\0', "a counter's name isn't valid"],
    ['counters.0.emoji', 'A', "an emoji isn't valid"],
    ['counters.0.emoji', '🦊🐝', "an emoji isn't valid"],
    ['counters.0.colorHex', 'red', "a color isn't valid"],
    [
      'counters',
      new Array(501).fill(FIXTURE.groups[0].counters[0]),
      "the list of counters isn't valid",
    ],
    ['sortMode', 'random', "the sort order isn't valid"],
    ['currentRound', 1000, 'the round number is out of range'],
    ['updatedAt', 9e15, 'a date is out of range'],
    ['scoreChanges.0.delta', 0, "a line of the score log isn't valid"],
    ['results.0.entries', [], "a saved result isn't valid"],
    ['counters.0.score', 67, "the scores don't match the score log"],
    ['scoreChanges.0.scoreAfter', 26, "the scores don't match the score log"],
    ['scoreChanges.0.counterIndex', 3, "the scores don't match the score log"],
    ['scoreChanges.1.sequence', 1, 'the score log is out of order'],
    ['scoreChanges.0.round', 2, 'the score log is out of order'],
    ['scoreChanges.0.entryRound', 2, 'the score log is out of order'],
    ['currentRound', 1, 'the score log is out of order'],
    [
      'results.0.entries.0.rank',
      2,
      "a saved result's ranks don't match its scores",
    ],
    [
      'results.0.entries.0.roundScores',
      [1, 2],
      "a saved result's rounds don't add up to its scores",
    ],
    [
      'results.0.entries.0.roundScores',
      [305],
      "a saved result's rounds don't add up to its scores",
    ],
    [
      'results.0.entries.0.roundScores',
      null,
      "a saved result's rounds don't add up to its scores",
    ],
  ])(
    "is reported with its group's name: %s (case %#)",
    (path, value, description) => {
      expect(parseWithValue(`groups.0.${path}`, value).problem).toEqual({
        kind: 'invalidContent',
        groupName: 'Rummy',
        description,
      });
    },
  );

  test.each([
    ['version', 0, "the version number isn't valid"],
    ['settings.theme', 'sepia', "a setting isn't valid"],
    ['quickValues.0', 10_000, 'a quick value is out of range'],
    ['quickValues', [5, 5], 'a quick value appears twice'],
    ['customPalette', [], "a Custom palette color isn't valid"],
    [
      'customPalette',
      ['#111111', '#111111'],
      'a Custom palette color appears twice',
    ],
    ['groups', undefined, 'a group is missing'],
    ['groups.0.name', 'A'.repeat(41), "a group's name isn't valid"],
    [
      'groups.1.id',
      FIXTURE.groups[0].id,
      'a group, counter or result appears twice',
    ],
    [
      'groups.1.counters.0.id',
      FIXTURE.groups[0].counters[0].id,
      'a group, counter or result appears twice',
    ],
  ])(
    'is reported for the whole file: %s (case %#)',
    (path, value, description) => {
      expect(parseWithValue(path, value).problem).toEqual({
        kind: 'invalidContent',
        description,
      });
    },
  );
});
