import { debounce } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';
import { createStore, promisifyRequest, set, values } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlStatement } from '../../src/types/database';
import { createSqlJsConnection, type SqlJsConnection } from '../standIns/sqlConnection';

const COMPACTION_DELAY_MS = 2000;
const MAX_JOURNAL_PARAMETER_COUNT = 5000;

// Key 0 holds a snapshot of the database. The keys from 1 hold the batches committed since, which
// keeps the cost of a commit independent of the database's size.
const store = createStore('chalkdeck-preview', 'database');

const loadSqlJs = (): ReturnType<typeof initSqlJs> => initSqlJs({ locateFile: () => wasmUrl });

export interface PersistentConnection extends SqlJsConnection {
  /** Stops storing commits, so that the stored database can be replaced. */
  close(): void;
}

export function replaceStoredDatabase(snapshot: Uint8Array | null): Promise<void> {
  return store('readwrite', objectStore => {
    objectStore.clear();
    // A Blob is read without the copies that deserializing an array makes.
    objectStore.put(snapshot && new Blob([snapshot as BlobPart]), 0);
    return promisifyRequest(objectStore.transaction);
  });
}

/** Returns the bytes of a new database after `populate` has written to it. */
export async function createSnapshot(
  populate: (connection: SqlJsConnection) => Promise<void>,
): Promise<Uint8Array> {
  const connection = createSqlJsConnection(new (await loadSqlJs()).Database());
  await populate(connection);
  return connection.exportDatabase();
}

async function loadStoredDatabase(): Promise<{ snapshot: Uint8Array; journal: SqlStatement[][] }> {
  const [storedSnapshot, ...journal] = await values(store);
  if (storedSnapshot === undefined) {
    await replaceStoredDatabase(null);
  }
  return { snapshot: new Uint8Array(await new Response(storedSnapshot).arrayBuffer()), journal };
}

export async function openPersistentConnection(): Promise<PersistentConnection> {
  const [sqlJs, { snapshot, journal }] = await Promise.all([loadSqlJs(), loadStoredDatabase()]);
  const connection = createSqlJsConnection(new sqlJs.Database(snapshot));
  for (const statements of journal) {
    await connection.executeBatch(statements);
  }
  let journalLength = 0;
  let journalParameterCount = 0;
  let isClosed = false;

  const scheduleCompaction = debounce(() => {
    if (!isClosed) {
      journalLength = 0;
      journalParameterCount = 0;
      replaceStoredDatabase(connection.exportDatabase());
    }
  }, COMPACTION_DELAY_MS);

  function countBatch(statements: SqlStatement[]): void {
    journalLength += 1;
    journalParameterCount += sumBy(statements, statement => statement.parameters?.length ?? 0);
    if (journalParameterCount > MAX_JOURNAL_PARAMETER_COUNT) {
      scheduleCompaction();
    }
  }
  journal.forEach(countBatch);

  return {
    ...connection,
    async executeBatch(statements) {
      await connection.executeBatch(statements);
      if (!isClosed) {
        countBatch(statements);
        await set(journalLength, statements, store);
      }
    },
    close() {
      isClosed = true;
    },
  };
}
