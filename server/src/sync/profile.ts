import { z } from 'zod';
import { isTimeZone } from '../calendar.js';
import type { Queryable } from '../database/connection.js';
import { dateSchema } from '../http/schemas.js';
import { listRecords } from './records.js';

const MAX_NICKNAME_LENGTH = 12;
const EXAM_TIME_ZONE = 'Asia/Seoul';

/** The fields that the server reads. Sync accepts any JSON, so an invalid value counts as unset. */
export const profileSchema = z.object({
  nickname: z
    .string()
    .normalize()
    .trim()
    .min(1)
    .transform(nickname => [...nickname].slice(0, MAX_NICKNAME_LENGTH).join(''))
    .nullable()
    .catch(null),
  examDate: dateSchema.nullable().catch(null),
});

/** Apart from the other fields, because only the nightly job reads it and the check is slow. */
export const timeZoneSchema = z.string().refine(isTimeZone).catch(EXAM_TIME_ZONE);

type Profile = z.infer<typeof profileSchema>;

export async function getProfile(database: Queryable, userId: string): Promise<Profile> {
  const profileRecords = await listRecords(database, userId, ['profile']);
  return profileSchema.parse(
    Object.fromEntries(profileRecords.map(({ key, value }) => [key, value])),
  );
}
