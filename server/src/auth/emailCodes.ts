import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { addMilliseconds, MS_PER_MINUTE } from '../clock.js';
import type { Dependencies } from '../dependencies.js';
import { hashWithSecret } from '../hashing.js';
import { ApiError } from '../http/errors.js';
import type { Language } from '../http/schemas.js';
import { generateCode } from '../randomCodes.js';
import { createCodeMessage } from './emailMessages.js';
import { emailCodes } from './tables.js';

const CODE_LENGTH = 6;
const LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

function hashEmailCode(
  secret: string,
  email: string,
  code: string,
): { addressHash: string; codeHash: string } {
  return {
    addressHash: hashWithSecret(secret, email),
    codeHash: hashWithSecret(secret, `${email}:${code}`),
  };
}

/** Replaces the address's previous code, unless the message cannot be sent. */
export async function sendEmailCode(
  { database, mailer, clock, config, logger }: Dependencies,
  email: string,
  language: Language,
): Promise<void> {
  const code = generateCode('0123456789', CODE_LENGTH);
  try {
    await mailer.sendMessage(createCodeMessage(email, language, code, LIFETIME_MINUTES));
  } catch (error) {
    // An SMTP error's message can quote the recipient, so only its codes are logged.
    const { code: errorCode, responseCode } = error as { code?: string; responseCode?: number };
    logger.error({ errorCode, responseCode }, 'SMTP delivery failed');
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the message');
  }
  const row = {
    ...hashEmailCode(config.hashSecret, email, code),
    attemptCount: 0,
    expiresAt: addMilliseconds(clock.getNow(), LIFETIME_MINUTES * MS_PER_MINUTE),
  };
  await database
    .insert(emailCodes)
    .values(row)
    .onConflictDoUpdate({ target: emailCodes.addressHash, set: row });
}

/** Each step is one atomic statement, so concurrent requests gain no attempts and no second use. */
export async function consumeEmailCode(
  { database, clock, config }: Dependencies,
  email: string,
  code: string,
): Promise<void> {
  const { addressHash, codeHash } = hashEmailCode(config.hashSecret, email, code);
  const hasAddress = eq(emailCodes.addressHash, addressHash);
  const attempt = await database
    .update(emailCodes)
    .set({ attemptCount: sql`${emailCodes.attemptCount} + 1` })
    .where(
      and(
        hasAddress,
        gt(emailCodes.expiresAt, clock.getNow()),
        lt(emailCodes.attemptCount, MAX_ATTEMPT_COUNT),
      ),
    );
  if (attempt.rowCount === 0) {
    throw new ApiError(
      'email_code_expired',
      'email has no code that is unused, unexpired and within its attempts',
    );
  }
  const deletion = await database
    .delete(emailCodes)
    .where(and(hasAddress, eq(emailCodes.codeHash, codeHash)));
  if (deletion.rowCount === 0) {
    throw new ApiError('email_code_invalid', 'code does not match the latest code sent to email');
  }
}
