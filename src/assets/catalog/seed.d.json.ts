import type { CatalogTheory } from '../../domain/catalog';

// `npm run build:seed` generates seed.json from content/.
declare const theories: CatalogTheory[];
export default theories;
