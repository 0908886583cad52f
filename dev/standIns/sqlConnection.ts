import { zipObject } from 'es-toolkit/array';
import type { Database, Statement } from 'sql.js';
import type { SqlConnection, SqlStatement, SqlValue } from '../../src/types/database';

export interface SqlJsConnection extends SqlConnection {
  /** Fails each statement that contains `sqlFragment`. Null ends the failures. */
  failStatements(sqlFragment: string | null): void;
  /** Delays each query or batch that contains `sqlFragment` until `resumeStatements`. */
  pauseStatements(sqlFragment: string): void;
  resumeStatements(): void;
  exportDatabase(): Uint8Array;
}

// The database file is in memory, where file locks and a journal file only cost time.
const CONNECTION_SETTINGS = `PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = MEMORY;
  PRAGMA synchronous = OFF; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -16000`;
const MAX_CACHED_STATEMENT_COUNT = 100;

/** Matches the Android driver, which binds text unless the statement changes rows. */
function convertParameters({ sql, parameters = [] }: SqlStatement): SqlValue[] {
  return /^\s*(INSERT|UPDATE|DELETE)\b/i.test(sql)
    ? parameters
    : parameters.map(value => String(value ?? ''));
}

export function createSqlJsConnection(database: Database): SqlJsConnection {
  let failingFragment: string | null = null;
  let pausedFragment: string | null = null;
  const resumeCallbacks: (() => void)[] = [];

  const statementCache = new Map<string, Statement>();
  database.run(CONNECTION_SETTINGS);

  function clearStatementCache(): void {
    statementCache.forEach(preparedStatement => preparedStatement.free());
    statementCache.clear();
  }

  /** Reuses compiled statements, as Android's SQLite does. */
  function prepareStatement(sql: string): Statement {
    if (statementCache.size >= MAX_CACHED_STATEMENT_COUNT) {
      clearStatementCache();
    }
    const preparedStatement = statementCache.get(sql) ?? database.prepare(sql);
    statementCache.set(sql, preparedStatement);
    return preparedStatement;
  }

  function executeStatement<Row>(statement: SqlStatement): Row[] {
    if (failingFragment !== null && statement.sql.includes(failingFragment)) {
      throw new Error('disk I/O error');
    }
    const preparedStatement = prepareStatement(statement.sql);
    try {
      preparedStatement.bind(convertParameters(statement));
      const rows: Row[] = [];
      let columnNames: string[] | undefined;
      while (preparedStatement.step()) {
        columnNames ??= preparedStatement.getColumnNames();
        rows.push(zipObject(columnNames, preparedStatement.get()) as Row);
      }
      return rows;
    } finally {
      preparedStatement.reset();
    }
  }

  async function waitWhilePaused(statements: SqlStatement[]): Promise<void> {
    if (statements.some(({ sql }) => pausedFragment !== null && sql.includes(pausedFragment))) {
      await new Promise<void>(resolve => resumeCallbacks.push(resolve));
    }
  }

  return {
    async selectRows(sql, parameters) {
      await waitWhilePaused([{ sql }]);
      return executeStatement({ sql, parameters });
    },
    async executeBatch(statements) {
      await waitWhilePaused(statements);
      prepareStatement('BEGIN').run();
      try {
        statements.forEach(executeStatement);
        prepareStatement('COMMIT').run();
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },
    failStatements(sqlFragment) {
      failingFragment = sqlFragment;
    },
    pauseStatements(sqlFragment) {
      pausedFragment = sqlFragment;
    },
    resumeStatements() {
      pausedFragment = null;
      resumeCallbacks.splice(0).forEach(resume => resume());
    },
    exportDatabase() {
      // An export closes and reopens the connection.
      clearStatementCache();
      const bytes = database.export();
      database.run(CONNECTION_SETTINGS);
      return bytes;
    },
  };
}
