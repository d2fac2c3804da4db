import type { Database } from '@fivebar/shared-services';
import type { SqlJsStatic } from 'sql.js';
import { observeCommits, replayCommit, type Commit } from './observeCommits';
import { openSnapshotStore } from './snapshotStore';
import { createSqlJsDatabase } from './sqlJsDatabase';

const JOURNAL_KEY_PREFIX = 'fivebar-journal:';
const COMMITS_PER_SNAPSHOT = 500;

const getJournalKey = (commitIndex: number) =>
  `${JOURNAL_KEY_PREFIX}${commitIndex}`;

function removeJournalEntries(isObsolete: (commitIndex: number) => boolean) {
  for (const key of Object.keys(localStorage)) {
    if (
      key.startsWith(JOURNAL_KEY_PREFIX) &&
      isObsolete(Number(key.slice(JOURNAL_KEY_PREFIX.length)))
    ) {
      localStorage.removeItem(key);
    }
  }
}

/**
 * Loads the database that survives reloads. localStorage is synchronous but small, and IndexedDB
 * is large but asynchronous. So each commit is appended to a journal in localStorage before the
 * app continues, and a snapshot in IndexedDB periodically replaces the journal.
 */
export async function loadPersistentDatabase(
  sqlJs: SqlJsStatic,
): Promise<Database> {
  const snapshotStore = await openSnapshotStore();
  const snapshot = await snapshotStore.readSnapshot();
  const database = createSqlJsDatabase(sqlJs, snapshot?.bytes);
  let commitCount = snapshot?.commitCount ?? 0;

  async function saveSnapshot() {
    const nextSnapshot = { bytes: database.exportBytes(), commitCount };
    await snapshotStore.writeSnapshot(nextSnapshot);
    removeJournalEntries(
      (commitIndex) => commitIndex < nextSnapshot.commitCount,
    );
  }

  function appendCommit(commit: Commit) {
    const key = getJournalKey(commitCount++);
    try {
      localStorage.setItem(key, JSON.stringify(commit));
    } catch {
      // The commit exceeds the localStorage quota, as the restore of a large backup does.
      void saveSnapshot();
      return;
    }
    if (commitCount % COMMITS_PER_SNAPSHOT === 0) {
      void saveSnapshot();
    }
  }

  let entry: string | null;
  while ((entry = localStorage.getItem(getJournalKey(commitCount))) !== null) {
    replayCommit(database, JSON.parse(entry) as Commit);
    commitCount += 1;
  }
  // Entries after a commit that was never saved cannot be replayed.
  removeJournalEntries((commitIndex) => commitIndex > commitCount);

  // A commit in another tab makes this tab's copy stale.
  window.addEventListener('storage', ({ key, newValue }) => {
    if (key?.startsWith(JOURNAL_KEY_PREFIX) && newValue !== null) {
      location.reload();
    }
  });

  return observeCommits(database, appendCommit);
}
