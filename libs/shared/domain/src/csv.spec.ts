import fc from 'fast-check';
import { parse } from 'papaparse';
import { buildScoresCsv } from './csv';

const RUMMY = { id: 'rummy', name: 'Rummy', createdAt: 1 };

const createCounter = (fields) => ({
  groupId: RUMMY.id,
  name: 'Ana',
  emoji: null,
  score: 0,
  position: 0,
  ...fields,
});

const buildRecord = (fields) =>
  buildScoresCsv([RUMMY], [createCounter(fields)]).split('\r\n')[1];

test('buildScoresCsv writes a BOM, the header and records that end in CRLF', () => {
  expect(buildScoresCsv([RUMMY], [createCounter()])).toBe(
    '\uFEFFgroup,counter,emoji,score,position\r\nRummy,Ana,,0,0\r\n',
  );
});

test.each([
  [{ name: 'Team, A', emoji: '🔥', score: 12 }, 'Rummy,"Team, A",🔥,12,0'],
  [{ name: 'The "Aces"' }, 'Rummy,"The ""Aces""",,0,0'],
  [{ name: 'a\nb' }, 'Rummy,"a\nb",,0,0'],
  [{ name: 'a;=1' }, 'Rummy,"a;=1",,0,0'],
  [{ name: '=1+1', score: -15 }, `Rummy,"'=1+1",,-15,0`],
  [{ score: -999_999 }, 'Rummy,Ana,,-999999,0'],
])('buildScoresCsv writes %j as %j', (fields, expectedRecord) => {
  expect(buildRecord(fields)).toBe(expectedRecord);
});

test.each([...'=+-@＝＋－＠'])(
  'buildScoresCsv keeps a name that starts with %s from becoming a formula',
  (prefix) => {
    expect(buildRecord({ name: `${prefix}1` })).toBe(
      `Rummy,"'${prefix}1",,0,0`,
    );
  },
);

test('buildScoresCsv orders groups by creation and counters by position', () => {
  const hearts = { id: 'hearts', name: 'Hearts', createdAt: 2 };
  const csv = buildScoresCsv(
    [hearts, RUMMY],
    [
      createCounter({ groupId: hearts.id, name: 'Cy' }),
      createCounter({ name: 'Ben', position: 1, score: 9 }),
      createCounter({ name: 'Ana' }),
    ],
  );
  expect(csv.split('\r\n').slice(1, -1)).toEqual([
    'Rummy,Ana,,0,0',
    'Rummy,Ben,,9,1',
    'Hearts,Cy,,0,0',
  ]);
});

test('a CSV reader gets back every name and score', () => {
  const character = fc.oneof(
    fc.constantFrom(...',";\r\n\t =-\''),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  const name = fc.string({ unit: character }).map((text) => `A${text}`);
  const score = fc.integer({ min: -999_999, max: 999_999 });

  fc.assert(
    fc.property(fc.array(fc.record({ name, score })), (drafts) => {
      const counters = drafts.map((draft, position) =>
        createCounter({ ...draft, position }),
      );
      const { data } = parse(buildScoresCsv([RUMMY], counters), {
        header: true,
        delimiter: ',',
        newline: '\r\n',
        skipEmptyLines: true,
      });
      expect(
        data.map((row) => ({ name: row.counter, score: Number(row.score) })),
      ).toEqual(drafts);
    }),
  );
});
