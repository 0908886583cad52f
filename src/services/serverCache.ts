import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit/predicate';
import { defineMetadataEntry } from '../database/metadataRepository';
import { assertCurrentToken } from './account/session';
import { acquireToken } from './account/sessionStart';
import type { Services } from './services';

/** The latest result of a server read, kept in SQLite for offline use. */
export interface ServerCache<Value> {
  key: string;
  /** Returns null unless the current account has fetched a value on this device. */
  getValue(services: Services): Promise<Value | null>;
  /** Stores the result of `fetchValue`, or rejects if the session ended in the meantime. */
  refreshValue(
    services: Services,
    fetchValue: (services: Services) => Promise<Value>,
  ): Promise<Value>;
}

export function defineServerCache<Value>(key: string): ServerCache<Value> {
  const entry = defineMetadataEntry<{ userId: string | undefined; value: Value }>(key);
  // A slow refresh must not overwrite the result of a later one.
  const refreshMutex = new Mutex();
  return {
    key,
    async getValue({ database, session }) {
      const stored = await entry.getValue(database);
      return stored && stored.userId === session.getState().owner?.userId ? stored.value : null;
    },
    refreshValue: (services, fetchValue) =>
      refreshMutex.runExclusive(async () => {
        const { database, session } = services;
        const token = await acquireToken(services);
        const value = await fetchValue(services);
        await database.runTransaction(async transaction => {
          assertCurrentToken(session, token);
          const update = { userId: session.getState().owner?.userId, value };
          // Each commit makes the local queries read again.
          if (!isEqual(update, await entry.getValue(database))) {
            transaction.addStatements(entry.buildUpdate(update));
          }
        });
        return value;
      }),
  };
}
