import type { Queryable } from '../src/database/connection.js';
import { createProduct } from '../src/entitlements/products.js';

const SAMPLE_PRODUCTS = [
  {
    id: 'yearly',
    names: { en: 'Yearly', ko: '1년 이용권' },
    durationDays: 365,
    priceMinorUnits: 39_000,
  },
  {
    id: 'monthly',
    names: { en: 'Monthly', ko: '1개월 이용권' },
    durationDays: 30,
    priceMinorUnits: 4900,
  },
];

export async function seedSampleProducts(database: Queryable): Promise<void> {
  for (const product of SAMPLE_PRODUCTS) {
    await createProduct(database, {
      ...product,
      currency: 'KRW',
      purchaseUrl: `https://shop.chalkdeck.test/${product.id}`,
      isActive: true,
    });
  }
}
