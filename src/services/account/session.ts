import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '../../database/database';
import { defineMetadataEntry } from '../../database/metadataRepository';
import type { KeyValueStorage } from '../../types/device';
import { ApiError } from '../api/apiError';
import type { ApiSchemas } from '../api/types';

export const CREDENTIALS_KEY = 'credentials';

/** The account that the data on this device belongs to. */
export interface DataOwner {
  userId: string;
  signInMethod: ApiSchemas['SignInMethod'];
  /** As typed on this device. The server keeps only a hash. */
  email: string | null;
}

export interface SessionState {
  owner: DataOwner | null;
  /** Null without an owner, after a refusal, and while the owner is being changed. */
  token: string | null;
  isRefused: boolean;
}

export interface SessionStore extends StoreApi<SessionState> {
  /** Held during every change of the session, including the request that causes it. */
  mutex: Mutex;
}

export const dataOwnerEntry = defineMetadataEntry<DataOwner>('dataOwner');

/** Whether `owner` is an email or Apple account. */
export function isRegistered(owner: DataOwner | null): boolean {
  return owner !== null && owner.signInMethod !== 'guest';
}

async function readCredentials(
  storage: KeyValueStorage,
): Promise<ApiSchemas['Credentials'] | null> {
  try {
    return JSON.parse((await storage.getItem(CREDENTIALS_KEY)) ?? 'null');
  } catch (error) {
    // Android cannot decrypt an entry that a backup brought from another phone.
    console.warn('The keychain is unreadable, so the session counts as refused', error);
    return null;
  }
}

/**
 * The keychain outlives the database in an iOS reinstall, and a backup can restore the database
 * without the keychain. A token is therefore used only for the owner that the database names.
 */
export async function loadSessionStore(
  database: Database,
  secureStorage: KeyValueStorage,
): Promise<SessionStore> {
  const [owner, credentials] = await Promise.all([
    dataOwnerEntry.getValue(database),
    readCredentials(secureStorage),
  ]);
  const token = owner && credentials?.userId === owner.userId ? credentials.token : null;
  const isRefused = owner !== null && token === null;
  return { ...createStore<SessionState>(() => ({ owner, token, isRefused })), mutex: new Mutex() };
}

export function assertCurrentToken(session: SessionStore, token: string): void {
  if (session.getState().token !== token) {
    throw new ApiError('session_changed', 'The session of this request has ended');
  }
}

/**
 * Ends the current session, so that its responses are discarded, runs `storeChange`, and then
 * applies `nextState`. The caller must hold `session.mutex`.
 */
export async function replaceSession(
  session: SessionStore,
  nextState: Pick<SessionState, 'owner' | 'token'>,
  storeChange: () => Promise<void>,
): Promise<void> {
  session.setState({ token: null });
  try {
    await storeChange();
  } catch (error) {
    session.setState(({ owner }) => ({ isRefused: owner !== null }));
    throw error;
  }
  session.setState({ ...nextState, isRefused: false });
}
