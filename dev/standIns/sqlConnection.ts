import { zipObject } from 'es-toolkit/array';
import type { Database } from 'sql.js';
import type { SqlConnection, SqlStatement, SqlValue } from '../../src/types/database';

export interface SqlJsConnection extends SqlConnection {
  /** Fails each statement that contains `sqlFragment`. Null ends the failures. */
  failStatements(sqlFragment: string | null): void;
  /** Delays each query or batch that contains `sqlFragment` until `resumeStatements`. */
  pauseStatements(sqlFragment: string): void;
  resumeStatements(): void;
}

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

  function executeStatement<Row>(statement: SqlStatement): Row[] {
    if (failingFragment !== null && statement.sql.includes(failingFragment)) {
      throw new Error('disk I/O error');
    }
    const preparedStatement = database.prepare(statement.sql, convertParameters(statement));
    try {
      const rows: Row[] = [];
      let columnNames: string[] | undefined;
      while (preparedStatement.step()) {
        columnNames ??= preparedStatement.getColumnNames();
        rows.push(zipObject(columnNames, preparedStatement.get()) as Row);
      }
      return rows;
    } finally {
      preparedStatement.free();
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
      database.run('BEGIN');
      try {
        statements.forEach(executeStatement);
        database.run('COMMIT');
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
  };
}
