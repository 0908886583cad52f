import manifest from '../../../content/manifest.json';
import type { CatalogSeed } from '../../types/platformServices';

export const bundledCatalogSeed: CatalogSeed = {
  version: manifest.version,
  loadTheories: async () => (await import('./seed.json')).default,
};
