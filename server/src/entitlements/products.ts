import { desc, eq, getTableColumns } from 'drizzle-orm';
import type { Queryable } from '../database/connection.js';
import type { Product, StoredProduct } from './schemas.js';
import { products } from './tables.js';

const DISPLAY_ORDER = [desc(products.durationDays), products.id];

export async function listProducts(database: Queryable): Promise<StoredProduct[]> {
  return database
    .select()
    .from(products)
    .orderBy(...DISPLAY_ORDER);
}

export async function listActiveProducts(database: Queryable): Promise<Product[]> {
  const { isActive, ...publicColumns } = getTableColumns(products);
  return database
    .select(publicColumns)
    .from(products)
    .where(eq(isActive, true))
    .orderBy(...DISPLAY_ORDER);
}

export async function findProduct(
  database: Queryable,
  productId: string,
): Promise<StoredProduct | undefined> {
  const [product] = await database.select().from(products).where(eq(products.id, productId));
  return product;
}

/** Returns false, and changes nothing, if `product.id` is taken. */
export async function createProduct(database: Queryable, product: StoredProduct): Promise<boolean> {
  const { rowCount } = await database.insert(products).values(product).onConflictDoNothing();
  return rowCount === 1;
}

export async function updateProduct(database: Queryable, product: StoredProduct): Promise<void> {
  await database.update(products).set(product).where(eq(products.id, product.id));
}
