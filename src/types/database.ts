export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/**
 * A SQLite connection. Statements must run on SQLite 3.9 (Android 7): no UPSERT, window or JSON
 * functions, and at most 999 parameters.
 */
export interface SqlConnection {
  /** Android binds each parameter of a query as text. Use CAST where no column gives the type. */
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Executes all `statements` in one transaction, or none of them. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}
