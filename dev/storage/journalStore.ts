import type { SqlStatement } from '../../src/services/storage/storageServices';

/** The newest transactions, oldest first. The last of them is number `revision`. */
interface Journal {
  revision: number;
  transactions: SqlStatement[][];
}

const JOURNAL_KEY = 'chiaro.db-journal';

/** Returns the journal without the transactions up to and including `snapshotRevision`. */
export function readJournal(snapshotRevision = 0): Journal {
  const json = localStorage.getItem(JOURNAL_KEY);
  const { revision, transactions }: Journal = json
    ? JSON.parse(json)
    : { revision: 0, transactions: [] };
  return revision > snapshotRevision
    ? { revision, transactions: transactions.slice(snapshotRevision - revision) }
    : { revision: snapshotRevision, transactions: [] };
}

export function writeJournal(journal: Journal): void {
  localStorage.setItem(JOURNAL_KEY, JSON.stringify(journal));
}
