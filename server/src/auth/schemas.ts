import { z } from 'zod';
import { languageSchema } from '../http/schemas.js';
import { syncRecordSchema } from '../sync/recordSchemas.js';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email())
  .meta({ format: 'email' });

export const credentialsSchema = z
  .object({ token: z.string(), userId: z.uuid() })
  .meta({ id: 'Credentials' });

export const emailCodeRequestSchema = z
  .object({ email: emailSchema, language: languageSchema.optional() })
  .meta({ id: 'EmailCodeRequest' });

export const emailSignInSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .trim()
      .regex(/^\d{6}$/, 'Expected 6 digits')
      .meta({ example: '042917' }),
  })
  .meta({ id: 'EmailSignIn' });

export const appleSignInSchema = z
  .object({
    identityToken: z.string().min(1).max(8192),
    nonce: z
      .string()
      .min(1)
      .max(256)
      .describe("The raw nonce. The token's nonce claim must be its SHA-256 digest in hex."),
  })
  .meta({ id: 'AppleSignIn' });

export const signInResultSchema = z
  .object({
    ...credentialsSchema.shape,
    outcome: z
      .enum(['upgraded', 'merged', 'created', 'signedIn'])
      .describe(
        'With a guest bearer, a new identity gives upgraded and a known one merged. Otherwise they ' +
          'give created and signedIn: no data has moved, and the app can decline by signing out with the new token.',
      ),
    profileRecords: z
      .array(syncRecordSchema)
      .describe(
        "The account's profile after any merge. It replaces the device's, whatever their updatedAt.",
      ),
  })
  .meta({ id: 'SignInResult' });

export type SignInResult = z.infer<typeof signInResultSchema>;
