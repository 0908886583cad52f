import { getRecordValues } from '../database/recordRepository';
import { DEFAULT_PROFILE, type Profile } from '../domain/profile';
import { saveRecords } from './records';
import type { Services } from './services';

export async function getProfile({ database }: Services): Promise<Profile> {
  return { ...DEFAULT_PROFILE, ...Object.fromEntries(await getRecordValues(database, 'profile')) };
}

/** Each field is its own record, so edits to different fields on two devices both survive. */
export function updateProfile(services: Services, changes: Partial<Profile>): Promise<void> {
  return saveRecords(
    services,
    Object.entries(changes).map(([key, value]) => ({ kind: 'profile', key, value })),
  );
}
