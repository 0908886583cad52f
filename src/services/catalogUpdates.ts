import { catalogVersionEntry } from '../database/catalogRepository';
import { buildCatalogUpdate } from './catalogImport';
import type { Services } from './services';

/**
 * Downloads the changes since the stored version and applies them in one transaction. Returns
 * false, having changed nothing, if `canApply` is false when they arrive.
 */
export async function updateCatalog(
  { api, database }: Services,
  canApply: () => boolean,
): Promise<boolean> {
  const getStoredVersion = async (): Promise<number> =>
    (await catalogVersionEntry.getValue(database)) ?? 0;
  const { version, theories } = await api.request('get', '/catalog', {
    query: { sinceVersion: await getStoredVersion() },
  });
  return database.runTransaction(async transaction => {
    if (version <= (await getStoredVersion())) {
      return true;
    }
    const statements = await buildCatalogUpdate(database, version, theories);
    if (!canApply()) {
      return false;
    }
    transaction.addStatements(statements);
    return true;
  });
}
