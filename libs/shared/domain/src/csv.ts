import { unparse } from 'papaparse';
import { groupBy } from './collections';
import type { Counter, Group } from './models';
import { sortCounters } from './ranking';

const UTF8_BOM = '\uFEFF';
const CRLF = '\r\n';
export const CSV_COLUMNS = ['group', 'counter', 'emoji', 'score', 'position'];

// papaparse's default pattern misses the full-width forms and values with a line break.
const FORMULA_PREFIX_PATTERN = /^[=+\-@\t\r\n＝＋－＠]/;
// Spreadsheets in some locales also split cells on these.
const ALTERNATE_DELIMITER_PATTERN = /[;\t]/;

/** One record per counter: groups in creation order, counters in position order. */
export function buildScoresCsv(
  groups: readonly Pick<Group, 'id' | 'name' | 'createdAt'>[],
  counters: readonly Counter[],
): string {
  const countersByGroupId = groupBy(counters, ({ groupId }) => groupId);
  const records = [...groups]
    .sort((first, second) => first.createdAt - second.createdAt)
    .flatMap((group) =>
      sortCounters(countersByGroupId.get(group.id) ?? [], 'manual').map(
        ({ name, emoji, score, position }) => [
          group.name,
          name,
          emoji,
          score,
          position,
        ],
      ),
    );
  const csv = unparse([CSV_COLUMNS, ...records], {
    newline: CRLF,
    escapeFormulae: FORMULA_PREFIX_PATTERN,
    quotes: (value) => ALTERNATE_DELIMITER_PATTERN.test(String(value)),
  });
  return UTF8_BOM + csv + CRLF;
}
