import type { SqlConnection } from '../../types/database';
import { INITIAL_SCHEMA } from './001-initialSchema';

/** Append only: the schema version of a database is the number of migrations applied to it. */
const MIGRATIONS: string[][] = [INITIAL_SCHEMA];

/** Applies each pending migration together with its version number, in one transaction. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: string[][] = MIGRATIONS,
): Promise<void> {
  const [{ user_version: storedVersion }] = await connection.selectRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    throw new Error(
      `Schema version ${storedVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  for (let index = storedVersion; index < migrations.length; index += 1) {
    const statements = [...migrations[index], `PRAGMA user_version = ${index + 1}`];
    await connection.executeBatch(statements.map(sql => ({ sql })));
  }
}
