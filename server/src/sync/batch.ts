import { z } from 'zod';
import { formatValidationError } from '../http/errors.js';
import { createBoundedArraySchema } from '../http/schemas.js';

export const MAX_BATCH_SIZE = 500;

interface ValidatedBatch<Input, Item> {
  validItems: Item[];
  rejections: { input: Input; message: string }[];
}

/**
 * Validates only the array's length and the fields that identify each item, so that
 * `validateBatch` can reject items one by one. OpenAPI documents the items as `componentName`.
 */
export function createBatchSchema<Input>(
  identitySchema: z.ZodType<Input>,
  componentName: string,
): z.ZodType<Input[]> {
  return createBoundedArraySchema(z.compile(identitySchema), MAX_BATCH_SIZE).meta({
    type: 'array',
    maxItems: MAX_BATCH_SIZE,
    items: { $ref: `#/components/schemas/${componentName}` },
  });
}

export function validateBatch<Input, Item>(
  inputs: Input[],
  itemSchema: z.ZodType<Item>,
  itemName: string,
): ValidatedBatch<Input, Item> {
  const batch: ValidatedBatch<Input, Item> = { validItems: [], rejections: [] };
  for (const input of inputs) {
    const result = itemSchema.safeParse(input);
    if (result.success) {
      batch.validItems.push(result.data);
    } else {
      batch.rejections.push({ input, message: formatValidationError(result.error, itemName) });
    }
  }
  return batch;
}
