import type { Language } from '../../catalog/schemas.js';
import { storedProductSchema, type StoredProduct } from '../../entitlements/schemas.js';
import { parseFormNumber } from '../http/forms.js';

export const PRODUCT_FIELD_NAMES = [
  'id',
  'name_en',
  'name_ko',
  'duration_days',
  'price',
  'currency',
  'purchase_url',
  'status',
] as const;
type ProductFieldName = (typeof PRODUCT_FIELD_NAMES)[number];
type ProductFields = Record<ProductFieldName, string>;

interface ParsedProduct {
  product?: StoredProduct;
  invalidFieldNames: ProductFieldName[];
}

const FIELD_NAME_BY_PATH: Partial<Record<string, ProductFieldName>> = {
  id: 'id',
  'names.en': 'name_en',
  'names.ko': 'name_ko',
  durationDays: 'duration_days',
  priceMinorUnits: 'price',
  currency: 'currency',
  purchaseUrl: 'purchase_url',
};

/** 0 for KRW, 2 for USD. */
function getFractionDigitCount(currency: string): number {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits ?? 0;
}

function getPrice({ priceMinorUnits, currency }: StoredProduct): number {
  return priceMinorUnits / 10 ** getFractionDigitCount(currency);
}

/** NaN for more decimals than the currency has, so that "39.000" won is not read as 39. */
function parsePriceMinorUnits(price: string, currency: string): number {
  const digitCount = getFractionDigitCount(currency);
  const [, decimals = ''] = price.split('.');
  return decimals.length > digitCount ? NaN : Math.round(parseFormNumber(price) * 10 ** digitCount);
}

export function formatPrice(product: StoredProduct, language: Language): string {
  return getPrice(product).toLocaleString(language, {
    style: 'currency',
    currency: product.currency,
  });
}

export function flattenProduct(product: StoredProduct): ProductFields {
  return {
    id: product.id,
    name_en: product.names.en,
    name_ko: product.names.ko,
    duration_days: String(product.durationDays),
    price: getPrice(product).toFixed(getFractionDigitCount(product.currency)),
    currency: product.currency,
    purchase_url: product.purchaseUrl,
    status: product.isActive ? 'active' : 'inactive',
  };
}

export function parseProduct(fields: ProductFields): ParsedProduct {
  const currency = Intl.supportedValuesOf('currency').find(
    code => code === fields.currency.toUpperCase(),
  );
  const { data: product, error } = storedProductSchema.safeParse({
    id: fields.id,
    names: { en: fields.name_en, ko: fields.name_ko },
    durationDays: parseFormNumber(fields.duration_days),
    // A price cannot be checked without its currency, which then has the error.
    priceMinorUnits: currency ? parsePriceMinorUnits(fields.price, currency) : 0,
    currency,
    purchaseUrl: fields.purchase_url,
    isActive: fields.status === 'active',
  });
  const issues = error?.issues ?? [];
  return {
    product,
    invalidFieldNames: issues.flatMap(issue => FIELD_NAME_BY_PATH[issue.path.join('.')] ?? []),
  };
}
