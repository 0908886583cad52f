import type { SqlStatement } from '../types/database';
import type { Database } from './database';
import { buildInserts } from './sql';

/** A JSON value that stays on this device and can be written in the same transaction as its data. */
interface MetadataEntry<Value> {
  getValue(database: Database): Promise<Value | null>;
  buildUpdate(value: Value | null): SqlStatement[];
}

export function defineMetadataEntry<Value>(key: string): MetadataEntry<Value> {
  return {
    async getValue(database) {
      const rows = await database.selectRows<{ value: string }>(
        'SELECT value FROM metadata WHERE key = ?',
        [key],
      );
      return rows.length > 0 ? JSON.parse(rows[0].value) : null;
    },
    buildUpdate: value =>
      buildInserts('metadata', 'REPLACE', [{ key, value: JSON.stringify(value) }]),
  };
}
