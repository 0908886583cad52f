import { randomUUID } from 'node:crypto';
import argon2 from 'argon2';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../database/connection.js';
import { formatValidationError } from '../../http/errors.js';
import { editors } from '../tables.js';

export type Editor = typeof editors.$inferSelect;

export interface Credentials {
  email: string;
  password: string;
}

const credentialsSchema = z.object({ email: z.email(), password: z.string().min(12).max(200) });

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** Creates the editor, or replaces the password of an existing one. */
export async function saveEditor(database: Queryable, credentials: Credentials): Promise<void> {
  const email = normalizeEmail(credentials.email);
  const { error } = credentialsSchema.safeParse({ ...credentials, email });
  if (error) {
    throw new Error(formatValidationError(error, 'editor'));
  }
  const secrets = {
    passwordHash: await argon2.hash(credentials.password),
    credentialId: randomUUID(),
  };
  await database
    .insert(editors)
    .values({ email, ...secrets })
    .onConflictDoUpdate({ target: editors.email, set: secrets });
}

export async function deleteEditor(database: Queryable, email: string): Promise<void> {
  const { rowCount } = await database
    .delete(editors)
    .where(eq(editors.email, normalizeEmail(email)));
  if (rowCount === 0) {
    throw new Error(`No editor has the email ${email}`);
  }
}

export async function findEditor(database: Queryable, email: string): Promise<Editor | undefined> {
  const [editor] = await database
    .select()
    .from(editors)
    .where(eq(editors.email, normalizeEmail(email)));
  return editor;
}

export async function verifyCredentials(
  database: Queryable,
  { email, password }: Credentials,
): Promise<Editor | undefined> {
  const editor = await findEditor(database, email);
  if (!editor) {
    // Takes as long as a verification, so that the response time does not reveal the editors.
    await argon2.hash(password);
    return undefined;
  }
  return (await argon2.verify(editor.passwordHash, password)) ? editor : undefined;
}
