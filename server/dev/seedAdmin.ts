import type { Dependencies } from '../src/dependencies.js';

export async function seedAdmin(dependencies: Dependencies): Promise<void> {
  dependencies.logger.debug('Seeding the catalog and the test editor');
}
