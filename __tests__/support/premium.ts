import theories from '../../src/assets/catalog/seed.json';
import { fetchProducts, purchaseProduct } from '../../src/services/billing/purchases';
import { updateProfile } from '../../src/services/profile';
import { createCatalogSeed } from './catalog';
import { createDevice } from './devices';

export async function purchaseYearlyProduct(device, presenter = null) {
  const [yearlyProduct] = await fetchProducts(device);
  return purchaseProduct(device, yearlyProduct, presenter);
}

export async function createPremiumDevice(options = {}) {
  const device = await createDevice(options);
  await purchaseYearlyProduct(device);
  return device;
}

/** Has the bundled catalog, from which the server calculates plans. */
export async function createPremiumLearner(profile, options = {}) {
  const device = await createPremiumDevice({
    catalogSeed: createCatalogSeed(theories),
    ...options,
  });
  await updateProfile(device, profile);
  return device;
}
