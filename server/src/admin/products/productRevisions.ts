import { eq } from 'drizzle-orm';
import { getFirstRow, type Queryable } from '../../database/connection.js';
import { updateProduct } from '../../entitlements/products.js';
import type { StoredProduct } from '../../entitlements/schemas.js';
import { products } from '../../entitlements/tables.js';
import { hashToken } from '../../hashing.js';

export function getProductRevision(product: StoredProduct): string {
  return hashToken(JSON.stringify(product));
}

/** Returns false, and changes nothing, if the stored product is no longer at `revision`. */
export function replaceProduct(
  database: Queryable,
  product: StoredProduct,
  revision: string,
): Promise<boolean> {
  return database.transaction(async transaction => {
    const rows = await transaction
      .select()
      .from(products)
      .where(eq(products.id, product.id))
      .for('update');
    const isCurrent = getProductRevision(getFirstRow(rows)) === revision;
    if (isCurrent) {
      await updateProduct(transaction, product);
    }
    return isCurrent;
  });
}
