import { useCallback, useEffect, useState } from 'react';
import type { Queries } from '../queries';
import { useAppStore } from './useAppStore';

const PAGE_ROW_COUNT = 30;

function useCommitListener(onCommit: () => void): void {
  const { state } = useAppStore();
  useEffect(
    () =>
      state.subscribe((current, previous) => {
        if (current.commitCount !== previous.commitCount) onCommit();
      }),
    [state, onCommit],
  );
}

/**
 * Runs the query on mount and after each commit; a change of runQuery alone does not run it.
 * It runs while rendering, so a failed read reaches the error boundary.
 */
export function useQuery<Data>(runQuery: (queries: Queries) => Data): Data {
  const { queries } = useAppStore();
  const [data, setData] = useState(() => runQuery(queries));
  useCommitListener(() => setData(() => runQuery(queries)));
  return data;
}

/** useQuery for a list that loads by page. A commit reloads the rows loaded so far. */
export function usePagedQuery<Row>(
  getPage: (rowLimit: number, lastRow?: NoInfer<Row>) => Row[],
): { rows: Row[]; loadNextPage: () => void } {
  const [rows, setRows] = useState(() => getPage(PAGE_ROW_COUNT));

  useCommitListener(() =>
    // One extra row, so that a row restored by Undo does not displace the last one.
    setRows(({ length }) => getPage(Math.max(length + 1, PAGE_ROW_COUNT))),
  );

  const loadNextPage = useCallback(() => {
    setRows((loadedRows) => {
      const page = getPage(PAGE_ROW_COUNT, loadedRows.at(-1));
      return page.length === 0 ? loadedRows : [...loadedRows, ...page];
    });
  }, [getPage]);

  return { rows, loadNextPage };
}
