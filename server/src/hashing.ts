import { createHash, createHmac } from 'node:crypto';

/** For random values that are too long to guess, such as session tokens. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** For guessable values, such as email addresses, which an unkeyed hash would not hide. */
export function hashWithSecret(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('base64url');
}
