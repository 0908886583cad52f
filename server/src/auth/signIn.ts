import { and, eq, sql } from 'drizzle-orm';
import { mergeGuestIntoAccount } from '../account/merge.js';
import type { Queryable } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import { hashWithSecret } from '../hashing.js';
import { listRecords } from '../sync/records.js';
import type { SignInResult } from './schemas.js';
import { createSession, type Session } from './sessions.js';
import { identities, users } from './tables.js';
import { createUser } from './users.js';

type HashedIdentity = Omit<typeof identities.$inferSelect, 'userId'>;

interface VerifiedIdentity {
  provider: HashedIdentity['provider'];
  subject: string;
}

/** Returns the session's user id if that user is a guest. */
async function lockGuest(transaction: Queryable, session: Session): Promise<string | undefined> {
  const [guest] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, session.userId), eq(users.signInMethod, 'guest')))
    .for('no key update');
  return guest?.id;
}

/** Returns the id of the identity's account, if it has one. */
async function lockIdentity(
  transaction: Queryable,
  { provider, subjectHash }: HashedIdentity,
): Promise<string | undefined> {
  // An advisory lock, because the row does not exist at the first sign-in.
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext(${subjectHash}))`);
  const [identity] = await transaction
    .select()
    .from(identities)
    .where(and(eq(identities.provider, provider), eq(identities.subjectHash, subjectHash)));
  return identity?.userId;
}

async function resolveAccount(
  transaction: Queryable,
  identity: HashedIdentity,
  session: Session | undefined,
  now: Date,
): Promise<Omit<SignInResult, 'profileRecords'>> {
  const accountId = await lockIdentity(transaction, identity);
  const guestId = session && (await lockGuest(transaction, session));
  if (accountId) {
    if (guestId) {
      await mergeGuestIntoAccount(transaction, guestId, accountId, now);
    }
    const token = await createSession(transaction, accountId, now);
    return { token, userId: accountId, outcome: guestId ? 'merged' : 'signedIn' };
  }
  if (guestId) {
    await transaction
      .update(users)
      .set({ signInMethod: identity.provider })
      .where(eq(users.id, guestId));
    await transaction.insert(identities).values({ ...identity, userId: guestId });
    // The token stays, so that a lost response or a sync in progress does not sign the device out.
    return { token: session.token, userId: guestId, outcome: 'upgraded' };
  }
  const userId = await createUser(transaction, identity.provider, now);
  await transaction.insert(identities).values({ ...identity, userId });
  return { token: await createSession(transaction, userId, now), userId, outcome: 'created' };
}

export async function signInWithIdentity(
  { database, config, clock }: Dependencies,
  { provider, subject }: VerifiedIdentity,
  session: Session | undefined,
): Promise<SignInResult> {
  const identity = { provider, subjectHash: hashWithSecret(config.hashSecret, subject) };
  return database.transaction(async transaction => {
    const account = await resolveAccount(transaction, identity, session, clock.getNow());
    return {
      ...account,
      profileRecords: await listRecords(transaction, account.userId, ['profile']),
    };
  });
}
