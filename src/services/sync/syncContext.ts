import type { Database } from '../../database/database';
import type { SqlStatement } from '../../types/database';
import { assertCurrentToken } from '../account/session';
import { createSessionTransport } from '../api/apiClient';
import type { RequestFunction } from '../api/types';
import type { Services } from '../services';
import { buildSyncReset, syncEpochEntry } from './syncState';

type StatementBuilder = () => Promise<SqlStatement[]>;

/** Binds one run to one session: after a sign-in or a sign-out, it neither sends nor commits. */
export interface SyncContext {
  database: Database;
  request: RequestFunction;
  commitChanges(buildStatements: StatementBuilder): Promise<void>;
  /** If `syncEpoch` is not the stored one, it resets the sync state and throws `SyncEpochError`. */
  verifyEpoch(syncEpoch: number): Promise<void>;
}

export class SyncEpochError extends Error {}

export function createSyncContext(services: Services, token: string): SyncContext {
  const { database, session } = services;
  const commitChanges: SyncContext['commitChanges'] = buildStatements =>
    database.runTransaction(async transaction => {
      assertCurrentToken(session, token);
      transaction.addStatements(await buildStatements());
    });
  return {
    database,
    request: createSessionTransport(services, token),
    commitChanges,
    async verifyEpoch(syncEpoch) {
      const storedEpoch = await syncEpochEntry.getValue(database);
      if (storedEpoch === null) {
        await commitChanges(async () => syncEpochEntry.buildUpdate(syncEpoch));
      } else if (storedEpoch !== syncEpoch) {
        await commitChanges(async () => buildSyncReset());
        throw new SyncEpochError(`syncEpoch changed from ${storedEpoch} to ${syncEpoch}`);
      }
    },
  };
}
