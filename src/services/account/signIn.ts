import { partition } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { v4 as createUuid } from 'uuid';
import type { Database } from '../../database/database';
import { buildRecordUpserts, getRecordId, getRecordsById } from '../../database/recordRepository';
import { buildTombstoneDeletion, countChanges } from '../../database/syncQueueRepository';
import type { Language } from '../../domain/catalog';
import { mergeProfileField } from '../../domain/recordMerge';
import type { SyncRecord } from '../../domain/syncRecord';
import type { SqlStatement } from '../../types/database';
import { trackEvent } from '../analytics';
import { hasErrorCode } from '../api/apiError';
import { createTransport } from '../api/transport';
import type { ApiSchemas, RequestFunction } from '../api/types';
import type { Services } from '../services';
import { restoreProgressEntry } from '../sync/syncState';
import { dataOwnerEntry, isRegistered, type DataOwner } from './session';
import { startSession } from './sessionStart';
import { revokeToken } from './signOut';

export interface VerifiedSignIn extends Omit<ApiSchemas['SignInResult'], 'userId'> {
  owner: DataOwner;
  /**
   * The device's data belongs to another email or Apple account, and nothing has changed yet.
   * Continue with `confirmSignIn` or `cancelSignIn`.
   */
  needsConfirmation: boolean;
}

async function buildAccountMerge(
  database: Database,
  { profileRecords, outcome }: VerifiedSignIn,
): Promise<SqlStatement[]> {
  const accountRecords = profileRecords as SyncRecord[];
  const localRecords = await getRecordsById(database, accountRecords);
  const [syncedRecords, pendingRecords] = partition(
    accountRecords.map(record => mergeProfileField(localRecords.get(getRecordId(record)), record)),
    record => accountRecords.includes(record),
  );
  return [
    // This device never saw the account's records, so its tombstones must not delete them.
    ...buildTombstoneDeletion(),
    ...buildRecordUpserts(syncedRecords, 'synced'),
    ...buildRecordUpserts(pendingRecords, 'pending'),
    ...restoreProgressEntry.buildUpdate(
      outcome === 'created' ? null : { downloadedCount: 0, totalCount: null },
    ),
  ];
}

/** For a change that keeps the user id and the token. The caller must hold `session.mutex`. */
async function updateOwner({ database, session }: Services, owner: DataOwner): Promise<void> {
  await database.commitStatements(dataOwnerEntry.buildUpdate(owner));
  session.setState({ owner });
}

async function applySignIn(services: Services, signIn: VerifiedSignIn): Promise<void> {
  const { database, session } = services;
  const { owner, token, outcome } = signIn;
  if (outcome === 'upgraded') {
    await updateOwner(services, owner);
  } else if (session.getState().owner?.userId === owner.userId) {
    await startSession(services, owner, token);
  } else {
    await startSession(services, owner, token, () => buildAccountMerge(database, signIn));
  }
  trackEvent(services, 'sign_in_completed');
}

/** After a lost response, the device counts as a guest while the server has upgraded its account. */
async function detectGuestUpgrade(services: Services): Promise<void> {
  const { api, session } = services;
  const { owner, token } = session.getState();
  if (owner?.signInMethod !== 'guest' || token === null) {
    return;
  }
  try {
    const { signInMethod } = await api.request('get', '/account');
    await session.mutex.runExclusive(async () => {
      if (signInMethod !== 'guest' && session.getState().owner === owner) {
        await updateOwner(services, { ...owner, signInMethod });
      }
    });
  } catch (error) {
    // A sign-in is the remedy for a refused token, so it must continue.
    if (!hasErrorCode(error, 'unauthorized')) {
      throw error;
    }
  }
}

/** The server merges its own copy of the guest, which would undo a deletion that is still queued. */
async function flushGuestRecords({ database, session, sync }: Services): Promise<void> {
  const { recordCount } = await countChanges(database, 'pending');
  if (recordCount > 0 && session.getState().token !== null) {
    await sync.syncNow().catch(noop);
  }
}

async function signInWithIdentity(
  services: Services,
  identity: Omit<DataOwner, 'userId'>,
  verifyIdentity: (sendRequest: RequestFunction) => Promise<ApiSchemas['SignInResult']>,
): Promise<VerifiedSignIn> {
  const { httpClient, session } = services;
  await detectGuestUpgrade(services);
  await flushGuestRecords(services);
  return session.mutex.runExclusive(async () => {
    const { owner, token } = session.getState();
    const { userId, ...result } = await verifyIdentity(createTransport(httpClient, token));
    const needsConfirmation = isRegistered(owner) && owner?.userId !== userId;
    const signIn = { ...result, owner: { ...identity, userId }, needsConfirmation };
    if (!needsConfirmation) {
      await applySignIn(services, signIn);
    }
    return signIn;
  });
}

export function requestEmailCode(
  { api }: Services,
  body: { email: string; language: Language },
): Promise<void> {
  return api.request('post', '/auth/email/request', { body });
}

export function signInWithEmail(
  services: Services,
  body: ApiSchemas['EmailSignIn'],
): Promise<VerifiedSignIn> {
  return signInWithIdentity(services, { signInMethod: 'email', email: body.email }, sendRequest =>
    sendRequest('post', '/auth/email/verify', { body }),
  );
}

/** Resolves to null when the user closes Apple's sheet. */
export async function signInWithApple(services: Services): Promise<VerifiedSignIn | null> {
  const nonce = createUuid();
  const identityToken = await services.appleSignIn.requestIdentityToken(nonce);
  if (identityToken === null) {
    return null;
  }
  return signInWithIdentity(services, { signInMethod: 'apple', email: null }, sendRequest =>
    sendRequest('post', '/auth/apple', { body: { identityToken, nonce } }),
  );
}

export function confirmSignIn(services: Services, signIn: VerifiedSignIn): Promise<void> {
  return services.session.mutex.runExclusive(() => applySignIn(services, signIn));
}

export function cancelSignIn(services: Services, signIn: VerifiedSignIn): Promise<void> {
  return revokeToken(services, signIn.token);
}
