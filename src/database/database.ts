import { Mutex } from 'async-mutex';
import type { SqlConnection, SqlStatement } from '../types/database';
import type { Unsubscribe } from '../types/device';

interface Transaction {
  /** Queues `statements` for the commit. Reads inside the transaction do not see them. */
  addStatements(statements: SqlStatement[]): void;
}

export interface Database extends Pick<SqlConnection, 'selectRows'> {
  /**
   * Runs `prepare` while no other transaction runs, then commits its statements atomically.
   * Transactions must not be nested.
   */
  runTransaction<Result>(prepare: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Runs a transaction that needs no reads. */
  commitStatements(statements: SqlStatement[]): Promise<void>;
  /** Calls `listener` after each commit. */
  subscribe(listener: () => void): Unsubscribe;
}

export function createDatabase(connection: SqlConnection): Database {
  const writeMutex = new Mutex();
  const listeners = new Set<() => void>();

  const runTransaction: Database['runTransaction'] = prepare =>
    writeMutex.runExclusive(async () => {
      const statementGroups: SqlStatement[][] = [];
      const result = await prepare({ addStatements: group => statementGroups.push(group) });
      const statements = statementGroups.flat();
      if (statements.length > 0) {
        await connection.executeBatch(statements);
        listeners.forEach(listener => listener());
      }
      return result;
    });

  return {
    selectRows: (sql, parameters) => connection.selectRows(sql, parameters),
    runTransaction,
    commitStatements: statements =>
      runTransaction(async transaction => transaction.addStatements(statements)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
