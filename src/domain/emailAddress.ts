const EMAIL_PATTERN = /^[\w'+.-]+@([a-z\d][a-z\d-]*\.)+[a-z]{2,}$/i;
const MAX_EMAIL_LENGTH = 254;

/** Returns `input` without surrounding spaces, or null if it is not an email address. */
export function parseEmailAddress(input: string): string | null {
  const email = input.trim();
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email) ? email : null;
}
