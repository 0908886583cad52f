import { fetchProducts } from '../../services/billing/purchases';
import type { Product } from '../../types/billing';
import { useUncachedServerQuery, type ServerQuery } from './useServerQuery';

export function useProducts(): ServerQuery<Product[]> {
  return useUncachedServerQuery(['products'], fetchProducts);
}
