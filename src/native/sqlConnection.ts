import SQLite, { type SQLError, type SQLiteDatabase } from 'react-native-sqlite-storage';
import type { SqlConnection, SqlValue } from '../types/database';

declare module 'react-native-sqlite-storage' {
  interface SQLiteDatabase {
    /** Runs `statements` in one transaction. The published types omit this method. */
    sqlBatch(
      statements: [string, SqlValue[]][],
      onSuccess: () => void,
      onError: (error: SQLError) => void,
    ): void;
  }
}

/** The library reports a failure as a plain object, which this converts to an Error. */
function callDriver<Result>(
  call: (onSuccess: (result: Result) => void, onError: (error: SQLError) => void) => void,
): Promise<Result> {
  return new Promise((resolve, reject) =>
    call(resolve, error => reject(new Error(`SQLite failed: ${error.message}`))),
  );
}

/**
 * Uses the library's callback API. Its promise API resolves before the database is open, and a
 * query then never settles if opening fails.
 */
export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await callDriver<SQLiteDatabase>((onSuccess, onError) =>
    // iOS backs up this location, unlike the default one. Android's backup rules repeat the name.
    SQLite.openDatabase({ name: 'chalkdeck.db', location: 'Library' }, onSuccess, onError),
  );
  return {
    selectRows: (sql, parameters = []) =>
      callDriver((onSuccess, onError) =>
        database.readTransaction(
          transaction =>
            transaction.executeSql(sql, parameters, (_, result) => onSuccess(result.rows.raw())),
          onError,
        ),
      ),
    executeBatch: statements =>
      callDriver<void>((onSuccess, onError) =>
        database.sqlBatch(
          statements.map(({ sql, parameters = [] }) => [sql, parameters]),
          onSuccess,
          onError,
        ),
      ),
  };
}
