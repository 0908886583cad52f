import { z } from 'zod';
import { instantSchema, textSchema } from '../http/schemas.js';

const productNameSchema = textSchema.trim().min(1).max(40);

export const productIdSchema = z
  .string()
  .regex(/^[a-z0-9][a-z0-9-]{0,39}$/, 'Expected up to 40 lower-case letters, digits and hyphens');

export const productSchema = z
  .object({
    id: productIdSchema,
    names: z.object({ en: productNameSchema, ko: productNameSchema }),
    durationDays: z.int().min(1).max(3650),
    priceMinorUnits: z
      .int()
      .min(0)
      .max(1_000_000_000)
      .describe("In the currency's smallest unit: won for KRW, cents for USD."),
    currency: z.string().regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code, such as KRW'),
    purchaseUrl: textSchema
      .max(2000)
      .pipe(z.url({ protocol: /^https$/ }))
      .describe("The publisher's HTTPS page that sells activation codes."),
  })
  .meta({ id: 'Product' });

/** A product as editors maintain it. The app lists only active ones. */
export const storedProductSchema = z.object({ ...productSchema.shape, isActive: z.boolean() });

export const entitlementSchema = z
  .object({
    tier: z.enum(['none', 'premium']),
    expiresAt: instantSchema
      .nullable()
      .describe('In the past after premium has ended. Null if the account never had it.'),
  })
  .meta({ id: 'Entitlement' });

export type Product = z.infer<typeof productSchema>;
export type StoredProduct = z.infer<typeof storedProductSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
